import InCallManager from 'react-native-incall-manager'
import { holdLoudspeaker } from './loudspeaker'
import { rtc } from './rtc'

const SAMPLE_MS = 200
const TEST_SOUND_MS = 3000

/**
 * Reports the microphone's peaks, from 0 to 1, until the function that it returns is called. A phone's WebRTC
 * measures only what it sends, so the track is sent to a second connection on this device, which stays silent.
 */
export function watchLoudness(track: MediaStreamTrack, onLoudness: (loudness: number) => void): () => void {
  // Held throughout, since on iOS the end of the test sound would otherwise close the audio session under the meter.
  const release = holdLoudspeaker()
  const near = rtc.createConnection({})
  const far = rtc.createConnection({})
  const ignore = (): void => {}
  near.onicecandidate = ({ candidate }) => candidate && far.addIceCandidate(candidate).catch(ignore)
  far.onicecandidate = ({ candidate }) => candidate && near.addIceCandidate(candidate).catch(ignore)
  far.ontrack = (event) => {
    event.track.enabled = false
  }
  near.addTrack(track)

  async function connect(): Promise<void> {
    const offer = await near.createOffer()
    await far.setRemoteDescription(offer)
    await near.setLocalDescription(offer)
    const answer = await far.createAnswer()
    await near.setRemoteDescription(answer)
    await far.setLocalDescription(answer)
  }
  async function sample(): Promise<void> {
    for (const report of (await near.getStats()).values()) {
      if (report.type === 'media-source') onLoudness(report.audioLevel ?? 0)
    }
  }
  connect().catch(ignore)
  const timer = setInterval(() => sample().catch(ignore), SAMPLE_MS)
  return () => {
    clearInterval(timer)
    near.close()
    far.close()
    release()
  }
}

/**
 * Resolves when the sound is over. It takes a call's own path, at a call's volume. A ringtone would be silent on a
 * phone set to vibrate, and would close an iPhone's microphone.
 */
export async function playTestSound(): Promise<void> {
  const release = holdLoudspeaker()
  // The library finds assets/incallmanager_ringback.mp3 by its name.
  InCallManager.startRingback('_BUNDLE_')
  await new Promise((resolve) => setTimeout(resolve, TEST_SOUND_MS))
  InCallManager.stopRingback()
  release()
}
