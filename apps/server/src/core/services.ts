import type { Clock } from '#platform/clock'
import type { Config } from '#platform/config'
import type { PooledDatabase } from '#platform/database/kysely'
import type { DocumentStore } from '#platform/files/encrypted-store'
import type { Inspector } from '#platform/files/inspector'
import type { Log } from '#platform/log'
import type { Mailer } from '#platform/mailer'
import type { Monitor } from '#platform/monitor'
import type { Metrics } from './metrics'
import type { Hub } from './realtime/hub'

export interface Services {
  config: Config
  clock: Clock
  log: Log
  monitor: Monitor
  db: PooledDatabase
  files: DocumentStore
  inspector: Inspector
  mailer: Mailer
  /** The way to Expo's and the browsers' push services. */
  pushTransport(url: string, init: RequestInit): Promise<Response>
  hub: Hub
  metrics: Metrics
  /** It was told to stop, and still serves while the load balancer turns away from it. */
  isDraining: boolean
  /** Where links point. It never comes from a request's Host header. */
  origin(): string
  /** Runs a sweep now, without waiting for it. */
  nudge(sweepName: string): void
}

/** Makes something once for each server, such as a batch that its requests share. */
export function perServer<Value>(make: (services: Services) => Value): (services: Services) => Value {
  const made = new WeakMap<Services, Value>()
  return (services) => {
    if (!made.has(services)) made.set(services, make(services))
    return made.get(services) as Value
  }
}
