import type { Rtc } from '@telemed/client/call/rtc'
import { MediaStream, type MediaStreamTrack, mediaDevices, RTCPeerConnection } from 'react-native-webrtc'

/** The library follows the browser's API under types of its own, so this file alone converts between them. */
const native = {
  createConnection: (configuration: ConstructorParameters<typeof RTCPeerConnection>[0]) =>
    new RTCPeerConnection(configuration),
  createStream: (tracks: MediaStreamTrack[]) => new MediaStream(tracks),
  releaseStream: (stream: MediaStream) => stream.release(false),
  getUserMedia: (constraints: Parameters<typeof mediaDevices.getUserMedia>[0]) =>
    mediaDevices.getUserMedia(constraints),
  release(track: MediaStreamTrack): void {
    track.stop()
    // Stopping alone keeps the device.
    track.release()
  },
}

export const rtc = native as unknown as Rtc
