import fc from 'fast-check'
import { expect, test } from 'vitest'
import { DAY, MINUTE, SECOND } from '../time'
import { readAppLink } from './app-link'
import { isLockDue } from './app-lock'
import { originsToTry } from './server-address'

const LEFT = { wallMs: 1_800_000_000_000, uptimeMs: DAY }
const later = (wall, uptime) => ({ wallMs: LEFT.wallMs + wall, uptimeMs: LEFT.uptimeMs + uptime })

test.each([
  ['just under five minutes', later(5 * MINUTE - 1, 5 * MINUTE - 1), false],
  ['five minutes', later(5 * MINUTE, 5 * MINUTE), true],
  ['four minutes asleep', later(4 * MINUTE, SECOND), false],
  ['five minutes asleep', later(5 * MINUTE, SECOND), true],
  ['a correction of the clock by two seconds', later(-SECOND, SECOND), false],
  ['a minute, with the clock set back by half of it', later(30 * SECOND, MINUTE), true],
  ['a restart of the phone', later(MINUTE, -DAY + MINUTE), true],
])('the lock after %s', (_, now, isDue) => expect(isLockDue(LEFT, now)).toBe(isDue))

test('it locks when nobody noted the leaving, and after five minutes awake whatever the clock is set to', () => {
  expect(isLockDue(null, LEFT)).toBe(true)
  const wall = fc.integer({ min: -DAY, max: DAY })
  const uptime = fc.integer({ min: 5 * MINUTE, max: DAY })
  fc.assert(
    fc.property(wall, uptime, (byWall, byUptime) => isLockDue(LEFT, later(byWall, byUptime))),
    { seed: 5 },
  )
})

test.each([
  'care.example.org',
  ' Care. Example.org. ',
  'HTTPS://care.example.org/',
  'https//care.example.org',
  'https:/care.example.org:443',
  '\u200bhttps://care.example.org/join#ABCD2345',
])('%j names the same server', (typed) =>
  expect(originsToTry(typed, true)).toEqual(['https://care.example.org']),
)

test.each([
  [' ', true, 'empty'],
  ['https://', true, 'malformed'],
  ['ana@care.example.org', true, 'malformed'],
  ['https://care.example.org@other.example', true, 'malformed'],
  ['https://care.example.org\\@other.example', true, 'malformed'],
  ['c\u0430re.example.org', true, 'malformed'],
  ['ftp://care.example.org', true, 'malformed'],
  ['care.example.org:70000', true, 'malformed'],
  ['http://care.example.org', true, 'insecure'],
  ['http://192.168.1.20.example.org', true, 'insecure'],
  ['http://172.32.0.1', true, 'insecure'],
  ['http://192.168.1.20:4400', false, 'insecure'],
  ['192.168.1.20:4400', false, ['https://192.168.1.20:4400']],
  ['192.168.1.20:4400', true, ['https://192.168.1.20:4400', 'http://192.168.1.20:4400']],
  ['https://192.168.1.20:4400', true, ['https://192.168.1.20:4400']],
  ['http://localhost:4400', true, ['http://localhost:4400']],
])('%j, where plain HTTP is allowed: %s', (typed, mayBePlain, expected) =>
  expect(originsToTry(typed, mayBePlain)).toEqual(expected),
)

test.each([
  ['https://Care.example.org/reset#token=a-B', { host: 'care.example.org', path: '/reset#token=a-B' }],
  ['https://care.example.org/acts/7?utm=mail&server=other', { host: 'care.example.org', path: '/acts/7' }],
  ['https://care.example.org', { host: 'care.example.org', path: '/' }],
  ['telemed://acts/7', { host: null, path: '/acts/7' }],
  ['telemed:///join#ABCD2345', { host: null, path: '/join#ABCD2345' }],
  ['telemed://join?server=https%3A%2F%2Fa.example%3A8443#AB', { host: 'a.example:8443', path: '/join#AB' }],
  ['telemed://reset?server=#token=a', null],
  ['https://care.example.org@other.example/reset#token=a', null],
  ['exp+telemed://expo-development-client/?url=x', null],
])('the link %s', (url, expected) => expect(readAppLink(url)).toEqual(expected))
