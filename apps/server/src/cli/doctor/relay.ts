import { relaysFor } from '#features/calls/tickets'
import { systemClock } from '#platform/clock'
import type { Config } from '#platform/config'
import { type Finding, failed, networkFault, noted, passed } from './finding'
import { allocate, type Credentials } from './turn'

const REFUSALS: Record<number, string> = {
  401: 'It refuses our credentials. Make TURN_SECRET its static-auth-secret, and check both clocks.',
  486: 'Its quota is used up. Raise total-quota and user-quota.',
  508: 'It has no port to relay from. Check relay-ip, and widen min-port to max-port.',
}

export async function checkRelays(config: Config): Promise<Finding[]> {
  const [relay] = relaysFor(config, 'doctor', systemClock.now())
  if (!relay) return [noted('relay', 'TURN_URLS is not set, so calls only work inside one network.')]
  return Promise.all(relay.urls.map((url) => checkRelay(url, relay)))
}

async function checkRelay(url: string, credentials: Credentials): Promise<Finding> {
  try {
    const allocation = await allocate(url, credentials)
    if ('refusal' in allocation) {
      const { refusal } = allocation
      return failed('relay', `${url} answers ${refusal}. ${REFUSALS[refusal] ?? 'See coturn’s log.'}`)
    }
    return allocation.neededCredentials
      ? passed('relay', `${url} accepts our credentials, and relays from ${allocation.address}.`)
      : failed(
          'relay',
          `${url} relays for anyone. Configure it with use-auth-secret, as deploy/turnserver.conf does.`,
        )
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    const remedy = networkFault({ code, message }) ?? 'Check this address in TURN_URLS.'
    return failed('relay', `Cannot use ${url} (${code ?? message}). ${remedy}`)
  }
}
