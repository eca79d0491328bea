import type { APP_SYSTEMS, Device } from '@telemed/domain/accounts/device'
import Bowser from 'bowser'

const APP_NAMES = { ios: 'iOS', android: 'Android' }
const KINDS: Record<string, Device['kind']> = { desktop: 'computer', mobile: 'phone', tablet: 'tablet' }
/** Of an unknown program the parser repeats what it was sent, which could be a message to the owner. */
const BROWSERS = new Set(Object.values(Bowser.BROWSER_MAP))
/** Longer than any browser's, and a bound on the parser's time. */
const READ_LENGTH = 300

/** The phone app says what it is: its User-Agent names only the system's HTTP library. */
export function describeDevice(userAgent: string | undefined, app?: (typeof APP_SYSTEMS)[number]): Device {
  if (app) return { kind: 'phone', program: 'Telemed', system: APP_NAMES[app] }

  const { browser, os, platform } = Bowser.parse(userAgent?.slice(0, READ_LENGTH) || 'unknown')
  return {
    kind: KINDS[platform.type ?? ''] ?? null,
    program: browser.name && BROWSERS.has(browser.name) ? browser.name : null,
    system: os.name || null,
  }
}
