import { jest } from '@jest/globals'
import type { TicketSource } from '@telemed/client/call/call-service'
import type { Stay } from '@/features/call/stay'
import { devices, sourcesOf } from './replaced/react-native-webrtc'
import { inFront } from './steps'

export interface OtherParty extends Stay {
  /** What reaches them from the phone just now: `audio`, and its camera as `user` or `environment`. */
  receives(): string[]
  /** Whether the phone's screen shows their camera. */
  isOnScreen(): boolean
  /** The phone's own open devices, named likewise. */
  devicesOfPhone(): string[]
}

const nameOf = (id: string): string => Reflect.get(devices.get(id)?.settings ?? {}, 'facingMode') ?? 'audio'
const urlOf = (stream: MediaStream | null): string => stream?.id ?? ''

/** The other end of a call: the production engine with no screen. It shares the launched app's network. */
export async function joinAsOtherParty(newTicket: TicketSource): Promise<OtherParty> {
  const { createStay } = jest.requireActual<typeof import('@/features/call/stay')>('@/features/call/stay')
  const stay = createStay({ newTicket })
  await stay.media.open()
  await stay.join()
  const own = () => [stay.media.get().microphone.track?.id, stay.media.get().camera.track?.id]
  return {
    ...stay,
    receives: () =>
      stay
        .get()
        .participants.flatMap(({ sound, picture }) => [sound, picture].map(urlOf).flatMap(sourcesOf))
        .map(nameOf),
    isOnScreen: () =>
      inFront()
        .UNSAFE_queryAllByProps({ objectFit: 'contain' })
        .some(({ props }) => sourcesOf(props.streamURL).some((id) => own().includes(id))),
    devicesOfPhone: () => [...devices.keys()].filter((id) => !own().includes(id)).map(nameOf),
  }
}
