import { SECOND } from '@telemed/domain/time'
import pg from 'pg'
import type { Config } from '../config'
import { StartupError } from '../startup-error'
import { createPool, type Database } from './database'
import { openEmbedded } from './embedded'
import { type Connection, PooledDatabase } from './kysely'
import { type Query, queryOn, type Statement } from './query'

/** One connection, for a command that works on the whole database. Opening it migrates nothing. */
export interface Link {
  db: Database
  query: Query
  close(): Promise<void>
}

/** A cluster's own defaults must not change how a value is written, or cut a long job short. */
const SESSION = `set datestyle = 'ISO'; set intervalstyle = 'postgres'; set timezone = 'UTC';
  set extra_float_digits = 1; set bytea_output = 'hex';
  set statement_timeout = 0; set idle_in_transaction_session_timeout = 0`

export function linkOver({ query: send, close }: Omit<Link, 'db'>): Link {
  // The driver's whole error would print the row at fault.
  const query: Query = <Row>(statement: Statement) =>
    send<Row>(statement).catch((error) => {
      throw error instanceof pg.DatabaseError
        ? new StartupError(`The database refused: ${error.message}`)
        : error
    })
  const client = { query: (text: string, values: unknown[]) => query({ text, values }), release() {} }
  const db = new PooledDatabase({ connect: async () => client as unknown as Connection, end: close })
  return { db, query, close }
}

/** Throws `FolderInUse` when a server holds the embedded database. */
export async function openLink(config: Config, onFatal: (error: Error) => void): Promise<Link> {
  if (!config.databaseUrl) return linkOver(await openEmbedded(config.dataDir, onFatal))

  const pool = createPool({
    connectionString: config.databaseUrl,
    max: 1,
    idleTimeoutMillis: 0,
    keepAlive: true,
  })
  // The pool would quietly make another connection, without the cursors, claims and transaction of the first.
  let isLost = false
  pool.on('error', () => {})
  pool.on('connect', (client) =>
    client.on('error', () => {
      isLost = true
    }),
  )
  const onPool = queryOn(pool)
  const query: Query = async (statement) => {
    if (isLost) throw new StartupError('The connection to the database in DATABASE_URL was lost.')
    return onPool(statement)
  }
  const giveUp = setTimeout(() => onFatal(unreachable('it does not answer')), 10 * SECOND)
  try {
    await query({ text: SESSION })
  } catch (error) {
    await pool.end()
    const { message, code } = error as pg.DatabaseError
    throw unreachable(message || code)
  } finally {
    clearTimeout(giveUp)
  }
  return linkOver({ query, close: () => pool.end() })
}

function unreachable(cause: string | undefined): StartupError {
  return new StartupError(`Cannot reach the database in DATABASE_URL: ${cause}`)
}
