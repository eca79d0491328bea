import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins'

const NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask'

/** Android 14 wants a foreground service's type in the manifest, and react-native-background-actions gives none. */
const withCallService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const attributes = {
      'android:name': NAME,
      'android:exported': 'false' as const,
      'android:foregroundServiceType': 'microphone',
      // Otherwise Android would start it again after the app was closed, with no call to keep.
      'android:stopWithTask': 'true',
    }
    const others = application.service?.filter(({ $ }) => $['android:name'] !== NAME) ?? []
    application.service = [...others, { $: attributes }]
    return mod
  })

export default withCallService
