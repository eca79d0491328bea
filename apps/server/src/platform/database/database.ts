import pg from 'pg'
import { writeTogether } from '../write-together'
import type { DoorAddress } from './embedded-door'
import { type Connections, PooledDatabase } from './kysely'

export type { Database } from './kysely'

/** Upkeep that an engine needs done at intervals. */
export interface Chore {
  name: string
  everyMs: number
  run(): Promise<unknown>
}

/** Carries short messages to the other processes that share the database. */
export interface Bus {
  send(messages: string[]): Promise<void>
  /** `onGap` is called when messages may have been missed. */
  listen(onMessage: (message: string) => void, onGap: () => void): Promise<void>
  /** Lets this process's transactions end, and no other begin. Messages can still be sent. */
  stopWriting(): Promise<void>
}

/** The embedded engine and PostgreSQL, behind the same driver. */
export interface Engine {
  db: PooledDatabase
  /** Null when no other process can open the database. */
  bus: Bus | null
  chores: Chore[]
  /** Only where no other process can open the database: lets commands reach it through this one. */
  admitCommands?(): Promise<DoorAddress>
  close(): Promise<void>
}

const { builtins } = pg.types
const PARSERS: Record<number, (text: string) => unknown> = {
  // As a Date, a birth date would shift by a day with the server's time zone.
  [builtins.DATE]: (text) => text,
  [builtins.TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
  [builtins.INT8]: Number,
}

const MAX_PREPARED_STATEMENTS = 500

export function createPool(config: pg.PoolConfig): pg.Pool {
  const getTypeParser = (oid: number) => PARSERS[oid] ?? pg.types.getTypeParser(oid)
  return new pg.Pool({ ...config, pipeline: true, types: { getTypeParser } as pg.CustomTypesConfig })
}

export function createDatabase(pool: pg.Pool): PooledDatabase {
  return new PooledDatabase(preparing(pool))
}

/** The database is down, unreachable, overloaded or full. The same request may succeed later. */
export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable'
  /** PostgreSQL's or the system's own code. */
  readonly reason: string

  constructor(cause: Error & { code?: string }) {
    super(`The database is unavailable (${cause.code ?? cause.message}).`, { cause })
    this.reason = cause.code ?? 'no_connection'
  }
}

/** Connection, resources, shutdown, input and output, a standby that cannot write, and a stalled transaction. */
const OUTAGE_CODES = /^(08(?!P01)|53|57P|58|25006|25P03)/

function isOutage(error: Error): boolean {
  // The driver reports a lost connection as a plain Error, and a value that it cannot send as a TypeError.
  return error instanceof pg.DatabaseError ? OUTAGE_CODES.test(error.code ?? '') : error.constructor === Error
}

/** Names each statement after its text, so that a connection parses and plans it once. */
function preparing(pool: pg.Pool): Connections {
  const names = new Map<string, string>()
  const nameOf = (text: string): string | undefined => {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`)
    return names.get(text)
  }
  return {
    async connect() {
      const client = await pool.connect().catch((error) => {
        throw new DatabaseUnavailable(error)
      })
      return {
        query(text, values) {
          writeTogether(client.connection.stream)
          const answer =
            values.length > 0 ? client.query({ name: nameOf(text), text, values }) : client.query(text)
          return answer.catch((error) => {
            throw isOutage(error) ? new DatabaseUnavailable(error) : error
          })
        },
        release: () => client.release(),
      }
    },
    end: () => pool.end(),
  }
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint
}
