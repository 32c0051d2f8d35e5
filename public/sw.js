// Lets the web app open with no network. The build puts `self.release = { id, files }` above this.
const { release } = self;
const SHELL_CACHE = `shell-${release.id}`;
const RELEASE_FILE = /^\/(_expo|assets)\//;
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
  try {
    await cache.addAll(['/', ...release.files]);
  } catch (failure) {
    if ((await cache.keys()).length === 0) await caches.delete(SHELL_CACHE);
    throw failure;
  }
  await self.skipWaiting();
}

/** The release before this one stays, for an open tab that has yet to ask for one of its screens. */
async function dropOldReleases() {
  const names = await caches.keys();
  const earlier = names.filter((name) => name.startsWith('shell-') && name !== SHELL_CACHE);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** These names hold a hash of the content, so any release's copy is the right one. */
async function answerFile(request) {
  return (await caches.match(request.url, { ignoreVary: true })) ?? fetch(request);
}

/** A launch never waits for the server. A reload does, so that one brings a new release. */
async function answerPage(request) {
  const isReload = request.cache === 'no-cache' || request.cache === 'reload';
  const held = await caches.match('/', { cacheName: SHELL_CACHE, ignoreVary: true });
  if (held && !isReload) return held;
  const fetching = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const reply = await Promise.race([fetching.catch(() => undefined), tooSlow]);
  if (reply && reply.status < 500) return reply;
  return held ?? fetching;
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
self.addEventListener('activate', (event) => event.waitUntil(dropOldReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (PICTURE_PATH.test(pathname)) event.respondWith(answerPicture(event));
  else if (RELEASE_FILE.test(pathname)) event.respondWith(answerFile(request));
  else if (request.mode === 'navigate' && !pathname.startsWith('/api/')) {
    event.respondWith(answerPage(request));
  }
});
