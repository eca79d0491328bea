import {
  CamelCasePlugin,
  Kysely,
  type KyselyConfig,
  PostgresDialect,
  type PostgresPool,
  type UnknownRow,
} from 'kysely'
import type { Tables } from './tables'

export type Database = Kysely<Tables>

/** A connection that sends each statement at once, without waiting for the answer to the one before. */
export interface Connection {
  query(text: string, values: unknown[]): Promise<{ command: string }>
  release(): void
}

export interface Connections {
  connect(): Promise<Connection>
  end(): Promise<void>
}

/** Rows hold JSON and text alone, which spares Kysely's own check of every value's prototype. */
class CamelCase extends CamelCasePlugin {
  protected override mapRow(row: UnknownRow): UnknownRow {
    const mapped: UnknownRow = {}
    for (const name in row) mapped[this.camelCase(name)] = this.#mapValue(row[name])
    return mapped
  }

  #mapValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value
    if (Array.isArray(value)) return value.map((item) => this.#mapValue(item))
    return Object.getPrototypeOf(value) === Object.prototype ? this.mapRow(value as UnknownRow) : value
  }
}

const plugins = [new CamelCase()]

function configOf(connections: Connections): KyselyConfig {
  return { dialect: new PostgresDialect({ pool: connections as unknown as PostgresPool }), plugins }
}

export class PooledDatabase extends Kysely<Tables> {
  readonly #connections: Connections

  constructor(connections: Connections) {
    super(configOf(connections))
    this.#connections = connections
  }

  /**
   * A transaction in which BEGIN, and statements that are started together, share a round trip. They still run
   * one after the other, in the order in which they were started. Kysely's own waits for each answer.
   * After `commitWithNext`, COMMIT shares the round trip of the next statement, and nothing can undo it.
   */
  async atomically<Value>(
    work: (db: Database, commitWithNext: () => void) => Promise<Value>,
  ): Promise<Value> {
    const connection = await this.#connections.connect()
    let isOpen = true
    let isNextLast = false
    async function commit(): Promise<void> {
      isOpen = false
      const { command } = await connection.query('commit', [])
      if (command !== 'COMMIT') throw new Error('A statement failed unnoticed, so nothing was committed.')
    }
    const held: Connection = {
      query(text, values) {
        // Once it has ended, the connection may be serving someone else.
        if (!isOpen) return Promise.reject(new Error('The transaction has ended.'))
        const answer = connection.query(text, values)
        return isNextLast ? Promise.all([answer, commit()]).then(() => answer) : answer
      },
      release() {},
    }
    try {
      const db: Database = new Kysely(configOf({ connect: async () => held, end: async () => {} }))
      const commitWithNext = (): void => {
        isNextLast = true
      }
      const [, value] = await Promise.all([held.query('begin', []), work(db, commitWithNext)])
      if (isOpen) await commit()
      return value
    } catch (error) {
      if (isOpen) {
        isOpen = false
        await connection.query('rollback', []).catch(() => {})
      }
      throw error
    } finally {
      connection.release()
    }
  }
}
