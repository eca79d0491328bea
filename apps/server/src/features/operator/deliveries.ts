import { operator } from '@telemed/contract/operator'
import type { DeliveryView } from '@telemed/contract/operator-views'
import { after, type Instant, MINUTE } from '@telemed/domain/time'
import { type RawBuilder, sql } from 'kysely'
import { JOB_ACCOUNT, nudgeOutbox } from '#core/outbox/queue'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { command, query } from '#core/route'
import { PATIENT_SUBJECTS } from '#features/acts/consultations/patient-mail'
import type { Job } from '#platform/database/tables/deliveries'
import { uuidFrom } from '#platform/secrets'

const KINDS: Record<Job['kind'], DeliveryView['kind']> = {
  mail: 'mail',
  urgentMail: 'mail',
  expoPush: 'phonePush',
  expoReceipt: 'phonePush',
  webPush: 'browserPush',
}
const KIND = sql<Job['kind']>`job ->> 'kind'`

/** It has failed and will be tried again, or its turn came five minutes ago and nothing has taken it. */
export function isDelayed(now: Instant): RawBuilder<boolean> {
  return sql`(run_at is not null and (failure is not null or run_at < ${after(now, -5 * MINUTE)}))`
}

/** A patient's address may also be an account's, so the address alone cannot tell. */
const IS_FOR_PATIENT = sql<boolean>`coalesce(
  (job -> 'isForPatient')::boolean, job #>> '{mail,subject}' = any(${PATIENT_SUBJECTS}), false)`

/** Read from the accounts, so that no other address can come out. */
const RECIPIENT = sql<string | null>`(select email from accounts where id = coalesce(${JOB_ACCOUNT},
  (select id from accounts where email = job #>> '{mail,to}' and not ${IS_FOR_PATIENT})))`

export const listDeliveries = query(operator.deliveries, async ({ db, now }, { group, after: cursor }) => {
  const rows = await db
    .selectFrom('outbox')
    .select(['id as number', 'failure', 'attempts', 'createdAt'])
    .select(sql<Instant | null>`case when is_running then created_at else run_at end`.as('nextTryAt'))
    .select(KIND.as('kind'))
    .select([RECIPIENT.as('recipient'), IS_FOR_PATIENT.as('isForPatient')])
    .where(group === 'delayed' ? isDelayed(now) : sql<boolean>`run_at is null`)
    .where('id', '<', Number(positionOf(cursor, 'latestSeq').afterKey))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(
    rows.map((row) => ({ id: uuidFrom(String(row.number)), row })),
    ({ row }) => row.number,
    ({ row }) => ({ ...row, kind: KINDS[row.kind] }),
  )
})

export const retryDeliveries = command(operator.retryDeliveries, async (tx, { number }) => {
  await tx.db
    .updateTable('outbox')
    // A try by hand is not counted, or pressing the button during an outage would use up the automatic ones.
    .set({ runAt: tx.now, attempts: sql`greatest(attempts - 1, 0)` })
    .where('runAt', '>', tx.now)
    .where('failure', 'is not', null)
    // One that is on its way would be taken by a second server, and sent twice.
    .where('isRunning', '=', false)
    .$if(number !== undefined, (one) => one.where('id', '=', Number(number)))
    .execute()
  for (const kind of Object.keys(KINDS) as Job['kind'][]) nudgeOutbox(tx, kind)
  return {}
})
