/** What the engine needs of WebRTC. A browser and react-native-webrtc each fill it in. */
export interface Rtc {
  createConnection(configuration: RTCConfiguration): RTCPeerConnection
  createStream(tracks: MediaStreamTrack[]): MediaStream
  /** Frees a stream and leaves its tracks. Call it before they end, or Android would dispose of them twice. */
  releaseStream(stream: MediaStream): void
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>
  /** Ends a local track, and gives its device back. */
  release(track: MediaStreamTrack): void
  /** A track that has nothing of the camera, and gives one blank frame at each call. See `standby.ts`. */
  blankPicture?(): MediaStreamTrack | null
}
