import type { Permission, PermissionStatus } from 'react-native'
import { allowed } from '../permissions'
import { replaceNativeModule } from '../replace'

function isAllowed(permission: Permission): boolean {
  if (permission === 'android.permission.CAMERA') return allowed.camera
  return permission !== 'android.permission.RECORD_AUDIO' || allowed.microphone
}

replaceNativeModule('PermissionsAndroid', () => ({
  checkPermission: async (permission: Permission) => isAllowed(permission),
  requestPermission: async (permission: Permission): Promise<PermissionStatus> =>
    isAllowed(permission) ? 'granted' : 'denied',
}))
