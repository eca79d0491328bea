import { Linking } from 'react-native'
import { createStore, type Store } from './store'

/** The path and fragment of the link that opened the app, such as `/reset#token=…`. */
export const openedLink: Store<string> = createStore('/')

function open(url: string | null): void {
  if (url) openedLink.set(url.replace(/^(https?:\/\/[^/]+|\w+:\/\/)\/?/, '/'))
}

void Linking.getInitialURL().then(open)
Linking.addEventListener('url', ({ url }) => open(url))

export function closeLink(): void {
  openedLink.set('/')
}
