export const DEVICE_KINDS = ['computer', 'phone', 'tablet'] as const
export const APP_SYSTEMS = ['ios', 'android'] as const

/** What a session was opened from, by the device's own word. Null is for what it did not say. */
export interface Device {
  kind: (typeof DEVICE_KINDS)[number] | null
  /** A browser's name, or "Telemed" for the phone app. */
  program: string | null
  system: string | null
}
