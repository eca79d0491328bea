import { useEffect, useState } from 'react'
import { client } from '@/data/client'
import { useSignedIn } from '@/data/session'

import { useStore } from '@/platform/store'
import { recordDrop } from './incidents'
import { createStay, type Stay, type StayState } from './stay'
import { useDeviceInCall } from './use-device-in-call'

interface Staying {
  stay: Stay
  call: StayState
  /** When the room first let us in, by this device's clock. A rejoin does not reset it. */
  startedAt: number | null
}

/** A professional's stay in an act's room, for as long as the component is mounted. */
export function useStay(actId: string): Staying {
  const { vault } = useSignedIn()
  const [stay] = useState(() =>
    createStay({
      newTicket: () => client.calls.ticket({ actId }),
      onDropped: (drop) => recordDrop(vault, actId, drop),
    }),
  )
  useEffect(() => {
    void stay.join()
    return stay.leave
  }, [stay])

  const call = useStore(stay)
  useDeviceInCall(stay.media, call.phase !== 'ended')
  const [startedAt, setStartedAt] = useState<number | null>(null)
  if (startedAt === null && call.phase === 'connected') setStartedAt(Date.now())
  return { stay, call, startedAt }
}
