/** Runs the real `telemed` command. Whatever a test starts is killed when it ends. */
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { expect, onTestFinished } from 'vitest'
import { COMMAND_FLAGS } from '../../../../scripts/testing/economy'
import { checkedClient } from '../checked-client'
import type { Clinic } from '../clinic'
import { freshStorage } from '../storage'
import { engine } from '../test'

const BIN = fileURLToPath(new URL('../../bin/telemed.js', import.meta.url))
const DISK_SPY = fileURLToPath(new URL('./disk-spy.cjs', import.meta.url))

export interface Place {
  dataDir: string
  databaseUrl?: string
}

export interface Options {
  env?: Record<string, string | undefined>
  /** No file can be written past this many bytes. */
  fileSizeLimit?: number
  /** See disk-spy.cjs. */
  diskSpy?: { log?: string; fullIfExists?: string }
}

export type Running = Awaited<ReturnType<typeof serve>>

/** A data folder and database that last as long as the test. */
export async function newPlace() {
  const storage = await freshStorage(engine)
  onTestFinished(storage.remove)
  return storage
}

/** An empty folder that lasts as long as the test. */
export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'telemed-test-'))
  onTestFinished(() => rm(folder, { recursive: true, force: true }))
  return folder
}

/** `place` is null for a command that takes no `--data`. */
export function launch(place: Place | null, args: string[], { env, fileSizeLimit, diskSpy }: Options = {}) {
  const command = [
    process.execPath,
    ...COMMAND_FLAGS,
    ...(diskSpy ? ['--require', DISK_SPY] : []),
    BIN,
    ...args,
  ]
  // A POSIX shell counts blocks of 512 bytes.
  const limit = fileSizeLimit ? `ulimit -f ${Math.ceil(fileSizeLimit / 512)} && ` : ''
  const child = spawn(
    '/bin/sh',
    ['-c', `${limit}exec "$@"`, 'sh', ...command, ...(place ? ['--data', place.dataDir] : [])],
    {
      // Nothing is inherited, so that no setting of the developer's own instance is read.
      env: { DATABASE_URL: place?.databaseUrl, DISK_SPY: JSON.stringify(diskSpy), ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  )
  const output = { stdout: '', stderr: '' }
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => {
      output[name] += text
    })
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }))
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal)
    return ended
  }
  onTestFinished(async () => void (await stop('SIGKILL')))
  return { child, output, ended, stop }
}

/** Runs a command to its end. */
export function telemed(place: Place | null, args: string[], options?: Options) {
  return launch(place, args, options).ended
}

/** Resolves once the server says that it is running. */
export async function serve(place: Place, { port = '0', ...options }: Options & { port?: string } = {}) {
  const server = launch(place, ['serve', '--port', port], options)
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const said = server.output.stdout.match(/Telemed is running at (\S+)\n/)
      if (said) resolve(said[1].replace('localhost', '127.0.0.1'))
    })
    server.ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)))
  })
  return { ...server, url, stranger: checkedClient(() => url) }
}

/** What `serve` says when it refuses to start, which must be one line. */
export async function refusal(place: Place, options?: Options, args = ['--port', '0']) {
  const server = launch(place, ['serve', ...args], options)
  server.child.stdout.on('data', () => server.output.stdout.includes('is running') && server.stop())
  const { code, stderr } = await server.ended
  expect(stderr).toMatch(/^.+\n$/)
  expect(code).toBe(1)
  return stderr.trim()
}

/** Stops the clinic's own server during `work`, where `start` puts a real process on its data and port. */
export function handOver(
  clinic: Clinic,
  work: (start: (options?: Options) => Promise<Running>) => Promise<void>,
) {
  const started: Running[] = []
  const start = async (options?: Options) => {
    const server = await serve(clinic.storage, { ...options, port: new URL(clinic.url).port })
    started.push(server)
    return server
  }
  return clinic.restart(() =>
    work(start).finally(() => Promise.all(started.map(({ stop }) => stop('SIGKILL')))),
  )
}
