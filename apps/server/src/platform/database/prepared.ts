import { type AliasedRawBuilder, type Compilable, type CompiledQuery, type Expression, sql } from 'kysely'
import { batched } from '../batched'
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
  const select = prepared((db, values: Values) => db.selectNoFrom(asJson(build(db, values))))
  return async (db, values) => (await select(db, values))[0]?.rows ?? []
}

/**
 * Few enough at once that nobody waits long for a neighbour, and that the plan never looks worth compiling to
 * machine code. A single lane would leave all the work to one of PostgreSQL's cores.
 */
const TOGETHER = { most: 8, lanes: 3 }

/**
 * The same again, for readings outside a transaction that arrive together and share one statement: setting up a
 * large plan costs PostgreSQL as much as running it. Each is judged by its own values, whose SQL `types` are given.
 */
export function preparedTogether<Values extends object, Row>(
  types: Record<keyof Values, string>,
  build: (db: Database, values: Values) => Expression<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const fields = Object.entries<string>(types)
  const own = Object.fromEntries(fields.map(([name]) => [name, sql.raw(`asked."${name}"`)])) as Values
  const columns = sql.raw(fields.map(([name, type]) => `"${name}" ${type}`).join(', '))
  const select = prepared((db, { asked }: { asked: string }) =>
    db
      .selectFrom(
        sql`(select * from rows from (json_to_recordset(${asked}) as (${columns})) with ordinality
          limit ${sql.lit(TOGETHER.most)})`.as('asked'),
      )
      .select(asJson(build(db, own)))
      .orderBy(sql`ordinality`),
  )

  const queues = new WeakMap<Database, (values: Values) => Promise<Row[]>>()
  return (db, values) => {
    const ask =
      queues.get(db) ??
      batched(
        async (all: Values[]) =>
          (await select(db, { asked: JSON.stringify(all) })).map(({ rows }) => rows ?? []),
        TOGETHER,
      )
    queues.set(db, ask)
    return ask(values)
  }
}

function asJson<Row>(query: Expression<Row>): AliasedRawBuilder<Row[] | null, 'rows'> {
  return sql<Row[] | null>`(select json_agg(found) from ${query} found)`.as('rows')
}
