import type { Query } from '#platform/database/query'

export interface Table {
  name: string
  columns: { name: string; type: string }[]
}

/** A condition on `pg_class c`: it is in Telemed's schema, and no extension made it. */
export const IS_OURS = `c.relnamespace = (select oid from pg_namespace where nspname = current_schema())
  and not exists (select from pg_depend where classid = 'pg_class'::regclass and objid = c.oid and deptype = 'e')`

/** The tables that last. An unlogged one holds only what is live, and the migrations keep their own record. */
export async function readTables(query: Query): Promise<Table[]> {
  const { rows } = await query<Table>({
    text: `select c.relname as name,
        json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
      from pg_class c join pg_attribute on attrelid = c.oid
      where ${IS_OURS} and relkind = 'r' and relpersistence = 'p' and relname not like 'kysely\\_%'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by c.relname order by c.relname`,
  })
  return rows
}

/** The last value that each sequence gave, for those that gave any. */
export async function readSequences(query: Query): Promise<Record<string, string>> {
  const { rows } = await query<[string, string]>({
    text: `select sequencename, last_value from pg_sequences
      where schemaname = current_schema() and last_value is not null order by 1`,
    asText: true,
  })
  return Object.fromEntries(rows)
}
