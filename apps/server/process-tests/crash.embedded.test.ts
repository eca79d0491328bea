import { fileURLToPath } from 'node:url'
import { expect, onTestFinished, test } from 'vitest'
import { leaksIn, POSING_MESSAGE } from '#testing/leaks/planted'
import { newPlace, serve } from '#testing/processes/process'
import { bugsnagStandIn } from '#testing/stand-ins/bugsnag'

const CRASHER = fileURLToPath(new URL('../testing/processes/crash-on-signal.cjs', import.meta.url))

async function crash(how: string, settings = {}) {
  const CRASH = JSON.stringify({ how, words: POSING_MESSAGE })
  const env = { ...settings, CRASH, NODE_OPTIONS: `--require "${CRASHER}"`, TELEMED_LOG: 'debug' }
  const { code, stdout, stderr } = await (await serve(await newPlace(), { env })).stop('SIGUSR2')
  expect(code).toBe(1)
  expect(leaksIn(stdout + stderr)).toEqual([])
  return JSON.parse(stderr)
}

test('an uncaught error ends the process and is reported, also to a Bugsnag that never answers', async () => {
  const bugsnag = await bugsnagStandIn()
  onTestFinished(bugsnag.close)
  bugsnag.next(new Promise(() => {}))

  expect(await crash('exception', bugsnag.env)).toMatchObject({
    msg: 'The server crashed',
    err: { name: 'TypeError', at: expect.arrayContaining([expect.stringContaining('crash-on-signal.cjs')]) },
  })

  expect(JSON.parse(String(bugsnag.requests[0].body)).events).toMatchObject([
    {
      unhandled: true,
      context: 'uncaughtException',
      exceptions: [{ errorClass: 'TypeError' }, { errorClass: 'RangeError' }],
    },
  ])
  expect(leaksIn(bugsnag.transcript())).toEqual([])
})

test('without a key too, an unhandled rejection ends the process and its reason is not printed', async () => {
  expect(await crash('rejection')).toMatchObject({ origin: 'unhandledRejection' })
})
