import { Secret, URI } from 'otpauth'
import { expect, test } from 'vitest'
import { newKey, stepOf } from './codes'

const secret = Secret.fromLatin1('12345678901234567890').base32
const at = (seconds: number) => new Date(seconds * 1000).toISOString()

// RFC 6238, appendix B, for SHA-1. Its codes have eight digits, of which ours are the last six.
test.for([
  [59, '94287082', 0x1],
  [1111111109, '07081804', 0x23523ec],
  [1111111111, '14050471', 0x23523ed],
  [1234567890, '89005924', 0x273ef07],
  [2000000000, '69279037', 0x3f940aa],
  [20000000000, '65353130', 0x27bc86aa],
])('at %i s the code is %s, and it holds for one step either way', ([seconds, long, step]) => {
  const code = long.slice(2)

  for (const drift of [-30, 0, 30]) expect(stepOf(secret, code, at(seconds + drift))).toBe(step)
  for (const drift of [-60, 60].filter((one) => seconds + one > 0))
    expect(stepOf(secret, code, at(seconds + drift))).toBeNull()
})

test('a key names the instance and the account, and has the settings that every app takes', () => {
  const { secret, uri } = newKey("o'brien+gp@example.test", 'https://telemed.example.test:8443')

  expect(secret).toMatch(/^[A-Z2-7]{32}$/)
  expect(URI.parse(uri)).toMatchObject({
    issuer: 'Telemed telemed.example.test',
    label: "o'brien+gp@example.test",
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
  })
})
