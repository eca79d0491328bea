/**
 * Lets the web app start without a network. It stores the files of one build, listed at export, and
 * nothing that it sees go by: no answer of the API, and no address that was visited.
 */
declare const BUILD_ID: string
declare const BUILD_FILES: string[]

interface WorkerEvent {
  request: Request
  waitUntil(work: Promise<unknown>): void
  respondWith(response: Promise<Response>): void
}

/** The types of a worker cannot be loaded beside those of a page. */
declare const self: {
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void
  skipWaiting(): Promise<void>
  clients: { claim(): Promise<void> }
}

const PAGE = '/index.html'
const PAGE_WAIT_MS = 4000
/** A tab that was open during an update still asks for the scripts of the build before. */
const BUILDS_KEPT = 2

async function install(): Promise<void> {
  const cache = await caches.open(BUILD_ID)
  try {
    await cache.addAll(BUILD_FILES)
  } catch (error) {
    await caches.delete(BUILD_ID)
    throw error
  }
  await self.skipWaiting()
}

async function activate(): Promise<void> {
  const earlier = (await caches.keys()).filter((name) => name !== BUILD_ID)
  await Promise.all(earlier.slice(0, 1 - BUILDS_KEPT).map((name) => caches.delete(name)))
  await self.clients.claim()
}

/** The server comes first, so that a new build is used at once. */
async function page(request: Request): Promise<Response> {
  const fresh = fetch(request)
  const late = new Promise<null>((resolve) => setTimeout(resolve, PAGE_WAIT_MS, null))
  const answer = await Promise.race([fresh.catch(() => null), late])
  if (answer && answer.status < 500) return answer
  return (await caches.match(PAGE, { cacheName: BUILD_ID, ignoreVary: true })) ?? fresh
}

async function file(request: Request): Promise<Response> {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request)
}

self.addEventListener('install', (event) => event.waitUntil(install()))
self.addEventListener('activate', (event) => event.waitUntil(activate()))
self.addEventListener('fetch', (event) => {
  const { request } = event
  const { pathname, origin } = new URL(request.url)
  if (request.method !== 'GET' || origin !== location.origin || /^\/(api\/|healthz)/.test(pathname)) return
  // The guest has a page of their own, for which the stored one must never stand in.
  if (/^\/join\/?$/i.test(pathname)) return
  if (request.mode === 'navigate') event.respondWith(page(request))
  else if (pathname.startsWith('/_expo/') || BUILD_FILES.includes(pathname)) event.respondWith(file(request))
})

export {}
