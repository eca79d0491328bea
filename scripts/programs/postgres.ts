import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { findOnPath, IS_ROOT, isProgram } from './find'
import { freePort } from './free-port'

export interface Cluster {
  /** A superuser's connection to the database `postgres`. */
  url: string
  /** Ends it, and keeps its data. After a crash, the next start has to replay the log. */
  halt(how: 'cleanly' | 'crash'): Promise<void>
  /** Starts it again, on the same port and data. */
  start(): Promise<void>
  stop(): Promise<void>
}

/** Where Debian, Red Hat and Homebrew keep one folder for each major version. */
const VERSIONED = [
  ['/usr/lib/postgresql', /^\d+$/],
  ['/usr', /^pgsql-\d+$/],
  ['/opt/homebrew/opt', /^postgresql(@\d+)?$/],
  ['/usr/local/opt', /^postgresql(@\d+)?$/],
] as const

/** The folder of PostgreSQL's server programs: that of the `initdb` on PATH, else the newest installed. */
export function findPostgres(): string | undefined {
  const initdb = findOnPath('initdb')
  const installed = VERSIONED.flatMap(([parent, pattern]) =>
    (existsSync(parent) ? readdirSync(parent) : [])
      .filter((name) => pattern.test(name))
      .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
      .map((name) => join(parent, name, 'bin')),
  )
  return [...(initdb ? [dirname(realpathSync(initdb))] : []), ...installed].find((folder) =>
    ['initdb', 'postgres'].every((name) => isProgram(join(folder, name))),
  )
}

/** A throwaway cluster on loopback. Benchmarks ask for `fsync`; tests are quicker without. */
export async function startPostgres({ fsync = false } = {}): Promise<Cluster> {
  const programs = findPostgres()
  if (!programs) throw new Error('PostgreSQL is not installed: no initdb was found.')

  const folder = mkdtempSync(join(tmpdir(), 'telemed-postgres-'))
  const remove = (): void => rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
  const password = randomUUID()
  writeFileSync(join(folder, 'password'), password)
  const owner = IS_ROOT ? nobody() : undefined
  if (owner) for (const path of [folder, join(folder, 'password')]) chownSync(path, owner.uid, owner.gid)
  // Nothing of the user's PG* settings comes along, and the messages that are read below stay English.
  const options = { ...owner, cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' } }

  try {
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256']
    const initialise = ['--pgdata=data', '--encoding=UTF8', '--no-sync', ...access]
    await promisify(execFile)(join(programs, 'initdb'), initialise, options)

    const port = await freePort()
    const settings = [
      `port=${port}`,
      'listen_addresses=127.0.0.1',
      'unix_socket_directories=',
      'max_connections=300',
      `fsync=${fsync ? 'on' : 'off'}`,
    ]
    let server: ChildProcess | undefined
    let exited: Promise<unknown> = Promise.resolve()
    // SIGQUIT is PostgreSQL's immediate shutdown, and SIGINT its fast one.
    const abandon = (): void => {
      server?.kill('SIGQUIT')
      remove()
    }
    process.once('exit', abandon)

    const cluster: Cluster = {
      url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
      start() {
        const args = ['-D', 'data', ...settings.flatMap((one) => ['-c', one])]
        const started = spawn(join(programs, 'postgres'), args, {
          ...options,
          stdio: ['ignore', 'ignore', 'pipe'],
        })
        server = started
        exited = once(started, 'exit')
        let log = ''
        return new Promise((resolve, reject) => {
          started.stderr.on('data', function collect(chunk) {
            log += chunk
            if (!log.includes('ready to accept connections')) return
            started.stderr.off('data', collect)
            resolve()
          })
          exited.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject)
        })
      },
      async halt(how) {
        server?.kill(how === 'crash' ? 'SIGQUIT' : 'SIGINT')
        await exited
      },
      async stop() {
        process.off('exit', abandon)
        await cluster.halt('crash')
        remove()
      },
    }
    await cluster.start()
    return cluster
  } catch (error) {
    remove()
    throw error
  }
}

/** PostgreSQL refuses to run as root. */
function nobody(): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }))
  return { uid: id('-u'), gid: id('-g') }
}
