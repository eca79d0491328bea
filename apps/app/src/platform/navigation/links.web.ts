import { createStore, type Store } from '../store'
import type { ForeignLink } from './links'

const here = (): string => location.pathname + location.search + location.hash

export const openedLink: Store<string> = createStore(here())

/** A browser opens another server's link on that server. */
export const foreignLink: Store<ForeignLink | null> = createStore<ForeignLink | null>(null)

// A second link pasted into the same tab changes the fragment alone, and does not load the page again.
window.addEventListener('hashchange', () => openedLink.set(here()))

// The service worker passes on a tap on a notification.
navigator.serviceWorker?.addEventListener('message', ({ data }) => openLink(data.path))

/** Follows a link without loading the page again, also when it is the same as the last. */
export function openLink(path: string): void {
  openedLink.set('/')
  openedLink.set(path)
}

export function closeLink(): void {
  history.replaceState(null, '', '/')
  openedLink.set('/')
}
