import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { findOnPath } from './find'
import { freePort } from './free-port'

export const INSTALL_EJABBERD = 'apt-get install --no-install-recommends ejabberd erlang-p1-pgsql'
export const XMPP_DOMAIN = 'localhost'
const SCHEMA = '/usr/share/ejabberd/sql/pg.sql'

export interface Ejabberd {
  port: number
  pid: number
  stop(): Promise<void>
}

/** The folder in which Debian keeps ejabberd's Erlang application, if it is there with its PostgreSQL driver. */
export function findEjabberd(): string | undefined {
  if (!existsSync(SCHEMA) || !findOnPath('erl')) return undefined
  const holds = (folder: string, name: string): boolean =>
    readdirSync(folder).some((one) => one.startsWith(name))
  if (!holds('/usr/lib/erlang/lib', 'p1_pgsql-')) return undefined
  return readdirSync('/usr/lib')
    .filter((name) => name.includes('-linux-'))
    .map((name) => join('/usr/lib', name))
    .find((folder) => holds(folder, 'ejabberd-'))
}

/** JSON is YAML too. One listener, on loopback; one module, the archive; no shapers, federation or certificates. */
function configuration(port: number, database: URL): string {
  return JSON.stringify({
    hosts: [XMPP_DOMAIN],
    loglevel: 'info',
    listen: [{ port, ip: '127.0.0.1', module: 'ejabberd_c2s', backlog: 1024, shaper: 'none' }],
    acme: { auto: false },
    s2s_access: 'none',
    auth_method: 'sql',
    sql_type: 'pgsql',
    sql_server: database.hostname,
    sql_port: Number(database.port),
    sql_database: database.pathname.slice(1),
    sql_username: database.username,
    sql_password: database.password,
    sql_pool_size: 16,
    modules: { mod_mam: { db_type: 'sql', default: 'always', assume_mam_usage: true } },
  })
}

/** A throwaway ejabberd on an empty database. Its node has no name, so there is no epmd and no distribution. */
export async function startEjabberd(
  databaseUrl: string,
  users: string[],
  password: string,
): Promise<Ejabberd> {
  const libraries = findEjabberd()
  if (!libraries) throw new Error(`ejabberd is not installed: ${INSTALL_EJABBERD}`)

  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    await client.query(readFileSync(SCHEMA, 'utf8'))
    await client.query('insert into users (username, password) select unnest($1::text[]), $2', [
      users,
      password,
    ])
  } finally {
    await client.end()
  }

  const [folder, port] = [mkdtempSync(join(tmpdir(), 'telemed-ejabberd-')), await freePort()]
  writeFileSync(join(folder, 'ejabberd.yml'), configuration(port, new URL(databaseUrl)))
  // Its idle schedulers would otherwise spin, and take the cores from the database and the load generator.
  const noSpinning = ['+sbwt', 'none', '+sbwtdcpu', 'none', '+sbwtdio', 'none']
  const server = spawn('erl', [...noSpinning, '-noinput', '-mnesia', 'dir', '"spool"', '-s', 'ejabberd'], {
    cwd: folder,
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      ERL_LIBS: libraries,
      EJABBERD_CONFIG_PATH: join(folder, 'ejabberd.yml'),
      EJABBERD_LOG_PATH: join(folder, 'ejabberd.log'),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(server, 'exit')
  const abandon = (): void => {
    server.kill('SIGKILL')
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
  }
  process.once('exit', abandon)

  let log = ''
  await new Promise<void>((resolve, reject) => {
    server.stdout.on('data', function collect(chunk) {
      log += chunk
      if (!log.includes('Start accepting TCP connections')) return
      server.stdout.off('data', collect)
      resolve()
    })
    exited.then(() => reject(new Error(`ejabberd did not start:\n${log}`)), reject)
  })
  return {
    port,
    pid: server.pid as number,
    async stop() {
      process.off('exit', abandon)
      abandon()
      await exited
    },
  }
}
