import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '@/constants/routes';

const SHARED_PAGE_PATH = /\/(film|person|studio)\/[^/?#]+/;

/** Returns the app's path for the film, person or studio that `url` names. */
export function findSharedPagePath(url: string) {
  return SHARED_PAGE_PATH.exec(url)?.[0];
}

export const linking: LinkingOptions<StackParams> = {
  // The system hands over only the https hosts that app.config.ts claims.
  prefixes: ['forereel://', 'https://*'],
  getStateFromPath: (path, config) =>
    getStateFromPath(
      findSharedPagePath(path) ?? path.replace(/^.*\/auth\/link/, '/sign-in'),
      config,
    ),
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
