import { sessionState } from '@/data/session'
import { lock } from '@/features/lock/lock'
import { closeLink, openedLink, openLink } from '@/platform/navigation/links'

/** These pages take the place of the whole app, and show nothing of the owner's. */
export const REPLACES_APP = /^\/(join|reset|confirm|setup)/

/** A link or a tap waits for the lock: a page opened behind it would count as seen. */
let waiting: string | null = null

function isCovered(): boolean {
  const { isLocked, isInSight } = lock.get()
  return sessionState.get().phase !== 'signedOut' && (isLocked || !isInSight)
}

openedLink.subscribe(() => {
  const link = openedLink.get()
  if (link === '/') return
  waiting = isCovered() && !REPLACES_APP.test(link) ? link : null
  if (waiting) closeLink()
})

function follow(): void {
  if (waiting && !isCovered()) openLink(waiting)
}

lock.subscribe(follow)
sessionState.subscribe(() => {
  const state = sessionState.get()
  if (state.phase === 'signedOut' && state.because === 'left') waiting = null
  follow()
})
