import { type ReactElement, useEffect } from 'react'
import { useRunningChat } from '@/data/chat'
import { saveDrafts } from '@/data/drafts'
import { useLive } from '@/data/live'
import { useSignedIn } from '@/data/session'
import { useKeepAlive } from '@/data/use-keep-alive'
import { TimeOutWarning } from '@/features/accounts/time-out-warning'
import { PushKeeper } from '@/features/notifications/keeper'
import { keepAppFiles } from '@/platform/network'
import { currentParams } from '@/screens/routes'
import { ConfirmHost } from '@/ui/dialog'
import { lazy } from '@/ui/lazy'
import { CallHost } from './call-host'
import { OfflineBanner } from './offline-banner'
import { OfflineStore } from './offline-store'
import { prefetchPages } from './site-map'
import { Tabs } from './tabs'
import { WhenIdle } from './when-idle'

const Console = lazy(async () => (await import('./console')).default)
const RequiredSetup = lazy(
  async () => (await import('@/features/accounts/security/required-setup')).RequiredSetup,
)
const ProfileScreen = lazy(async () => (await import('@/screens/profile-screen')).ProfileScreen)
const ProfileSetupScreen = lazy(async () => (await import('@/screens/profile-screen')).ProfileSetupScreen)

function fetchTheRest(): void {
  prefetchPages()
  keepAppFiles()
}

interface WorkplaceProps {
  startAt: string
  onMove(path: string): void
}

/** Everything behind the sign-in. */
export function Workplace(props: WorkplaceProps): ReactElement {
  const { mustSetUpFactor } = useSignedIn().session
  useKeepAlive()
  return (
    <>
      {mustSetUpFactor ? <RequiredSetup /> : <AtWork {...props} />}
      <ConfirmHost />
      <TimeOutWarning />
    </>
  )
}

function AtWork(props: WorkplaceProps): ReactElement {
  const { vault } = useSignedIn()
  useRunningChat()
  useLive()
  useEffect(() => void saveDrafts(vault), [vault])
  return (
    <>
      <OfflineBanner />
      <PushKeeper page={currentParams} />
      <ByStanding {...props} />
      <WhenIdle work={fetchTheRest} />
    </>
  )
}

function ByStanding(props: WorkplaceProps): ReactElement {
  const { professional } = useSignedIn().session
  if (!professional) return <Console {...props} />
  if (!professional.profileSetUp && professional.status !== 'suspended') return <ProfileSetupScreen />
  if (professional.status !== 'verified') return <ProfileScreen />
  return (
    <CallHost>
      <Tabs {...props} />
      <OfflineStore />
    </CallHost>
  )
}
