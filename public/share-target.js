// Part of the service worker. A share arrives as a POST, which is answered here and so never leaves the device.
const SHARED = '/shared';

async function keepForTheApp(request) {
  const cache = await caches.open(SHARED);
  await cache.put(SHARED, new Response(await request.formData()));
  return Response.redirect('/', 303);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method === 'POST' && new URL(request.url).pathname === SHARED)
    event.respondWith(keepForTheApp(request));
});
