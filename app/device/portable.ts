import NetInfo from '@react-native-community/netinfo';
import { getRandomBytes } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { getCountry, getTimeZone } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/types';

// NetInfo would otherwise poll a Google host. A failed API request detects the same thing.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The services whose libraries run on every Expo platform. */
export const portableServices = {
  fetch: request => fetch(request),
  clock: { now: () => new Date() },
  // Hermes has no global crypto object for uuid to use.
  createId: () => createUuid({ random: getRandomBytes(16) }),
  openDatabase: () => openDatabaseAsync('forereel.db'),
  network: {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  region: { getCountry, getTimezone: getTimeZone },
} satisfies Partial<Services>;
