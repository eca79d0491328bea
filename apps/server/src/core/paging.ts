import { UUID } from '@telemed/contract/fields'
import { type SelectQueryBuilder, sql } from 'kysely'
import { invalid } from './refusal'

export const PAGE_SIZE = 20

const NIL = '00000000-0000-0000-0000-000000000000'

/** How each kind of list is ordered: where it starts, and what a position in it looks like. */
const ORDERS = {
  name: { start: '', isValid: (key: string) => !/[\0\p{Cs}]/u.test(key) },
  soonest: { start: '-infinity', isValid: isInstant },
  newest: { start: 'infinity', isValid: isInstant },
  latestSeq: { start: String(Number.MAX_SAFE_INTEGER), isValid: (key: string) => /^\d{1,15}$/.test(key) },
}

export interface Position {
  afterKey: string
  afterId: string
}

function isInstant(key: string): boolean {
  return /^[12]\d{3}-/.test(key) && !Number.isNaN(Date.parse(key)) && new Date(key).toISOString() === key
}

/** The first page gets a position too, so that one statement serves every page. */
export function positionOf(cursor: string | null | undefined, order: keyof typeof ORDERS): Position {
  if (!cursor) return { afterKey: ORDERS[order].start, afterId: NIL }

  const decoded = Buffer.from(cursor, 'base64url').toString()
  const [afterId, afterKey] = [decoded.slice(0, 36), decoded.slice(36)]
  if (!UUID.test(afterId) || !ORDERS[order].isValid(afterKey))
    throw invalid({ after: { code: 'not_a_choice' } })
  return { afterKey, afterId }
}

/** Takes rows that were read with a limit of `PAGE_SIZE + 1`: the extra one tells that there is more. */
export function pageOf<Row extends { id: string }, Item>(
  rows: Row[],
  keyOf: (row: Row) => string | number,
  present: (row: Row) => Item,
): { items: Item[]; next: string | null } {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined
  return {
    items: rows.slice(0, PAGE_SIZE).map(present),
    next: last ? Buffer.from(`${last.id}${keyOf(last)}`).toString('base64url') : null,
  }
}

/** A page of a query on one table that has a `sortKey`, by name. */
export async function pageByName<Db, Table extends keyof Db, Item extends { id: string }>(
  query: SelectQueryBuilder<Db, Table, Item>,
  cursor: string | null | undefined,
): Promise<{ items: Item[]; next: string | null }> {
  const { afterKey, afterId } = positionOf(cursor, 'name')
  const rows = await query
    .select(sql<string>`sort_key`.as('sortKey'))
    .where(sql<boolean>`(sort_key, id) > (${afterKey}, ${afterId})`)
    .orderBy(sql`sort_key, id`)
    .limit(PAGE_SIZE + 1)
    .$castTo<{ id: string; sortKey: string }>()
    .execute()
  return pageOf(
    rows,
    (row) => row.sortKey,
    ({ sortKey, ...item }) => item as Item,
  )
}
