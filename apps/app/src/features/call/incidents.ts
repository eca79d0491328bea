import type { CallEvents } from '@telemed/client/call/call-service'
import { isPassing } from '@telemed/client/result'
import type { calls } from '@telemed/contract/calls'
import type { Input } from '@telemed/contract/endpoint'
import { after, HOUR, SECOND } from '@telemed/domain/time'
import { client } from '@/data/client'
import { serverNow } from '@/data/clock'
import type { Vault } from '@/data/vault'
import { newId } from '@/platform/device'

const PREFIX = 'incident/'
const RETRY_AFTER_MS = 5 * SECOND

type Incident = Input<typeof calls.reportIncident>

let retry: ReturnType<typeof setTimeout> | undefined

/** A drop is when the server is least likely to hear of it, so its report waits on the device. */
export function recordDrop(vault: Vault, actId: string, { msAgo, recovered }: CallEvents['dropped']): void {
  const id = newId()
  const seconds = Math.round(Math.min(msAgo, HOUR) / SECOND)
  const incident: Incident = { actId, id, startedAt: after(serverNow(), -msAgo), seconds, recovered }
  vault.write('kept', PREFIX + id, incident)
  void sendIncidents(vault)
}

export async function sendIncidents(vault: Vault): Promise<void> {
  for (const name of vault.names('kept', PREFIX)) {
    const incident = vault.read<Incident>('kept', name)
    // Writing it back fails once the session has ended, when it must not go out under someone else's.
    if (!incident || !vault.write('kept', name, incident)) continue
    const result = await client.calls.reportIncident(incident)
    if (!result.ok && (isPassing(result) || result.code === 'signed_out')) {
      clearTimeout(retry)
      retry = setTimeout(() => sendIncidents(vault), RETRY_AFTER_MS)
      return
    }
    vault.write('kept', name, undefined)
  }
}
