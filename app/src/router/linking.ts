import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '@/constants/routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['forereel://'],
  config: {
    // Puts the tabs under a deep-linked page, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'sign-in',
      CountrySetup: 'country',
      Tabs: {
        screens: {
          Feed: '',
          Search: 'search',
          Calendar: 'calendar',
          Library: 'library',
        },
      },
      Film: 'film/:id',
      Person: 'person/:id',
      Studio: 'studio/:id',
      Alerts: 'alerts',
      Settings: 'settings',
      Paywall: 'pro',
    },
  },
};
