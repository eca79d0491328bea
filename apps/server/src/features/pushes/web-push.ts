import { pushes } from '@telemed/contract/pushes'
import type { VapidKeys } from 'web-push'
import { DONE, eachAlone, type Handler, type Outcome } from '#core/outbox/handler'
import { query } from '#core/route'
import type { Services } from '#core/services'
import type { Config } from '#platform/config'
import type { Database } from '#platform/database/database'
import { readSetting, settleSetting } from '#platform/database/settings'
import { deliver, PUSH_PACE, PUSH_TIMEOUT_MS, type Push, refusalOf } from './deliver'
import { dropDevice } from './devices'

/** Every subscription is bound to these keys, so they are made once, by whichever process is first. */
async function vapidKeys(db: Database): Promise<VapidKeys> {
  const kept = await readSetting(db, 'vapidKeys')
  if (kept) return JSON.parse(kept)
  const { generateVAPIDKeys } = await import('web-push')
  const made = JSON.stringify(generateVAPIDKeys())
  return JSON.parse((await settleSetting(db, 'vapidKeys', made)) ?? made)
}

export const getWebKey = query(pushes.webKey, async ({ db }) => ({
  publicKey: (await vapidKeys(db)).publicKey,
}))

/** Whom a push service can contact about this sender. */
function contact({ publicUrl, mailFrom }: Config): string {
  return publicUrl?.startsWith('https:') ? publicUrl : `mailto:${mailFrom.match(/[^\s<]+@[^\s>]+/)?.[0]}`
}

export const webPushes: Handler<'webPush'> = {
  kind: 'webPush',
  batch: 50,
  ...PUSH_PACE,
  run: (services, jobs) =>
    deliver<'webPush'>(services, jobs, async (due) => {
      const keys = await vapidKeys(services.db)
      return eachAlone(due, (push) => send(services, keys, push))
    }),
}

/** The library encrypts and signs. Its own sender has no deadline for a whole exchange, so the request is ours. */
async function send(
  { db, clock, config, pushTransport }: Services,
  vapid: VapidKeys,
  { device, content, ttlSeconds, wakes }: Push<'webPush'>,
): Promise<Outcome> {
  if (!device.keys) throw new Error('A subscription has keys')
  const { generateRequestDetails } = await import('web-push')
  const sentAt = clock.now()
  const { endpoint, headers, body } = generateRequestDetails(
    { endpoint: device.address, keys: device.keys },
    JSON.stringify(content),
    {
      vapidDetails: { ...vapid, subject: contact(config) },
      TTL: ttlSeconds,
      urgency: wakes ? 'high' : 'normal',
    },
  )
  const response = await pushTransport(endpoint, {
    method: 'POST',
    headers,
    body: new Uint8Array(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  })
  await response.body?.cancel()

  const isGone = response.status === 404 || response.status === 410
  if (isGone) await dropDevice(db, device.id, sentAt)
  return response.ok || isGone ? DONE : refusalOf(response)
}
