import { createHash } from 'node:crypto'
import { onLoopback, type Received } from './loopback'

const API_KEY = 'c0ffee'.padEnd(32, 'a')
const MAX_BYTES = 1_000_000
const OPEN_TO_PAGES = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' }

/** Bugsnag's error reporting API, written from what its SDKs send and expect. */
export async function bugsnagStandIn() {
  const events = []
  const refusals: number[] = []

  function statusOf({ headers, body }: Received) {
    const checksum = `sha1 ${createHash('sha1').update(body).digest('hex')}`
    if (headers['bugsnag-api-key'] !== API_KEY) return 401
    if (body.length > MAX_BYTES) return 413
    if (headers['bugsnag-payload-version'] !== '4') return 400
    if ((headers['bugsnag-integrity'] ?? checksum) !== checksum) return 400
    const { notifier, events: sent } = JSON.parse(String(body))
    const isWhole = ({ errorClass, stacktrace }) => errorClass && Array.isArray(stacktrace)
    if (!notifier?.name || !sent?.every(({ exceptions }) => exceptions?.every(isWhole))) return 400
    events.push(...sent.map((event) => ({ ...event, notifier: notifier.name })))
    return 200
  }

  const server = onLoopback((request) => {
    const isPreflight = 'access-control-request-method' in request.headers
    const status = isPreflight ? 200 : (refusals.shift() ?? statusOf(request))
    return { status, headers: OPEN_TO_PAGES, body: status === 200 ? 'OK' : 'Refused' }
  })

  return {
    ...server,
    /** The settings of a server that reports here. */
    env: { BUGSNAG_API_KEY: API_KEY, BUGSNAG_NOTIFY_URL: await server.address() },
    /** What it accepted, oldest first. */
    events,
    /** Each of these statuses answers one of the next reports. */
    refuse: (...statuses: number[]) => void refusals.push(...statuses),
    /** All that Bugsnag could read, for a search for what must not be there. */
    transcript: () =>
      server.requests.map(({ url, headers, body }) => `${url} ${JSON.stringify(headers)} ${body}`).join('\n'),
  }
}
