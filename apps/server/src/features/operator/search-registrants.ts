import { operator, type RegistrantGroup } from '@telemed/contract/operator'
import { foldedWords } from '@telemed/domain/fold'
import { type RawBuilder, sql } from 'kysely'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { keyPatterns, matchesAll } from '#platform/database/sql'
import { presentRegistrant, selectRegistrants } from './present'

export const GROUPS: Record<RegistrantGroup, RawBuilder<boolean>> = {
  waiting: sql`(status = 'pending' or (status = 'verified' and requested_identity is not null))`,
  verified: sql`status = 'verified'`,
  suspended: sql`status = 'suspended'`,
}

export const searchRegistrants = query(operator.search, async ({ db }, { q, group, after }) => {
  const words = foldedWords(q ?? '')
  if (q && words.length === 0) return { items: [], next: null }

  const { afterKey, afterId } = positionOf(after, 'name')
  let registrants = selectRegistrants(db).where(
    sql<boolean>`(sort_key, professionals.id) > (${afterKey}, ${afterId})`,
  )
  if (group) registrants = registrants.where(GROUPS[group])
  if (q?.includes('@')) registrants = registrants.where('email', '=', q.toLowerCase())
  else if (q) registrants = registrants.where(matchesAll('searchKey', keyPatterns(words)))

  const rows = await registrants
    .orderBy('sortKey')
    .orderBy('professionals.id')
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(rows, (row) => row.sortKey, presentRegistrant)
})
