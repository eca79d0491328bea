/** Generators of what no form would send. Many of the values pass validation, which is where faults hide. */
import fc from 'fast-check'

const NIL = '00000000-0000-0000-0000-000000000000'
const YEARS = ['0000', '0001', '0099', '1000', '1899', '1969', '2038', '2999', '9999', '+275760', '-000001']

const day = fc
  .tuple(fc.constantFrom(...YEARS), fc.constantFrom('01-01', '02-29', '12-31', '13-32'))
  .map((parts) => parts.join('-'))
const instant = fc
  .tuple(
    day,
    fc.constantFrom('T00:00:00', 'T23:59:59.9999999', 'T24:00', 'T23:59:60'),
    fc.constantFrom('Z', '+14:00', '-23:59', '+99:99', ''),
  )
  .map((parts) => parts.join(''))
const month = day.map((text) => text.slice(0, -3))
const zone = fc.constantFrom(
  ...[
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'europe/PARIS',
    'US/Pacific-New',
    'Asia/Calcutta',
    'America/Coyhaique',
  ],
  ...['UTC', 'Factory', 'Etc/Unknown', '+23:59', '-0330', 'IST', 'AET', 'SystemV/AST4', 'Mars/Olympus'],
)
const words = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ unit: 'grapheme', minLength: 12, maxLength: 60 }),
  fc
    .tuple(
      fc.constantFrom(
        ...[
          '%',
          '_',
          '\\',
          "'",
          '"',
          ' ',
          '-',
          ':*&|!(',
          '\u0301',
          '\ufdfa',
          '\u200b',
          '🩺',
          '9',
          '\0',
          '\ud800',
        ],
      ),
      fc.constantFrom(1, 2, 15, 80, 200, 2000),
    )
    .map(([piece, count]) => piece.repeat(count)),
  fc.constantFrom(
    '',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    '../..',
    '31/02/0000',
    '01/01/0001',
    '0',
    '999999999',
  ),
)
const number = fc.oneof(
  fc.constantFrom(0, -1, 5e-324, 1e308, 32_768, 2 ** 31 - 1, 2 ** 31, 2 ** 53),
  fc.double(),
  fc.nat(400),
)
const cursor = fc
  .oneof(instant, day, words, number, fc.constantFrom('1000-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999Z'))
  .map((key) => Buffer.from(`${NIL}${key}`).toString('base64url'))

export const anyValue = fc.oneof(fc.jsonValue({ maxDepth: 3 }), words, number, fc.constant(undefined))

/** Mostly of the field's own kind. `ids` name real things, most of them of the wrong sort. */
export function badValueFor(name: string, field, ids: string[]) {
  const { type, meta, oneOf = [] } = field
  const id = fc.constantFrom(NIL, ...ids)
  const near = () => {
    if (oneOf.length > 0) return fc.constantFrom(...oneOf)
    if (type === 'array') return fc.array(badValueFor(name, field.innerType, ids), { maxLength: 4 })
    if (type === 'number') return number
    if (type === 'boolean') return fc.boolean()
    if (meta?.format) return meta.format === 'date' ? day : instant
    if (meta?.pattern?.includes('{12}')) return id
    return { timeZone: zone, month, after: fc.oneof(cursor, words) }[name] ?? words
  }
  return fc.oneof({ arbitrary: near(), weight: 4 }, { arbitrary: anyValue, weight: 1 })
}

/** The file cut short, or with some bytes changed. */
export function damaged(file: Buffer) {
  const place = fc.nat(file.length - 1)
  return fc
    .tuple(fc.option(place, { freq: 2 }), fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 4 }))
    .map(([length, changes]) => {
      const copy = Buffer.from(file)
      for (const [at, byte] of changes) copy[at] = byte
      return copy.subarray(0, length ?? file.length)
    })
}

export const badHeaders = fc.dictionary(
  fc.constantFrom(
    ...[
      'authorization',
      'cookie',
      'origin',
      'content-type',
      'content-encoding',
      'accept-encoding',
      'accept-language',
    ],
    ...['user-agent', 'range', 'if-none-match', 'if-modified-since', 'x-file-name', 'sec-fetch-site'],
  ),
  fc.oneof(
    fc.string({ unit: fc.constantFrom(...'%;=,"\\/ *é\xffa0') }),
    fc.constantFrom(
      'Bearer %',
      'telemed_session=%E0%A4%A',
      'bytes=9-1',
      'bytes=99999999-',
      '%00',
      'a'.repeat(5000),
    ),
  ),
  { maxKeys: 2, noNullPrototype: true },
)
