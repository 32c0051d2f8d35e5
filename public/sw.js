// Lets the web app open with no network. The build puts `self.release = { id, files }` above this.
const { release } = self;
const SHELL_CACHE = `shell-${release.id}`;
const PICTURE_CACHE = 'pictures';
const PICTURE_PATH = /^\/api\/media\/(posters|dishes)\//;
const MOST_PICTURES = 1500;
/** As long as the server lets a starter picture be cached. */
const PICTURE_FRESH_MS = 30 * 24 * 60 * 60 * 1000;
/** On a weak signal the stored page is better than a wait. */
const PAGE_WAIT_MS = 2000;

async function storeRelease() {
  const cache = await caches.open(SHELL_CACHE);
  // All or nothing, so the last release stays in charge until this one is whole.
  await cache.addAll(['/', ...release.files]);
  await self.skipWaiting();
}

async function dropOtherReleases() {
  const names = await caches.keys();
  const stale = names.filter((name) => name.startsWith('shell-') && name !== SHELL_CACHE);
  await Promise.all(stale.map((name) => caches.delete(name)));
  await self.clients.claim();
}

function fromRelease(path) {
  return caches.match(path, { cacheName: SHELL_CACHE, ignoreVary: true });
}

/** The server's page comes first, so that one reload is enough to get a new release. */
async function answerPage(request) {
  const fetching = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const reply = await Promise.race([fetching.catch(() => undefined), tooSlow]);
  if (reply && reply.status < 500) return reply;
  return (await fromRelease('/')) ?? fetching;
}

let picturesStored = 0;

async function storePicture(cache, url, reply) {
  await cache.put(url, reply);
  // Listing the cache is slow, so it is trimmed only now and then, oldest first.
  if (picturesStored++ % 100 !== 0) return;
  const surplus = (await cache.keys()).slice(0, -MOST_PICTURES);
  await Promise.all(surplus.map((request) => cache.delete(request)));
}

async function answerPicture(event) {
  const { url } = event.request;
  const cache = await caches.open(PICTURE_CACHE).catch(() => undefined);
  const held = await cache?.match(url, { ignoreVary: true });
  if (held && Date.now() - Date.parse(held.headers.get('date')) < PICTURE_FRESH_MS) return held;
  try {
    const reply = await fetch(event.request);
    if (cache && reply.status === 200) {
      event.waitUntil(storePicture(cache, url, reply.clone()).catch(() => undefined));
    }
    return reply;
  } catch {
    const smallTwin = url.replace(/(-small)?\.webp$/, '-small.webp');
    return held ?? (await cache?.match(smallTwin, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('install', (event) => event.waitUntil(storeRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (PICTURE_PATH.test(pathname)) event.respondWith(answerPicture(event));
  else if (release.files.includes(pathname)) {
    event.respondWith(fromRelease(pathname).then((held) => held ?? fetch(request)));
  } else if (request.mode === 'navigate' && !pathname.startsWith('/api/')) {
    event.respondWith(answerPage(request));
  }
});
