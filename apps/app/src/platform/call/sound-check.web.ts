const SAMPLE_MS = 100

export function watchLoudness(track: MediaStreamTrack, onLoudness: (loudness: number) => void): () => void {
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: 8192 })
  const samples = new Float32Array(analyser.fftSize)
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser)
  void context.resume().catch(() => {})

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples)
    onLoudness(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
  }, SAMPLE_MS)
  return () => {
    clearInterval(timer)
    void context.close()
  }
}

/** Low notes, since high ones are the first that age takes away. */
const NOTES_HZ = [392, 494, 587, 784]
const NOTE_SECONDS = 0.45

export function playTestSound(): Promise<void> {
  const context = new AudioContext()
  for (const [index, frequency] of NOTES_HZ.entries()) {
    const at = context.currentTime + index * NOTE_SECONDS
    const note = new OscillatorNode(context, { frequency, type: 'triangle' })
    const volume = new GainNode(context)
    volume.gain.setValueAtTime(0.5, at).exponentialRampToValueAtTime(0.01, at + NOTE_SECONDS)
    note.connect(volume).connect(context.destination)
    note.start(at)
    note.stop(at + NOTE_SECONDS)
  }
  return new Promise((resolve) =>
    setTimeout(() => resolve(context.close()), (NOTES_HZ.length + 1) * NOTE_SECONDS * 1000),
  )
}
