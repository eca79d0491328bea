import { randomUUID } from 'node:crypto'
import type { MediaTrackSettings, RTCPeerConnection, RTCRtpSendParametersInit } from 'react-native-webrtc'
import type { MediaStreamTrackInfo } from 'react-native-webrtc/lib/typescript/MediaStreamTrack'
import { type Description, PeerConnection, type Transceiver } from '../peer-connection'
import { allowed } from '../permissions'
import { codedError, emit, replaceFile, replaceNativeModule } from '../replace'

const NO_CONNECTION = -1
const PARAMETERS: RTCRtpSendParametersInit = {
  codecs: [],
  headerExtensions: [],
  encodings: [],
  rtcp: { cname: '', reducedSize: true },
  transactionId: '',
}

/** The cameras and microphones that are open, by track. `stop()` only disables one, and `release()` closes it. */
export const devices = new Map<string, MediaStreamTrackInfo>()
const connections = new Map<number, PeerConnection>()
export const streams = new Map<string, { pcId: number; trackId: string }[]>()

export const openConnections = (): PeerConnection[] =>
  [...connections.values()].filter(({ isOpen }) => isOpen)

/** The ids of the devices whose picture or sound is in a stream just now. */
export function sourcesOf(streamUrl: string): string[] {
  return (streams.get(streamUrl) ?? []).flatMap(({ pcId, trackId }) => {
    const connection = connections.get(pcId)
    const receiving = connection?.transceivers.find(({ id }) => `track-${id}` === trackId)
    const source = receiving ? connection?.sourceOf(receiving) : trackId
    return source && devices.get(source)?.enabled ? [source] : []
  })
}

function trackInfo(id: string, kind: string, peerConnectionId: number, settings = {}): MediaStreamTrackInfo {
  const remote = peerConnectionId !== NO_CONNECTION
  return { id, kind, remote, peerConnectionId, settings, constraints: {}, enabled: true, readyState: 'live' }
}

function describe({ pcId, transceivers }: PeerConnection, one: Transceiver) {
  const { id, kind, direction } = one
  const shared = { peerConnectionId: pcId, rtpParameters: PARAMETERS }
  const sender = { ...shared, id }
  const receiver = { ...shared, id: `receiver-${id}`, track: trackInfo(`track-${id}`, kind, pcId) }
  const transceiver = { peerConnectionId: pcId, isStopped: false, direction, sender, receiver }
  return { transceiverOrder: transceivers.indexOf(one), transceiver, sender, receiver }
}

function connectionOf(pcId: number): PeerConnection {
  const connection = connections.get(pcId)
  if (!connection) throw codedError('E_INVALID', 'PeerConnection not found')
  return connection
}

/** The native side works in order, on one thread, and answers later. */
function queued<Args extends unknown[], Value>(work: (...args: Args) => Value) {
  return (...args: Args) => new Promise((resolve) => setTimeout(resolve)).then(() => work(...args))
}

function change(pcId: number, senderId: string, changes: Partial<Transceiver>): void {
  const transceiver = connectionOf(pcId).transceivers.find(({ id }) => id === senderId)
  if (!transceiver) throw codedError('E_INVALID', 'Could not get sender')
  Object.assign(transceiver, changes)
}

function statsOf({ bytesReceived, transceivers }: PeerConnection): object[] {
  const isHearing = transceivers.some(
    ({ kind, trackId }) => kind === 'audio' && devices.get(trackId ?? '')?.enabled,
  )
  return [
    { id: 'T', type: 'transport', selectedCandidatePairId: 'CP' },
    { id: 'CP', type: 'candidate-pair', bytesReceived, currentRoundTripTime: 0.02 },
    ...(isHearing ? [{ id: 'SA', type: 'media-source', kind: 'audio', audioLevel: 0.5 }] : []),
  ]
}

const negotiation = {
  peerConnectionInit: (_configuration: unknown, pcId: number) =>
    Boolean(connections.set(pcId, new PeerConnection(pcId, connections))),
  peerConnectionSetConfiguration() {},
  peerConnectionAddTransceiver(pcId: number, { type, init }: { type: string; init: { direction?: string } }) {
    const connection = connectionOf(pcId)
    return describe(connection, connection.addTransceiver(type, init.direction ?? 'sendrecv'))
  },
  peerConnectionAddTrack(pcId: number, trackId: string) {
    const connection = connectionOf(pcId)
    const track = devices.get(trackId)
    return track ? describe(connection, connection.addTransceiver(track.kind, 'sendrecv', trackId)) : null
  },
  transceiverSetDirection: queued((pcId: number, id: string, direction: string) =>
    change(pcId, id, { direction }),
  ),
  senderReplaceTrack: queued((pcId: number, id: string, trackId: string | null) =>
    change(pcId, id, { trackId }),
  ),
  peerConnectionCreateOffer: queued((pcId: number, { IceRestart }: Record<string, string>) => ({
    sdpInfo: connectionOf(pcId).create('offer', IceRestart === 'true'),
    transceiversInfo: [],
  })),
  peerConnectionCreateAnswer: queued((pcId: number) => ({
    sdpInfo: connectionOf(pcId).create('answer'),
    transceiversInfo: [],
  })),
  peerConnectionSetLocalDescription: queued((pcId: number, sdpInfo: Description) => {
    connectionOf(pcId).setLocal(sdpInfo)
    return { sdpInfo, transceiversInfo: [] }
  }),
  peerConnectionSetRemoteDescription: queued((pcId: number, sdpInfo: Description) => {
    const connection = connectionOf(pcId)
    const { added, announced } = connection.setRemote(sdpInfo)
    for (const one of announced)
      emit('peerConnectionOnTrack', { pcId, streams: [], ...describe(connection, one) })
    return { sdpInfo, transceiversInfo: [], newTransceivers: added.map((one) => describe(connection, one)) }
  }),
  peerConnectionAddICECandidate: queued((pcId: number, { candidate }: { candidate: string }) => {
    connectionOf(pcId).addCandidate(candidate)
    return connectionOf(pcId).remote
  }),
  peerConnectionGetStats: queued((pcId: number) => {
    const connection = connections.get(pcId)
    const all = connection ? statsOf(connection) : []
    return JSON.stringify(all.map((stats) => [Reflect.get(stats, 'id'), { ...stats, timestamp: Date.now() }]))
  }),
  peerConnectionClose: queued((pcId: number) => connections.get(pcId)?.close()),
  peerConnectionDispose: (pcId: number) => connections.delete(pcId),

  /** Only a channel that both ends create for themselves is modelled. */
  createDataChannel(
    pcId: number,
    label: string,
    init: Parameters<RTCPeerConnection['createDataChannel']>[1],
  ) {
    if (!init?.negotiated) return null
    const reactTag = randomUUID()
    connectionOf(pcId).channel = { reactTag, isOpen: false }
    return { ...init, label, reactTag, peerConnectionId: pcId, readyState: 'connecting' }
  },
  dataChannelSend: (pcId: number, _tag: string, data: string) => connections.get(pcId)?.send(data),
  dataChannelDispose() {},
}

const media = {
  checkPermission: async (name: keyof typeof allowed) => (allowed[name] ? 'granted' : 'denied'),
  requestPermission: async (name: keyof typeof allowed) => allowed[name],
  getUserMedia: queued(
    (
      wanted: Partial<Record<'audio' | 'video', boolean | MediaTrackSettings>>,
      onOpen: (streamId: string, tracks: MediaStreamTrackInfo[]) => void,
    ) => {
      const tracks = Object.entries(wanted)
        .filter(([, settings]) => settings)
        .map(([kind, settings]) => trackInfo(randomUUID(), kind, NO_CONNECTION, { ...Object(settings) }))
      for (const track of tracks) devices.set(track.id, { ...track })
      const streamId = randomUUID()
      streams.set(
        streamId,
        tracks.map(({ id }) => ({ pcId: NO_CONNECTION, trackId: id })),
      )
      onOpen(streamId, tracks)
    },
  ),
  mediaStreamCreate: (id: string) => streams.set(id, []),
  mediaStreamAddTrack: (id: string, pcId: number, trackId: string) =>
    streams.get(id)?.push({ pcId, trackId }),
  /** Android leaves in the stream a track that it no longer finds. */
  mediaStreamRemoveTrack(id: string, pcId: number, trackId: string) {
    const isFound = pcId === NO_CONNECTION ? devices.has(trackId) : connections.has(pcId)
    if (isFound) streams.set(id, streams.get(id)?.filter((one) => one.trackId !== trackId) ?? [])
  },
  mediaStreamRelease(id: string) {
    if (streams.get(id)?.length) throw new Error('Android would also dispose of the tracks in this stream.')
    streams.delete(id)
  },
  mediaStreamTrackSetEnabled: (_pcId: number, id: string, enabled: boolean) =>
    Object.assign(devices.get(id) ?? {}, { enabled }),
  mediaStreamTrackRelease: (id: string) => devices.delete(id),
}

// All of the library's own JavaScript runs on this: its permission logic, tracks, streams and connections.
replaceNativeModule('WebRTCModule', () => {
  for (const held of [devices, connections, streams]) held.clear()
  return { ...negotiation, ...media }
})

// It would print a line at every call, twice a second.
replaceFile('react-native-webrtc', 'lib/commonjs/Logger', () => ({
  default: class {
    static enable(): void {}
    debug(): void {}
  },
}))
