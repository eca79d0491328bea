import { randomUUID } from 'node:crypto'
import type { RTCPeerConnection } from 'react-native-webrtc'
import { network } from './network'
import { codedError, emit } from './replace'

export type Description = { type: string; sdp: string }
type State = RTCPeerConnection['signalingState']

export interface Transceiver {
  id: string
  kind: string
  direction: string
  /** The local track that it sends. */
  trackId: string | null
  /** Whether the app was told of the track that it receives. */
  isAnnounced: boolean
}

/** JSEP's signalling machine: the states in which a description may be set, and the state after. */
const MOVES: Record<string, [from: State[], to: State]> = {
  'local offer': [['stable', 'have-local-offer'], 'have-local-offer'],
  'remote offer': [['stable', 'have-remote-offer'], 'have-remote-offer'],
  'local answer': [['have-remote-offer'], 'stable'],
  'remote answer': [['have-local-offer'], 'stable'],
}

const valueIn = (description: Description | null, name: string): string | undefined =>
  description?.sdp.match(new RegExp(`^a=${name}:(\\S+)`, 'm'))?.[1]
const sectionsOf = (description: Description | null) =>
  [...(description?.sdp ?? '').matchAll(/^m=(audio|video)\r\na=(\w+)/gm)].map(
    ([, kind = '', direction = '']) => ({
      kind,
      sends: direction.startsWith('send'),
    }),
  )

/** The native side of one RTCPeerConnection. Two of them connect once descriptions and a candidate have crossed. */
export class PeerConnection {
  readonly transceivers: Transceiver[] = []
  channel: { reactTag: string; isOpen: boolean } | null = null
  local: Description | null = null
  remote: Description | null = null
  bytesReceived = 0
  private state: State = 'stable'
  private readonly session = randomUUID()
  private ufrag = randomUUID()
  private readonly candidatesOf = new Set<string>()
  private linked: PeerConnection | undefined

  constructor(
    readonly pcId: number,
    private readonly all: Map<number, PeerConnection>,
  ) {}

  /** The other end, while packets pass. */
  get peer(): PeerConnection | undefined {
    return network.isConnected && this.isOpen && this.linked?.isOpen ? this.linked : undefined
  }

  get isOpen(): boolean {
    return this.state !== 'closed'
  }

  /** The id of the track that arrives on a transceiver, as the other end knows it. */
  sourceOf(transceiver: Transceiver): string | null {
    const index = this.transceivers.indexOf(transceiver)
    return (sectionsOf(this.remote)[index]?.sends && this.peer?.transceivers[index]?.trackId) || null
  }

  addTransceiver(kind: string, direction: string, trackId: string | null = null): Transceiver {
    const transceiver = { id: randomUUID(), kind, direction, trackId, isAnnounced: false }
    this.transceivers.push(transceiver)
    return transceiver
  }

  create(type: 'offer' | 'answer', restartsIce = false): Description {
    this.require(
      type === 'answer' ? ['have-remote-offer'] : ['stable', 'have-local-offer'],
      `create an ${type}`,
    )
    if (restartsIce) this.ufrag = randomUUID()
    const hasData = this.channel && (type === 'offer' || this.remote?.sdp.includes('m=application'))
    const lines = [
      'v=0',
      `a=session:${this.session}`,
      `a=ice-ufrag:${this.ufrag}`,
      ...this.transceivers.flatMap(({ kind, direction }) => [`m=${kind}`, `a=${direction}`]),
      ...(hasData ? ['m=application'] : []),
    ]
    return { type, sdp: `${lines.join('\r\n')}\r\n` }
  }

  setLocal(description: Description): void {
    const ufrag = valueIn(description, 'ice-ufrag')
    if (ufrag !== this.ufrag) throw codedError('E_OPERATION_ERROR', 'The description was not created here')
    this.move(`local ${description.type}`)
    const gathers = ufrag !== valueIn(this.local, 'ice-ufrag')
    this.local = description
    const candidate = `candidate:1 1 udp 2122260223 192.0.2.1 50000 typ host ufrag ${ufrag}`
    if (gathers)
      this.tell('peerConnectionGotICECandidate', { sdp: description, candidate: { candidate, sdpMid: '0' } })
    this.connect()
  }

  /** Returns the transceivers that it made, and those whose track starts to arrive. */
  setRemote(description: Description): { added: Transceiver[]; announced: Transceiver[] } {
    if (!valueIn(description, 'session'))
      throw codedError('E_OPERATION_ERROR', 'Failed to parse SessionDescription')
    this.move(`remote ${description.type}`)
    const isRestart = this.remote && valueIn(description, 'ice-ufrag') !== valueIn(this.remote, 'ice-ufrag')
    if (isRestart && description.type === 'offer') this.ufrag = randomUUID()
    this.remote = description

    const sections = sectionsOf(description)
    const added = sections
      .slice(this.transceivers.length)
      .map(({ kind }) => this.addTransceiver(kind, 'recvonly'))
    const announced = this.transceivers.filter(
      ({ isAnnounced }, index) => !isAnnounced && sections[index]?.sends,
    )
    for (const transceiver of announced) transceiver.isAnnounced = true
    this.connect()
    return { added, announced }
  }

  addCandidate(candidate: string): void {
    if (!this.remote || !this.isOpen) throw codedError('E_OPERATION_ERROR', 'addIceCandidate failed')
    this.candidatesOf.add(candidate.split(' ').at(-1) ?? '')
    this.connect()
  }

  send(data: string): void {
    const { peer } = this
    if (!peer?.channel || !this.channel?.isOpen) return
    peer.bytesReceived += data.length
    peer.tell('dataChannelReceiveMessage', { reactTag: peer.channel.reactTag, type: 'text', data })
  }

  close(): void {
    this.state = 'closed'
    if (this.channel)
      this.tell('dataChannelStateChanged', { reactTag: this.channel.reactTag, state: 'closed' })
    this.tell('peerConnectionStateChanged', { connectionState: 'closed' })
    this.tell('peerConnectionSignalingStateChanged', { signalingState: 'closed' })
  }

  private connect(): void {
    const other = [...this.all.values()].find(({ session }) => session === valueIn(this.remote, 'session'))
    if (this.linked || !other || !network.isConnected) return
    const pairs = [
      [this, other],
      [other, this],
    ] as const
    const isAgreed = pairs.every(
      ([a, b]) => a.state === 'stable' && a.remote && a.remote.sdp === b.local?.sdp,
    )
    if (!isAgreed || !pairs.some(([a, b]) => a.candidatesOf.has(b.ufrag))) return

    for (const [a, b] of pairs) {
      a.linked = b
      a.tell('peerConnectionStateChanged', { connectionState: 'connected' })
      if (!a.channel || !a.remote?.sdp.includes('m=application')) continue
      a.channel.isOpen = true
      a.tell('dataChannelStateChanged', { reactTag: a.channel.reactTag, state: 'open' })
    }
  }

  /** The engine swallows a failed step and tries again, so a call out of turn also fails the test. */
  private require(states: State[], step: string): void {
    if (states.includes(this.state)) return
    const message = `Failed to ${step}: Called in wrong state: ${this.state}`
    if (this.isOpen) console.error(message)
    throw codedError('E_OPERATION_ERROR', message)
  }

  private move(step: string): void {
    const [from, to] = MOVES[step] ?? [[], this.state]
    this.require(from, `set ${step} sdp`)
    this.state = to
    this.tell('peerConnectionSignalingStateChanged', { signalingState: to })
  }

  private tell(event: string, fields: object): void {
    setTimeout(() => emit(event, { pcId: this.pcId, ...fields }))
  }
}
