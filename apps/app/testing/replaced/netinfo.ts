import type { NetInfoState } from '@react-native-community/netinfo'
import { network, networkListeners } from '../network'
import { emit, PLATFORM, replaceNativeModule } from '../replace'

type NativeState = Pick<NetInfoState, 'isConnected'> & {
  type: `${NetInfoState['type']}`
  details: Partial<NetInfoState['details']>
  isInternetReachable?: boolean
}

/** Only Android judges reachability itself. On iOS the library's JavaScript probes an address to find out. */
function state(): NativeState {
  const { isConnected } = network
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    details: isConnected ? { isConnectionExpensive: false } : null,
    ...(PLATFORM === 'android' && { isInternetReachable: isConnected }),
  }
}

replaceNativeModule('RNCNetInfo', () => {
  networkListeners.add(() => emit('netInfo.networkStatusDidChange', state()))
  return { configure() {}, getCurrentState: async () => state() }
})
