import { createStore, type Store } from './store'

export const IS_SERVER_FIXED: boolean = true

export const serverAddress: Store<string> = createStore(location.origin)

/** A page belongs to the server that it came from. */
export function moveToServer(_origin: string): void {}
