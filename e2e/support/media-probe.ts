/** Runs in the page, before the app. It keeps each connection and local track, and can look and listen. */
export function installProbe({ relayOnly }: { relayOnly: boolean }) {
  const connections: RTCPeerConnection[] = []
  const tracks: MediaStreamTrack[] = []
  const forced = relayOnly ? ({ iceTransportPolicy: 'relay' } as const) : {}

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, ...forced })
      connections.push(this)
    }
    setConfiguration(configuration) {
      super.setConfiguration({ ...configuration, ...forced })
    }
  }
  const getUserMedia = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices)
  if (!getUserMedia) return
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints)
    tracks.push(...stream.getTracks())
    return stream
  }

  const open = () => connections.filter(({ signalingState }) => signalingState !== 'closed')
  const statsOf = async (connection: RTCPeerConnection) => [...(await connection.getStats()).values()]
  const element = (tag: string, role: string) =>
    document.querySelector<HTMLVideoElement>(`${tag}[data-party="${role}"]`)
  let audio: AudioContext | undefined

  const probe = {
    openTracks: () => tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),

    /** The colour on the screen in a party's place. */
    colour(role: string) {
      const video = element('video', role)
      if (!video?.checkVisibility({ opacityProperty: true, visibilityProperty: true }) || !video.videoWidth)
        return null
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')
      canvas.drawImage(video, 0, 0, 1, 1)
      const [red, green, blue] = canvas.getImageData(0, 0, 1, 1).data
      const strong = Object.entries({ red, green, blue }).filter(([, value]) => value > 128)
      return strong.length === 1 ? strong[0][0] : null
    },

    /** The pitch that is being played for a party, to the nearest 100 Hz. */
    async hertz(role: string) {
      const player = element('audio', role)
      if (!player?.srcObject || player.paused || player.muted || player.volume === 0) return null
      audio ??= new AudioContext()
      const source = audio.createMediaStreamSource(player.srcObject as MediaStream)
      const analyser = new AnalyserNode(audio, { fftSize: 16384, smoothingTimeConstant: 0 })
      source.connect(analyser)
      await new Promise((resolve) => setTimeout(resolve, 450))
      const levels = new Float32Array(analyser.frequencyBinCount)
      analyser.getFloatFrequencyData(levels)
      source.disconnect()
      const loudest = Math.max(...levels)
      const pitch = (levels.indexOf(loudest) * audio.sampleRate) / analyser.fftSize
      return loudest > -70 ? Math.round(pitch / 100) * 100 : null
    },

    /** What has come over each open connection, shown or not. `role` is known once its sound has a player. */
    links: () =>
      Promise.all(
        open().map(async (connection) => {
          const stats = await statsOf(connection)
          const byId = (id) => stats.find((one) => one.id === id)
          const inbound = (kind) => stats.find((one) => one.type === 'inbound-rtp' && one.kind === kind)
          const pair = byId(stats.find(({ type }) => type === 'transport')?.selectedCandidatePairId)
          const [local, remote] = [byId(pair?.localCandidateId), byId(pair?.remoteCandidateId)]
          const received = connection.getReceivers().map(({ track }) => track)
          const player = [...document.querySelectorAll<HTMLAudioElement>('audio[data-party]')].find(
            ({ srcObject }) => received.includes((srcObject as MediaStream)?.getTracks()[0]),
          )
          return {
            role: player?.dataset.party,
            state: connection.connectionState,
            route: [local?.candidateType, remote?.candidateType],
            relayProtocol: local?.relayProtocol,
            frames: inbound('video')?.framesDecoded ?? 0,
            packets: (inbound('audio')?.packetsReceived ?? 0) + (inbound('video')?.packetsReceived ?? 0),
            soundPackets: inbound('audio')?.packetsReceived ?? 0,
            soundEnergy: inbound('audio')?.totalAudioEnergy ?? 0,
          }
        }),
      ),
  }
  Object.assign(window, { probe, connections })
}
