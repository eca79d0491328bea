import type { PushTopic } from '@telemed/domain/notifications'
import type { PushAddress, PushPermission } from './push'

const PERMISSIONS = { default: 'unasked', denied: 'denied', granted: 'granted' } as const

/** Pushes arrive in the service worker. Where it is refused, as in a private window, this never settles. */
export async function readPermission(): Promise<PushPermission> {
  if (!navigator.serviceWorker || !('PushManager' in window && 'Notification' in window)) return 'unavailable'
  await navigator.serviceWorker.ready
  return PERMISSIONS[Notification.permission]
}

export async function askPermission(): Promise<void> {
  await Notification.requestPermission()
}

export async function nameChannels(_names: [PushTopic, string][]): Promise<void> {}

export async function subscribe(serverKey: () => Promise<string>): Promise<PushAddress> {
  const { pushManager } = await navigator.serviceWorker.ready
  const options = { userVisibleOnly: true, applicationServerKey: await serverKey() }
  const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
    // The browser still holds a subscription made with another key, such as that of a server since rebuilt.
    if (error.name !== 'InvalidStateError') throw error
    await unsubscribe()
    return pushManager.subscribe(options)
  })
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {}
  return { endpoint: subscription.endpoint, p256dh, auth }
}

/** The browser forgets the keys at once, even offline. */
export async function unsubscribe(): Promise<void> {
  const worker = await navigator.serviceWorker?.getRegistration()
  await (await worker?.pushManager.getSubscription())?.unsubscribe()
}

/** The service worker renews a subscription, since no page may be open then. */
export function onAddressChange(_listener: () => void): () => void {
  return () => {}
}

export async function dismissDelivered(leadsTo?: (path: string) => boolean): Promise<void> {
  const worker = await navigator.serviceWorker?.getRegistration()
  for (const shown of (await worker?.getNotifications()) ?? [])
    if (!leadsTo || leadsTo(shown.tag)) shown.close()
}
