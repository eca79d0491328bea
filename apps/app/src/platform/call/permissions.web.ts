import type { PermissionPlace } from './permissions'

function place({ userAgent, maxTouchPoints }: Navigator): PermissionPlace {
  if (/Android/.test(userAgent)) return 'androidBrowser'
  // An iPad calls itself a Mac.
  if (/iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 1) return 'iosBrowser'
  return /Safari/.test(userAgent) && !/Chrom/.test(userAgent) ? 'safari' : 'browser'
}

export const PERMISSION_PLACE: PermissionPlace = place(navigator)

export const openSettings: (() => void) | null = null
