/** Long enough for the page that a reload replaces to release the lock. */
const LOCK_WAIT_MS = 1000;

/** SQLite in a browser allows one tab. Another tab says so, and starts when the first one closes. */
export function runInSingleTab(startTab: () => void): void {
  const notice = document.createElement('p');
  notice.textContent = 'Lozana is open in another tab. Close that tab to continue here.';
  notice.style.cssText = 'position: fixed; inset: 40% 20px; text-align: center; font: 18px sans-serif';
  const timer = setTimeout(() => document.body.append(notice), LOCK_WAIT_MS);

  void navigator.locks.request('lozana-database', () => {
    clearTimeout(timer);
    notice.remove();
    startTab();
    return new Promise(() => undefined);
  });
}
