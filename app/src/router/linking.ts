import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParams } from '@/constants/routes';

/** Maps the API's link pages, under any base path, to the app's own paths. */
function toAppPath(path: string) {
  return path
    .replace(/^[^?]*\/open(?=\/(film|person|studio)\/)/, '')
    .replace(/^[^?]*\/auth\/link/, '/sign-in');
}

export const linking: LinkingOptions<StackParams> = {
  // The system hands over only the https hosts that app.config.ts claims.
  prefixes: ['forereel://', 'https://*'],
  getStateFromPath: (path, config) => getStateFromPath(toAppPath(path), config),
  config: {
    // Puts the tabs under a deep-linked page, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'sign-in',
      Tabs: {
        screens: {
          Feed: '',
          Search: 'search',
          Calendar: 'calendar',
          Library: 'library',
        },
      },
      Film: 'film/:id',
      Credits: 'film/:id/:section(cast|crew)',
      Person: 'person/:id',
      Studio: 'studio/:id',
      Alerts: 'alerts',
      Settings: 'settings',
      Paywall: 'pro',
    },
  },
};
