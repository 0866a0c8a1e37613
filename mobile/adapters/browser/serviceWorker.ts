/**
 * A new release's worker waits until every tab has closed, so a tab never loses the code it still has to load.
 * A reload does not count as closing, so a lone tab that finds a waiting worker activates it and loads again.
 */
async function activateWaitingWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage('ACTIVATE_IF_SOLE_CLIENT');
}

async function registerWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js');
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  // After a failure of either, the worker from an earlier visit keeps serving the page.
  activateWaitingWorker().catch(() => undefined);
  window.addEventListener('load', () => void registerWorker().catch(() => undefined));
}
