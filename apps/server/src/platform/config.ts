import { resolve } from 'node:path'
import type { Monitoring } from '@telemed/domain/monitoring/report'
import { deploymentFaults } from './deployment'
import { type KeySettings, readKeySettings } from './files/key-settings'
import { readS3Settings, type S3Settings } from './files/s3-settings'
import { readMonitoring } from './monitor-settings'
import { type PhoneApps, readPhoneApps } from './phone-apps'
import { Faults, StartupError } from './startup-error'

export interface Config {
  demo: boolean
  dataDir: string
  host: string
  port: number
  /** The origin in links. Without it the server is for this machine alone. */
  publicUrl: string | null
  requiresSecondFactor: boolean
  databaseUrl: string | null
  smtpUrl: string | null
  mailFrom: string
  /** Needed once the Expo project has turned on enhanced security for pushes. */
  expoAccessToken: string | null
  /** Without them, the key is kept in the data folder. */
  documentKeys: KeySettings | null
  /** Without it, documents are kept in the data folder. */
  s3: S3Settings | null
  /** The coturn that relays calls between networks. */
  turn: { urls: string[]; secret: string } | null
  phoneApps: PhoneApps
  /** Without it, no crash is reported, by the server or by its apps. */
  monitoring: Monitoring | null
  /** How many reverse proxies stand in front, and so how much of X-Forwarded-For to believe. */
  proxies: number
  /** How long a server that was told to stop goes on serving, while it says that it is not ready. */
  drainSeconds: number
  /** Without it, only a server that has no public URL gives its metrics. */
  metricsToken: string | null
  logLevel: string
}

export interface Flags {
  data?: string | undefined
  port?: string | undefined
  host?: string | undefined
}

export type Environment = Record<string, string | undefined>

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent']

export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(hostname)
}

/** Reports every fault at once. With `serving`, a public URL also needs what a deployment does. */
export function readConfig(flags: Flags, environment: Environment, { serving = false } = {}): Config {
  const faults = new Faults()
  // A file of settings that was saved on Windows leaves a carriage return after each value.
  const env: Environment = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim()]),
  )
  // An unset shell variable in `--data "$DIR"` would otherwise mean the current folder.
  for (const name of ['data', 'host'] as const) {
    if (flags[name] === '') faults.add(`--${name} is empty.`)
  }

  const publicUrl = faults.note(() => url(env, 'TELEMED_PUBLIC_URL', ['https:', 'http:']))
  const config: Config = {
    demo: false,
    dataDir: resolve(flags.data ?? (env.TELEMED_DATA || 'data')),
    host: flags.host ?? (env.TELEMED_HOST || '127.0.0.1'),
    port: faults.note(() => wholeNumber('The port', flags.port ?? (env.PORT || '4400'), 65_535)) ?? 0,
    publicUrl: publicUrl && new URL(publicUrl).origin,
    requiresSecondFactor: faults.note(() => isSecondFactorRequired(env)) ?? true,
    databaseUrl: faults.note(() => url(env, 'DATABASE_URL', ['postgres:', 'postgresql:'])),
    smtpUrl: faults.note(() => url(env, 'SMTP_URL', ['smtp:', 'smtps:'])),
    mailFrom: env.MAIL_FROM || `Telemed <no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}>`,
    expoAccessToken: env.EXPO_ACCESS_TOKEN || null,
    documentKeys: faults.note(() => readKeySettings(env)),
    s3: faults.note(() => readS3Settings(env)),
    turn: faults.note(() => relay(env)),
    phoneApps: faults.note(() => readPhoneApps(env)) ?? { ios: null, android: null },
    monitoring: faults.note(() => readMonitoring(env, url(env, 'BUGSNAG_NOTIFY_URL', ['https:', 'http:']))),
    proxies: faults.note(() => wholeNumber('TELEMED_PROXIES', env.TELEMED_PROXIES || '0', 9)) ?? 0,
    drainSeconds:
      faults.note(() => wholeNumber('TELEMED_DRAIN_SECONDS', env.TELEMED_DRAIN_SECONDS || '0', 300)) ?? 0,
    metricsToken: env.TELEMED_METRICS_TOKEN || null,
    logLevel: env.TELEMED_LOG || 'info',
  }

  if (config.metricsToken && !/^\S{16,}$/.test(config.metricsToken)) {
    faults.add('TELEMED_METRICS_TOKEN must have at least 16 characters, and no space.')
  }
  if (!LOG_LEVELS.includes(config.logLevel)) {
    faults.add(`TELEMED_LOG must be one of ${LOG_LEVELS.join(', ')}.`)
  }
  if (!/\S@\S/.test(config.mailFrom)) {
    faults.add('MAIL_FROM must hold an e-mail address, as in "Telemed <no-reply@example.org>".')
  }
  if (!env.TELEMED_PUBLIC_URL && !isLoopback(config.host)) {
    faults.add(`To listen on ${config.host}, set TELEMED_PUBLIC_URL to the address that people open.`)
  }
  if (publicUrl && new URL(publicUrl).pathname !== '/') {
    faults.add('TELEMED_PUBLIC_URL must have no path: Telemed is served from the root of a host.')
  }
  if (publicUrl?.startsWith('http:') && !isLoopback(new URL(publicUrl).hostname)) {
    faults.add('TELEMED_PUBLIC_URL must start with https://, or passwords would travel in clear.')
  }
  const notifyUrl = config.monitoring && new URL(config.monitoring.notifyUrl)
  if (notifyUrl?.protocol === 'http:' && !isLoopback(notifyUrl.hostname)) {
    faults.add('BUGSNAG_NOTIFY_URL must start with https://, or browsers and phones would refuse it.')
  }
  if (serving) faults.add(...deploymentFaults({ env, ...config }))
  faults.throwIfAny()
  return config
}

/** The demo reads nothing that could point at a real instance's database, mail server or key. */
export function readDemoConfig(flags: Flags, { PORT, TELEMED_LOG }: Environment): Config {
  return {
    ...readConfig({ data: flags.data ?? 'data-demo', port: flags.port }, { PORT, TELEMED_LOG }),
    demo: true,
  }
}

function url(env: Environment, name: string, protocols: string[]): string | null {
  const value = env[name]
  if (!value) return null
  const starts = protocols.map((protocol) => `${protocol}//`)
  if (!starts.some((start) => value.toLowerCase().startsWith(start))) {
    throw new StartupError(`${name} must be a URL that starts with ${starts.join(' or ')}.`)
  }
  if (URL.canParse(value)) return value
  throw new StartupError(
    `${name} is not a valid URL: check its host and port, and percent-encode any password.`,
  )
}

function relay({ TURN_URLS, TURN_SECRET }: Environment): Config['turn'] {
  if (!TURN_URLS && !TURN_SECRET) return null
  const urls = TURN_URLS?.split(/[\s,]+/).filter(Boolean) ?? []
  if (urls.length === 0 || urls.some((one) => !/^turns?:[^/]+$/.test(one))) {
    throw new StartupError('TURN_URLS must list addresses such as turn:turn.example.org:3478?transport=udp.')
  }
  if (!TURN_SECRET || TURN_SECRET.length < 16) {
    throw new StartupError("TURN_SECRET must be coturn's static-auth-secret, of at least 16 characters.")
  }
  return { urls, secret: TURN_SECRET }
}

function isSecondFactorRequired({ TELEMED_SECOND_FACTOR, TELEMED_PUBLIC_URL }: Environment): boolean {
  const rule = TELEMED_SECOND_FACTOR?.toLowerCase() || (TELEMED_PUBLIC_URL ? 'required' : 'optional')
  if (rule === 'required' || rule === 'optional') return rule === 'required'
  throw new StartupError(
    `TELEMED_SECOND_FACTOR must be required or optional, not "${TELEMED_SECOND_FACTOR}".`,
  )
}

function wholeNumber(name: string, value: string, max: number): number {
  if (/^\d+$/.test(value) && Number(value) <= max) return Number(value)
  throw new StartupError(`${name} must be a whole number from 0 to ${max}, not "${value}".`)
}
