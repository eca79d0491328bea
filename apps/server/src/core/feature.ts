import type { WebSocket } from '@fastify/websocket'
import type { Route } from './route'
import type { Services } from './services'
import type { Sweep } from './sweeps'

/** What a feature adds to the server. */
export interface Feature {
  routes: Route[]
  /** Sockets of its own, by path. Anyone may open one, so it checks its callers itself. */
  sockets?: Record<string, (services: Services, socket: WebSocket) => void>
  sweeps?: Sweep[]
  /** Runs once, before the server listens. */
  start?(services: Services): void
}
