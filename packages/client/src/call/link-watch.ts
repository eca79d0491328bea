import { SECOND } from '@telemed/domain/time'
import type { LinkQuality } from './call-service'

/** A browser takes five to seven seconds to notice a dead link by itself. */
export const SILENCE_MS = 2 * SECOND
/** Silence is what samples show, and never the lack of them: a busy or sleeping device takes none. */
const SILENT_SAMPLES = 4
const POOR_FOR_MS = 1.5 * SECOND
const FIRST_PAUSE_MS = 10 * SECOND
const LONGEST_PAUSE_MS = 60 * SECOND
/** The other side reports on our sound every five seconds or so, and on our picture every second. */
const FEEDBACK_LASTS_MS = 8 * SECOND

type Stats = RTCStats &
  Partial<RTCIceCandidatePairStats & RTCTransportStats & { roundTripTime: number; fractionLost: number }>

export interface LinkSample {
  /** Of every kind, heartbeats included, so that it rises even when the other side sends no media. */
  bytesReceived: number
  roundTripSeconds: number
  /** The share of what we send that they do not get. */
  lossFraction: number
  /** In bits a second, where the platform estimates it. */
  outgoingBitrate: number | null
}

export function sampleOf(report: RTCStatsReport): LinkSample {
  const all = [...(report as unknown as Map<string, Stats>).values()]
  const ofType = (wanted: RTCStatsType): Stats[] => all.filter(({ type }) => type === wanted)
  const [transport] = ofType('transport')
  const pair = all.find(({ id }) => id === transport?.selectedCandidatePairId)
  // The route's own round trip is measured too seldom, and hardly at all once the link is choked.
  const [feedback] = ofType('remote-inbound-rtp')
    .filter(({ timestamp }) => timestamp > (transport?.timestamp ?? 0) - FEEDBACK_LASTS_MS)
    .sort((one, other) => other.timestamp - one.timestamp)
  return {
    bytesReceived: ofType('candidate-pair').reduce((sum, { bytesReceived = 0 }) => sum + bytesReceived, 0),
    roundTripSeconds: feedback?.roundTripTime ?? pair?.currentRoundTripTime ?? 0,
    lossFraction: feedback?.fractionLost ?? 0,
    outgoingBitrate: pair?.availableOutgoingBitrate ?? null,
  }
}

/** A low estimate alone proves nothing: it is also low after a pause, when little is being sent. */
function isStrained({ roundTripSeconds, lossFraction, outgoingBitrate }: LinkSample): boolean {
  const isNarrow = outgoingBitrate !== null && outgoingBitrate < 150_000
  const [slowest, lossiest] = isNarrow ? [0.35, 0.05] : [1, 0.2]
  return roundTripSeconds > slowest || lossFraction > lossiest
}

export interface LinkWatch {
  note(sample: LinkSample, nowMs: number): void
  /** As of the last sample. */
  quality(): LinkQuality
  /** Video is paused early on a poor link, which is what saves the sound, and tried again less and less often. */
  shouldPauseVideo(): boolean
}

export function createLinkWatch(): LinkWatch {
  let bytes = 0
  let heardAt: number | null = null
  let silentSamples = 0
  let notedAt = 0
  let strainedSince: number | null = null
  let pausedUntil = 0
  let pauseMs = FIRST_PAUSE_MS
  /** The figures from just after a cut describe the cut. */
  let trustedFrom = 0

  const isSilent = (): boolean =>
    heardAt !== null && silentSamples >= SILENT_SAMPLES && notedAt - heardAt >= SILENCE_MS

  return {
    note(sample, nowMs) {
      if (isSilent()) trustedFrom = nowMs + 3 * SILENCE_MS
      notedAt = nowMs
      // The sum falls when an old route is forgotten, which is no sign of life.
      silentSamples = sample.bytesReceived > bytes ? 0 : silentSamples + 1
      if (silentSamples === 0) heardAt = nowMs
      bytes = sample.bytesReceived

      const isTelling = silentSamples === 0 && nowMs >= trustedFrom
      if (!isStrained(sample) || nowMs < trustedFrom) strainedSince = null
      else if (isTelling) strainedSince ??= nowMs
      if (
        isTelling &&
        strainedSince !== null &&
        nowMs - strainedSince >= POOR_FOR_MS &&
        nowMs >= pausedUntil
      ) {
        pauseMs =
          pausedUntil > 0 && nowMs - pausedUntil < LONGEST_PAUSE_MS
            ? Math.min(2 * pauseMs, LONGEST_PAUSE_MS)
            : FIRST_PAUSE_MS
        pausedUntil = nowMs + pauseMs
      }
    },
    quality() {
      if (heardAt === null) return 'connecting'
      if (isSilent()) return 'lost'
      return notedAt < pausedUntil ? 'poor' : 'good'
    },
    shouldPauseVideo: () => notedAt < pausedUntil,
  }
}
