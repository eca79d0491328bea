import { SECOND } from '@telemed/domain/time'
import pg from 'pg'
import type { Log } from '../log'
import { StartupError } from '../startup-error'
import { type Bus, createDatabase, createPool, type Engine } from './database'

const CHANNEL = 'telemed_relay'
export const LISTEN = `listen ${CHANNEL}`
export const POOL_SIZE = 16

export async function openPostgres(connectionString: string, log: Log): Promise<Engine> {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  }
  const pool = createPool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 0 })
  // Without these listeners, a connection that the database drops would end the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'))
  pool.on('connect', (client) => client.on('error', () => {}))
  try {
    await pool.query('select 1')
  } catch (error) {
    await pool.end()
    const { message, code } = error as pg.DatabaseError
    throw new StartupError(`Cannot reach the database in DATABASE_URL: ${message || code}`)
  }

  const db = createDatabase(pool)
  const bus = notifyBus(pool, config, log)
  return { db, bus, chores: [], close: async () => void (await Promise.all([bus.close(), pool.end()])) }
}

function notifyBus(pool: pg.Pool, config: pg.ClientConfig, log: Log): Bus & { close(): Promise<void> } {
  let listener: pg.Client | undefined
  let retry: NodeJS.Timeout | undefined
  let closed = false

  const listen: Bus['listen'] = async (onMessage, onGap) => {
    const client = new pg.Client(config)
    listener = client
    client.on('notification', ({ payload }) => payload && onMessage(payload))
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that listens for changes'))
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => listen(onMessage, onGap).then(onGap, () => {}), SECOND)
    })
    await client.connect()
    await client.query(LISTEN)
  }

  return {
    listen,
    // NOTIFY takes a global lock at commit, so it is sent in batches and outside the transactions of commands.
    send: async (messages) =>
      void (await pool.query('select pg_notify($1, message) from unnest($2::text[]) message', [
        CHANNEL,
        messages,
      ])),
    async close() {
      closed = true
      clearTimeout(retry)
      await listener?.end()
    },
  }
}
