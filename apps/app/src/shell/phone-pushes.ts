import { sessionState } from '@/data/session'
import { lock } from '@/features/lock/lock'
import { isAbout } from '@/features/notifications/page-in-front'
import { openLink } from '@/platform/navigation/links'
import { onPushTap, showInForeground } from '@/platform/push/push-events'
import { currentParams } from '@/screens/routes'
// Finishes the unsubscribing that a sign-out began, even if nobody signs in again.
import '@/features/notifications/registration'
import './links-behind-lock'

// Like any link, a tap then waits for the lock and for a sign-in.
onPushTap(openLink)

showInForeground(
  (path) =>
    sessionState.get().phase !== 'signedOut' && (lock.get().isLocked || !isAbout(currentParams.get(), path)),
)
