import { sql } from 'kysely'
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'
import { VERSION } from '#platform/installation'
import type { Services } from './services'

/** Counts and times alone. No label holds an id, or anything that a person typed. */
export interface Metrics {
  contentType: string
  requests: Histogram<'method' | 'route' | 'status'>
  socketCalls: Counter<'call' | 'outcome'>
  sweepFailures: Counter<'sweep'>
  read(services: Services): Promise<string>
}

export function createMetrics(): Metrics {
  const registry = new Registry()
  const named = <Label extends string>(name: string, help: string, labelNames: Label[] = []) => ({
    name: `telemed_${name}`,
    help,
    labelNames,
    registers: [registry],
  })
  new Gauge(named('info', 'The version', ['version'])).set({ version: VERSION }, 1)
  const sockets = new Gauge(named('sockets', 'Open sockets of signed-in people, on this server'))
  const databaseUp = new Gauge(named('database_up', 'Whether the database answered this reading'))
  const parties = new Gauge(named('call_parties', 'People in calls and waiting rooms, on all servers'))
  const jobs = new Gauge(
    named('outbox_jobs', 'Mails and pushes not yet delivered, on all servers', ['kind', 'state']),
  )
  let watchesProcess = false

  async function readDatabase({ db }: Services): Promise<void> {
    const { rows } = await sql<{
      kind: string
      state: string
      count: number
    }>`select job->>'kind' as kind, count(*),
      case when run_at is null then 'failed' when failure is null then 'waiting' else 'retrying' end as state
      from outbox group by 1, 3`.execute(db)
    jobs.reset()
    for (const { count, ...labels } of rows) jobs.set(labels, count)
    const seats = db
      .selectFrom('callSeats')
      .select(db.fn.countAll<number>().as('count'))
      .where('ended', 'is', null)
    parties.set((await seats.executeTakeFirstOrThrow()).count)
  }

  return {
    contentType: registry.contentType,
    requests: new Histogram({
      ...named('http_request_duration_seconds', 'Time to answer a request', ['method', 'route', 'status']),
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    }),
    socketCalls: new Counter(named('socket_calls_total', 'Calls made on sockets', ['call', 'outcome'])),
    sweepFailures: new Counter(named('sweep_failures_total', 'Timed work that failed', ['sweep'])),
    async read(services) {
      // Watching the event loop has a cost, which a server that nobody reads need not pay.
      if (!watchesProcess) collectDefaultMetrics({ register: registry })
      watchesProcess = true
      sockets.set(services.hub.connections().length)
      databaseUp.set(
        await readDatabase(services).then(
          () => 1,
          () => 0,
        ),
      )
      return registry.metrics()
    },
  }
}
