/** Served as `/monitor.js`, to the web app and the guest's page alike. */
import Bugsnag, { type Client } from '@bugsnag/browser'
import { asReportOf, type Crash, type Monitoring, sdkOptions } from '@telemed/domain/monitoring/report'

let client: Client | undefined

export function send(settings: Monitoring, appVersion: string, crashes: Crash[]): void {
  client ??= Bugsnag.createClient({
    ...sdkOptions(settings),
    appVersion,
    appType: /^\/join\b/i.test(location.pathname) ? 'guest' : 'web',
    // The first would be kept in the browser's storage, and the second wraps every timer and listener.
    generateAnonymousId: false,
    trackInlineScripts: false,
  })
  for (const crash of crashes) client.notify(new Error(), asReportOf(crash))
}
