import { MINUTE, SECOND } from '@telemed/domain/time'
import { expect, onTestFinished, test, vi } from 'vitest'
import { leaksIn, POSING_MESSAGE } from '#testing/leaks/planted'
import { bugsnagStandIn } from '#testing/stand-ins/bugsnag'
import { movableClock } from './clock'
import { readConfig, readDemoConfig } from './config'
import { VERSION } from './installation'
import { createLog } from './log'
import { openMonitor } from './monitor'

async function setUp() {
  const bugsnag = await bugsnagStandIn()
  onTestFinished(bugsnag.close)
  const clock = movableClock()
  const failures = []
  const log = createLog('debug', { write: (line) => failures.push(JSON.parse(line).failure) })
  const monitor = await openMonitor(readConfig({}, bugsnag.env).monitoring, clock, log)
  const report = (unhandled = false) =>
    monitor.report({ thrown: new RangeError(POSING_MESSAGE), unhandled, context: '/api/acts/:actId' })
  return { bugsnag, clock, failures, monitor, report }
}

const patiently = (check) => vi.waitFor(check, { timeout: 10_000 })

test('a report is exactly this', async () => {
  const { bugsnag, report } = await setUp()

  report()

  await patiently(() => expect(bugsnag.events).toHaveLength(1))
  const [{ exceptions, ...rest }] = bugsnag.events
  expect(exceptions).toEqual([{ errorClass: 'RangeError', type: 'nodejs', stacktrace: expect.any(Array) }])
  expect(exceptions[0].stacktrace[0]).toEqual({
    file: expect.stringMatching(/apps\/server\/src\/platform\/monitor.unit.test.ts$/),
    lineNumber: expect.any(Number),
    columnNumber: expect.any(Number),
    method: '',
    inProject: true,
  })
  expect(rest).toEqual({
    notifier: 'Bugsnag Node',
    payloadVersion: '4',
    severity: 'error',
    unhandled: false,
    severityReason: { type: 'handledException' },
    context: '/api/acts/:actId',
    breadcrumbs: [],
    app: { type: 'server', version: VERSION, releaseStage: 'production' },
    device: {
      osName: expect.any(String),
      osVersion: expect.any(String),
      runtimeVersions: { node: process.versions.node },
      time: expect.any(String),
    },
    user: { id: '[REDACTED]' },
    request: { clientIp: '[REDACTED]' },
  })
  expect(leaksIn(bugsnag.transcript())).toEqual([])
})

test('a refusal or a cut is logged by its code and not retried, and the next report goes', async () => {
  const { bugsnag, failures, report } = await setUp()
  const statuses = [400, 401, 413, 429, 500, 503]
  bugsnag.next('cut')
  bugsnag.refuse(...statuses)

  for (let sent = 1; sent <= 7; sent++) {
    report()
    await patiently(() => expect(failures).toHaveLength(sent))
  }
  report()

  await patiently(() => expect(bugsnag.events).toHaveLength(1))
  expect(failures).toEqual(['ECONNRESET', ...statuses.map((status) => `HTTP ${status}`)])
  expect(bugsnag.requests).toHaveLength(8)
})

test('a silent Bugsnag is hung up on after ten seconds, and does not hold up a stop', async () => {
  const { bugsnag, failures, monitor, report } = await setUp()
  bugsnag.next(new Promise(() => {}), new Promise(() => {}))
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())

  report()
  await patiently(() => expect(bugsnag.requests).toHaveLength(1))
  vi.advanceTimersByTime(10 * SECOND)
  vi.useRealTimers()
  await patiently(() => expect(failures).toEqual(['ECONNRESET']))

  report()
  await monitor.close()
  await patiently(() => expect(failures).toHaveLength(2))
})

test('of a flood, twenty go and then one a minute, but a crash of the process always does', async () => {
  const { bugsnag, clock, monitor, report } = await setUp()

  for (let count = 0; count < 500; count++) report()
  clock.advance(MINUTE)
  report()
  report()
  report(true)

  await patiently(() => expect(bugsnag.events).toHaveLength(22))
  await monitor.close()
  expect(bugsnag.requests).toHaveLength(22)
})

test('there is no monitoring without a key, nor in the demo, and bad settings are named', () => {
  const env = { BUGSNAG_API_KEY: 'a'.repeat(32), BUGSNAG_NOTIFY_URL: 'https://bugs.example.test' }
  const read = (changes) => () => readConfig({}, { ...env, ...changes }).monitoring

  expect(read({ BUGSNAG_API_KEY: '' })()).toBeNull()
  expect(readDemoConfig({}, env).monitoring).toBeNull()
  expect(read({ BUGSNAG_API_KEY: 'abc' })).toThrow(/32 hexadecimal/)
  expect(read({ BUGSNAG_NOTIFY_URL: '' })).toThrow(/set BUGSNAG_NOTIFY_URL/)
  expect(read({ BUGSNAG_NOTIFY_URL: 'http://bugs.example.test' })).toThrow(/must start with https/)
  expect(read({ BUGSNAG_NOTIFY_URL: 'https://a:b@bugs.example.test' })).toThrow(/no user or password/)
  expect(read({ TELEMED_PUBLIC_URL: 'https://bugs.example.test/' })).toThrow(/another host/)
})
