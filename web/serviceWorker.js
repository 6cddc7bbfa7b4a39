/* global BUILD */

// One cache a build. An open app keeps its own version until it is closed, or the user restarts it.
const prefix = `gismap-app ${self.registration.scope} `
const cacheName = prefix + BUILD.version
const addressOf = file => new URL(file, self.registration.scope).href
const addresses = new Set(Object.keys(BUILD.files).map(addressOf))

/** Fails, and is tried again at the next start, if the host is midway between two versions. */
const install = async () => {
  const cache = await caches.open(cacheName)
  await cache.addAll(
    Object.entries(BUILD.files).map(
      ([file, integrity]) =>
        new Request(addressOf(file), { cache: 'no-cache', integrity })
    )
  )
  const page = await cache.match(addressOf('./'), { ignoreVary: true })
  if (!(await page.text()).includes(BUILD.entry))
    throw new Error('The page belongs to another version')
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
self.addEventListener('message', ({ data }) => {
  if (data === 'takeOver') self.skipWaiting()
})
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
