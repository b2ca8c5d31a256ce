const LOCK_NAME = 'forereel-database';

/**
 * Resolves when this is the only tab of the app. A browser lets one tab open
 * the SQLite file, so the newest tab, such as a sign-in link's, takes over.
 */
export function acquireTabLock() {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage('release');
  channel.onmessage = () => location.replace('/inactive.html');

  return new Promise<void>(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles, which is when the page unloads.
      return new Promise(() => {});
    });
  });
}
