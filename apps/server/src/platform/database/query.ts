import type pg from 'pg'

export interface Statement {
  /** Without `values` it may hold several statements, which run as one transaction. The last one answers. */
  text: string
  values?: unknown[]
  /** Each row comes as an array of PostgreSQL's own texts, which lose nothing. */
  asText?: boolean
}

export interface Answer<Row = unknown> {
  command: string
  rowCount: number | null
  rows: Row[]
}

/** The least that a command needs of a database, and plain enough to be sent to another process. */
export type Query = <Row = unknown>(statement: Statement) => Promise<Answer<Row>>

const AS_TEXT = { rowMode: 'array', types: { getTypeParser: () => (text: string) => text } }

/** With a pool of one, all statements share a connection. */
export function queryOn(pool: pg.Pool): Query {
  return async ({ text, values = [], asText }) => {
    // `pool.query` would close the connection after an error.
    const client = await pool.connect()
    try {
      const results = await client.query({ text, values, ...(asText && AS_TEXT) } as pg.QueryConfig)
      const { command, rowCount, rows } = [results].flat().at(-1) as pg.QueryResult
      return { command, rowCount, rows }
    } finally {
      client.release()
    }
  }
}
