import type { Client } from '@bugsnag/expo'
import { instance } from '@telemed/contract/api'
import { asReportOf, type Crash, type Monitoring, sdkOptions } from '@telemed/domain/monitoring/report'
import { SECOND } from '@telemed/domain/time'
import { onWake } from '../device'
import { MAX_REPORTS, trail } from './monitor-trail'
// The SDK starts NetInfo, which must already know not to probe a third party.
import '../network'
import { serverAddress } from '../server-address'
import { deviceShelf } from '../storage'

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: true
    onUnhandled(id: number, reason: unknown): void
  }): void
}

/** The server's settings, kept so that a crash at the next start is reported before any answer has come. */
const KEY = 'monitoring'
const LAST_WAIT_MS = SECOND

const held: Crash[] = []
let count = 0
let hasAnswer = false
let running: { settings: string; client: Client } | null = null

export function reportCrash(thrown: unknown, unhandled = false): void {
  void submit({ thrown, unhandled, crumbs: trail() })
}

/** Settles once the SDK has sent the report, or put it in its queue on the disk. */
async function submit(crash: Crash, isFatal = false): Promise<void> {
  if (count++ >= MAX_REPORTS && !isFatal) return
  if (running) await notify(running.client, crash, isFatal)
  else if (!hasAnswer) held.push(crash)
}

function notify(client: Client, crash: Crash, isFatal: boolean): Promise<unknown> {
  const rebuild = asReportOf(crash)
  return new Promise((resolve) =>
    client.notify(
      new Error(),
      // An app that is ending has no time for the network, so that report goes at the next start.
      (event) => rebuild(Object.assign(event, { attemptImmediateDelivery: !isFatal })),
      resolve,
    ),
  )
}

/** Starts the SDK with the settings that are stored, and without any does not load it. */
function follow(): void {
  const settings = deviceShelf.get(KEY)
  if (settings === (running?.settings ?? null)) return
  running = null
  if (!settings) return
  try {
    const { default: Bugsnag }: typeof import('@bugsnag/expo') = require('@bugsnag/expo')
    running = { settings, client: Bugsnag.createClient(sdkOptions(JSON.parse(settings))) }
  } catch {
    // The SDK reads the keychain as it starts, which can refuse. The app does without it.
    return
  }
  for (const crash of held.splice(0)) void notify(running.client, crash, false)
  // In development, React Native has a tracker of its own, which this would replace.
  if (__DEV__) return
  const hermes: Hermes | undefined = Reflect.get(globalThis, 'HermesInternal')
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportCrash(reason, true),
  })
}

async function askServer(): Promise<void> {
  const origin = serverAddress.get()
  if (!origin) return
  const about: { monitoring?: Monitoring | null } | null = await fetch(origin + instance.get.path)
    .then((response) => (response.ok ? response.json() : null))
    .catch(() => null)
  if (!about || origin !== serverAddress.get()) return
  hasAnswer = true
  deviceShelf.set(KEY, about.monitoring ? JSON.stringify(about.monitoring) : null)
  follow()
  held.length = 0
}

function start(): void {
  hasAnswer = false
  follow()
  void askServer()
}

const usualHandler = ErrorUtils.getGlobalHandler()
ErrorUtils.setGlobalHandler((thrown, isFatal) => {
  const saved = submit({ thrown, unhandled: true, crumbs: trail() }, isFatal)
  const goOn = (): void => usualHandler(thrown, isFatal)
  if (!running || !isFatal) return goOn()
  // React Native's handler ends the app.
  void Promise.race([saved, new Promise((resolve) => setTimeout(resolve, LAST_WAIT_MS))]).then(goOn, goOn)
})

start()
// A move to another server has emptied the shelf, so nothing more goes to the old one's Bugsnag.
serverAddress.subscribe(start)
onWake(() => hasAnswer || askServer())
