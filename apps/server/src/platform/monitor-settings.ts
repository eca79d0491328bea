import type { Monitoring } from '@telemed/domain/monitoring/report'
import type { Environment } from './config'
import { StartupError } from './startup-error'

/** `address` is BUGSNAG_NOTIFY_URL. It has no default: the operator says where reports go. */
export function readMonitoring(env: Environment, address: string | null): Monitoring | null {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_RELEASE_STAGE, TELEMED_PUBLIC_URL = '' } = env
  if (!apiKey) return null
  if (!/^[\da-f]{32}$/i.test(apiKey)) {
    throw new StartupError("BUGSNAG_API_KEY must be the project's notifier key, of 32 hexadecimal digits.")
  }
  if (!address) {
    throw new StartupError(
      'With BUGSNAG_API_KEY, set BUGSNAG_NOTIFY_URL: https://notify.bugsnag.com, or the address of your own Bugsnag.',
    )
  }
  const notifyUrl = new URL(address)
  if (notifyUrl.username || notifyUrl.password) {
    throw new StartupError(
      'BUGSNAG_NOTIFY_URL must hold no user or password, since every visitor can read it.',
    )
  }
  if (URL.canParse(TELEMED_PUBLIC_URL) && new URL(TELEMED_PUBLIC_URL).origin === notifyUrl.origin) {
    throw new StartupError(
      "BUGSNAG_NOTIFY_URL must be on another host than Telemed, or browsers would tell it each page's address.",
    )
  }
  return { apiKey, notifyUrl: notifyUrl.href, releaseStage: BUGSNAG_RELEASE_STAGE || 'production' }
}
