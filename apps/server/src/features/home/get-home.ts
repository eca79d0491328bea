import { home } from '@telemed/contract/acts'
import { AWAITING_ANSWER } from '@telemed/domain/acts/act'
import { sql } from 'kysely'
import { awaitsAnswer, hasDeclined, isOnOffer } from '#core/access/acts'
import type { Viewer } from '#core/access/viewer'
import { type Position, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { type Acts, presentSummary, selectSummaryPage } from '#features/acts/present-summary'
import { prepared } from '#platform/database/prepared'
import { isOneOf } from '#platform/database/sql'

function byDueTime(branchesFor: (viewer: Viewer) => ((acts: Acts) => Acts)[]) {
  return prepared((db, values: Viewer & Position) => {
    const ordering = {
      column: 'dueAt',
      direction: 'asc',
      afterKey: values.afterKey,
      afterId: values.afterId,
    } as const
    return selectSummaryPage(db, values, ordering, branchesFor(values))
  })
}

const notDismissed = sql<boolean>`not dismissed`

const GROUPS = {
  todo: byDueTime((viewer) => [
    (acts) => acts.where('expertId', '=', viewer.me).where(awaitsAnswer(viewer)),
    (acts) =>
      acts
        .where('requesterId', '=', viewer.me)
        .where(isOneOf('status', ['answered', 'declined', 'expired']))
        .where(notDismissed),
    (acts) =>
      acts
        .where(
          sql<boolean>`network_id = any(array(select network_id from network_members where professional_id = ${viewer.me}))`,
        )
        .where(isOnOffer(viewer))
        .where('requesterId', '!=', viewer.me)
        .where((eb) => eb.not(hasDeclined(viewer.me))),
    // Expired, though the sweep has not recorded it yet.
    (acts) =>
      acts
        .where('requesterId', '=', viewer.me)
        .where(isOneOf('status', AWAITING_ANSWER))
        .where('dueAt', '<=', viewer.now)
        .where(notDismissed),
  ]),
  waiting: byDueTime((viewer) => [
    (acts) => acts.where('requesterId', '=', viewer.me).where(awaitsAnswer(viewer)),
  ]),
}

export const getHome = query(home.get, async ({ db, me, now }, { group = 'todo', after }) =>
  pageOf(
    await GROUPS[group](db, { me, now, ...positionOf(after, 'soonest') }),
    (act) => act.dueAt,
    (act) => presentSummary(act, now),
  ),
)
