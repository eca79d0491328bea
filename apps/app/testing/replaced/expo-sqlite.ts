import { beforeEach } from '@jest/globals'
import type * as SQLite from 'expo-sqlite'
import type { Database, SqlValue } from 'sql.js'
import { host } from '../host'
import { codedError, replacePackage } from '../replace'

type Used = Pick<SQLite.SQLiteDatabase, 'execSync' | 'runSync' | 'getFirstSync' | 'getAllSync' | 'closeSync'>

/** By file name. Each is a real SQLite, and `key` is what SQLCipher would have encrypted it with. */
export const databases = new Map<string, { key: string | null; engine: Database }>()

beforeEach(() => {
  for (const { engine } of databases.values()) engine.close()
  databases.clear()
})

/** Everything that the app's databases hold, as one text to search. */
export function storedText(): string {
  const tablesOf = (engine: Database) =>
    engine.exec("select name from sqlite_master where type = 'table'")[0]?.values ?? []
  return JSON.stringify(
    [...databases.values()].map(({ engine }) =>
      tablesOf(engine).map(([name]) => engine.exec(`select * from "${name}"`)),
    ),
  )
}

function open(name: string): Used {
  let key: string | null = null
  let isClosed = false

  /** A file takes the key that was set before its first use, and opens with no other. */
  function withEngine<Value>(work: (engine: Database) => Value): Value {
    if (isClosed) throw codedError('ERR_ACCESS_CLOSED_RESOURCE', 'Access to closed resource')
    const file = databases.get(name) ?? { key, engine: new host.sqlite.Database() }
    databases.set(name, file)
    try {
      if (file.key !== key) throw new Error('file is not a database')
      return work(file.engine)
    } catch (error) {
      throw codedError('ERR_INTERNAL_SQLITE_ERROR', String(error))
    }
  }

  function rows<Row>(source: string, ...params: unknown[]): Row[] {
    const [result] = withEngine((engine) => engine.exec(source, params.flat() as SqlValue[]))
    const toRow = (values: SqlValue[]) =>
      result?.columns.map((column, index) => [column, values[index]]) ?? []
    return result?.values.map((values) => Object.fromEntries(toRow(values))) ?? []
  }

  return {
    execSync(source) {
      const given = source.match(/^pragma key = ([^;]+)$/i)?.[1]
      if (given) key = given
      else withEngine((engine) => engine.exec(source))
    },
    runSync(source: string, ...params: unknown[]) {
      rows(source, ...params)
      return rows(
        'select changes() as changes, last_insert_rowid() as lastInsertRowId',
      )[0] as SQLite.SQLiteRunResult
    },
    getAllSync: rows,
    getFirstSync: <Row>(source: string, ...params: unknown[]) => rows<Row>(source, ...params)[0] ?? null,
    closeSync() {
      isClosed = true
    },
  }
}

replacePackage<typeof SQLite>('expo-sqlite', () => ({
  openDatabaseSync: (name) => open(name) as SQLite.SQLiteDatabase,
}))
