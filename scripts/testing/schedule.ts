/** How a suite gets on with others on one machine. */
export type Manner =
  /** One core for some seconds. These go first, for an early answer. */
  | 'quick'
  /** It watches real time, and mostly waits. No heavy suite runs beside it. */
  | 'live'
  /** One core for minutes. */
  | 'steady'
  /** The same without a deadline, so it yields to all others. */
  | 'patient'
  /** As many cores as it is given. */
  | 'heavy'

export interface Share {
  /** Undefined when the machine is all its own. */
  cores?: number
  lowPriority?: boolean
}

/** Beyond this, more workers only run out of memory and database connections. */
const MOST_CORES = 4

/** Starts each job as soon as its cores are free, and earlier ones first. `run` must not reject. */
export async function schedule<Job extends { manner: Manner }>(
  jobs: Job[],
  machineCores: number,
  run: (job: Job, share: Share) => Promise<void>,
): Promise<void> {
  if (jobs.length === 1) return run(jobs[0] as Job, {})

  // Two heavy suites run at once, so that each fills the other's waits and its last, lonely files.
  const half = Math.min(Math.max(1, Math.floor(machineCores / 2)), MOST_CORES)
  const coresOf = ({ manner }: Job): number => (manner === 'heavy' ? half : 1)
  const waiting = new Set(jobs)
  const running = new Map<Job, Promise<unknown>>()

  function canStart(job: Job): boolean {
    const isLiveLeft = [...waiting, ...running.keys()].some(({ manner }) => manner === 'live')
    const taken = [...running.keys()].reduce((sum, other) => sum + coresOf(other), 0)
    return taken + coresOf(job) <= machineCores && !(job.manner === 'heavy' && isLiveLeft)
  }

  while (waiting.size + running.size > 0) {
    for (const job of waiting) {
      if (!canStart(job)) continue
      waiting.delete(job)
      const done = run(job, { cores: coresOf(job), lowPriority: job.manner === 'patient' })
      running.set(
        job,
        done.then(() => running.delete(job)),
      )
    }
    await Promise.race(running.values())
  }
}
