import { type Endpoint, HEADERS, hasJsonBody, MAX_JSON_BYTES, schemaFor } from '@telemed/contract/endpoint'
import { type Instant, msBetween, SECOND } from '@telemed/domain/time'
import contentDisposition from 'content-disposition'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { findGuest, type Guest } from '../access/guests'
import { catchUpTurn } from '../realtime/catch-up'
import { Refused, valid } from '../refusal'
import type { Download, Route } from '../route'
import type { Services } from '../services'
import { admit, type Session } from '../sessions'
import { bearerToken, exchangeOf, sessionOf } from './caller'
import { inSlicesIfLong } from './long-answer'
import { receiveUpload } from './uploads'

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null
    guest: Guest | null
    admittedAt: Instant
  }
}

/** A body can take minutes to arrive, and a turn seconds to come. A sign-out or a suspension must not wait for them. */
const ADMISSION_HOLDS_MS = SECOND

/** The command line, which acts as an operator with a token that only this machine's owner can read. */
export interface Console {
  token: string
  session: Session
}

export function mountRoute(app: FastifyInstance, services: Services, console: Console, route: Route): void {
  const { endpoint } = route
  const { callers } = endpoint

  async function admitCaller(request: FastifyRequest): Promise<void> {
    request.admittedAt = services.clock.now()
    if (callers === 'anyone') return
    if (callers === 'guest') {
      request.guest = await findGuest(services.db, bearerToken(request) ?? '')
      if (!request.guest) throw new Refused('signed_out', 'Enter with an invitation code first.')
      return
    }
    const isConsole = (callers === 'operator' || endpoint.console) && bearerToken(request) === console.token
    request.session = isConsole ? console.session : admit(await sessionOf(services, request), callers)
  }

  async function answer(request: FastifyRequest, reply: FastifyReply, hasWaited: boolean): Promise<unknown> {
    if (hasWaited && msBetween(request.admittedAt, services.clock.now()) > ADMISSION_HOLDS_MS)
      await admitCaller(request)
    const raw = rawInput(endpoint, request)
    const input = valid(schemaFor(endpoint, raw), raw)
    const exchange = exchangeOf(services.config, request, reply)
    const value = await route.handle(services, request, input, exchange)
    if (endpoint.upload) return inSlicesIfLong(reply, value as object)
    return endpoint.output === 'file' ? sendFile(reply, value as Download) : value
  }

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: MAX_JSON_BYTES,
    // Before the body is read, so that a stranger cannot make the server hold one.
    async onRequest(request) {
      // A file is judged by its content, whatever type it claims.
      if (endpoint.upload) request.headers['content-type'] = 'application/octet-stream'
      await admitCaller(request)
    },
    async handler(request, reply) {
      if (endpoint.upload) request.body = await receiveUpload(services, request, reply)
      const turn = catchUpTurn(services, endpoint, request.session)
      if (!turn) return answer(request, reply, request.body !== undefined)
      const endTurn = await turn
      return answer(request, reply, true).finally(endTurn)
    },
  })
}

function rawInput(endpoint: Endpoint, { body = {}, query, params, headers }: FastifyRequest): object {
  if (!hasJsonBody(endpoint)) {
    const name = endpoint.upload ? { name: fileName(headers[HEADERS.fileName]) } : {}
    return { ...(query as object), ...name, ...(params as object) }
  }
  if (Buffer.isBuffer(body)) throw new Refused('not_json')
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new Refused('invalid', 'The body must be a JSON object.')
  }
  return { ...body, ...(params as object) }
}

function fileName(header: string | string[] | undefined): string {
  try {
    // Node reads headers as Latin-1, so a name sent as raw UTF-8 is put right first.
    return decodeURIComponent(Buffer.from(String(header ?? ''), 'latin1').toString())
  } catch {
    throw new Refused('invalid', 'X-File-Name is not validly percent-encoded.', {
      name: { code: 'bad_character' },
    })
  }
}

function sendFile(reply: FastifyReply, { content, mimeType, name, sizeBytes }: Download): FastifyReply {
  if (sizeBytes !== undefined) reply.header('content-length', sizeBytes)
  const plainName = name.replace(/[/\\]/g, '_')
  return reply
    .type(mimeType)
    .header(
      'content-disposition',
      contentDisposition(plainName, { fallback: plainName.replace(/[^ -~]/g, '_') }),
    )
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(content)
}
