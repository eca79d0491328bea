import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createLinkWatch, sampleOf } from './link-watch'

const HEALTHY = { roundTripSeconds: 0.04, lossFraction: 0, outgoingBitrate: 2_000_000 }
const CHOKED = { roundTripSeconds: 3, outgoingBitrate: 90_000 }

/** A link that is sampled twice a second. */
function link() {
  const watch = createLinkWatch()
  let [nowMs, bytesReceived] = [1_000_000, 0]
  function sample({ afterMs = 500, bytes = 1000, ...figures } = {}) {
    nowMs += afterMs
    bytesReceived += bytes
    watch.note({ ...HEALTHY, ...figures, bytesReceived }, nowMs)
    return watch.quality()
  }
  const during = (seconds, figures = {}) => Array.from({ length: 2 * seconds }, () => sample(figures))
  return { watch, sample, during }
}

test('a link is connecting until it is heard, lost after two silent seconds, and good at the next byte', () => {
  const { sample, during } = link()
  expect(new Set(during(20, { bytes: 0 }))).toEqual(new Set(['connecting']))
  expect(sample()).toBe('good')
  expect(during(2, { bytes: 0 })).toEqual(['good', 'good', 'good', 'lost'])
  expect(sample({ bytes: -500 })).toBe('lost')
  expect(sample()).toBe('good')
})

test('however late a busy device samples, a link is not lost before four samples in a row are silent', () => {
  const pause = fc.integer({ min: 1, max: 60_000 })
  const stalls = fc.array(fc.record({ silent: fc.array(pause, { maxLength: 3 }), heard: pause }))
  fc.assert(
    fc.property(stalls, (rounds) => {
      const { sample } = link()
      sample()
      for (const { silent, heard } of rounds) {
        for (const afterMs of silent) expect(sample({ afterMs, bytes: 0 })).toBe('good')
        expect(sample({ afterMs: heard })).toBe('good')
      }
    }),
    { seed: 1 },
  )
})

test.for([
  ['a long queue', { roundTripSeconds: 1.2 }, true],
  ['heavy loss', { lossFraction: 0.3 }, true],
  ['some loss on a narrow link', { lossFraction: 0.08, outgoingBitrate: 100_000 }, true],
  ['a satellite', { roundTripSeconds: 0.7 }, false],
  ['a low estimate alone', { outgoingBitrate: 40_000 }, false],
])('video with %s: %j pauses, %s', ([, figures, pauses]) => {
  const { watch, during } = link()
  expect(during(2, figures)).toEqual(['good', 'good', 'good', pauses ? 'poor' : 'good'])
  expect(watch.shouldPauseVideo()).toBe(pauses)
})

test('one bad second pauses nothing, nor do the figures that a cut leaves behind', () => {
  const { during } = link()
  const seen = [during(1, CHOKED), during(5), during(10, { bytes: 0 }), during(5, CHOKED), during(20)]
  expect(seen.flat()).not.toContain('poor')
})

test('video is tried again after 10, 20, 40 and then every 60 seconds, and after 10 once the link has been good', () => {
  const { sample, during } = link()
  function pauseSeconds() {
    during(2, CHOKED)
    let seconds = 0.5
    while (sample() === 'poor') seconds += 0.5
    return seconds
  }
  expect(Array.from({ length: 5 }, pauseSeconds)).toEqual([10, 20, 40, 60, 60])
  during(60)
  expect(pauseSeconds()).toBe(10)
})

test("a sample takes the other side's latest report, and the route's own figure when that is stale", () => {
  const reportAt = (timestamp) =>
    new Map(
      [
        { id: 'T', type: 'transport', timestamp, selectedCandidatePairId: 'new' },
        { id: 'old', type: 'candidate-pair', bytesReceived: 700, currentRoundTripTime: 9 },
        { id: 'new', type: 'candidate-pair', bytesReceived: 50, currentRoundTripTime: 0.01 },
        { id: 'A', type: 'remote-inbound-rtp', timestamp: 1000, roundTripTime: 0.02, fractionLost: 0 },
        { id: 'V', type: 'remote-inbound-rtp', timestamp: 4000, roundTripTime: 3, fractionLost: 0.1 },
      ].map((stats) => [stats.id, stats]),
    )
  const common = { bytesReceived: 750, outgoingBitrate: null }
  expect(sampleOf(reportAt(5000))).toEqual({ ...common, roundTripSeconds: 3, lossFraction: 0.1 })
  expect(sampleOf(reportAt(60_000))).toEqual({ ...common, roundTripSeconds: 0.01, lossFraction: 0 })
})
