import type { Crash } from '@telemed/domain/monitoring/report'
import type * as Reporter from './monitor-script'
import { MAX_REPORTS, trail } from './monitor-trail'

const held: Crash[] = []
let count = 0

export function reportCrash(thrown: unknown, unhandled = false): void {
  if (count++ < MAX_REPORTS) held.push({ thrown, unhandled, crumbs: trail() })
  void sendHeld()
}

/** Only a page that has crashed asks whether the server has a key, and only with a key is the SDK fetched. */
async function sendHeld(): Promise<void> {
  if (held.length === 0) return
  try {
    const { monitoring, version } = await (await fetch('/api/instance')).json()
    if (!monitoring) return
    const script = `${location.origin}/monitor.js`
    const { send }: typeof Reporter = await import(script)
    send(monitoring, version, held.splice(0))
  } catch {
    // They wait for the connection, or for the next crash.
  }
}

// Without an `error` it is the browser's own notice, such as that of a resize loop.
window.addEventListener('error', ({ error }) => error && reportCrash(error, true))
window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason, true))
window.addEventListener('online', sendHeld)
