import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'
import { watchConnection } from '@/data/offline'
import { queryClient } from '@/data/query-client'
import { SignedInContext, sessionState, startSession } from '@/data/session'
import { storeQueries } from '@/data/stored-queries'
import { readHomeAhead } from '@/features/acts/use-home'
import { DemoBanner } from '@/features/demo/demo-banner'
import { recallForm } from '@/features/guest/memory'
import { openGuestPage } from '@/platform/navigation/guest-door'
import { closeLink, openedLink } from '@/platform/navigation/links'
import { serverAddress } from '@/platform/server-address'
import { useStore } from '@/platform/store'
import type { MailedLink } from '@/screens/link-screen'
import { lazy } from '@/ui/lazy'
import { Spinner } from '@/ui/states'
import { useColors } from '@/ui/tokens'
import { CrashGuard } from './crash-guard'
import { DeviceFrame } from './device-frame'
import { EntranceNavigator } from './entrance-navigator'
import { Workplace } from './workplace'

const LinkScreen = lazy(async () => (await import('@/screens/link-screen')).default)
/** On the web the guest's page is an entry of its own, and the bundler drops this import. */
const GuestApp =
  process.env.EXPO_OS === 'web' ? null : lazy(async () => (await import('./guest-app')).default)

/** Where to go after signing in: the link that was opened, or the page that a time-out closed. */
let destination = openedLink.get()
let lastAccountId: string | undefined
const headFor = (path: string): void => {
  destination = path
}

openedLink.subscribe(() => headFor(openedLink.get()))
sessionState.subscribe(() => {
  const state = sessionState.get()
  if (state.phase === 'signedOut' && state.because === 'left') headFor('/')
  if (state.phase !== 'signedIn') return
  // The page that a time-out closed is not the next person's.
  if (lastAccountId && lastAccountId !== state.session.accountId) headFor('/')
  lastAccountId = state.session.accountId
})
storeQueries()
// Home's answers then travel while the first page is drawn.
const stopReadingAhead = sessionState.subscribe(() => {
  stopReadingAhead()
  const state = sessionState.get()
  const session = state.phase === 'signedIn' ? state.session : null
  if (session?.professional?.status === 'verified' && !session.mustSetUpFactor) readHomeAhead()
})

function connect(): void {
  watchConnection()
  startSession()
}
if (serverAddress.get()) connect()
else {
  const stopWaiting = serverAddress.subscribe(() => {
    stopWaiting()
    connect()
  })
}
// A patient whose phone closed the app comes back to their appointment.
if (GuestApp && recallForm()) openGuestPage()

function startAtHome(): void {
  closeLink()
  headFor('/')
  // A new page also brings the server's latest build.
  if (process.env.EXPO_OS === 'web') location.reload()
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar />
        <DeviceFrame>
          <Frame />
        </DeviceFrame>
      </QueryClientProvider>
    </SafeAreaProvider>
  )
}

function Frame(): ReactElement {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: useColors().canvas,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <CrashGuard onHome={startAtHome}>
        <DemoBanner />
        <Stage />
      </CrashGuard>
    </View>
  )
}

function Stage(): ReactElement {
  const state = useStore(sessionState)
  const link = useStore(openedLink)
  const [, purpose, token] = link.match(/^\/(reset|confirm|setup)#token=([\w-]+)/) ?? []

  if (GuestApp && link.startsWith('/join')) return <GuestApp />
  if (token) return <LinkScreen key={token} purpose={purpose as MailedLink['purpose']} token={token} />
  if (state.phase === 'checking') return <Spinner />
  if (state.phase === 'signedOut') return <EntranceNavigator startAt={destination} />
  return (
    <SignedInContext value={state}>
      <Workplace key={state.session.accountId} startAt={destination} onMove={headFor} />
    </SignedInContext>
  )
}
