import { randomUUID } from 'node:crypto'
import { onLoopback, type Received, type Reply } from './loopback'

export interface ExpoMessage {
  to: string
  title?: string
  body?: string
  data?: Record<string, unknown>
  ttl?: number
  priority?: string
  sound?: string
  channelId?: string
}

type ExpoError =
  'DeviceNotRegistered' | 'MessageTooBig' | 'MessageRateExceeded' | 'MismatchSenderId' | 'InvalidCredentials'

export const expoRefusal = (status: number, code: string, details?: object): Reply => ({
  status,
  body: { errors: [{ code, message: 'The request failed.', details }] },
})

const failed = (to: string, error: ExpoError) => ({
  status: 'error',
  message: `"${to}" could not be reached`,
  details: { error },
})

/** Expo's push service, written from its documentation: its limits, tickets, receipts and errors. */
export function expoPushStandIn() {
  const projects = new Map<string, string>()
  const tickets = new Map<string, ExpoMessage>()
  const taken: { at: number; count: number }[] = []
  const state = {
    /** What it accepted, oldest first. */
    messages: [] as ExpoMessage[],
    /** By token: the error in its tickets, and in its receipts. `absent` is a receipt that is not ready. */
    ticketErrors: new Map<string, ExpoError>(),
    receiptErrors: new Map<string, ExpoError | 'absent'>(),
    /** Set when the project has turned on enhanced security. */
    security: { accessToken: null as string | null },
  }

  function send(messages: ExpoMessage[], at: number): Reply {
    if (messages.length > 100) return expoRefusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS')
    const byProject: Record<string, string[]> = {}
    for (const { to } of messages) {
      const project = projects.get(to) ?? '@clinic/telemed'
      byProject[project] = [...(byProject[project] ?? []), to]
    }
    if (Object.keys(byProject).length > 1) return expoRefusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', byProject)
    const lastSecond = taken.filter((one) => at - one.at < 1000).reduce((sum, { count }) => sum + count, 0)
    if (lastSecond + messages.length > 600) return expoRefusal(429, 'TOO_MANY_REQUESTS')
    taken.push({ at, count: messages.length })

    const data = messages.map((message) => {
      const error = state.ticketErrors.get(message.to)
      if (error) return failed(message.to, error)
      const id = randomUUID()
      tickets.set(id, message)
      state.messages.push(message)
      return { status: 'ok', id }
    })
    return { status: 200, body: { data } }
  }

  function receipts(ids: string[]): Reply {
    if (ids.length > 1000) return expoRefusal(400, 'PUSH_TOO_MANY_RECEIPTS')
    const entries = ids.flatMap((id) => {
      const message = tickets.get(id)
      if (!message) return []
      const isTooBig = Buffer.byteLength(JSON.stringify(message)) > 4096
      const error = isTooBig ? 'MessageTooBig' : state.receiptErrors.get(message.to)
      return error === 'absent' ? [] : [[id, error ? failed(message.to, error) : { status: 'ok' }]]
    })
    return { status: 200, body: { data: Object.fromEntries(entries) } }
  }

  const server = onLoopback(({ url, headers, body, at }: Received) => {
    const { accessToken } = state.security
    if (accessToken && headers.authorization !== `Bearer ${accessToken}`)
      return expoRefusal(401, 'UNAUTHORIZED')
    if (headers['content-type'] !== 'application/json') return expoRefusal(400, 'VALIDATION_ERROR')
    const input = JSON.parse(String(body))
    if (url === 'https://exp.host/--/api/v2/push/send') return send([input].flat(), at)
    return url === 'https://exp.host/--/api/v2/push/getReceipts' ? receipts(input.ids) : { status: 404 }
  })

  return {
    ...server,
    ...state,
    /** A token as a phone would get it, from a build of this project. */
    newToken(project = '@clinic/telemed') {
      const token = `ExponentPushToken[${randomUUID().slice(-22)}]`
      projects.set(token, project)
      return token
    },
    sentTo: (token: string) => state.messages.filter(({ to }) => to === token),
    /** All that Expo could read, for a search for what must not be there. */
    transcript: () =>
      server.requests.map(({ url, headers, body }) => `${url} ${JSON.stringify(headers)} ${body}`).join('\n'),
  }
}
