/** A video track that gives one frame at each drawing, small and of the camera's shape. See `standby.ts`. */
export interface Slate {
  track: MediaStreamTrack
  /** Draws a frame that has nothing of the camera. */
  wipe(camera: MediaStreamTrack | null): void
  /** Draws the camera's latest frame, and says whether there was one. Without one, it repeats its last drawing. */
  copy(camera: MediaStreamTrack): boolean
}

/** What the engine needs of WebRTC. A browser and react-native-webrtc each fill it in. */
export interface Rtc {
  createConnection(configuration: RTCConfiguration): RTCPeerConnection
  createStream(tracks: MediaStreamTrack[]): MediaStream
  /** Frees a stream and leaves its tracks. Call it before they end, or Android would dispose of them twice. */
  releaseStream(stream: MediaStream): void
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>
  /** Ends a local track, and gives its device back. */
  release(track: MediaStreamTrack): void
  createSlate?(): Slate
}
