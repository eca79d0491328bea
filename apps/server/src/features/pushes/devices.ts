import { ECDH, randomUUID } from 'node:crypto'
import { pushes } from '@telemed/contract/pushes'
import type { Instant } from '@telemed/domain/time'
import { invalid, Refused } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import type { Database } from '#platform/database/database'
import type { Tables } from '#platform/database/tables'
import { isPushService } from './push-services'

/** Each one multiplies the jobs of every notification. The one seen least recently gives way. */
const MAX_DEVICES = 20

type Device = Pick<Tables['pushDevices'], 'kind' | 'address' | 'keys'>

export const registerPhone = command(pushes.registerPhone, (tx, { token }) =>
  register(tx, { kind: 'expoPush', address: token, keys: null }),
)

export const registerBrowser = command(pushes.registerBrowser, (tx, { endpoint, p256dh, auth }) => {
  if (!isPushService(endpoint)) throw new Refused('unknown_push_service')
  if (!isPublicKey(p256dh)) throw invalid({ p256dh: { code: 'out_of_range' } })
  return register(tx, { kind: 'webPush', address: endpoint, keys: { p256dh, auth } })
})

function isPublicKey(key: string): boolean {
  try {
    return ECDH.convertKey(key, 'prime256v1', 'base64url').length > 0
  } catch {
    return false
  }
}

/** A session has one device, and a device one session: that of whoever registered it last. */
async function register({ db, me, now, session }: CommandContext, device: Device): Promise<object> {
  if (!session.ownDevice) throw new Refused('shared_device')
  const held = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.id)
    .forNoKeyUpdate()
    .execute()
  if (held.length === 0) throw new Refused('signed_out')

  await db
    .deleteFrom('pushDevices')
    .where('sessionId', '=', session.id)
    .where('address', '!=', device.address)
    .execute()
  const row = { ...device, sessionId: session.id, accountId: me, registeredAt: now }
  await db
    .insertInto('pushDevices')
    .values({ id: randomUUID(), ...row })
    .onConflict((conflict) => conflict.column('address').doUpdateSet(row))
    .execute()

  const surplus = db
    .selectFrom('pushDevices')
    .select('id')
    .where('accountId', '=', me)
    .orderBy('registeredAt', 'desc')
    .offset(MAX_DEVICES)
  await db.deleteFrom('pushDevices').where('id', 'in', surplus).execute()
  return {}
}

/** A service said that the device was gone at `asOf`. If it has registered again since, it is back. */
export async function dropDevice(db: Database, deviceId: string, asOf: Instant): Promise<void> {
  await db.deleteFrom('pushDevices').where('id', '=', deviceId).where('registeredAt', '<=', asOf).execute()
}
