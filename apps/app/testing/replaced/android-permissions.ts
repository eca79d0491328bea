import { beforeEach } from '@jest/globals'
import type { Permission, PermissionStatus } from 'react-native'
import { allowed } from '../permissions'
import { replaceNativeModule } from '../replace'

/** What Android has granted on being asked. */
export const granted = new Set<Permission>()
beforeEach(() => granted.clear())

function isAllowed(permission: Permission): boolean {
  if (permission === 'android.permission.CAMERA') return allowed.camera
  return permission !== 'android.permission.RECORD_AUDIO' || allowed.microphone
}

replaceNativeModule('PermissionsAndroid', () => ({
  checkPermission: async (permission: Permission) => isAllowed(permission) && granted.has(permission),
  async requestPermission(permission: Permission): Promise<PermissionStatus> {
    if (!isAllowed(permission)) return 'denied'
    granted.add(permission)
    return 'granted'
  },
}))
