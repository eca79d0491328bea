/**
 * Lets the web app start without a network. It stores the files of one build, listed at export, and
 * nothing that it sees go by: no answer of the API, and no address that was visited. It also shows pushes.
 */
import type { PushContent } from '@telemed/contract/pushes'

declare const BUILD_ID: string
declare const BUILD_FILES: string[]

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void
}

interface WorkerEvents {
  install: object
  activate: object
  fetch: { request: Request; respondWith(response: Promise<Response>): void }
  push: { data: { json(): PushContent } | null }
  notificationclick: { notification: Notification }
  pushsubscriptionchange: Record<'oldSubscription' | 'newSubscription', PushSubscription | null | undefined>
}

interface Tab {
  url: string
  focused: boolean
  focus(): Promise<unknown>
  postMessage(message: Pick<PushContent, 'path'>): void
}

/** The types of a worker cannot be loaded beside those of a page. */
declare const self: {
  addEventListener<Type extends keyof WorkerEvents>(
    type: Type,
    listener: (event: WorkerEvent & WorkerEvents[Type]) => void,
  ): void
  registration: ServiceWorkerRegistration
  skipWaiting(): Promise<void>
  clients: {
    claim(): Promise<void>
    /** The tab that had the focus last comes first. */
    matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<Tab[]>
    openWindow(path: string): Promise<unknown>
  }
}

const PAGE = '/index.html'
const GUEST_PAGE = /^\/join\/?$/i
const SERVER_PATH = /^\/(api\/|healthz)/
/** Of this build and the one before, which in version 0.1.0 was under `_expo`. */
const SCRIPT_PATH = /^\/(assets\/app|_expo)\//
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

async function appTabs(): Promise<Tab[]> {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true })
  return tabs.filter(
    ({ url }) => ![GUEST_PAGE, SERVER_PATH].some((other) => other.test(new URL(url).pathname)),
  )
}

/** Safari ends a subscription whose pushes show nothing, so one about the page in front still shows, silently. */
async function show({ title, path }: PushContent): Promise<void> {
  const silent = (await appTabs()).some(({ focused, url }) => focused && url.endsWith(path))
  // A later push about the same page takes the place of the earlier one.
  const options = { body: title, tag: path, renotify: true, silent, icon: '/icon.svg' }
  await self.registration.showNotification('Telemed', options)
}

/** A tab that is open moves by itself, since loading the page anew would end a call. */
async function open(path: string): Promise<unknown> {
  const [tab] = await appTabs()
  if (!tab) return self.clients.openWindow(path)
  tab.postMessage({ path })
  return tab.focus()
}

/** Should this fail, the app registers again when it is next opened. */
async function renew({
  oldSubscription,
  newSubscription,
}: WorkerEvents['pushsubscriptionchange']): Promise<void> {
  const subscription =
    newSubscription ??
    (oldSubscription && (await self.registration.pushManager.subscribe(oldSubscription.options)))
  if (!subscription) return
  const { endpoint, keys } = subscription.toJSON()
  const body = JSON.stringify({ endpoint, ...keys })
  await fetch('/api/pushes/browser', { method: 'PUT', headers: { 'content-type': 'application/json' }, body })
}

self.addEventListener('push', (event) => event.data && event.waitUntil(show(event.data.json())))
self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(open(event.notification.tag))
})
self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(renew(event)))
self.addEventListener('install', (event) => event.waitUntil(install()))
self.addEventListener('activate', (event) => event.waitUntil(activate()))
self.addEventListener('fetch', (event) => {
  const { request } = event
  const { pathname, origin } = new URL(request.url)
  if (request.method !== 'GET' || origin !== location.origin || SERVER_PATH.test(pathname)) return
  // The guest has a page of their own, for which the stored one must never stand in.
  if (GUEST_PAGE.test(pathname)) return
  if (request.mode === 'navigate') event.respondWith(page(request))
  else if (SCRIPT_PATH.test(pathname) || BUILD_FILES.includes(pathname)) event.respondWith(file(request))
})
