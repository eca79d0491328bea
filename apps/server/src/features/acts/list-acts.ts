import { acts } from '@telemed/contract/acts'
import { seesCase } from '#core/access/acts'
import { pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { type Acts, presentSummary, selectSummaryPage } from './present-summary'

export const listActs = query(acts.list, async (ctx, { patientId, after }) => {
  // Filtered by patient, an expert's list must not confirm who an act they lost was about.
  const branches = patientId
    ? [(all: Acts) => all.where('patientId', '=', patientId).where(seesCase(ctx))]
    : [
        (all: Acts) => all.where('requesterId', '=', ctx.me),
        (all: Acts) => all.where('expertId', '=', ctx.me),
        (all: Acts) => all.where('nurseId', '=', ctx.me),
      ]

  const ordering = { column: 'createdAt', direction: 'desc', ...positionOf(after, 'newest') } as const
  return pageOf(
    await selectSummaryPage(ctx.db, ctx, ordering, branches).execute(),
    (act) => act.createdAt,
    (act) => presentSummary(act, ctx.now),
  )
})
