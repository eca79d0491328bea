import { batched } from '#platform/batched'
import { DatabaseUnavailable } from '#platform/database/database'
import type { Services } from './services'

/** Work that time calls for. A sweep only records and tidies: guards enforce the deadlines. */
export interface Sweep {
  name: string
  everyMs: number
  /** It looks after what each server holds for itself, so a nudge reaches them all. */
  runsEverywhere?: true
  run(services: Services): Promise<unknown>
}

/** Sweeps that a lower layer nudges: networks one of acts, and acts one of calls. */
export const UNANSWERABLE_SWEEP = 'unanswerable'
export const ROOMS_SWEEP = 'rooms'

const NUDGES = 'nudges'

export interface Sweeper {
  start(): void
  /** Does not wait. Before `start`, it only reaches the other servers. */
  nudge(name: string): void
  /** Runs one sweep, or all in order, and waits for a run that began after this call. */
  run(name?: string): Promise<void>
  stop(): Promise<void>
}

/** Each sweep has its own turn, so a slow mail server does not hold up an expiry. */
export function createSweeper(services: Services, sweeps: Sweep[]): Sweeper {
  const timers: NodeJS.Timeout[] = []
  let stopped = false
  const turns = sweeps.map((sweep) => ({
    ...sweep,
    take: batched<void, void>(async () => {
      if (stopped) return []
      await sweep.run(services).catch((err) => {
        services.metrics.sweepFailures.inc({ sweep: sweep.name })
        services.log[err instanceof DatabaseUnavailable ? 'debug' : 'error'](
          { err, sweep: sweep.name },
          'A sweep failed',
        )
        if (err instanceof DatabaseUnavailable) return
        services.monitor.report({ thrown: err, unhandled: false, context: `sweep ${sweep.name}` })
      })
      return []
    }),
  }))

  async function run(name?: string): Promise<void> {
    for (const turn of turns) if (!name || name === turn.name) await turn.take()
  }

  const runIfStarted = (name: string): void => void (timers.length > 0 && run(name))
  services.hub.subscribe(NUDGES, runIfStarted)

  return {
    run,
    nudge(name) {
      runIfStarted(name)
      if (sweeps.some((sweep) => sweep.name === name && sweep.runsEverywhere))
        services.hub.tellOthers(NUDGES, name)
    },
    start: () => void timers.push(...turns.map(({ take, everyMs }) => setInterval(take, everyMs))),
    async stop() {
      stopped = true
      for (const timer of timers) clearInterval(timer)
      await run()
    },
  }
}
