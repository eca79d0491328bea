import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Keyboard, View } from 'react-native'
import { useSignedIn } from '@/data/session'
import { currentCall, setMinimised } from '@/features/call/current-call'
import { sendIncidents } from '@/features/call/incidents'
import { LazyCall } from '@/features/call/lazy-call'
import { openedLink } from '@/platform/navigation/links'
import { useStore } from '@/platform/store'
import { go } from '@/screens/routes'
import { Underlay } from '@/ui/layer'
import { CrashGuard } from './crash-guard'
import { goHome } from './tab-stack'

/** The page of a link or a notification would otherwise open out of sight, behind the call. */
function makeWayForLink(): void {
  const [link, call] = [openedLink.get(), currentCall.get()]
  if (call && link !== '/' && !link.includes(call.act.id)) setMinimised(true)
}

function leaveCall(): void {
  currentCall.set(null)
  goHome()
}

/** Holds the call above the navigator, so that no page's coming or going ends it. The session's end does. */
export function CallHost({ children }: { children: ReactNode }): ReactElement {
  const { vault } = useSignedIn()
  const call = useStore(currentCall)
  const isCovered = !!call && !call.isMinimised
  useEffect(() => () => currentCall.set(null), [])
  useEffect(() => openedLink.subscribe(makeWayForLink), [])
  useEffect(() => void sendIncidents(vault), [vault])
  useEffect(() => void (isCovered && Keyboard.dismiss()), [isCovered])

  return (
    <View style={{ flex: 1 }}>
      {call && (
        <CrashGuard key={call.act.id} onHome={leaveCall}>
          <LazyCall {...call} onOpenAct={() => go.to('Act', { actId: call.act.id })} />
        </CrashGuard>
      )}
      <Underlay isShown={!isCovered}>{children}</Underlay>
    </View>
  )
}
