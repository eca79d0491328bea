// Phones only.
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import * as ScreenCapture from 'expo-screen-capture'
import { Platform } from 'react-native'

export type OwnerCheck = 'passed' | 'cancelled' | 'failed' | 'noPasscode'

/** Asks for a face or a fingerprint. The system itself falls back on the passcode. */
export async function checkOwner(promptMessage: string, cancelLabel: string): Promise<OwnerCheck> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode'
    const result = await authenticateAsync({ promptMessage, cancelLabel })
    if (result.success) return 'passed'
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed'
  } catch {
    return 'failed'
  }
}

const ignore = (): void => {}

/**
 * Keeps the screen out of the app switcher, whose picture may be taken before any script can draw a cover.
 * Android has one flag for this and for screenshots, so it forbids those too.
 */
export function hideFromSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    ScreenCapture.enableAppSwitcherProtectionAsync(1).catch(ignore)
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync().catch(ignore)
  }
  ScreenCapture.preventScreenCaptureAsync().catch(ignore)
  return () => void ScreenCapture.allowScreenCaptureAsync().catch(ignore)
}
