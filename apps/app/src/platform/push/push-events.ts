/** What a phone does with a push while the app runs, or starts. In a browser that is the service worker's job. */
import * as Notifications from 'expo-notifications'

function pathOf({ request }: Notifications.Notification): string | null {
  const path = request.content.data?.path
  return typeof path === 'string' && path.startsWith('/') ? path : null
}

/** Calls back for each tap, and for the one that started the app. */
export function onPushTap(listener: (path: string) => void): void {
  let lastId: string | undefined
  function take(response: Notifications.NotificationResponse | null): void {
    // The tap that started the app can come both ways.
    if (!response || response.notification.request.identifier === lastId) return
    lastId = response.notification.request.identifier
    Notifications.clearLastNotificationResponse()
    const path = pathOf(response.notification)
    if (path) listener(path)
  }
  Notifications.addNotificationResponseReceivedListener(take)
  take(Notifications.getLastNotificationResponse())
}

/** Without this, a push that arrives while the app is in front is not shown at all. */
export function showInForeground(isWorthShowing: (path: string) => boolean): void {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = isWorthShowing(pathOf(notification) ?? '/')
      // Android shows no banner for a notification without sound.
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      }
    },
  })
}
