import { portableServices } from '@forereel/app/device/portable';
import once from 'lodash/once';
import type { Services, TrailerPlayerProps } from '@/services/types';
import { showBanner } from './banner';
import { browserFiles } from './browserFiles';
import type { DevConsole } from './devConsole';
import { fakeAppleSignIn } from './fakeAppleSignIn';
import { createFakePush } from './fakePush';
import { acquireTabLock } from './tabLock';

const TOKEN_KEY = 'forereel-session-token';

function TrailerPlayer({ url }: TrailerPlayerProps) {
  return (
    <video
      src={url}
      aria-label="Trailer"
      controls
      autoPlay
      style={{ height: '100%' }}
    />
  );
}

const openDatabase = once(portableServices.openDatabase);

/** A phone has SQLite built in. A browser starts a worker for it, which cannot happen while the app's code loads. */
export async function startBrowserSqlite() {
  await acquireTabLock();
  void openDatabase();
}

export function createBrowserServices(devConsole: DevConsole): Services {
  // A test login replaces the current session instead of being ignored.
  if (new URLSearchParams(location.search).has('token')) {
    localStorage.removeItem(TOKEN_KEY);
  }

  return {
    ...portableServices,
    apiUrl: devConsole.state.apiUrl,
    openDatabase,
    tokenStore: {
      get: async () => localStorage.getItem(TOKEN_KEY),
      set: async token => localStorage.setItem(TOKEN_KEY, token),
      clear: async () => localStorage.removeItem(TOKEN_KEY),
    },
    push: createFakePush(devConsole),
    appleSignIn: fakeAppleSignIn,
    crashReporter: {
      recordError: error => console.warn('Crash report:', error),
    },
    files: browserFiles,
    async shareLink(title, url) {
      showBanner(`Share ${title} (click to copy)`, url, () =>
        navigator.clipboard.writeText(url),
      );
    },
    TrailerPlayer,
  };
}
