import { whyClosed } from '@telemed/domain/acts/act'
import { REMINDER_MS } from '@telemed/domain/consultations/schedule'
import type { NotificationKind } from '@telemed/domain/notifications'
import { after, DAY, HOUR, type Instant, MINUTE } from '@telemed/domain/time'
import { type RawBuilder, sql } from 'kysely'
import { hasDeclined, isOnOffer } from '#core/access/acts'
import { memberships } from '#core/access/conversations'
import type { Reader } from '#core/transaction'
import { isAmong } from '#platform/database/sql'
import { NEW_MESSAGE, URGENT_REQUEST, WORDINGS, type Wording } from './wording'

/** Something that a person has yet to learn. */
export interface News {
  recipientId: string
  wording: Wording
  path: string
  /** After this it is no longer worth showing. */
  staleAt: Instant
}

/** Anything else is fresh for a day. */
const SHORT_LIVED: Partial<Record<NotificationKind, number>> = {
  patient_waiting: 10 * MINUTE,
  consultation_reminder: REMINDER_MS,
  answer_due_soon: 4 * HOUR,
  reply_due_soon: 4 * HOUR,
  still_unanswered: 4 * HOUR,
}

/** These call someone to an act, which is pointless once it is over. */
const SUMMONS: NotificationKind[] = [
  'information_requested',
  'information_given',
  'answer_due_soon',
  'reply_due_soon',
  'still_unanswered',
  'nurse_invited',
  'consultation_rescheduled',
  'consultation_reminder',
  'patient_waiting',
]

/** The request of a notification still waits for its recipient's reply: nobody took it, and they may. */
export function awaitsRecipient({ now }: Reader): RawBuilder<boolean> {
  const recipient = sql.ref('notifications.recipientId')
  return sql`((acts.expert_id = ${recipient} and acts.status = 'requested' and acts.due_at > ${now})
    or (${isOnOffer({ now })} and not ${hasDeclined(recipient)} and exists (select from network_members m
      where m.network_id = acts.network_id and m.professional_id = ${recipient})))`
}

/** By notification, for those that are unread and still true. */
export async function notificationNews(reader: Reader, ids: string[]): Promise<Map<string, News>> {
  const news = new Map<string, News>()
  if (ids.length === 0) return news
  const rows = await reader.db
    .selectFrom('notifications')
    .leftJoin('acts', 'acts.id', 'notifications.actId')
    .select(['notifications.id', 'recipientId', 'kind', 'actId', 'notifications.networkId'])
    .select(['notifications.createdAt as at', 'status', 'dueAt', 'urgency'])
    .select(awaitsRecipient(reader).as('isAwaited'))
    .where(isAmong('notifications.id', ids))
    .where('read', '=', false)
    .execute()

  for (const { id, recipientId, kind, at, status, dueAt, urgency, isAwaited, ...subject } of rows) {
    const isRequest = kind === 'expertise_requested'
    if (isRequest && !isAwaited) continue
    if (SUMMONS.includes(kind) && status && dueAt && whyClosed({ status, dueAt }, reader.now)) continue
    const wording = isRequest && urgency === 'urgent' ? URGENT_REQUEST : WORDINGS[kind]
    const staleAt = after(at, SHORT_LIVED[kind] ?? DAY)
    news.set(id, { recipientId, wording, path: pathOf(kind, subject), staleAt })
  }
  return news
}

function pathOf(kind: NotificationKind, of: { actId: string | null; networkId: string | null }): string {
  if (of.actId) return `/acts/${of.actId}`
  return of.networkId && kind !== 'network_removed' ? `/networks/${of.networkId}` : '/notifications'
}

export interface Follower {
  jobId: number
  recipientId: string
  conversationId: string
  afterSeq: number
}

export interface Thread {
  lastSeq: number
  /** Null when the member has read, written or been told of everything up to `lastSeq`. */
  news: News | null
}

/** By job, for those whose recipient is still a member. */
export async function conversationNews({ db, now }: Reader, asked: Follower[]): Promise<Map<number, Thread>> {
  if (asked.length === 0) return new Map()
  const { rows } = await sql<Follower & { lastSeq: number; at: Instant | null }>`
    select asked.*, c.last_seq,
      (select sent_at from messages where conversation_id = c.id and author_id <> "recipientId"
        and seq > greatest("afterSeq", member.since_seq,
          (select read_seq from horizons where conversation_id = c.id and member_id = "recipientId"))
        order by seq desc limit 1) as at
    from json_to_recordset(${JSON.stringify(asked)})
      as asked("jobId" bigint, "recipientId" uuid, "conversationId" uuid, "afterSeq" integer),
    lateral (select id, last_seq from conversations where id = "conversationId" offset 0) c,
    lateral (select since_seq from ${memberships(now)}
      where conversation_id = "conversationId" and member_id = "recipientId" limit 1) member`.execute(db)

  return new Map(
    rows.map(({ jobId, recipientId, conversationId, lastSeq, at }) => {
      const path = `/conversations/${conversationId}`
      const news = at ? { recipientId, wording: NEW_MESSAGE, path, staleAt: after(at, DAY) } : null
      return [jobId, { lastSeq, news }]
    }),
  )
}
