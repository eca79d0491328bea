/** How a suite gets on with others on one machine. */
export type Manner =
  /** One worker for some seconds. These go first, for an early answer. */
  | 'quick'
  /** It watches real time, and mostly waits. All others yield the processor to it. */
  | 'live'
  /** One worker for minutes. A second would pay again for a slow start. */
  | 'steady'
  /** As many workers as it is given. */
  | 'heavy'
  /** The heaviest, with programs that leave its session and so would not yield. It waits for the live suites to end. */
  | 'pushy'

export interface Share {
  /** Undefined when the machine is all its own. */
  workers?: number
  lowPriority?: boolean
}

/** A worker often waits for a timer or another process, so with one each the cores would idle a third of the time. */
const PLACES_PER_CORE = 2
/** Beyond this, more workers only run out of memory and database connections. */
const MOST_WORKERS = 4
/** A live suite has one worker, which drives up to three browsers. */
const LIVE_PLACES = 3

/** Starts each job as soon as there are places for its workers, and earlier ones first. `run` must not reject. */
export async function schedule<Job extends { manner: Manner }>(
  jobs: Job[],
  cores: number,
  run: (job: Job, share: Share) => Promise<void>,
): Promise<void> {
  if (jobs.length === 1) return run(jobs[0] as Job, {})

  const places = cores * PLACES_PER_CORE
  // Two heavy suites run at once, so that each fills the other's last, lonely files, and a steady one fits beside them.
  const heavy = Math.min(Math.ceil(cores * 0.75), MOST_WORKERS)
  const workers = { quick: 1, live: 1, steady: 1, heavy, pushy: Math.min(cores, MOST_WORKERS) }
  const placesOf = ({ manner }: Job): number =>
    manner === 'live' ? Math.min(LIVE_PLACES, places) : workers[manner]
  const waiting = new Set(jobs)
  const running = new Map<Job, Promise<unknown>>()

  function canStart(job: Job): boolean {
    const isLiveLeft = [...waiting, ...running.keys()].some(({ manner }) => manner === 'live')
    const isLiveWaiting = [...waiting].some(({ manner }) => manner === 'live')
    const taken = [...running.keys()].reduce((sum, other) => sum + placesOf(other), 0)
    // Smaller jobs would otherwise take each place as it comes free, and keep the live one waiting.
    if (isLiveWaiting && job.manner !== 'live' && job.manner !== 'quick') return false
    return taken + placesOf(job) <= places && !(job.manner === 'pushy' && isLiveLeft)
  }

  while (waiting.size + running.size > 0) {
    for (const job of waiting) {
      if (!canStart(job)) continue
      waiting.delete(job)
      const done = run(job, { workers: workers[job.manner], lowPriority: job.manner !== 'live' })
      running.set(
        job,
        done.then(() => running.delete(job)),
      )
    }
    await Promise.race(running.values())
  }
}
