import { operator } from '@telemed/contract/operator'
import { AWAITING_ANSWER, type Urgency } from '@telemed/domain/acts/act'
import { after, DAY, type Instant } from '@telemed/domain/time'
import { type RawBuilder, sql } from 'kysely'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { person } from '#core/people'
import { query } from '#core/route'
import { isOneOf } from '#platform/database/sql'

export function isDueSoon(now: Instant): RawBuilder<boolean> {
  return sql`(${isOneOf('acts.status', AWAITING_ANSWER)} and acts.due_at <= ${after(now, DAY)})`
}

function expiredLately(now: Instant): RawBuilder<boolean> {
  return sql`(acts.status = 'expired' and acts.type = 'expertise' and acts.due_at > ${after(now, -30 * DAY)})`
}

/** An act's id leads to its patient, so neither a row nor a cursor carries it. */
const MASKED_ID = sql<string>`md5(acts.id::text)::uuid`

export const listUnanswered = query(operator.unanswered, async ({ db, now }, { group, after: cursor }) => {
  const isDue = group === 'due'
  const { afterKey, afterId } = positionOf(cursor, isDue ? 'soonest' : 'newest')
  const [beyond, order] = isDue ? (['>', 'asc'] as const) : (['<', 'desc'] as const)
  const page = db
    .selectFrom('acts')
    .select([MASKED_ID.as('id'), 'requesterId', 'expertId', 'networkId', 'urgency', 'createdAt', 'dueAt'])
    .select(sql<boolean>`status = 'accepted'`.as('isAccepted'))
    .where(isDue ? isDueSoon(now) : expiredLately(now))
    .where('dueAt', `${beyond}=`, afterKey)
    .where(sql<boolean>`(due_at, ${MASKED_ID}) ${sql.raw(beyond)} (${afterKey}, ${afterId})`)
    .orderBy('dueAt', order)
    .orderBy(MASKED_ID, order)
    .limit(PAGE_SIZE + 1)

  // A network's name may name a disease, so its owner stands for it.
  const askedId = sql`coalesce(page.expert_id, (select owner_id from networks where id = page.network_id))`
  const rows = await db
    .selectFrom(page.as('page'))
    .innerJoin('accounts', (join) => join.on('accounts.id', '=', askedId.$castTo<string>()))
    .select(['page.id', 'urgency', 'page.createdAt', 'dueAt', 'isAccepted', 'email as askedEmail'])
    .select([person('page.requesterId').as('requester'), person('accounts.id').as('asked')])
    .select(sql<boolean>`page.expert_id is null`.as('isOnOffer'))
    .$narrowType<{ urgency: Urgency }>()
    .orderBy('dueAt', order)
    .orderBy('page.id', order)
    .execute()
  return pageOf(
    rows,
    (row) => row.dueAt,
    (row) => row,
  )
})
