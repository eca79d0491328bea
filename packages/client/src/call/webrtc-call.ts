import type { Ticket } from '@telemed/contract/call-views'
import {
  type Party,
  RECONNECT_LIMIT_MS,
  type Room,
  type RoomServerFrame,
  SEAT_KEPT_MS,
} from '@telemed/contract/room'
import { SECOND } from '@telemed/domain/time'
import { createStore } from '../store'
import {
  type CallEnding,
  type CallService,
  type CallState,
  createEmitter,
  IDLE,
  isUp,
  type Participant,
  type TicketSource,
} from './call-service'
import { SILENCE_MS } from './link-watch'
import type { LocalMedia } from './local-media'
import { createPeer, type Peer } from './peer'
import { openRoomLine, type RoomLine, type RoomLineOptions } from './room-line'
import type { Rtc } from './rtc'

const TICK_MS = SECOND / 2
/** An admission's first frame needs the thread that redraws the screen, and leaves while it is redrawn. */
const HEAD_START_MS = 12

export interface WebRtcCallOptions extends Pick<RoomLineOptions, 'baseUrl' | 'WebSocket'> {
  rtc: Rtc
  /** The call sends from it, and closes it when it ends. */
  media: LocalMedia
  /** Of the first ticket. */
  iceServers: Ticket['iceServers']
  newTicket: TicketSource
  newId(): string
}

interface Other {
  party: Party
  peer: Peer
  /** Since when the room has not listed them. After a restart of the server, parties come back one by one. */
  unlistedSince: number | null
  wasConnected: boolean
  /** When they were last heard, once the link counts as lost. */
  downSince: number | null
}

/** The production call: everyone connects to everyone, with our own signalling. */
export function createWebRtcCall(options: WebRtcCallOptions): CallService {
  const { rtc, media, newId } = options
  const state = createStore<CallState>(IDLE)
  const { on, emit } = createEmitter()
  const partyId = newId()
  const others = new Map<string, Other>()
  let { iceServers } = options
  let line: RoomLine | null = null
  let room: Room | null = null
  let wasLineUp = false
  let troubleSince: number | null = null
  let isWaitingForOthers = false
  let stop = (): void => {}

  const isAdmitted = (): boolean => room?.parties.find(({ id }) => id === partyId)?.admitted ?? false
  const mayExchange = ({ party }: Other): boolean => isAdmitted() && party.admitted

  const isReachable = ({ party, unlistedSince }: Other): boolean =>
    line?.isUp() === true && !party.away && unlistedSince === null

  function sendTracks(): void {
    const { microphone, camera } = media.get()
    const tracks = { audio: microphone.track, video: camera.track }
    for (const other of others.values()) other.peer.send(tracks, mayExchange(other))
  }

  function meet(party: Party): Other {
    const peer = createPeer({
      rtc,
      newId,
      isOfferer: partyId < party.id,
      configuration: () => ({ iceServers, bundlePolicy: 'max-bundle' }),
      canSignal: () => isReachable(other),
      signal: (signal) => line?.send({ type: 'signal', to: party.id, signal }),
      onChange: assess,
    })
    const other: Other = { party, peer, unlistedSince: null, wasConnected: false, downSince: null }
    return other
  }

  function onRoom(next: Room): void {
    room = next
    for (const other of others.values()) {
      if (!next.parties.some(({ id }) => id === other.party.id)) other.unlistedSince ??= Date.now()
    }
    for (const party of next.parties.filter(({ id }) => id !== partyId)) {
      const known = others.get(party.id)
      const isBack = known && !party.away && (!wasLineUp || known.party.away || known.unlistedSince !== null)
      others.set(party.id, Object.assign(known ?? meet(party), { party, unlistedSince: null }))
      if (isBack) known.peer.onLineBack()
    }
    wasLineUp = true
    sendTracks()
  }

  function onFrame(frame: Exclude<RoomServerFrame, { type: 'beat' | 'ended' }>): void {
    const apart = [...others.values()].filter((other) => !mayExchange(other))
    if (frame.type === 'room') onRoom(frame.room)
    else if (frame.type === 'signal') others.get(frame.from)?.peer.receive(frame.signal)
    else if (frame.type === 'left') part(frame.partyId)
    if (apart.some(mayExchange)) setTimeout(assess, HEAD_START_MS)
    else assess()
  }

  function part(id: string): void {
    const other = others.get(id)
    if (!other) return
    others.delete(id)
    other.peer.close()
    // Someone who hangs up goes quiet just before we hear of it, which is no drop.
    if (other.downSince !== null && Date.now() - other.downSince > 2 * SILENCE_MS)
      emit('dropped', { msAgo: Date.now() - other.downSince, recovered: false })
  }

  function follow(other: Other): Participant {
    const view = other.peer.view()
    const participant = {
      ...other.party,
      ...view,
      ...(!mayExchange(other) && { sound: null, picture: null }),
    }
    if (!mayExchange(other)) return participant

    const { wasConnected, downSince } = other
    other.wasConnected ||= isUp(view.link)
    other.downSince = view.link === 'lost' ? (downSince ?? Date.now() - SILENCE_MS) : null
    if (isUp(view.link) && !wasConnected) emit('participantConnected', participant)
    if (isUp(view.link) && downSince !== null)
      emit('dropped', { msAgo: Date.now() - downSince, recovered: true })
    return participant
  }

  /** Losing the socket alone is no trouble while sound and picture flow. */
  function assess(): void {
    const { phase: before } = state.get()
    if (!line || before === 'ended') return
    const participants = [...others.values()].map(follow)
    // A listener may have hung up.
    if (state.get().phase === 'ended') return
    const talking = participants.filter(({ admitted }) => admitted && isAdmitted())
    wasLineUp &&= line.isUp()

    const isInTrouble = !talking.some(({ link }) => isUp(link)) && (talking.length > 0 || !line.isUp())
    // If the server hears us and not them, the fault is on their side: we stay, and they can come back.
    const isTheirFault =
      line.isUp() && [...others.values()].every((other) => !mayExchange(other) || !isReachable(other))
    // Whoever then comes gets the whole time to connect.
    if (!isInTrouble || (isWaitingForOthers && !isTheirFault)) troubleSince = null
    if (isInTrouble) troubleSince ??= Date.now()
    const isOverdue = troubleSince !== null && Date.now() - troubleSince > RECONNECT_LIMIT_MS
    isWaitingForOthers = isOverdue && isTheirFault
    if (isOverdue && !isTheirFault) return end(room ? 'lost' : 'unreachable')

    const isReconnecting =
      isInTrouble && !isOverdue && (!line.isUp() || talking.some(({ link }) => link === 'lost'))
    const settled = isReconnecting ? 'reconnecting' : 'connected'
    const phase = room ? settled : 'joining'
    const isVideoPaused = [...others.values()].some(({ peer }) => peer.isHoldingVideo())
    show({
      phase,
      endedBecause: null,
      isAdmitted: isAdmitted(),
      participants,
      isVideoPaused,
      lastMessageSeq: room?.lastMessageSeq ?? 0,
    })
    if (phase === 'reconnecting' && before !== 'reconnecting') emit('reconnecting', undefined)
  }

  /** The assessment runs twice a second, and most runs change nothing. */
  function show(next: CallState): void {
    const fingerprint = (one: CallState): string =>
      JSON.stringify(one, (key, value) => (key === 'sound' || key === 'picture' ? value?.id : value))
    if (fingerprint(next) !== fingerprint(state.get())) state.set(next)
  }

  function tick(): void {
    line?.check()
    for (const [id, other] of others) {
      if (other.unlistedSince !== null && line?.isUp() && Date.now() - other.unlistedSince > SEAT_KEPT_MS)
        part(id)
      else void other.peer.tick()
    }
    assess()
  }

  function end(because: CallEnding): void {
    if (state.get().phase === 'ended') return
    stop()
    for (const id of [...others.keys()]) part(id)
    media.close()
    state.set({ ...IDLE, phase: 'ended', endedBecause: because })
    emit('disconnected', because)
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    on,
    leave: () => end('left'),
    join(roomName, token) {
      if (state.get().phase !== 'idle') return
      const opened = openRoomLine({
        ...options,
        roomName,
        token,
        partyId,
        onFrame,
        onEnded: end,
        onTicket(ticket) {
          iceServers = ticket.iceServers
        },
        // Late in a call, a guest is let back in only after a professional, who may be reconnecting too.
        mayPass: (refusal) => refusal === 'code_expired' && isAdmitted(),
      })
      const timer = setInterval(tick, TICK_MS)
      const stopFollowing = media.subscribe(sendTracks)
      line = opened
      stop = () => {
        clearInterval(timer)
        stopFollowing()
        opened.close()
      }
      assess()
    },
  }
}
