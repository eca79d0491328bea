import { setTimeout as sleep } from 'node:timers/promises'
import { after, DAY, MINUTE } from '@telemed/domain/time'
import { DONE, failureOf, type Handler, type JobOf, type Outcome } from '#core/outbox/handler'
import { enqueueFor } from '#core/outbox/queue'
import { isWithinLimit, type RateLimit } from '#core/rate-limit'
import type { Services } from '#core/services'
import { deliver, PUSH_PACE, PUSH_TIMEOUT_MS, type Push, refusalOf } from './deliver'
import { dropDevice } from './devices'

const API = 'https://exp.host/--/api/v2/push'
/** Expo takes 100 messages a request and 600 a second. The count is in the database, so it holds across processes. */
const PER_REQUEST = 100
const REQUESTS: RateLimit = { name: 'expo-push', most: 1, perMs: 200 }
const RECEIPT_READY_MS = 15 * MINUTE
const RECEIPT_KEPT_MS = DAY

/** The shape of both a ticket and a receipt. Their `message` quotes the token, and is never read. */
type Verdict = { status: 'ok'; id: string } | { status: 'error'; details?: { error?: string } }

interface Answer<Data> {
  data?: Data
  errors?: { code?: string; details?: Record<string, string[]> }[]
}

async function post<Data>(
  { config, pushTransport }: Services,
  path: string,
  body: object,
): Promise<Answer<Data> & { response: Response }> {
  const response = await pushTransport(`${API}/${path}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      accept: 'application/json',
      ...(config.expoAccessToken && { authorization: `Bearer ${config.expoAccessToken}` }),
    },
    body: JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  })
  // A gateway that is down answers in HTML.
  const answer = await response.json().catch((error) => (response.ok ? Promise.reject(error) : {}))
  return { ...(answer as Answer<Data>), response }
}

async function awaitTurn({ db, clock }: Services): Promise<void> {
  while (!(await isWithinLimit({ db, now: clock.now() }, REQUESTS, 'all'))) await sleep(REQUESTS.perMs / 2)
}

export const expoPushes: Handler<'expoPush'> = {
  kind: 'expoPush',
  batch: PER_REQUEST,
  ...PUSH_PACE,
  async run(services, jobs) {
    await awaitTurn(services)
    return deliver<'expoPush'>(services, jobs, (pushes) => send(services, pushes))
  },
}

function messageOf({ device, content, topic, ttlSeconds, wakes }: Push<'expoPush'>): object {
  return {
    to: device.address,
    title: 'Telemed',
    body: content.title,
    data: { path: content.path },
    ttl: ttlSeconds,
    channelId: topic,
    // Not "normal", which Apple may leave undelivered.
    priority: wakes ? 'high' : 'default',
    ...(wakes && { sound: 'default' }),
  }
}

async function send(services: Services, pushes: Push<'expoPush'>[]): Promise<Map<number, Outcome>> {
  const { db, clock } = services
  const sentAt = clock.now()
  const all = (outcome: Outcome) => new Map(pushes.map(({ id }) => [id, outcome]))
  const answer = await post<Verdict[]>(services, 'send', pushes.map(messageOf)).catch(failureOf)
  if ('is' in answer) return all(answer)

  const { response, data: tickets, errors: [error] = [] } = answer
  if (error?.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS') {
    const outcomes = all(refusalOf(response, error.code))
    // Someone uses a build of another Expo project, whose tokens cannot share a request with the rest.
    for (const tokens of Object.values(error.details ?? {})) {
      const ofProject = pushes.filter(({ device }) => tokens.includes(device.address))
      if (ofProject.length === 0 || ofProject.length === pushes.length) continue
      await awaitTurn(services)
      for (const [id, outcome] of await send(services, ofProject)) outcomes.set(id, outcome)
    }
    return outcomes
  }
  if (!response.ok) return all(refusalOf(response, error?.code))

  const outcomes = all({ is: 'failed', code: 'no_ticket', isFinal: false })
  const receipts: JobOf<'expoReceipt'>[] = []
  for (const [index, { id, job }] of pushes.entries()) {
    const ticket = tickets?.[index]
    if (ticket?.status === 'ok')
      receipts.push({ kind: 'expoReceipt', ticketId: ticket.id, push: job, sentAt })
    if (ticket) outcomes.set(id, await judge(services, ticket, { push: job, sentAt }))
  }
  await enqueueFor({ db, now: sentAt }, after(sentAt, RECEIPT_READY_MS), receipts)
  return outcomes
}

async function judge(
  { db }: Services,
  verdict: Verdict,
  { push, sentAt }: Pick<JobOf<'expoReceipt'>, 'push' | 'sentAt'>,
): Promise<Outcome> {
  if (verdict.status === 'ok') return DONE
  const code = verdict.details?.error ?? 'refused'
  if (code !== 'DeviceNotRegistered') return { is: 'failed', code, isFinal: code !== 'MessageRateExceeded' }
  // An app that was removed is nothing for the operator to mend.
  await dropDevice(db, push.deviceId, sentAt)
  return DONE
}

/** A ticket says that Expo has a push. Its receipt says whether Apple or Google took it. */
export const expoReceipts: Handler<'expoReceipt'> = {
  kind: 'expoReceipt',
  batch: 1000,
  everyMs: MINUTE,
  retryMs: RECEIPT_READY_MS,
  async run(services, jobs) {
    const { db, clock } = services
    const now = clock.now()
    const ids = jobs.map(({ job }) => job.ticketId)
    const { response, data, errors } = await post<Record<string, Verdict>>(services, 'getReceipts', { ids })
    if (!response.ok) return new Map(jobs.map(({ id }) => [id, refusalOf(response, errors?.[0]?.code)]))

    const outcomes = new Map<number, Outcome>()
    for (const { id, job } of jobs) {
      const receipt = data?.[job.ticketId]
      const isFinal = now >= after(job.sentAt, RECEIPT_KEPT_MS)
      const outcome: Outcome = receipt
        ? await judge(services, receipt, job)
        : { is: 'failed', code: 'no_receipt', isFinal }
      // A receipt does not change, so it is the push that is tried again.
      const isWorthResending = receipt && outcome.is === 'failed' && !outcome.isFinal
      if (isWorthResending) await enqueueFor({ db, now }, now, [job.push])
      outcomes.set(id, isWorthResending ? DONE : outcome)
    }
    return outcomes
  },
}
