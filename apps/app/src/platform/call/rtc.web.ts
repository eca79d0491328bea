import type { Rtc } from '@telemed/client/call/rtc'
import { createSlate } from './slate'
import { preparePlayer } from './video-players'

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
  createSlate,
}
