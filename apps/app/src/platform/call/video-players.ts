/** For browsers. A video element takes a while to load a stream, and misses the frames that come meanwhile. */
const prepared = new WeakMap<MediaStreamTrack, HTMLVideoElement>()

const taken = new WeakMap<MediaStreamTrack, HTMLVideoElement>()

function createPlayer(stream: MediaStream): HTMLVideoElement {
  // Without sound of its own, it may always play.
  const settings = { autoplay: true, muted: true, playsInline: true, disablePictureInPicture: true }
  return Object.assign(document.createElement('video'), settings, { srcObject: stream })
}

/** Loads a track ahead of its first frame, outside the page. */
export function preparePlayer(track: MediaStreamTrack): void {
  prepared.set(track, createPlayer(new MediaStream([track])))
}

/** The caller owns it, and empties its `srcObject` when done. */
export function takePlayer(stream: MediaStream): HTMLVideoElement {
  const [track] = stream.getVideoTracks()
  if (!track) return createPlayer(stream)
  const player = prepared.get(track) ?? createPlayer(stream)
  prepared.delete(track)
  taken.set(track, player)
  return player
}

/** The player that is showing a frame of this track, if any. */
export function playerOf(track: MediaStreamTrack): HTMLVideoElement | null {
  const player = taken.get(track)
  return player && player.readyState >= player.HAVE_CURRENT_DATA ? player : null
}
