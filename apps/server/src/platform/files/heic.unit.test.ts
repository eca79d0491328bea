import decodeWhole from 'heic-decode'
import { expect, test } from 'vitest'
import { fixture, hasSamples, sample } from '#testing/files'
import { openHeic } from './heic'

const u16 = (...values) => values.flatMap((value) => [value >> 8, value & 255])
const u32 = (...values) => values.flatMap((value) => u16(value >>> 16, value & 0xffff))
const box = (type, ...parts) => [...u32(8 + parts.flat().length), ...Buffer.from(type), ...parts.flat()]
const boxIn = (file, type) => {
  const at = file.indexOf(type) - 4
  return [...file.subarray(at, at + file.readUInt32BE(at))]
}

/** 700 by 290 pixels, cut from three by two tiles of 240 by 160, in a pattern that no turn or mirror keeps. */
function tiled(transformations) {
  const sources = [fixture('upright.heic'), fixture('display-p3.heic')]
  const pattern = [1, 1, 0, 0, 0, 0]
  const items = [
    [0, 0, 1, 2, ...u16(700, 290)],
    ...pattern.map((one) => boxIn(sources[one], 'mdat').slice(8)),
  ]
  const properties = [
    ...sources.map((source) => boxIn(source, 'hvcC')),
    box('ispe', u32(0, 240, 160)),
    box('ispe', u32(0, 700, 290)),
    ...transformations,
  ]
  const uses = [[4, ...transformations.map((_, at) => 0x85 + at)], ...pattern.map((one) => [0x81 + one, 3])]
  const each = (make) => items.flatMap((item, at) => make(at + 1, item, at))
  const head = (start) => [
    ...box('ftyp', [...Buffer.from('heic\0\0\0\0mif1heic')]),
    ...box(
      'meta',
      u32(0),
      box('hdlr', u32(0, 0), [...Buffer.from('pict')], u32(0, 0, 0), [0]),
      box('pitm', u32(0), u16(1)),
      box(
        'iloc',
        u32(0),
        [0x44, 0],
        u16(7),
        each((id, item, at) => [
          ...u16(id, 0, 1),
          ...u32(start + items.slice(0, at).flat().length, item.length),
        ]),
      ),
      box(
        'iinf',
        u32(0),
        u16(7),
        each((id) =>
          box('infe', [2, 0, 0, id > 1 ? 1 : 0], u16(id, 0), [...Buffer.from(id > 1 ? 'hvc1\0' : 'grid\0')]),
        ),
      ),
      box('iref', u32(0), box('dimg', u16(1, 6, 2, 3, 4, 5, 6, 7))),
      box(
        'iprp',
        box('ipco', ...properties),
        box(
          'ipma',
          u32(0, 7),
          each((id, _, at) => [...u16(id), uses[at].length, ...uses[at]]),
        ),
      ),
    ),
  ]
  return Buffer.from([...head(head(0).length + 8), ...box('mdat', ...items)])
}

async function expectSameAsWhole(file) {
  const { data, width, height, channels } = openHeic(file).decode()
  const whole = await decodeWhole({ buffer: file })
  let different = 0
  for (let at = 0; at < data.length; at++)
    if (Math.abs(data[at] - whole.data[Math.floor(at / 3) * 4 + (at % 3)]) > 8) different++

  expect({ width, height, channels, different }).toEqual({
    width: whole.width,
    height: whole.height,
    channels: 3,
    different: 0,
  })
}

const turns = [0, 1, 2, 3].map((quarters) => [`turned ${quarters}`, box('irot', [quarters])])
const mirrors = [0, 1].map((axis) => [`mirrored ${axis}`, box('imir', [axis])])
const crop = ['cropped', box('clap', u32(500, 1, 200, 1, 20, 1, 10, 1))]
const CASES = [
  [],
  ...[...turns, ...mirrors, crop].map((one) => [one]),
  ...turns.flatMap((turn) =>
    mirrors.flatMap((mirror) => [
      [turn, mirror],
      [mirror, turn],
    ]),
  ),
  [crop, turns[1]],
].map((steps) => [steps.map(([name]) => name).join(', ') || 'upright', steps.map(([, bytes]) => bytes)])

test.for(CASES)('a picture put together from its tiles is the one decoded whole: %s', ([, transformations]) =>
  expectSameAsWhole(tiled(transformations)),
)

if (hasSamples) {
  test('so is an iPhone’s', () => expectSameAsWhole(sample('heic/iphone_13_pro_max.HEIC')))
}
