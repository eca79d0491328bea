import { expect, test } from 'vitest'
import { readConfig, readDemoConfig } from '#platform/config'

const PUBLIC = { TELEMED_PUBLIC_URL: 'https://telemed.example.test' }

test.for([
  [{}, false],
  [{ TELEMED_SECOND_FACTOR: 'required' }, true],
  [PUBLIC, true],
  [{ ...PUBLIC, TELEMED_SECOND_FACTOR: '' }, true],
  [{ ...PUBLIC, TELEMED_SECOND_FACTOR: ' Optional\r' }, false],
])('with %j, whether a second factor is required is %s', ([env, isRequired]) => {
  expect(readConfig({}, env).requiresSecondFactor).toBe(isRequired)
  expect(readDemoConfig({}, env).requiresSecondFactor).toBe(false)
})

test('a value that could mean either stops the start', () => {
  expect(() => readConfig({}, { ...PUBLIC, TELEMED_SECOND_FACTOR: 'off' })).toThrow(
    'TELEMED_SECOND_FACTOR must be required or optional, not "off".',
  )
})
