import fc from 'fast-check'
import { expect, test } from 'vitest'
import { faultsOf } from './faults'
import { reportOf } from './report'

const WEB = 'https://care.example.org/assets/app/first-0a1b.js'
const withStack = (message: string, stack: string) => Object.assign(new TypeError(message), { stack })
const placesOf = (thrown: unknown) =>
  faultsOf(thrown)[0].frames.map((frame) => Object.values(frame).join(':'))

test.for([
  [
    'Chrome',
    `TypeError: no\n    at f (${WEB}:3:40)\n    at Array.map (<anonymous>)`,
    'assets/app/first-0a1b.js:3:40',
  ],
  [
    'a script that is imported under a fragment',
    'TypeError: no\n    at Module.f (https://a.test/assets/app/later-9z.js#0:1:20)',
    'assets/app/later-9z.js:1:20',
  ],
  ['Firefox', `f/<@${WEB}:3:40\n`, 'assets/app/first-0a1b.js:3:40'],
  [
    'Safari',
    'map@[native code]\nglobal code@https://a.test/assets/guest-X1.js:1:9',
    'assets/guest-X1.js:1:9',
  ],
  [
    'Android',
    'TypeError: no\n    at f (address at index.android.bundle:1:2345678)',
    'index.android.bundle:1:2345678',
  ],
  [
    'iOS',
    'TypeError: no\n    at f (address at /private/var/8F2E/Telemed.app/main.jsbundle:1:77)',
    'main.jsbundle:1:77',
  ],
  [
    'Node',
    'TypeError [ERR_X]: no\n    at async f (file:///home/jo/t/apps/server/dist/telemed.js:9:1)',
    'apps/server/dist/telemed.js:9:1',
  ],
  ["a page's own address", 'TypeError: no\n    at https://a.test/patients/7f2/edit#code:1:2', undefined],
  [
    'a message that was replaced',
    `TypeError: first\n    at (/apps/Dupont.js:1:2)\n    at f (${WEB}:3:40)`,
    undefined,
  ],
])('the frames of %s are a file and a position', ([, stack, place]) => {
  expect(placesOf(withStack('no', stack))).toEqual(place ? [place] : [])
})

test('what is told of an error does not depend on its message, however much that looks like a stack', () => {
  const pieces = ['\n', ': ', '@', 'TypeError', '    at Dupont (/apps/Dupont.js:1:2)', `a@${WEB}:5:6`]
  const messages = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string())).map((parts) => parts.join(''))
  const told = (message: string) =>
    faultsOf(withStack(message, `${new TypeError(message)}\n    at f (${WEB}:3:40)`))

  expect(told('plain')[0].frames).toHaveLength(1)
  fc.assert(
    fc.property(messages, (message) => void expect(told(message)).toEqual(told('plain'))),
    { seed: 5, numRuns: 500 },
  )
})

test('non-errors, names made of data, endless causes and getters that throw tell nothing', () => {
  const classes = (thrown: unknown) => faultsOf(thrown).map(({ errorClass }) => errorClass)
  const loop = new RangeError('Dupont')
  loop.cause = new TypeError('Dupont', { cause: loop })
  const long = Array.from({ length: 50 }).reduce((cause) => new Error('Dupont', { cause }), 'Dupont')
  const trap = Object.defineProperty(new Error(), 'stack', { get: () => JSON.parse('Dupont') })

  for (const thrown of ['Dupont', null, undefined, { name: 'DupontError', stack: 'a@/apps/Dupont.js:1:2' }])
    expect(faultsOf(thrown)).toEqual([{ errorClass: 'NonError', frames: [] }])
  expect(classes(Object.assign(new TypeError(), { name: 'Dupont' }))).toEqual(['TypeError'])
  expect(classes(new (class Refused extends Error {})('Dupont', { cause: 'Dupont' }))).toEqual([
    'Refused',
    'NonError',
  ])
  expect(classes(loop)).toEqual(['RangeError', 'TypeError'])
  expect(classes(long)).toHaveLength(4)
  expect(classes(trap)).toEqual(['UnreadableError'])
})

test('a crumb or a context with an id in it is dropped, and so are the fields that name a device', () => {
  const texts = [
    'screen Act',
    'request GET /api/acts/:actId not_found',
    'request GET /api/acts/7f2 not_found',
  ] as const
  const report = reportOf(
    {
      thrown: null,
      unhandled: true,
      context: '/api/acts/7f2',
      crumbs: texts.map((text) => ({ text, at: '' })),
    },
    { app: { version: '1', id: '7f2' }, device: { model: 'Pixel', id: '7f2', hostname: '7f2' }, errors: [] },
  )

  expect(report).toMatchObject({
    context: 'screen Act',
    breadcrumbs: [{ name: texts[0] }, { name: texts[1] }],
  })
  expect(JSON.stringify(report)).not.toContain('7f2')
})
