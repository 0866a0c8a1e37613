async function registerWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js');
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

/** A new release installs in the background and opens at the next page load. An open tab keeps running its own. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  // Registering fails offline; the worker from an earlier visit keeps serving the page.
  window.addEventListener('load', () => void registerWorker().catch(() => undefined));
}
