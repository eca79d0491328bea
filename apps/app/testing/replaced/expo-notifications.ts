import { beforeEach, jest } from '@jest/globals'
import type * as Constants from 'expo-constants'
import type * as Library from 'expo-notifications'
import { network } from '../network'
import { codedError, PLATFORM, replacePackage } from '../replace'
import { setAppState, system } from './react-native'

/** What Expo's service hands to Apple or Google. */
interface Message {
  to: string
  title?: string
  body?: string
  data?: Record<string, unknown>
  channelId?: string
}

const atFirst = () => ({
  /** Null for a build that names no Expo project. */
  projectId: '7f0c1c0e-5f5b-4a53-9d0c-2f1f6f0a9a11' as string | null,
  /** What the person answers when the system asks, and how often it has. */
  allows: true,
  prompts: 0,
  isAllowed: false,
  /** Apple's or Google's token, and whether the phone is registered with them. */
  deviceToken: 1,
  isRegistered: false,
  channels: new Map<string, Library.NotificationChannelInput>(),
  tray: [] as Library.Notification[],
  lastResponse: null as Library.NotificationResponse | null,
})

export const pushes = atFirst()
beforeEach(() => {
  Object.assign(pushes, atFirst())
  running = newRun()
})

const newRun = () => ({
  handler: null as Library.NotificationHandler | null,
  onToken: new Set<Library.PushTokenListener>(),
  onResponse: new Set<(response: Library.NotificationResponse) => void>(),
})
let running = newRun()
let delivered = 0

/** Expo keeps one token for an installation, except that on Android a new one can follow Google's. */
export const expoToken = (): string =>
  `ExponentPushToken[phone-${PLATFORM === 'ios' ? 1 : pushes.deviceToken}]`

function announceToken(): void {
  for (const listener of running.onToken) listener({ type: PLATFORM, data: `device-${pushes.deviceToken}` })
}

/** Apple or Google gives the running app another token. */
export function rotateToken(): void {
  pushes.deviceToken++
  announceToken()
}

/** A push reaches the phone. Says whether it was shown. Pass `isRunning: false` after closing the app. */
export async function receive(message: Message, { isRunning = true } = {}): Promise<boolean> {
  const hasChannel = PLATFORM === 'ios' || pushes.channels.has(message.channelId ?? '')
  if (message.to !== expoToken() || !pushes.isRegistered || !pushes.isAllowed || !hasChannel) return false
  if (!isRunning) running = newRun()

  const { title = null, body = null, data = {} } = message
  const notification: Library.Notification = {
    date: Date.now(),
    request: {
      identifier: `push-${++delivered}`,
      content: { title, subtitle: null, body, data, categoryIdentifier: null, sound: 'default' },
      trigger: { type: 'push', payload: data },
    },
  }
  // In front, the app decides. One that has no handler shows nothing.
  const isInFront = isRunning && system.appState === 'active'
  if (isInFront && !(await running.handler?.handleNotification(notification))?.shouldShowList) return false
  pushes.tray.push(notification)
  return true
}

/** Taps the latest notification. The running app hears of it before it is back in front. */
export function tapNotification(): void {
  const notification = pushes.tray.pop()
  if (!notification) throw new Error('No notification is shown')
  const response = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' }
  pushes.lastResponse = response
  for (const listener of running.onResponse) listener(response)
  if (running.onResponse.size > 0) setAppState('active')
}

/** iOS asks once. Android 13 asks twice, and says "denied" from the start, since notifications are not enabled. */
function permission(): Library.NotificationPermissionsStatus {
  const isUnasked = PLATFORM === 'ios' && pushes.prompts === 0
  const status = pushes.isAllowed ? 'granted' : isUnasked ? 'undetermined' : 'denied'
  return {
    status: status as Library.PermissionStatus,
    granted: pushes.isAllowed,
    canAskAgain: pushes.isAllowed || pushes.prompts < (PLATFORM === 'ios' ? 1 : 2),
    expires: 'never',
  }
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener): Library.EventSubscription {
  listeners.add(listener)
  return { remove: () => void listeners.delete(listener) }
}

replacePackage<typeof Library>('expo-notifications', () => {
  running = newRun()
  const actual = (file: string) => jest.requireActual<typeof Library>(`expo-notifications/build/${file}`)
  return {
    AndroidImportance: actual('NotificationChannelManager.types').AndroidImportance,
    PermissionStatus: actual('Notifications.types').PermissionStatus,

    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      // Android shows its prompt only once the app has a channel.
      const canPrompt = PLATFORM === 'ios' || pushes.channels.size > 0
      if (canPrompt && !pushes.isAllowed && permission().canAskAgain) {
        pushes.prompts++
        pushes.isAllowed = pushes.allows
      }
      return permission()
    },
    async setNotificationChannelAsync(id, channel) {
      if (PLATFORM === 'android') pushes.channels.set(id, channel)
      return null
    },

    async getExpoPushTokenAsync(options) {
      // Both systems answer a request for the token with the event too.
      pushes.isRegistered = true
      announceToken()
      if (!(options?.projectId ?? pushes.projectId))
        throw codedError('ERR_NOTIFICATIONS_NO_EXPERIENCE_ID', 'No "projectId" found.')
      if (!network.isConnected)
        throw codedError('ERR_NOTIFICATIONS_NETWORK_ERROR', 'Error encountered while fetching Expo token.')
      return { type: 'expo', data: expoToken() }
    },
    async unregisterForNotificationsAsync() {
      if (PLATFORM === 'android' && !network.isConnected)
        throw codedError('E_UNREGISTER_FOR_NOTIFICATIONS_FAILED', 'Unregistering for notifications failed.')
      pushes.isRegistered = false
      if (PLATFORM === 'android') pushes.deviceToken++
    },
    addPushTokenListener: (listener) => listen(running.onToken, listener),

    setNotificationHandler(handler) {
      running.handler = handler
    },
    addNotificationResponseReceivedListener: (listener) => listen(running.onResponse, listener),
    getLastNotificationResponse: () => pushes.lastResponse,
    clearLastNotificationResponse() {
      pushes.lastResponse = null
    },

    getPresentedNotificationsAsync: async () => [...pushes.tray],
    async dismissNotificationAsync(identifier) {
      pushes.tray = pushes.tray.filter(({ request }) => request.identifier !== identifier)
    },
    async dismissAllNotificationsAsync() {
      pushes.tray = []
    },
  }
})

replacePackage<typeof Constants>('expo-constants', () => {
  const actual = jest.requireActual<typeof Constants>('expo-constants')
  const easConfig = pushes.projectId ? { projectId: pushes.projectId } : null
  return { ...actual, default: { ...actual.default, easConfig } }
})
