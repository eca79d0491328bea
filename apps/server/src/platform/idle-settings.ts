/** Settings that do nothing without another. A feature is turned off by emptying that one, so they stop no start. */
const NEEDS = {
  TELEMED_PROXIES: 'TELEMED_PUBLIC_URL',
  BUGSNAG_NOTIFY_URL: 'BUGSNAG_API_KEY',
  BUGSNAG_RELEASE_STAGE: 'BUGSNAG_API_KEY',
}

export function idleSettings(env: Record<string, string | undefined>): string[] {
  return Object.entries(NEEDS)
    .filter(([name, needed]) => env[name]?.trim() && !env[needed]?.trim())
    .map(([name, needed]) => `${name} has no effect, since ${needed} is not set.`)
}
