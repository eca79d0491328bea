/** Chrome and its relatives, then Chromium's own builds. */
const HOSTS = ['fcm.googleapis.com', 'jmt17.google.com']
/** Firefox, Safari and Edge. */
const DOMAINS = ['.push.services.mozilla.com', '.push.apple.com', '.notify.windows.com']

/** The server posts to whatever address a browser names, so that may be a browser's push service and nothing else. */
export function isPushService(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false
  const { protocol, hostname, port, username, password } = new URL(endpoint)
  if (protocol !== 'https:' || port || username || password) return false
  return HOSTS.includes(hostname) || DOMAINS.some((domain) => hostname.endsWith(domain))
}
