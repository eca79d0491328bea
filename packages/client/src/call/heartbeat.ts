import type { Participant } from './call-service'

/** Heartbeats that pile up during a cut would only tell of the past. */
const MOST_QUEUED_BYTES = 256

export type Sending = Pick<Participant, 'microphone' | 'camera' | 'isVideoPaused'>

/** Each beat says what we are sending, so that it needs no server and a lost one is soon made good. */
export type Heartbeat = (ours: Sending) => void

export function openHeartbeat(
  connection: RTCPeerConnection,
  onOpen: () => void,
  onBeat: (theirs: Sending) => void,
): Heartbeat {
  const channel = connection.createDataChannel('heartbeat', {
    negotiated: true,
    id: 0,
    ordered: false,
    maxRetransmits: 0,
  })
  channel.onopen = onOpen
  channel.onmessage = ({ data }) => {
    const theirs = readSending(data)
    if (theirs) onBeat(theirs)
  }
  return (ours) => {
    if (channel.readyState === 'open' && channel.bufferedAmount <= MOST_QUEUED_BYTES)
      channel.send(JSON.stringify(ours))
  }
}

function readSending(text: string): Sending | null {
  try {
    const { microphone, camera, isVideoPaused } = JSON.parse(text)
    return { microphone: microphone === true, camera: camera === true, isVideoPaused: isVideoPaused === true }
  } catch {
    return null
  }
}
