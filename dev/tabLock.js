const LOCK_NAME = 'jarful.tab';
// Longer than a reload takes to release the lock.
const NOTICE_DELAY_MS = 500;

/** Resolves when no other tab runs the app. The browser's SQLite file admits one tab at a time. */
export async function acquireTabLock() {
  const notice = Object.assign(document.createElement('p'), {
    className: 'tab-notice',
    textContent: 'Jarful is open in another tab. Close that tab to continue here.',
  });
  const timeoutId = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);

  await new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // This promise never settles, so the lock is held until the page unloads.
      return new Promise(() => {});
    });
  });

  clearTimeout(timeoutId);
  notice.remove();
}
