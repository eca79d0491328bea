import pg from 'pg'
import type { Query } from '#platform/database/query'
import { IS_OURS, readTables } from './catalogue'
import type { Manifest } from './format'

export interface Loader {
  /** Tables and columns of the backup that no migration makes: someone added them by hand. */
  foreign: string[]
  insert(table: string, rowsAsJson: string): Promise<void>
  finish(): Promise<void>
}

const quoted = pg.escapeIdentifier

/**
 * Fills tables that the backup's own migrations have just made, inside the caller's transaction. Foreign keys and
 * triggers are set aside meanwhile, which an ordinary owner may do, and the keys are checked as they come back.
 */
export async function startLoading(query: Query, { tables, sequences }: Manifest): Promise<Loader> {
  const { rows: guards } = await query<{ off: string; on: string }>({
    text: `select format('alter table %s drop constraint %I', c.oid::regclass, conname) as off,
        format('alter table %s add constraint %I %s', c.oid::regclass, conname, pg_get_constraintdef(k.oid)) as on
      from pg_constraint k join pg_class c on c.oid = conrelid where contype = 'f' and ${IS_OURS}
      union all
      select format('alter table %s disable trigger %I', c.oid::regclass, tgname),
        format('alter table %s enable %s trigger %I', c.oid::regclass,
          case tgenabled when 'A' then 'always' when 'R' then 'replica' end, tgname)
      from pg_trigger join pg_class c on c.oid = tgrelid where not tgisinternal and tgenabled <> 'D' and ${IS_OURS}`,
  })
  const made = await readTables(query)
  const run = (statements: string[]) => query({ text: statements.join(';\n') })
  // A migration may have put rows of its own there.
  await run([...guards.map(({ off }) => off), `truncate ${made.map(({ name }) => quoted(name))}`])

  const foreign: string[] = []
  const inserts = new Map<string, string>()
  for (const { name, columns } of tables) {
    // The types come from this database's catalogue, never from the file.
    const types = new Map(made.find((one) => one.name === name)?.columns.map((one) => [one.name, one.type]))
    const placed = columns.map((column, at) => ({ name: column.name, at, type: types.get(column.name) }))
    const kept = placed.filter(({ type }) => type)
    if (kept.length === 0) {
      foreign.push(name)
      continue
    }
    foreign.push(...placed.filter(({ type }) => !type).map((column) => `${name}.${column.name}`))
    inserts.set(
      name,
      `insert into ${quoted(name)} (${kept.map((column) => quoted(column.name))}) overriding system value
        select ${kept.map(({ at, type }) => `(fields->>${at})::${type}`)} from jsonb_array_elements($1::jsonb) fields`,
    )
  }

  return {
    foreign,
    async insert(table, rowsAsJson) {
      const text = inserts.get(table)
      if (text) await query({ text, values: [rowsAsJson] })
    },
    async finish() {
      await query({
        text: 'select setval(to_regclass(quote_ident(key)), value::bigint) from json_each_text($1)',
        values: [JSON.stringify(sequences)],
      })
      await run([`analyze ${made.map(({ name }) => quoted(name))}`, ...guards.map(({ on }) => on)])
    },
  }
}
