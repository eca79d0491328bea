import fc from 'fast-check'
import { expect, test } from 'vitest'
import { FITTED, IMAGE_ZOOM, place, turned, zoomed } from './framing'

const side = fc.integer({ min: 1, max: 4000 })
const size = fc.record({ width: side, height: side })
const offset = fc.integer({ min: -9000, max: 9000 })
const point = fc.record({ x: offset, y: offset })
const turns = fc.integer({ min: 0, max: 3 })
const framing = fc.record({ x: offset, y: offset, turns, zoom: fc.double({ min: 1, max: 12, noNaN: true }) })
const check = (property) => fc.assert(property, { seed: 2 })

test('a fitted image is whole and undistorted, and touches two edges, however it is turned or dragged', () => {
  check(
    fc.property(size, size, turns, point, (image, stage, turns, drag) => {
      const { width, height, x, y } = place({ ...FITTED, ...drag, turns }, image, stage)
      const [across, down] = turns % 2 ? [height, width] : [width, height]

      expect(Math.max(across / stage.width, down / stage.height)).toBeCloseTo(1)
      expect(width / height).toBeCloseTo(image.width / image.height)
      expect(Math.hypot(x, y)).toBeCloseTo(0)
    }),
  )
})

test('zooming keeps what is under the pointer there', () => {
  check(
    fc.property(framing, fc.double({ min: 0.01, max: 100, noNaN: true }), point, (before, factor, at) => {
      const after = zoomed(before, IMAGE_ZOOM, factor, at)

      expect((at.x - after.x) / after.zoom).toBeCloseTo((at.x - before.x) / before.zoom)
      expect((at.y - after.y) / after.zoom).toBeCloseTo((at.y - before.y) / before.zoom)
    }),
  )
})

test('four turns change nothing', () => {
  check(fc.property(framing, (start) => void expect(turned(turned(turned(turned(start))))).toEqual(start)))
})
