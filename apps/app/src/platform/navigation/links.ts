import { readAppLink } from '@telemed/domain/phones/app-link'
import { readAddress } from '@telemed/domain/phones/server-address'
import { Linking } from 'react-native'
import { serverAddress } from '../server-address'
import { createStore, type Store } from '../store'

/** The path and fragment of the link that opened the app, such as `/reset#token=…`. */
export const openedLink: Store<string> = createStore('/')

export interface ForeignLink {
  host: string
  path: string
}

/** A link to another server than ours. It may hold that server's secret, so it waits here for a decision. */
export const foreignLink: Store<ForeignLink | null> = createStore<ForeignLink | null>(null)

function open(url: string | null): void {
  const link = url && readAppLink(url)
  if (!link) return
  const { host, path } = link
  if (host && host !== readAddress(serverAddress.get())?.host) foreignLink.set({ host, path })
  else openLink(path)
}

void Linking.getInitialURL().then(open)
Linking.addEventListener('url', ({ url }) => open(url))

/** Follows a link of our own server, also when it is the same as the last. */
export function openLink(path: string): void {
  if (path === openedLink.get()) closeLink()
  openedLink.set(path)
}

export function closeLink(): void {
  openedLink.set('/')
}
