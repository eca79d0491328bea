import { setImmediate as settle } from 'node:timers/promises'

/** The devices of an `Rtc`, with one camera open at a time. `faults` names the error that a kind of device gives. */
export function fakeDevices(faults: { audio?: string; video?: string } = {}) {
  const tracks = []
  const prompts = []
  const live = (kind?: string) => tracks.filter((track) => !track.ended && (!kind || track.kind === kind))

  const devices = {
    faults,
    live,
    /** While true, a request waits for `answer`. */
    isPrompting: false,
    async answer() {
      await settle()
      prompts.shift()?.()
      await settle()
    },
    rtc: {
      createStream: (inside) => ({ tracks: inside }),
      releaseStream() {},
      release: (track) => Object.assign(track, { ended: true }),
      async getUserMedia(wanted) {
        if (devices.isPrompting) await new Promise((resolve) => prompts.push(resolve))
        const kinds = ['audio', 'video'].filter((kind) => wanted[kind])
        const name = kinds.map((kind) => faults[kind]).find((fault) => fault && fault !== 'left out')
        if (name) throw Object.assign(new Error(name), { name })
        if (wanted.video && live('video').length > 0) throw new Error('The other camera is open.')
        const opened = kinds
          .filter((kind) => !faults[kind])
          .map((kind) => ({ kind, enabled: true, ended: false, facing: wanted[kind].facingMode }))
        tracks.push(...opened)
        return { getTracks: () => opened }
      },
    },
  }
  return devices
}
