import NetInfo from '@react-native-community/netinfo'
import app from '../../app.json'
import { SERVER_URL } from './device'

// Left to itself, it would probe a third party's address.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/healthz`, reachabilityShouldRun: () => false })

export function onNetworkChange(listener: (hasNetwork: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}

/** Names the code that is running. */
export const BUILD: string = app.expo.version

/** Makes sure that the app can start without a network. A phone has it installed. */
export function keepAppFiles(): void {}
