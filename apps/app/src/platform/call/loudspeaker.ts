// Phones only.
import { PermissionsAndroid, Platform } from 'react-native'
import InCallManager from 'react-native-incall-manager'

let holders = 0

/** As a video call, sound goes to a headset if there is one, and otherwise to the loudspeaker. */
const start = (): void => InCallManager.start({ media: 'video' })

/** A phone plays a call at the earpiece, unless this is held. */
export function holdLoudspeaker(): () => void {
  if (holders++ === 0) start()
  return () => {
    if (--holders === 0) InCallManager.stop()
  }
}

/** From Android 12, a Bluetooth headset or hearing aid is out of reach without a permission. */
export async function allowWirelessHeadsets(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < 31) return
  const permission = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT
  if (await PermissionsAndroid.check(permission)) return
  if ((await PermissionsAndroid.request(permission)) !== 'granted' || holders === 0) return
  // The library looks at the permission only as it starts.
  InCallManager.stop()
  start()
}
