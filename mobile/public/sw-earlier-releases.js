// Imported by the generated sw.js. Activating a release removes the previous one from the precache, but a tab
// that is still open loads its own scripts on demand. web/buildWeb.mts serves them from this cache.
const RETAINED_CACHE_NAME = 'earlier-releases';
/** At least three releases. */
const RETAINED_SCRIPT_COUNT = 24;

async function retainCachedScripts() {
  const retainedCache = await caches.open(RETAINED_CACHE_NAME);
  const sourceCacheNames = (await caches.keys()).filter((cacheName) => cacheName !== RETAINED_CACHE_NAME);
  for (const cacheName of sourceCacheNames) {
    const cache = await caches.open(cacheName);
    const scriptRequests = (await cache.keys()).filter(({ url }) => url.includes('/_expo/'));
    for (const request of scriptRequests) await retainedCache.put(request, await cache.match(request));
  }
  // Keys are in insertion order.
  const oldestRequests = (await retainedCache.keys()).slice(0, -RETAINED_SCRIPT_COUNT);
  for (const request of oldestRequests) await retainedCache.delete(request);
}

self.addEventListener('install', (event) => event.waitUntil(retainCachedScripts()));
