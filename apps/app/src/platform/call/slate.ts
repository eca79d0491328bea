import type { Slate } from '@telemed/client/call/rtc'
import { playerOf } from './video-players'

/** An encoder that starts at a low bit rate drops any larger frame. */
const MOST_PIXELS = 320 * 240

/** For browsers. The camera's frames are those that one's own picture shows. */
export function createSlate(): Slate {
  const canvas = document.createElement('canvas')
  const context = canvas.getContext('2d', { alpha: false })
  const [track] = canvas.captureStream().getVideoTracks() as [MediaStreamTrack]

  function fit({ videoWidth, videoHeight }: HTMLVideoElement): void {
    const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (videoWidth * videoHeight)))
    Object.assign(canvas, { width: videoWidth * scale, height: videoHeight * scale })
  }

  return {
    track,
    wipe(camera) {
      const player = camera && playerOf(camera)
      if (player) fit(player)
      context?.fillRect(0, 0, canvas.width, canvas.height)
    },
    copy(camera) {
      const player = playerOf(camera)
      context?.drawImage(player ?? canvas, 0, 0, canvas.width, canvas.height)
      return player !== null
    },
  }
}
