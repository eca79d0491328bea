import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import GuestScreen from '@/screens/guest-screen'

/** The guest's screens in the phone app. They are always light, so they also cover the frame's margins. */
export default function GuestApp(): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const margins = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ position: 'absolute', inset: 0, backgroundColor: 'white' }}
    >
      <StatusBar style="dark" />
      <View style={[{ flex: 1 }, margins]}>
        <GuestScreen />
      </View>
    </KeyboardAvoidingView>
  )
}
