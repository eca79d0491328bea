import { createStore, type ReadonlyStore } from '../store'
import type { Rtc } from './rtc'

export type Device = 'microphone' | 'camera'
export type DeviceProblem = 'denied' | 'absent' | 'busy'

export interface DeviceState {
  /** The person's wish, which outlives a reconnection and a rejoin. */
  isOn: boolean
  track: MediaStreamTrack | null
  problem: DeviceProblem | null
}

export interface LocalMediaState extends Record<Device, DeviceState> {
  facing: 'user' | 'environment'
  /** The camera alone, for one's own picture. */
  preview: MediaStream | null
  isOpening: boolean
}

/** This device's microphone and camera, from the check before a call to its end. */
export interface LocalMedia extends ReadonlyStore<LocalMediaState> {
  /** Opens what is wished for and not open yet, asking for permission if need be. */
  open(): Promise<void>
  setOn(device: Device, isOn: boolean): Promise<void>
  flip(): Promise<void>
  /** Ends every track, also one that a permission prompt has yet to give. The wishes stay. */
  close(): void
}

const KINDS = { microphone: 'audio', camera: 'video' } as const
const DEVICES = ['microphone', 'camera'] as const

function problemOf(error: unknown): DeviceProblem {
  const { name } = error as Error
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'denied'
  return name === 'NotFoundError' || name === 'OverconstrainedError' ? 'absent' : 'busy'
}

export function createLocalMedia(rtc: Rtc): LocalMedia {
  const wished: DeviceState = { isOn: true, track: null, problem: null }
  const state = createStore<LocalMediaState>({
    microphone: wished,
    camera: wished,
    facing: 'user',
    preview: null,
    isOpening: false,
  })
  let isOpen = false
  let turn = Promise.resolve()

  function change(device: Device, changes: Partial<DeviceState>): void {
    const before = state.get()
    const next = { ...before[device], ...changes }
    const hasNewPicture = device === 'camera' && next.track !== before.camera.track
    if (hasNewPicture && before.preview) rtc.releaseStream(before.preview)
    if (before[device].track && before[device].track !== next.track) rtc.release(before[device].track)
    // A muted microphone stays open and sends silence. A camera that is off is closed, so that its light goes out.
    if (next.track) next.track.enabled = next.isOn
    state.set({
      ...before,
      [device]: next,
      ...(hasNewPicture && { preview: next.track && rtc.createStream([next.track]) }),
    })
  }

  const isWanted = (device: Device): boolean =>
    isOpen && state.get()[device].isOn && !state.get()[device].track

  async function acquire(devices: Device[]): Promise<void> {
    const { facing } = state.get()
    const video = {
      facingMode: facing,
      width: { ideal: 1280 },
      height: { ideal: 720 },
      frameRate: { ideal: 24 },
    }
    let tracks: MediaStreamTrack[]
    try {
      const stream = await rtc.getUserMedia({
        audio: devices.includes('microphone'),
        video: devices.includes('camera') && video,
      })
      tracks = stream.getTracks()
      rtc.releaseStream(stream)
    } catch (error) {
      // One prompt asks for both, and fails as a whole. Asking one by one tells which is at fault, and keeps the other.
      if (devices.length === 1) return change(devices[0] as Device, { problem: problemOf(error) })
      for (const device of devices) if (isWanted(device)) await acquire([device])
      return
    }

    // The person may have changed their mind while the device was opening.
    const isCameraWanted = (): boolean => state.get().camera.isOn && state.get().facing === facing
    for (const device of devices) {
      const track = tracks.find(({ kind }) => kind === KINDS[device])
      // A phone leaves out what was denied, without an error.
      if (!track) change(device, { problem: 'denied' })
      else if (!isOpen || (device === 'camera' && !isCameraWanted())) rtc.release(track)
      else {
        track.onended = () =>
          state.get()[device].track === track && change(device, { track: null, problem: 'absent' })
        change(device, { track, problem: null })
      }
    }
  }

  function fill(devices: readonly Device[]): Promise<void> {
    turn = turn.then(async () => {
      const missing = devices.filter(isWanted)
      if (missing.length === 0) return
      state.set({ ...state.get(), isOpening: true })
      await acquire(missing)
      state.set({ ...state.get(), isOpening: false })
    })
    return turn
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    open() {
      isOpen = true
      return fill(DEVICES)
    },
    setOn(device, isOn) {
      change(device, { isOn, ...(device === 'camera' && !isOn && { track: null }) })
      return fill([device])
    },
    flip() {
      // Many phones open one camera at a time, so the old one closes first.
      change('camera', { track: null })
      state.set({ ...state.get(), facing: state.get().facing === 'user' ? 'environment' : 'user' })
      return fill(['camera'])
    },
    close() {
      isOpen = false
      for (const device of DEVICES) change(device, { track: null })
    },
  }
}
