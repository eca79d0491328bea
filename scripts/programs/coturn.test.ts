import { readFileSync } from 'node:fs'
import { BlockList, isIPv6 } from 'node:net'
import { expect, test } from 'vitest'
import { COTURN_CONFIGURATION } from './coturn'

// These read the configuration and send nothing. The media tests run coturn with it.
const lines = readFileSync(COTURN_CONFIGURATION, 'utf8')
  .split('\n')
  .filter((line) => /^\w/.test(line))
const ranges = lines
  .flatMap((line) => line.match(/^denied-peer-ip=(.+)/)?.[1] ?? [])
  .map((one) => one.split('-'))

/** As in coturn, a range covers its own family alone. */
function isDenied(address) {
  const family = isIPv6(address) ? 'ipv6' : 'ipv4'
  const list = new BlockList()
  for (const [from, to] of ranges) if (isIPv6(from) === isIPv6(address)) list.addRange(from, to, family)
  return list.check(address, family)
}

function ends(network) {
  const [first, bits] = network.split('/')
  const span = 2 ** (32 - bits) - 1
  const last = first.split('.').map((byte, index) => byte | ((span >>> (24 - 8 * index)) & 255))
  return [first, last.join('.')]
}

test('the relay is denied every special-purpose range, from its first address to its last', () => {
  const ipv4 = `0.0.0.0/8 10.0.0.0/8 100.64.0.0/10 127.0.0.0/8 169.254.0.0/16 172.16.0.0/12 192.0.0.0/24
    192.0.2.0/24 192.88.99.0/24 192.168.0.0/16 198.18.0.0/15 198.51.100.0/24 203.0.113.0/24 224.0.0.0/3`
  const ipv6 = `::1 ::a00:1 ::ffff:10.0.0.1 64:ff9b::a00:1 64:ff9b:1::1 100::1 2001::1 2001:1ff:ffff::1 2001:db8::1
    2002:a00:1:: 3fff:fff::1 5f00::1 fc00::1 fdff:ffff::1 fe80::1 fec0::1 ff02::1`
  expect(ends('172.16.0.0/12')).toEqual(['172.16.0.0', '172.31.255.255'])
  const special = [...ipv4.split(/\s+/).flatMap(ends), ...ipv6.split(/\s+/)]
  expect(special.filter((address) => !isDenied(address))).toEqual([])
})

test('the public addresses beside them are not denied', () => {
  const beside = '1.0.0.0 11.0.0.0 100.128.0.0 172.15.255.255 172.32.0.0 223.255.255.255 2001:200:: 2a00::'
  expect(beside.split(' ').filter(isDenied)).toEqual([])
  // To coturn, such a range would also hold all of IPv4.
  expect(ranges.map(([from]) => from)).not.toContain('::')
})

test('the relay asks for credentials, ships none, and has no other way in', () => {
  const names = lines.map((line) => line.split('=')[0])
  expect(names).toEqual(
    expect.arrayContaining([
      'use-auth-secret',
      'no-tcp-relay',
      'no-cli',
      'user-quota',
      'total-quota',
      'max-bps',
    ]),
  )
  expect(
    names.filter((name) => /^(static-auth-secret|user|no-auth|allow.*|web-admin|server-relay)$/.test(name)),
  ).toEqual([])
})
