import { MESSAGE_RATE } from '@telemed/contract/chat'
import { perServer, type Services } from '#core/services'
import { tokenBucket } from '#platform/token-bucket'

const TOPIC = 'messages-sent'
/** The other servers hear of a person's messages this many at a time, which is how far each can overrun. */
const SHARED_EVERY = 25

interface Allowance {
  take(count?: number): boolean
  unshared: number
}

const allowanceOf = perServer(({ clock, hub }) => {
  const allowances = new Map<string, Allowance>()
  function find(accountId: string): Allowance {
    const allowance = allowances.get(accountId) ?? { take: tokenBucket(clock, MESSAGE_RATE), unshared: 0 }
    allowances.set(accountId, allowance)
    return allowance
  }
  hub.subscribe<string>(TOPIC, (accountId) => find(accountId).take(SHARED_EVERY))
  return find
})

/** Starts to count what the other servers take. */
export function shareAllowances(services: Services): void {
  allowanceOf(services)
}

/** Counted in memory, since a send is too hot a path for a row, and shared between servers. */
export function maySend(services: Services, accountId: string): boolean {
  const allowance = allowanceOf(services)(accountId)
  if (!allowance.take()) return false
  allowance.unshared = (allowance.unshared + 1) % SHARED_EVERY
  if (allowance.unshared === 0) services.hub.tellOthers(TOPIC, accountId)
  return true
}
