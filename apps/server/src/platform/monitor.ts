import { Agent as HttpAgent } from 'node:http'
import { Agent as HttpsAgent } from 'node:https'
import { setTimeout as sleep } from 'node:timers/promises'
import { asReportOf, type Crash, type Monitoring, sdkOptions } from '@telemed/domain/monitoring/report'
import { SECOND } from '@telemed/domain/time'
import type { Clock } from './clock'
import { VERSION } from './installation'
import type { Log } from './log'
import { tokenBucket } from './token-bucket'

/** A fault on a busy route repeats at every request, and the first reports say it all. */
const RATE = { burst: 20, perSecond: 1 / 60 }
const ANSWER_MS = 10 * SECOND
const LAST_WAIT_MS = 2 * SECOND

export interface Monitor {
  /** Never waits and never throws. A report that fails is dropped, since the log has the same. */
  report(crash: Crash): void
  /** Gives the reports on their way a moment, then cuts them. */
  close(): Promise<void>
}

export async function openMonitor(settings: Monitoring | null, clock: Clock, log: Log): Promise<Monitor> {
  if (!settings) return { report() {}, async close() {} }
  const { default: Bugsnag } = (await import('@bugsnag/node')) as unknown as {
    default: typeof import('@bugsnag/node').default
  }
  const Agent = settings.notifyUrl.startsWith('https:') ? HttpsAgent : HttpAgent
  const options = { ...sdkOptions(settings), appType: 'server', appVersion: VERSION, sendCode: false }
  const mayReport = tokenBucket(clock, RATE)
  const onTheirWay = new Map<HttpAgent, Promise<void>>()

  /** The SDK waits for an answer for ever, so each report has an agent of its own, to be cut by. */
  async function send(crash: Crash, agent: HttpAgent): Promise<void> {
    const cut = setTimeout(() => agent.destroy(), ANSWER_MS)
    const failure = await new Promise<NodeJS.ErrnoException | undefined>((resolve) =>
      Bugsnag.createClient({ ...options, agent }).notify(new Error(), asReportOf(crash), resolve),
    ).catch((error) => error)
    clearTimeout(cut)
    onTheirWay.delete(agent)
    if (!failure) return
    const status = /^Bad statusCode from API: (\d+)/.exec(failure.message)?.[1]
    log.warn({ failure: status ? `HTTP ${status}` : failure.code }, 'A crash report was not delivered')
  }

  return {
    report(crash) {
      // An error that ends the process comes once, and matters most.
      if (!crash.unhandled && !mayReport()) return
      const agent = new Agent()
      onTheirWay.set(agent, send(crash, agent))
    },
    async close() {
      await Promise.race([Promise.all(onTheirWay.values()), sleep(LAST_WAIT_MS, null, { ref: false })])
      for (const agent of onTheirWay.keys()) agent.destroy()
    },
  }
}
