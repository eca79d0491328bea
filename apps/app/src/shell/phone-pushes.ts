import { sessionState } from '@/data/session'
import { lock } from '@/features/lock/lock'
import { isAbout } from '@/features/notifications/page-in-front'
import { openLink } from '@/platform/links'
import { onPushTap, showInForeground } from '@/platform/push-events'
import { currentParams } from '@/screens/routes'
// Finishes the unsubscribing that a sign-out began, even if nobody signs in again.
import '@/features/notifications/registration'

/** A tap waits for the lock: a page opened behind it would count as seen. Like any link, it then waits for a sign-in. */
let tapped: string | null = null

function follow(): void {
  const { isLocked, isInSight } = lock.get()
  if (!tapped || isLocked || !isInSight) return
  const path = tapped
  tapped = null
  openLink(path)
}

lock.subscribe(follow)
sessionState.subscribe(() => {
  const state = sessionState.get()
  if (state.phase === 'signedOut' && state.because === 'left') tapped = null
})
onPushTap((path) => {
  tapped = path
  follow()
})

showInForeground(
  (path) =>
    sessionState.get().phase !== 'signedOut' && (lock.get().isLocked || !isAbout(currentParams.get(), path)),
)
