/**
 * A new release's worker waits until every open tab has closed, so a tab never loses the code it still has to load.
 * A lone tab activates it while unloading, which makes a reload enough.
 */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;

  async function registerWorker(): Promise<void> {
    const registration = await navigator.serviceWorker.register('/sw.js');
    window.addEventListener('beforeunload', () =>
      registration.waiting?.postMessage('ACTIVATE_IF_SOLE_CLIENT'),
    );
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) registration.update().catch(() => undefined);
    });
  }

  // Registering fails offline; the worker from an earlier visit keeps serving the page.
  window.addEventListener('load', () => void registerWorker().catch(() => undefined));
}
