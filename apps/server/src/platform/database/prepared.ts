import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely'
import type { Database } from './database'

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A hot query, built and compiled once. `build` receives stand-ins for its values, so it may pass them
 * to Kysely but must not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) }) as Values
  let compiled: CompiledQuery<Row> | undefined

  return async (db, values) => {
    compiled ??= build(db, slots).compile()
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    )
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows
  }
}

/**
 * The same for wide rows, which come as one JSON value: the driver takes far longer over many columns than
 * `JSON.parse` does. A timestamp must be selected with `instant`.
 */
export function preparedAsJson<Values extends object, Row>(
  build: (db: Database, values: Values) => Expression<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const select = prepared((db, values: Values) =>
    db.selectNoFrom(sql<Row[] | null>`(select json_agg(found) from ${build(db, values)} found)`.as('rows')),
  )
  return async (db, values) => (await select(db, values))[0]?.rows ?? []
}
