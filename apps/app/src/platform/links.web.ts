import type { ForeignLink } from './links'
import { createStore, type Store } from './store'

const here = (): string => location.pathname + location.search + location.hash

export const openedLink: Store<string> = createStore(here())

/** A browser opens another server's link on that server. */
export const foreignLink: Store<ForeignLink | null> = createStore<ForeignLink | null>(null)

// A second link pasted into the same tab changes the fragment alone, and does not load the page again.
window.addEventListener('hashchange', () => openedLink.set(here()))

export function closeLink(): void {
  history.replaceState(null, '', '/')
  openedLink.set('/')
}
