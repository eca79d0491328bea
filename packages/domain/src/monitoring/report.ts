import type { Instant } from '../time'
import { faultsOf } from './faults'

/** Where crashes go. Bugsnag's key only lets its holder send, so the apps may know it. */
export interface Monitoring {
  apiKey: string
  notifyUrl: string
  releaseStage: string
}

/** Made of words that stand in the code: a screen's name, an endpoint's pattern, a failure's code, a state. */
export type CrumbText = `${'screen' | 'request' | 'socket' | 'call'} ${string}`

export interface Crumb {
  text: CrumbText
  at: Instant
}

export interface Crash {
  thrown: unknown
  /** Nothing caught it. */
  unhandled: boolean
  /** A route's pattern, or a sweep's name. Without it, the last screen. */
  context?: string | undefined
  crumbs?: Crumb[]
}

/** The part of an SDK's event that is read. */
interface SdkEvent {
  app: object
  device: object
  errors: { type: string }[]
}

const APP_FIELDS = ['type', 'version', 'releaseStage', 'versionCode', 'bundleVersion']
const DEVICE_FIELDS = ['osName', 'osVersion', 'manufacturer', 'model', 'userAgent', 'runtimeVersions', 'time']
/** The SDKs' own mark. Where a user and a client's address are absent, Bugsnag fills in the sender's IP address. */
const WITHHELD = '[REDACTED]'
/** Up to four words of code, with no digit: an id or a number that slipped in voids the whole text. */
const FIXED_TEXT = /^[A-Za-z/:._*-]{1,80}( [A-Za-z/:._-]{1,80}){0,3}$/

/** Turns off all that an SDK would gather, hook or print by itself. */
export function sdkOptions({ apiKey, notifyUrl, releaseStage }: Monitoring) {
  return {
    apiKey,
    releaseStage,
    // No session is sent, but with one address missing an SDK falls back on its own.
    endpoints: { notify: notifyUrl, sessions: notifyUrl },
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
  }
}

/** All that Bugsnag is told of a crash, in version 4 of its format. What is not named here is not sent. */
export function reportOf({ thrown, unhandled, context, crumbs = [] }: Crash, event: SdkEvent): object {
  const trail = crumbs.filter(({ text }) => FIXED_TEXT.test(text))
  const screen = trail.filter(({ text }) => text.startsWith('screen ')).pop()?.text
  return {
    payloadVersion: '4',
    exceptions: faultsOf(thrown).map(({ errorClass, frames }) => ({
      errorClass,
      type: event.errors[0]?.type,
      stacktrace: frames.map((frame) => ({
        ...frame,
        method: '',
        inProject: !frame.file.startsWith('node'),
      })),
    })),
    severity: 'error',
    unhandled,
    severityReason: { type: unhandled ? 'unhandledException' : 'handledException' },
    context: context && FIXED_TEXT.test(context) ? context : screen,
    breadcrumbs: trail.map(({ text, at }) => ({ type: 'manual', name: text, timestamp: at })),
    app: only(APP_FIELDS, event.app),
    device: only(DEVICE_FIELDS, event.device),
    user: { id: WITHHELD },
    request: { clientIp: WITHHELD },
  }
}

/**
 * The callback for `notify(new Error(), …)`, so that an SDK never holds the real error. It sends what its event's
 * `toJSON` gives, and a field that a later version adds to the event therefore stays behind.
 */
export function asReportOf(crash: Crash): (event: SdkEvent) => void {
  return (event) => void Object.assign(event, { toJSON: () => reportOf(crash, event) })
}

function only(names: string[], fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)))
}
