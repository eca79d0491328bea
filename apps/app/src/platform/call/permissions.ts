import { Linking, Platform } from 'react-native'

/** Where this person allows the camera and the microphone. */
export type PermissionPlace = 'iosApp' | 'androidApp' | 'iosBrowser' | 'androidBrowser' | 'safari' | 'browser'

export const PERMISSION_PLACE: PermissionPlace = Platform.OS === 'ios' ? 'iosApp' : 'androidApp'

/** Null in a browser, whose settings no page can open. */
export const openSettings: (() => void) | null = () => void Linking.openSettings()
