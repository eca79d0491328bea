import NetInfo from '@react-native-community/netinfo'
import { version } from '../../package.json'

// Left to itself, it would probe a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function onNetworkChange(listener: (hasNetwork: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}

/** Names the code that is running. */
export const BUILD: string = version

/** Makes sure that the app can start without a network. A phone has it installed. */
export function keepAppFiles(): void {}
