import { patients } from '@telemed/contract/patients'
import { patientSearchWords } from '@telemed/domain/patients/search'
import { sql } from 'kysely'
import { ownPatients } from '#core/access/patients'
import { PAGE_SIZE, type Position, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { prepared } from '#platform/database/prepared'
import { keyPatterns, matchesAll } from '#platform/database/sql'
import { presentPatientSummary } from './present'

const selectPage = prepared(
  (db, values: Position & { me: string; archived: boolean; patterns: string[] }) => {
    // The index alone finds the page, and only its rows are read from the table.
    const page = ownPatients(db, values)
      .select(['id', 'sortKey'])
      .where('archived', '=', values.archived)
      .where(sql<boolean>`(sort_key, id) > (${values.afterKey}, ${values.afterId})`)
      .where(matchesAll('searchKey', values.patterns))
      .orderBy('sortKey')
      .orderBy('id')
      .limit(sql.lit(PAGE_SIZE + 1))
    return db
      .selectFrom(page.as('page'))
      .innerJoin('patients', 'patients.id', 'page.id')
      .select(['page.id', 'page.sortKey', 'firstName', 'lastName', 'birthDate', 'sex'])
      .orderBy('page.sortKey')
      .orderBy('page.id')
  },
)

export const searchPatients = query(patients.search, async (ctx, { q, archived = false, after }) => {
  const words = patientSearchWords(q ?? '')
  if (q && words.length === 0) return { items: [], next: null }

  const rows = await selectPage(ctx.db, {
    me: ctx.me,
    archived,
    patterns: keyPatterns(words),
    ...positionOf(after, 'name'),
  })
  return pageOf(rows, (row) => row.sortKey, presentPatientSummary)
})
