import { acts } from '@telemed/contract/acts'
import { after, MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import { consultationsOf } from '#core/access/acts'
import { positionOf } from '#core/paging'
import { query } from '#core/route'
import { type Acts, presentSummary, selectSummaryPage } from '../present-summary'

export const findOverlaps = query(acts.overlaps, async (ctx, { scheduledAt, durationMin }) => {
  const end = after(scheduledAt, durationMin * MINUTE)
  const overlaps = sql<boolean>`due_at < ${end} and due_at + duration_min * interval '1 minute' > ${scheduledAt}`
  const branches = consultationsOf(ctx).map((mine) => (all: Acts) => all.where(mine).where(overlaps))
  const ordering = { column: 'dueAt', direction: 'asc', ...positionOf(null, 'soonest') } as const
  const rows = await selectSummaryPage(ctx.db, ctx, ordering, branches).execute()
  return { items: rows.map((act) => presentSummary(act, ctx.now)), next: null }
})
