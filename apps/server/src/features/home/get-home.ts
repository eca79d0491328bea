import { home } from '@telemed/contract/acts'
import { AWAITING_ANSWER } from '@telemed/domain/acts/act'
import { earliestToday } from '@telemed/domain/acts/follow-up'
import type { CalendarDate } from '@telemed/domain/calendar-date'
import { after, DAY, type Instant } from '@telemed/domain/time'
import { type RawBuilder, sql } from 'kysely'
import { awaitsAnswer, consultationsOf, hasDeclined, isOnOffer } from '#core/access/acts'
import type { Viewer } from '#core/access/viewer'
import { type Position, pageOf, positionOf } from '#core/paging'
import { query } from '#core/route'
import { type Acts, presentSummary, selectSummaryPage } from '#features/acts/present-summary'
import { preparedTogether } from '#platform/database/prepared'
import { isOneOf } from '#platform/database/sql'

/** `until` is the end of the viewer's day. */
type Outlook = Viewer & { until: Instant; today: CalendarDate }

/** Today's, those whose report is due, and those that wait for this person to reply or to find a nurse. */
function needsAttention({ me, until }: Outlook): RawBuilder<boolean> {
  return sql`(due_at < ${until} or status = 'in_progress' or
    nurse_status is not distinct from case when nurse_id = ${me} then 'invited' else 'declined' end)`
}

const TYPES = {
  me: 'uuid',
  now: 'timestamptz',
  until: 'timestamptz',
  today: 'date',
  afterKey: 'timestamptz',
  afterId: 'uuid',
}

function byDueTime(branchesFor: (viewer: Outlook) => ((acts: Acts) => Acts)[]) {
  return preparedTogether(TYPES, (db, values: Outlook & Position) => {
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
    ...consultationsOf(viewer).map(
      (mine) => (acts: Acts) => acts.where(mine).where(needsAttention(viewer)).where(notDismissed),
    ),
    (acts) =>
      acts
        .where('requesterId', '=', viewer.me)
        .where(awaitsAnswer(viewer))
        .where(isOneOf('inquiry', ['asked'])),
    // One that is still to be closed is on the list already.
    (acts) =>
      acts
        .where('requesterId', '=', viewer.me)
        .where(isOneOf('followUp', ['planned', 'due']))
        .where('followUpOn', '<=', viewer.today)
        .where('status', '!=', 'answered'),
    // Expired, though the sweep has not recorded it yet.
    (acts) =>
      acts
        .where('requesterId', '=', viewer.me)
        .where(isOneOf('status', AWAITING_ANSWER))
        .where('dueAt', '<=', viewer.now)
        .where(notDismissed),
  ]),
  waiting: byDueTime((viewer) => [
    (acts) =>
      acts
        .where('requesterId', '=', viewer.me)
        .where(awaitsAnswer(viewer))
        .where('inquiry', 'is distinct from', 'asked'),
    ...consultationsOf(viewer).map(
      (mine) => (acts: Acts) => acts.where(mine).where((eb) => eb.not(needsAttention(viewer))),
    ),
  ]),
}

export const getHome = query(
  home.get,
  async ({ db, me, now }, { group = 'todo', until, today, after: cursor }) =>
    pageOf(
      await GROUPS[group](db, {
        me,
        now,
        until: until ?? after(now, DAY),
        today: today ?? earliestToday(now),
        ...positionOf(cursor, 'soonest'),
      }),
      (act) => act.dueAt,
      (act) => presentSummary(act, now),
    ),
)
