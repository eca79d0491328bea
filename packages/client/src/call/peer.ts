import type { Signal } from '@telemed/contract/room'
import { SECOND } from '@telemed/domain/time'
import type { LinkQuality } from './call-service'
import { createLinkWatch, sampleOf } from './link-watch'
import type { Rtc } from './rtc'

const RESTART_EVERY_MS = 4 * SECOND
/** A first connection through a relay can take longer than a restart. */
const FIRST_TRY_MS = 8 * SECOND
const KINDS = ['audio', 'video'] as const

type Kind = (typeof KINDS)[number]
type Sending = Omit<Extract<Signal, { kind: 'sending' }>, 'kind'>

export interface PeerOptions {
  rtc: Rtc
  /** Each pair has one fixed offerer, so offers never cross. */
  isOfferer: boolean
  newId(): string
  configuration(): RTCConfiguration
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
  send(tracks: Record<Kind, MediaStreamTrack | null>): void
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
  heartbeat: RTCDataChannel
}

export function createPeer({ rtc, isOfferer, newId, configuration, signal, onChange }: PeerOptions): Peer {
  const streams: Record<Kind, MediaStream | null> = { audio: null, video: null }
  const watch = createLinkWatch()
  let link: Link | null = null
  let offered: Record<Kind, MediaStreamTrack | null> = { audio: null, video: null }
  let theirs: Sending = { microphone: false, camera: false, isVideoPaused: false }
  let announced = ''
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

  const isHoldingVideo = (): boolean => offered.video !== null && watch.shouldPauseVideo(Date.now())

  function open(id: string): Link {
    link?.connection.close()
    const connection = rtc.createConnection(configuration())
    const heartbeat = connection.createDataChannel('heartbeat', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    })
    connection.onicecandidate = ({ candidate }) =>
      candidate && signal({ kind: 'candidate', link: id, candidate: candidate.toJSON() })
    connection.ontrack = ({ track }) => {
      streams[track.kind as Kind] = rtc.createStream([track])
      onChange()
    }
    heartbeat.onopen = () => void tick()
    link = { id, connection, heartbeat }
    return link
  }

  /** Not in turn with negotiation: taking a track away must never wait. */
  function applyTracks(): void {
    if (closed) return
    const tracks = { ...offered, video: isHoldingVideo() ? null : offered.video }
    for (const { sender, receiver } of link?.connection.getTransceivers() ?? []) {
      sender.replaceTrack(tracks[receiver.track.kind as Kind]).catch(() => {})
    }
    announce()
  }

  function announce(): void {
    const sending: Sending = {
      microphone: offered.audio?.enabled ?? false,
      camera: offered.video !== null,
      isVideoPaused: isHoldingVideo(),
    }
    if (JSON.stringify(sending) !== announced) signal({ kind: 'sending', ...sending })
    announced = JSON.stringify(sending)
  }

  async function offer(): Promise<void> {
    const isRestart = link !== null
    const { id, connection } = link ?? open(newId())
    if (isRestart) connection.setConfiguration(configuration())
    else for (const kind of KINDS) connection.addTransceiver(kind, { direction: 'sendrecv' })
    applyTracks()
    const description = await connection.createOffer({ iceRestart: isRestart })
    await connection.setLocalDescription(description)
    signal({ kind: 'offer', link: id, turn: ++turn, sdp: description.sdp ?? '' })
  }

  async function answer({ link: id, turn: theirTurn, sdp }: Extract<Signal, { sdp: string }>): Promise<void> {
    if (link?.id === id) link.connection.setConfiguration(configuration())
    const { connection } = link?.id === id ? link : open(id)
    await connection.setRemoteDescription({ type: 'offer', sdp })
    for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv'
    applyTracks()
    const description = await connection.createAnswer()
    await connection.setLocalDescription(description)
    signal({ kind: 'answer', link: id, turn: theirTurn, sdp: description.sdp ?? '' })
  }

  function restart(): void {
    retryAt = Date.now() + RESTART_EVERY_MS
    if (isOfferer) inTurn(offer)
    else signal({ kind: 'restart' })
  }

  const isUp = (): boolean => ['good', 'poor'].includes(watch.quality(Date.now()))

  async function tick(): Promise<void> {
    const wasHolding = JSON.parse(announced || '{}').isVideoPaused
    if (link?.heartbeat.readyState === 'open' && link.heartbeat.bufferedAmount < 16) link.heartbeat.send('.')
    const report = await link?.connection.getStats().catch(() => null)
    if (closed) return
    if (report) watch.note(sampleOf(report), Date.now())

    if (isHoldingVideo() !== wasHolding) applyTracks()
    if (!isUp() && Date.now() >= retryAt) restart()
    onChange()
  }

  if (isOfferer) inTurn(offer)
  return {
    tick,
    isHoldingVideo,
    view: () => ({
      ...theirs,
      link: watch.quality(Date.now()),
      sound: streams.audio,
      picture: streams.video,
    }),
    send(tracks) {
      const isSame = KINDS.every((kind) => tracks[kind] === offered[kind])
      offered = tracks
      if (isSame) announce()
      else applyTracks()
    },
    receive(incoming) {
      if (incoming.kind === 'sending') {
        theirs = {
          microphone: incoming.microphone === true,
          camera: incoming.camera === true,
          isVideoPaused: incoming.isVideoPaused === true,
        }
        onChange()
      } else if (incoming.kind === 'restart') {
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
      announced = ''
      announce()
      if (!isUp()) restart()
    },
    close() {
      closed = true
      link?.connection.close()
    },
  }
}
