import type { Rtc } from '@telemed/client/call/rtc'

export const rtc: Rtc = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (tracks) => new MediaStream(tracks),
  getUserMedia: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  release: (track) => track.stop(),
}
