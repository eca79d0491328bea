import { lazy, type ReactElement, useEffect } from 'react'
import { useRunningChat } from '@/data/chat'
import { saveDrafts } from '@/data/drafts'
import { useLive } from '@/data/live'
import { useSignedIn } from '@/data/session'
import { useKeepAlive } from '@/data/use-keep-alive'
import { LazySecurity } from '@/features/accounts/lazy-security'
import { PushKeeper } from '@/features/notifications/lazy-parts'
import { keepAppFiles } from '@/platform/network'
import { prefetchConversation } from '@/screens/conversation-screen'
import { ProfileScreen, ProfileSetupScreen } from '@/screens/profile-screen'
import { currentParams } from '@/screens/routes'
import { ConfirmHost } from '@/ui/dialog'
import { CallHost } from './call-host'
import { OfflineBanner } from './offline-banner'
import { OfflineStore } from './offline-store'
import { Tabs } from './tabs'

const Console = lazy(() => import('./console'))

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
      {mustSetUpFactor ? <LazySecurity part="RequiredSetup" /> : <AtWork {...props} />}
      <ConfirmHost />
    </>
  )
}

function AtWork(props: WorkplaceProps): ReactElement {
  const { vault } = useSignedIn()
  useRunningChat()
  useLive()
  useEffect(prefetchConversation, [])
  useEffect(keepAppFiles, [])
  useEffect(() => void saveDrafts(vault), [vault])
  return (
    <>
      <OfflineBanner />
      <PushKeeper page={currentParams} />
      <ByStanding {...props} />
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
