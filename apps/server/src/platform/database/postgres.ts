import { SECOND } from '@telemed/domain/time'
import pg from 'pg'
import type { Log } from '../log'
import { StartupError } from '../startup-error'
import { type Bus, createDatabase, createPool, type Engine } from './database'

/** Also the name by which a server's listening connection shows in pg_stat_activity. */
export const CHANNEL = 'telemed_relay'
export const POOL_SIZE = 16
const PATIENCE_MS = 10 * SECOND
/** No transaction waits for anything but the database. One that does belongs to a lost server, and holds its locks. */
const END_STALLED_TRANSACTIONS = "set idle_in_transaction_session_timeout = '15s'"

export async function openPostgres(connectionString: string, log: Log): Promise<Engine> {
  const config = {
    connectionString,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
  }
  const pooled = new Set<pg.Client>()
  const pool = createPool({
    ...config,
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    onConnect(connected) {
      const client = connected as pg.Client
      pooled.add(client)
      // Without listeners here and on the pool, a connection that the database drops would end the process.
      client.on('error', () => {}).once('end', () => pooled.delete(client))
      return client.query(END_STALLED_TRANSACTIONS)
    },
  })
  pool.on('error', (err) => log.debug({ err }, 'Lost a database connection'))
  try {
    await pool.query('select 1')
  } catch (error) {
    await pool.end()
    const { message, code } = error as pg.DatabaseError
    throw new StartupError(`Cannot reach the database in DATABASE_URL: ${message || code}`)
  }

  let ended: Promise<void> | undefined
  const stopWriting = (): Promise<void> => (ended ??= pool.end())
  const { close, ...bus } = notifyBus(config, log, () => pooled.forEach(cut))
  return {
    db: createDatabase(pool),
    bus: { ...bus, stopWriting },
    chores: [],
    close: async () => void (await Promise.all([close(), stopWriting()])),
  }
}

/** A polite end would wait for an answer. */
function cut(client: pg.Client): void {
  client.connection.stream.destroy()
}

/**
 * It sends on the connection on which it listens, so news never waits for the pool, and each beat tests the link.
 * After a failover, connections can stay open and never answer: `onSilence` is then called, to drop the others too.
 */
function notifyBus(
  config: pg.ClientConfig,
  log: Log,
  onSilence: () => void,
): Omit<Bus, 'stopWriting'> & { close(): Promise<void> } {
  let latest: pg.Client | undefined
  let listener: pg.Client | undefined
  let retry: NodeJS.Timeout | undefined
  let closed = false

  async function ask(client: pg.Client, text: string, values: unknown[] = []): Promise<void> {
    const silence = setTimeout(() => {
      cut(client)
      onSilence()
    }, PATIENCE_MS)
    await client.query(text, values).finally(() => clearTimeout(silence))
  }

  const listen: Bus['listen'] = async (onMessage, onGap) => {
    function onBack(): void {
      log.info('The database is back')
      onGap()
    }
    const client = new pg.Client(config)
    latest = client
    client.on('notification', ({ payload }) => payload && onMessage(payload))
    client.on('error', (err) => {
      if (listener === client) log.warn({ err }, 'Lost the database')
      listener = undefined
    })
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => listen(onMessage, onGap).then(onBack, () => {}), SECOND)
    })
    try {
      await client.connect()
      await ask(client, `set application_name = ${CHANNEL}; listen ${CHANNEL}`)
      listener = client
    } catch (error) {
      // A standby accepts the connection and refuses to listen. Only its end brings another try.
      cut(client)
      throw error
    }
  }

  return {
    listen,
    // NOTIFY takes a global lock at commit, so it is sent in batches and outside the transactions of commands.
    async send(messages) {
      if (!listener) throw new Error('Not connected')
      await ask(listener, 'select pg_notify($1, message) from unnest($2::text[]) message', [
        CHANNEL,
        messages,
      ])
    },
    async close() {
      closed = true
      clearTimeout(retry)
      await latest?.end()
    },
  }
}
