import { invalid } from './refusal'

export const PAGE_SIZE = 20

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/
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
