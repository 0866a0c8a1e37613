// Imported by the generated sw.js; see adapters/browser/serviceWorker.ts.
async function activateIfSoleClient() {
  const clients = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tabs = clients.filter((client) => client.frameType !== 'nested');
  if (tabs.length <= 1) await self.skipWaiting();
}

self.addEventListener('message', (event) => {
  if (event.data === 'ACTIVATE_IF_SOLE_CLIENT') event.waitUntil(activateIfSoleClient());
});
