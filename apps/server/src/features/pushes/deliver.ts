import type { PushContent } from '@telemed/contract/pushes'
import { type PushTopic, QUIET_TOPIC } from '@telemed/domain/notifications'
import { after, msBetween, SECOND } from '@telemed/domain/time'
import type { Selectable } from 'kysely'
import { type Claimed, DONE, type JobOf, type Outcome } from '#core/outbox/handler'
import { discard } from '#core/outbox/queue'
import type { Services } from '#core/services'
import { type Reader, transact } from '#core/transaction'
import { isAmong } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import type { PushJob, PushKind } from '#platform/database/tables/deliveries'
import { conversationNews, notificationNews } from './news'
import { mutedTopicsOf } from './topics'

export const PUSH_PACE = { everyMs: 2 * SECOND, retryMs: 5 * SECOND }
export const PUSH_TIMEOUT_MS = 10 * SECOND
/** A lively conversation rings a device once in this time. */
const QUIET_MS = 30 * SECOND

export interface Push<Kind extends PushKind> {
  /** Its job's. */
  id: number
  job: JobOf<Kind>
  device: Pick<Selectable<Tables['pushDevices']>, 'id' | 'address' | 'keys'>
  content: PushContent
  topic: PushTopic
  ttlSeconds: number
  wakes: boolean
}

/** A conversation's job, with the last message that it has accounted for. */
interface Followed {
  id: number
  job: Extract<PushJob, { afterSeq: number }>
}

/** Judges each job as things stand now, and hands `send` those that may still go. */
export async function deliver<Kind extends PushKind>(
  services: Services,
  claimed: Claimed<JobOf<Kind>>[],
  send: (pushes: Push<Kind>[]) => Promise<Map<number, Outcome>>,
): Promise<Map<number, Outcome>> {
  const reader = { db: services.db, now: services.clock.now() }
  const jobs: Claimed<PushJob>[] = claimed
  const devices = await reachableDevices(reader, jobs)
  const notifications = await notificationNews(
    reader,
    jobs.flatMap(({ job }) => ('notificationId' in job ? job.notificationId : [])),
  )
  const threads = await conversationNews(
    reader,
    jobs.flatMap(({ id, job }) => {
      const recipientId = devices.get(job.deviceId)?.accountId
      return recipientId && 'afterSeq' in job ? { ...job, jobId: id, recipientId } : []
    }),
  )

  const outcomes = new Map(jobs.map(({ id }) => [id, DONE]))
  const pushes: Push<Kind>[] = []
  const told: Followed[] = []
  const idle: Followed[] = []
  for (const { id, job, failure } of jobs) {
    const device = devices.get(job.deviceId)
    const thread = threads.get(id)
    const followed = thread && 'afterSeq' in job ? [{ id, job: { ...job, afterSeq: thread.lastSeq } }] : []
    const news = 'notificationId' in job ? notifications.get(job.notificationId) : thread?.news
    if (!news) idle.push(...followed)
    // The device may have passed to someone else since the job was queued.
    if (!news || device?.accountId !== news.recipientId) continue

    const [topic, english, french] = news.wording
    if (device.muted.includes(topic)) continue
    const ttlSeconds = Math.round(msBetween(reader.now, news.staleAt) / SECOND)
    if (ttlSeconds <= 0) {
      outcomes.set(id, { is: 'failed', code: failure ?? 'too_late', isFinal: true })
      continue
    }
    const content = { title: { en: english, fr: french }[device.language], path: news.path }
    pushes.push({
      id,
      job: job as JobOf<Kind>,
      device,
      content,
      topic,
      ttlSeconds,
      wakes: topic !== QUIET_TOPIC,
    })
    told.push(...followed)
  }

  if (pushes.length > 0) for (const [id, outcome] of await send(pushes)) outcomes.set(id, outcome)
  for (const { id, job } of told) {
    const runAt = after(reader.now, QUIET_MS)
    if (outcomes.get(id) === DONE) outcomes.set(id, { is: 'continued', job, runAt })
  }
  for (const { id, job } of await retire(services, idle)) {
    outcomes.set(id, { is: 'continued', job, runAt: after(reader.now, PUSH_PACE.everyMs) })
  }
  return outcomes
}

async function reachableDevices({ db, now }: Reader, jobs: Claimed<PushJob>[]) {
  const ids = jobs.map(({ job }) => job.deviceId)
  const rows = await db
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .innerJoin('accounts', 'accounts.id', 'pushDevices.accountId')
    .innerJoin('professionals', 'professionals.id', 'pushDevices.accountId')
    .select(['pushDevices.id', 'pushDevices.accountId', 'address', 'keys', 'language'])
    .select(mutedTopicsOf('pushDevices.accountId').as('muted'))
    .where(isAmong('pushDevices.id', ids))
    .where('expiresAt', '>', now)
    .where('status', '=', 'verified')
    .execute()
  return new Map(rows.map((device) => [device.id, device]))
}

/**
 * Ends the jobs of conversations that have gone quiet, and returns the others. A send queues nothing for a
 * device that has a job, so a job ends under the lock that a send takes: no message falls between the two.
 */
async function retire(services: Services, idle: Followed[]): Promise<Followed[]> {
  if (idle.length === 0) return []
  const conversationIds = idle.map(({ job }) => job.conversationId)
  return transact(services, { me: null }, async ({ db }) => {
    const ends = await db
      .selectFrom('conversations')
      .select(['id', 'lastSeq'])
      .where(isAmong('id', conversationIds))
      .orderBy('id')
      .forShare()
      .execute()
    const lastSeqs = new Map(ends.map(({ id, lastSeq }) => [id, lastSeq]))
    const isQuiet = ({ job }: Followed): boolean => lastSeqs.get(job.conversationId) === job.afterSeq
    await discard(
      db,
      idle.filter(isQuiet).map(({ id }) => id),
    )
    return idle.filter((one) => !isQuiet(one))
  })
}

/** What a refusal by a push service means. A refused key is no verdict on the push, which can go once it is mended. */
export function refusalOf({ status, headers }: Response, code = `HTTP ${status}`): Outcome {
  const isPassing = status >= 500 || [401, 408, 429].includes(status)
  return { is: 'failed', code, isFinal: !isPassing, waitMs: Number(headers.get('retry-after')) * SECOND || 0 }
}
