import type { Signal } from '@telemed/contract/room'
import { SECOND } from '@telemed/domain/time'
import { isUp, type LinkQuality } from './call-service'
import { type Heartbeat, openHeartbeat, type Sending } from './heartbeat'
import { createLinkWatch, sampleOf } from './link-watch'
import type { Rtc } from './rtc'
import { createStandby, type Standby } from './standby'

const RESTART_EVERY_MS = 4 * SECOND
/** A first connection through a relay can take longer than a restart. */
const FIRST_TRY_MS = 8 * SECOND
/** Time for a still to reach the encoder, before the next or the camera takes its place. */
const STILL_MS = 30
const KINDS = ['audio', 'video'] as const

type Kind = (typeof KINDS)[number]

export interface PeerOptions {
  rtc: Rtc
  /** Each pair has one fixed offerer, so offers never cross. */
  isOfferer: boolean
  newId(): string
  configuration(): RTCConfiguration
  /** Whether a signal could reach them now. */
  canSignal(): boolean
  signal(signal: Signal): void
  onChange(): void
}

export interface PeerView extends Sending {
  link: LinkQuality
  sound: MediaStream | null
  picture: MediaStream | null
}

/** The connection to one other party. It is made with empty tracks, so admitting, muting and flipping need no new offer. */
export interface Peer {
  view(): PeerView
  /** Whether we are holding our own picture back from them. */
  isHoldingVideo(): boolean
  /** Without `mayExchange` they learn only which devices are on, so that an admission shows no false "Camera off". */
  send(tracks: Record<Kind, MediaStreamTrack | null>, mayExchange: boolean): void
  receive(signal: Signal): void
  /** Signals may have been lost, on our side or theirs. */
  onLineBack(): void
  /** To be called twice a second. */
  tick(): Promise<void>
  close(): void
}

interface Link {
  id: string
  connection: RTCPeerConnection
  heartbeat: Heartbeat
  standby: Standby
}

export function createPeer(options: PeerOptions): Peer {
  const { rtc, isOfferer, newId, configuration, canSignal, signal, onChange } = options
  const streams: Record<Kind, MediaStream | null> = { audio: null, video: null }
  const watch = createLinkWatch()
  let link: Link | null = null
  let offered: Record<Kind, MediaStreamTrack | null> = { audio: null, video: null }
  // Sound and picture can come before the first heartbeat, and must not be called off meanwhile.
  let theirs: Sending = { microphone: true, camera: true, isVideoPaused: false }
  let mayExchange = false
  let isSampling = false
  let turn = 0
  let retryAt = Date.now() + FIRST_TRY_MS
  let closed = false
  let steps = Promise.resolve()

  /** Negotiation is serial. A step that fails, on a stale or foreign signal, is made good by the next restart. */
  function inTurn(step: () => Promise<unknown>): void {
    steps = steps
      .then(() => (closed ? undefined : step()))
      .then(
        () => {},
        () => {},
      )
  }

  const isHoldingVideo = (): boolean => mayExchange && offered.video !== null && watch.shouldPauseVideo()

  function hangUp(): void {
    for (const kind of KINDS) {
      if (streams[kind]) rtc.releaseStream(streams[kind])
      streams[kind] = null
    }
    link?.connection.close()
  }

  function open(id: string): Link {
    hangUp()
    const connection = rtc.createConnection(configuration())
    const heartbeat = openHeartbeat(connection, tick, (sending) => {
      theirs = sending
      onChange()
    })
    connection.onicecandidate = ({ candidate }) =>
      candidate && signal({ kind: 'candidate', link: id, candidate: candidate.toJSON() })
    connection.ontrack = ({ track }) => {
      if (closed || link?.connection !== connection) return
      streams[track.kind as Kind] = rtc.createStream([track])
      onChange()
    }
    link = { id, connection, heartbeat, standby: createStandby(rtc, connection) }
    return link
  }

  /** Not in turn with negotiation: taking a track away must never wait. */
  function applyTracks(): void {
    if (closed || !link) return
    const camera = isHoldingVideo() ? null : offered.video
    const video = link.standby.choose(mayExchange, camera)
    if (video && video !== camera) setTimeout(applyTracks, STILL_MS)
    const tracks = { audio: mayExchange ? offered.audio : null, video }
    for (const { sender, receiver } of link.connection.getTransceivers())
      sender.replaceTrack(tracks[receiver.track.kind as Kind]).catch(() => {})
    link.standby.apply()
    beat()
  }

  function beat(): void {
    link?.heartbeat({
      microphone: offered.audio?.enabled ?? false,
      camera: offered.video !== null,
      isVideoPaused: isHoldingVideo(),
    })
  }

  async function offer(): Promise<void> {
    const isRestart = link !== null
    const { id, connection } = link ?? open(newId())
    if (isRestart) connection.setConfiguration(configuration())
    else for (const kind of KINDS) connection.addTransceiver(kind, { direction: 'sendrecv' })
    applyTracks()
    const description = await connection.createOffer({ iceRestart: isRestart })
    // Sent first, so that no candidate can overtake it.
    signal({ kind: 'offer', link: id, turn: ++turn, sdp: description.sdp ?? '' })
    await connection.setLocalDescription(description)
  }

  async function answer({ link: id, turn: theirTurn, sdp }: Extract<Signal, { sdp: string }>): Promise<void> {
    if (link?.id === id) link.connection.setConfiguration(configuration())
    const { connection } = link?.id === id ? link : open(id)
    await connection.setRemoteDescription({ type: 'offer', sdp })
    for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv'
    applyTracks()
    const description = await connection.createAnswer()
    signal({ kind: 'answer', link: id, turn: theirTurn, sdp: description.sdp ?? '' })
    await connection.setLocalDescription(description)
  }

  function restart(): void {
    retryAt = Date.now() + RESTART_EVERY_MS
    if (isOfferer) inTurn(offer)
    else signal({ kind: 'restart' })
  }

  async function tick(): Promise<void> {
    link?.standby.apply()
    beat()
    // Requests that queue up on a busy device would be answered alike, which would look like silence.
    if (isSampling) return
    isSampling = true
    const report = await link?.connection.getStats().catch(() => null)
    isSampling = false
    if (closed) return
    const wasHolding = isHoldingVideo()
    if (report) watch.note(sampleOf(report), Date.now())

    if (isHoldingVideo() !== wasHolding) applyTracks()
    // An offer that cannot arrive would give up the old route, which may yet come back.
    if (!isUp(watch.quality()) && canSignal() && Date.now() >= retryAt) restart()
    onChange()
  }

  if (isOfferer) inTurn(offer)
  return {
    tick,
    isHoldingVideo,
    view: () => ({
      ...theirs,
      link: watch.quality(),
      sound: streams.audio,
      picture: streams.video,
    }),
    send(tracks, may) {
      const isSame = may === mayExchange && KINDS.every((kind) => tracks[kind] === offered[kind])
      offered = tracks
      mayExchange = may
      if (isSame) beat()
      else applyTracks()
    },
    receive(incoming) {
      if (incoming.kind === 'restart') {
        // Both sides notice a cut at about the same time, and one restart serves both.
        if (isOfferer && Date.now() >= retryAt - RESTART_EVERY_MS / 2) restart()
      } else if (incoming.kind === 'candidate') {
        inTurn(async () => link?.id === incoming.link && link.connection.addIceCandidate(incoming.candidate))
      } else if (incoming.kind === 'offer') {
        if (!isOfferer) inTurn(() => answer(incoming))
      } else if (incoming.kind === 'answer') {
        const isAwaited = (): boolean => link?.id === incoming.link && incoming.turn === turn
        inTurn(
          async () =>
            isAwaited() && link?.connection.setRemoteDescription({ type: 'answer', sdp: incoming.sdp }),
        )
      }
    },
    onLineBack() {
      if (!isUp(watch.quality())) restart()
    },
    close() {
      closed = true
      hangUp()
    },
  }
}
