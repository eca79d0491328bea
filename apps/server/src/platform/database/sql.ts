import type { Instant } from '@telemed/domain/time'
import { type RawBuilder, type SqlBool, sql } from 'kysely'

/** A timestamp inside a JSON aggregate, written as the driver writes a column. */
export function instant<Value extends Instant | null = Instant>(column: string): RawBuilder<Value> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** Constants are written into the statement, since a prepared plan cannot use a partial index otherwise. */
export function isOneOf(column: string, constants: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} in (${sql.join(constants.map((constant) => sql.lit(constant)))})`
}

/** `in` with one parameter, so that lists of any length share a statement. */
export function isAmong(column: string, values: string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`
}

/**
 * `isAmong` for a hot statement whose list is mostly short. PostgreSQL plans a statement afresh at each run
 * while knowing the list's length makes the plan look cheaper, so the subquery hides it.
 */
export function isAmongIds(column: string, ids: string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any((select ${ids}::uuid[])::uuid[])`
}

/** The SQL side of `matchesKey`. Folded words hold letters and digits only, so they need no escaping. */
export function keyPatterns(words: string[]): string[] {
  return words.map((word) => `% ${word}%`)
}

export function matchesAll(column: string, patterns: string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like all(${patterns})`
}
