import { createStore, type Store } from './store'

const here = (): string => location.pathname + location.search + location.hash

export const openedLink: Store<string> = createStore(here())

// A second link pasted into the same tab changes the fragment alone, and does not load the page again.
window.addEventListener('hashchange', () => openedLink.set(here()))

export function closeLink(): void {
  history.replaceState(null, '', '/')
  openedLink.set('/')
}
