import { type ActSummary, acts } from '@telemed/contract/acts'
import { patientSearchWords } from '@telemed/domain/patients/search'
import { sql } from 'kysely'
import { PARTICIPANT_COLUMNS, seesCase } from '#core/access/acts'
import type { ViewerContext } from '#core/access/viewer'
import { pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { keyPatterns, matchesAll } from '#platform/database/sql'
import { type Acts, presentSummary, selectSummaryPage } from './present-summary'

type Branch = (all: Acts) => Acts

const ownBranches = (me: string): Branch[] =>
  PARTICIPANT_COLUMNS.map((column) => (all) => all.where(sql.ref(column), '=', me))

async function newestFirst(
  ctx: ViewerContext,
  branches: Branch[],
  after: string | null | undefined,
): Promise<{ items: ActSummary[]; next: string | null }> {
  const ordering = { column: 'createdAt', direction: 'desc', ...positionOf(after, 'newest') } as const
  return pageOf(
    await selectSummaryPage(ctx.db, ctx, ordering, branches).execute(),
    (act) => act.createdAt,
    (act) => presentSummary(act, ctx.now),
  )
}

// Filtered by patient, an expert's list must not confirm who an act they lost was about: hence `seesCase`, in both.

export const listActs = query(acts.list, (ctx, { patientId, after }) =>
  newestFirst(
    ctx,
    patientId ? [(all) => all.where('patientId', '=', patientId).where(seesCase(ctx))] : ownBranches(ctx.me),
    after,
  ),
)

export const searchActs = query(acts.search, async (ctx, { q, after }) => {
  const words = patientSearchWords(q)
  if (words.length === 0) return { items: [], next: null }

  // Asked act by act, so that the cost follows one's own acts and never everyone's patients.
  const isFound = sql<boolean>`(select ${matchesAll('searchKey', keyPatterns(words))} from patients where patients.id = acts.patient_id)`
  const branches = ownBranches(ctx.me).map(
    (own): Branch =>
      (all) =>
        own(all).where(seesCase(ctx)).where(isFound),
  )
  return newestFirst(ctx, branches, after)
})
