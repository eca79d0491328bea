import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import type { Clinic } from '../../apps/server/testing/clinic'
import { COMMAND_FLAGS } from '../../scripts/testing/economy'

const BIN = fileURLToPath(new URL('../../apps/server/bin/telemed.js', import.meta.url))

/** Runs the real `telemed` command during `work`, which gets what it printed on starting. */
export async function withProgram(args: string[], env: object, work: (printed: string) => Promise<void>) {
  const child = spawn(process.execPath, [...COMMAND_FLAGS, BIN, ...args], {
    env: { ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const ended = once(child, 'close')
  const started = new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (printed) => /running at/.test(printed) && resolve(printed))
    ended.then(() => reject(new Error(`telemed ${args[0]} did not start`)))
  })
  try {
    await work(await started)
  } finally {
    child.kill('SIGKILL')
    await ended
  }
}

/** Puts `telemed serve` in the place of the clinic's server, on its data and port. */
export function withServe(clinic: Clinic, env: object, work: (printed: string) => Promise<void>) {
  const args = ['serve', '--data', clinic.storage.dataDir, '--port', new URL(clinic.url).port]
  return clinic.restart(() => withProgram(args, { DATABASE_URL: clinic.storage.databaseUrl, ...env }, work))
}
