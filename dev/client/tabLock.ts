const LOCK_NAME = 'forereel-database';
const RETRY_DELAY_MS = 50;

async function isFileLocked(file: FileSystemFileHandle) {
  try {
    // Aborting the stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    return (error as DOMException).name === 'NoModificationAllowedError';
  }
}

/** The previous page's SQLite worker can hold its files for a moment after the page is gone. */
async function waitForUnlockedFiles(directory: FileSystemDirectoryHandle) {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await waitForUnlockedFiles(handle);
      continue;
    }
    while (await isFileLocked(handle)) {
      await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/**
 * Resolves when this is the only tab of the app. A browser lets one tab open
 * the SQLite file, so the newest tab, such as a sign-in link's, takes over.
 */
export async function acquireTabLock() {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.postMessage('release');
  channel.onmessage = () => location.replace('/inactive.html');

  await new Promise<void>(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles, which is when the page unloads.
      return new Promise(() => {});
    });
  });
  await waitForUnlockedFiles(await navigator.storage.getDirectory());
}
