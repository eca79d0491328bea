import type { Rtc } from './rtc'

/** Says whether the encoder may send. What fails is made good by the next call. */
export type Standby = (mayExchange: boolean) => void

/**
 * Chromium spends the first frame that it is given on starting the encoder, and drops it. So while a guest waits,
 * the encoder is switched off and fed blank frames: it sends nothing, and the camera's first frame then leaves at
 * once. The camera itself is never attached, so privacy does not rest on the switch.
 */
export function createStandby({ blankPicture }: Rtc, connection: RTCPeerConnection): Standby {
  if (!blankPicture) return () => {}
  let isWanted = true
  let isActive = true
  let steps = Promise.resolve()

  const follow = async (): Promise<void> => {
    if (isWanted && isActive) return
    const sender = connection
      .getTransceivers()
      .find(({ receiver }) => receiver.track.kind === 'video')?.sender
    if (!sender || (isActive && connection.connectionState !== 'connected')) return

    if (isActive !== isWanted) {
      const [active, parameters] = [isWanted, sender.getParameters()]
      for (const encoding of parameters.encodings) encoding.active = active
      await sender.setParameters(parameters)
      isActive = active
    }
    if (!isWanted && !isActive) await sender.replaceTrack(blankPicture())
  }

  return (mayExchange) => {
    isWanted = mayExchange
    steps = steps.then(follow).catch(() => {})
  }
}
