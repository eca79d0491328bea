import { type PushTopic, QUIET_TOPIC } from '@telemed/domain/notifications'
import Constants from 'expo-constants'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { deviceShelf } from '../storage'

/** `unavailable` is a build or a browser that cannot get pushes at all. */
export type PushPermission = 'unavailable' | 'unasked' | 'denied' | 'granted'

/** What the server needs to reach a phone, or a browser. */
export type PushAddress = { token: string } | { endpoint: string; p256dh: string; auth: string }

const ASKED = 'pushPermissionAsked'

/** Expo gives tokens only to a build that names its project. */
const projectId = (): string | undefined =>
  Constants.easConfig?.projectId ?? Constants.expoConfig?.extra?.eas?.projectId

export async function readPermission(): Promise<PushPermission> {
  if (!projectId()) return 'unavailable'
  // Android can say `granted: true` while notifications are off, and "denied" before anyone was asked.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted'
  return canAskAgain && !deviceShelf.get(ASKED) ? 'unasked' : 'denied'
}

export async function askPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync()
  deviceShelf.set(ASKED, 'true')
}

/** Android lists each topic in its own settings, and asks for permission only once there is one. */
export async function nameChannels(names: [PushTopic, string][]): Promise<void> {
  if (Platform.OS !== 'android') return
  const { HIGH, LOW } = Notifications.AndroidImportance
  for (const [topic, name] of names) {
    await Notifications.setNotificationChannelAsync(topic, {
      name,
      importance: topic === QUIET_TOPIC ? LOW : HIGH,
    })
  }
}

export async function subscribe(_serverKey: () => Promise<string>): Promise<PushAddress> {
  return { token: (await Notifications.getExpoPushTokenAsync({ projectId: projectId() })).data }
}

/** iOS stops at once, even offline. Android needs the network, and rejects without it. */
export async function unsubscribe(): Promise<void> {
  await Notifications.unregisterForNotificationsAsync()
}

export function onAddressChange(listener: () => void): () => void {
  let known: unknown
  // The event also answers each request for the token, so following every one would never end.
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    const hasChanged = known !== undefined && known !== data
    known = data
    if (hasChanged) listener()
  })
  return () => subscription.remove()
}

/** Takes off the screen those that lead to one of these pages, or all of them. */
export async function dismissDelivered(leadsTo?: (path: string) => boolean): Promise<void> {
  if (!leadsTo) return Notifications.dismissAllNotificationsAsync()
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (leadsTo(String(request.content.data?.path)))
      await Notifications.dismissNotificationAsync(request.identifier)
  }
}
