import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { isOffline, probeServer } from '@/data/offline'
import { refresh } from '@/data/query-client'
import { checkSession, sessionState } from '@/data/session'
import { currentCall } from '@/features/call/current-call'
import { lock } from '@/features/lock/lock'
import { LockPage } from '@/features/lock/lock-page'
import { FirstServerPage, ForeignLinkDialog, ServerBar } from '@/features/server/server-choice'
import { closeLink, foreignLink, openedLink } from '@/platform/navigation/links'
import { hideFromSwitcher } from '@/platform/owner-check'
import { IS_SERVER_FIXED, serverAddress } from '@/platform/server-address'
import { useStore } from '@/platform/store'
import { Coverable, CoverContext } from '@/ui/cover'
import { Logo } from '@/ui/entrance'
import { RefreshContext } from '@/ui/page'
import { useColors } from '@/ui/tokens'
// Clears what a crash left in the cache, whether or not a document is opened this time.
import '@/platform/files/scratch'
import './phone-pushes'
import { REPLACES_APP } from './links-behind-lock'

/** A page that replaces the app would hang up a call, so its link waits for the end. */
let waitingLink: string | null = null
openedLink.subscribe(() => {
  if (!currentCall.get() || !REPLACES_APP.test(openedLink.get())) return
  waitingLink = openedLink.get()
  closeLink()
})
currentCall.subscribe(() => {
  if (currentCall.get()) return
  // A call also ends with a change of server, whose successor must not get the link.
  if (waitingLink && sessionState.get().phase === 'signedIn') openedLink.set(waitingLink)
  waitingLink = null
})

async function refreshShown(): Promise<void> {
  if (isOffline.get()) await probeServer()
  if (!isOffline.get()) await Promise.all([checkSession(), refresh({ type: 'active' })])
}

/** What a phone has around the app, and a browser has not: the choice of a server, the lock, and pull to refresh. */
export function DeviceFrame({ children }: { children: ReactNode }): ReactElement {
  const server = useStore(serverAddress)
  const session = useStore(sessionState)
  const foreign = useStore(foreignLink)
  const { isLocked, isInSight } = useStore(lock)
  const isGuest = useStore(openedLink).startsWith('/join')
  const { bottom } = useSafeAreaInsets()
  const { surface } = useColors()
  const signedIn = session.phase === 'signedIn' && !isGuest ? session : null
  const isPrivate = signedIn !== null
  useEffect(() => (isPrivate ? hideFromSwitcher() : undefined), [isPrivate])

  if (!server) {
    return (
      <Sheet>
        <FirstServerPage />
      </Sheet>
    )
  }

  let cover: ReactElement | null = null
  if (signedIn && isLocked) {
    cover = (
      <Sheet>
        <LockPage vault={signedIn.vault} />
      </Sheet>
    )
  } else if (signedIn && !isInSight) {
    cover = (
      <Sheet style={{ alignItems: 'center', justifyContent: 'center' }}>
        <Logo />
      </Sheet>
    )
  }

  return (
    <CoverContext value={cover}>
      <RefreshContext value={refreshShown}>
        <Coverable>
          <Fragment key={server}>{children}</Fragment>
          {session.phase === 'signedOut' && !isGuest && (
            <View style={{ paddingBottom: bottom, backgroundColor: surface }}>
              {!IS_SERVER_FIXED && <ServerBar />}
            </View>
          )}
          {foreign && !(signedIn && isLocked) && <ForeignLinkDialog key={foreign.host} host={foreign.host} />}
        </Coverable>
      </RefreshContext>
    </CoverContext>
  )
}

/** Fills the screen, with its content clear of the status bar and the home bar. */
function Sheet({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const margins = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }
  return <View style={[{ flex: 1, backgroundColor: useColors().surface }, margins, style]}>{children}</View>
}
