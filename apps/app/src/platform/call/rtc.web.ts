import type { Rtc } from '@telemed/client/call/rtc'
import { preparePlayer } from './video-players'

let blank: { canvas: HTMLCanvasElement; stream: MediaStream } | undefined

function blankPicture(): MediaStreamTrack | null {
  const canvas = blank?.canvas ?? document.createElement('canvas')
  // Each drawing makes a frame.
  canvas.getContext('2d', { alpha: false })?.fillRect(0, 0, 1, 1)
  blank ??= { canvas, stream: canvas.captureStream() }
  return blank.stream.getVideoTracks()[0] ?? null
}

export const rtc: Rtc = {
  createConnection(configuration) {
    const connection = new RTCPeerConnection(configuration)
    connection.addEventListener('track', ({ track }) => track.kind === 'video' && preparePlayer(track))
    return connection
  },
  createStream: (tracks) => new MediaStream(tracks),
  releaseStream() {},
  getUserMedia: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  release: (track) => track.stop(),
  blankPicture,
}
