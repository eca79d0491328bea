import type { Rtc, Slate } from './rtc'

/** A first frame that is given more takes a quarter of a second to leave, and holds up those behind it. */
const STILL_BITS_PER_SECOND = 150_000

/** A busy device may lose the first still, or the second. */
const STILLS_FOR_MS = 150

type Mode = 'off' | 'still' | 'live'

/**
 * Chromium spends the first frame that it is given on starting the encoder, and drops it. So while a guest waits,
 * the encoder is switched off and fed blank frames: it sends nothing, and is ready for the admission. Nothing of the
 * camera reaches it before, so privacy does not rest on the switch.
 */
export interface Standby {
  /** Returns what to send now. Just after a wait it is a new still, since the camera's next frame may be 70 ms away. */
  choose(mayExchange: boolean, camera: MediaStreamTrack | null): MediaStreamTrack | null
  /** Brings the encoder into line with the last choice. What fails is made good by the next call. */
  apply(): void
}

export function createStandby({ createSlate }: Rtc, connection: RTCPeerConnection): Standby {
  let slate: Slate | undefined
  let lastCamera: MediaStreamTrack | null = null
  let wanted: Mode = 'live'
  let mode: Mode = 'live'
  let stillsUntil = 0
  let steps = Promise.resolve()

  async function step(): Promise<void> {
    if (!createSlate || (wanted === 'live' && mode === 'live')) return
    const sender = connection
      .getTransceivers()
      .find(({ receiver }) => receiver.track.kind === 'video')?.sender
    if (!sender || (mode === 'live' && connection.connectionState !== 'connected')) return

    if (mode !== wanted) {
      const [next, parameters] = [wanted, sender.getParameters()]
      for (const encoding of parameters.encodings) {
        encoding.active = next !== 'off'
        if (next === 'live') delete encoding.maxBitrate
        else encoding.maxBitrate = STILL_BITS_PER_SECOND
      }
      await sender.setParameters(parameters)
      mode = next
      // The first was drawn for an encoder that may not have been on yet.
      if (wanted === 'still' && lastCamera) slate?.copy(lastCamera)
    }
    if (wanted !== 'off' || mode !== 'off') return
    slate ??= createSlate()
    slate.wipe(lastCamera)
    await sender.replaceTrack(slate.track)
  }

  return {
    choose(mayExchange, camera) {
      if (wanted === 'off') stillsUntil = Date.now() + STILLS_FOR_MS
      const isEarly = mayExchange && wanted !== 'live' && Date.now() < stillsUntil
      // One's own picture has no frame while its page changes, and the last still then stands.
      const still = isEarly && camera && (slate?.copy(camera) || wanted === 'still') ? slate?.track : null
      wanted = still ? 'still' : mayExchange ? 'live' : 'off'
      lastCamera = camera
      return mayExchange ? (still ?? camera) : null
    },
    apply() {
      steps = steps.then(step).catch(() => {})
    },
  }
}
