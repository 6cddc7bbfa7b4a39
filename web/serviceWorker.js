/* global BUILD */

// One cache a build, and no skipWaiting: an open app keeps its own version until it is closed.
const prefix = `gismap-app ${self.registration.scope} `
const cacheName = prefix + BUILD.version
const addresses = new Set(
  BUILD.files.map(file => new URL(file, self.registration.scope).href)
)

const install = async () => {
  const cache = await caches.open(cacheName)
  await cache.addAll(
    [...addresses].map(address => new Request(address, { cache: 'no-cache' }))
  )
}

const activate = async () => {
  const stale = (await caches.keys()).filter(
    name => name.startsWith(prefix) && name !== cacheName
  )
  await Promise.all(stale.map(name => caches.delete(name)))
  await self.clients.claim()
}

self.addEventListener('install', event => event.waitUntil(install()))
self.addEventListener('activate', event => event.waitUntil(activate()))
self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url)
  const address = (origin + pathname).replace(/\/index\.html$/, '/')
  if (event.request.method !== 'GET' || !addresses.has(address)) return
  event.respondWith(
    caches
      .match(address, { cacheName, ignoreVary: true })
      .then(kept => kept ?? fetch(event.request))
  )
})
