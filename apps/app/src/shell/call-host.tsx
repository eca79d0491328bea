import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Keyboard, View } from 'react-native'
import { useSignedIn } from '@/data/session'
import { currentCall } from '@/features/call/current-call'
import { sendIncidents } from '@/features/call/incidents'
import { LazyCall } from '@/features/call/lazy-call'
import { useStore } from '@/platform/store'
import { go } from '@/screens/routes'
import { Underlay } from '@/ui/layer'

/** Holds the call above the navigator, so that no page's coming or going ends it. The session's end does. */
export function CallHost({ children }: { children: ReactNode }): ReactElement {
  const { vault } = useSignedIn()
  const call = useStore(currentCall)
  const isCovered = !!call && !call.isMinimised
  useEffect(() => () => currentCall.set(null), [])
  useEffect(() => void sendIncidents(vault), [vault])
  useEffect(() => void (isCovered && Keyboard.dismiss()), [isCovered])

  return (
    <View style={{ flex: 1 }}>
      {call && (
        <LazyCall key={call.act.id} {...call} onOpenAct={() => go.to('Act', { actId: call.act.id })} />
      )}
      <Underlay isShown={!isCovered}>{children}</Underlay>
    </View>
  )
}
