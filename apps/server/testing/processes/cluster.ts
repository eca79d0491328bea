/** Real `telemed serve` processes on one PostgreSQL, behind a balancer. It serves Vitest and Playwright alike. */
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { generateIdentity } from 'age-encryption'
import { COMMAND_FLAGS } from '../../../../scripts/testing/economy'
import { checkedClient } from '../checked-client'
import { openClinic } from '../clinic'
import { freshStorage } from '../storage'
import { openBalancer } from './balancer'

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url))
const SPIES = ['./password-spy.cjs', './disk-spy.cjs'].flatMap((spy) => ['--require', beside(spy)])

export type Cluster = Awaited<ReturnType<typeof openCluster>>

function launch(dataDir: string, env: object) {
  const args = [...SPIES, beside('../../bin/telemed.js'), 'serve', '--port', '0', '--data', dataDir]
  const child = spawn(process.execPath, [...COMMAND_FLAGS, ...args], { env: { DISK_SPY: '{}', ...env } })
  const ended = once(child, 'close').then(([code]) => code)
  const server = {
    child,
    dataDir,
    url: '',
    stdout: '',
    stderr: '',
    /** The real client, on this server alone. */
    as: (caller: { token?: string } = {}) => checkedClient(() => server.url, caller.token),
    log: () => (server.stdout.match(/^\{.*\n/gm) ?? []).map((line) => JSON.parse(line)),
    isUp: () => server.url !== '' && child.exitCode === null && child.signalCode === null,
    /** Gives the exit status. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal)
      return ended
    },
    started: new Promise<void>((resolve, reject) => {
      child.stderr.setEncoding('utf8').on('data', (text) => {
        server.stderr += text
      })
      child.stdout.setEncoding('utf8').on('data', (text) => {
        server.stdout += text
        server.url ||= server.stdout.match(/running at (\S+)\n/)?.[1].replace('localhost', '127.0.0.1') ?? ''
        if (server.url) resolve()
      })
      ended.then(() => reject(new Error(`The server did not start: ${server.stderr}`)))
    }),
  }
  return server
}

/** They start together, on an empty database. With S3 in `settings`, they have no folder in common. */
export async function openCluster(settings: Record<string, string> = {}, count = 2) {
  const fresh = await freshStorage('postgres')
  const storage = { ...fresh, databaseUrl: settings.DATABASE_URL ?? fresh.databaseUrl }
  const env = {
    DATABASE_URL: storage.databaseUrl,
    TELEMED_DOCUMENT_KEY: await generateIdentity(),
    ...settings,
  }
  const folderOf = (name: string) => (settings.S3_URL ? join(storage.dataDir, name) : storage.dataDir)
  const all: ReturnType<typeof launch>[] = []
  const running = () => all.filter(({ isUp }) => isUp())
  const killAll = () => Promise.all(all.map(({ stop }) => stop('SIGKILL')))

  async function add(more = {}) {
    const server = launch(folderOf(`server-${all.length}`), { ...env, ...more })
    all.push(server)
    await server.started
    return server
  }
  await Promise.all(Array.from({ length: count }, () => add())).catch(async (error) => {
    await killAll().then(storage.remove)
    throw error
  })

  const balancer = await openBalancer(() => running().map(({ url }) => Number(new URL(url).port)))
  const clinic = await openClinic(
    'postgres',
    { ...env, TELEMED_PUBLIC_URL: balancer.url.replace('127.0.0.1', 'localhost') },
    { url: balancer.url, storage },
  )
  return {
    clinic,
    add,
    running,
    /** What no fault excuses: a crash, a warning of Node's, or an error in the log. */
    complaints: () =>
      all.flatMap(({ stderr, log }) => [stderr || [], log().filter(({ level }) => level >= 50)].flat()),
    async close() {
      balancer.close()
      await killAll()
      await clinic.close()
    },
  }
}
