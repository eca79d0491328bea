import type { Route } from './route'
import type { Sweep } from './sweeps'

/** What a feature adds to the server. */
export interface Feature {
  routes: Route[]
  sweeps?: Sweep[]
}
