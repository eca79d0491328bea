import { isUtf8 } from 'node:buffer'
import fastifyCookie from '@fastify/cookie'
import fastifyWebsocket from '@fastify/websocket'
import { api } from '@telemed/contract/api'
import { HEADERS } from '@telemed/contract/endpoint'
import { openApiDocument } from '@telemed/contract/openapi'
import { MAX_FRAME_BYTES, SOCKET_PATH } from '@telemed/contract/socket'
import { MINUTE } from '@telemed/domain/time'
import { type FastifyError, type FastifyInstance, fastify } from 'fastify'
import { VERSION } from '#platform/installation'
import type { Feature } from '../feature'
import { handshakeTurn } from '../realtime/catch-up'
import { serveSocket } from '../realtime/socket'
import { socketRoutes } from '../realtime/socket-calls'
import { Refused } from '../refusal'
import type { Services } from '../services'
import { admit } from '../sessions'
import { serveAppLinks } from './app-links'
import { checkOrigin, sessionOf } from './caller'
import { answerError } from './errors'
import { commonHeaders } from './headers'
import { type Console, mountRoute } from './mount'
import { serveProbes } from './probes'
import { serveWebApp } from './web-app'

const noCompiler = () => (): never => {
  throw new Error('Routes take no JSON schema.')
}

export async function createApp(
  services: Services,
  console: Console,
  features: Feature[],
  { webApp = true }: { webApp?: boolean } = {},
): Promise<FastifyInstance> {
  const { config, clock } = services
  const app = fastify({
    trustProxy: (_address, hop) => hop < config.proxies,
    // Long enough for 20 MB on a poor mobile link.
    requestTimeout: 15 * MINUTE,
    exposeHeadRoutes: false,
    // The contract validates. Left to itself, Fastify would load its own compilers at each start.
    schemaController: { compilersFactory: { buildValidator: noCompiler, buildSerializer: noCompiler } },
    // What still arrives on an open connection during a stop is answered, and the connection then closed.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => answerError(services, error, request, reply),
  })
  app.decorateRequest('session', null).decorateRequest('guest', null).decorateRequest('admittedAt', '')
  app.setErrorHandler<FastifyError>((error, request, reply) => answerError(services, error, request, reply))
  await app.register(fastifyCookie, { hook: false })
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  })
  const headers = commonHeaders(config)
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(headers).header(HEADERS.time, clock.now())
    checkOrigin(config, request)
  })
  parseBodies(app)
  serveProbes(app, services)

  const routes = features.flatMap((feature) => feature.routes)
  for (const [path, serve] of features.flatMap(({ sockets = {} }) => Object.entries(sockets))) {
    app.get(path, { websocket: true }, (socket) => serve(services, socket))
  }
  await app.register(async (uploads) => {
    // Their routes read their own bodies.
    uploads.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null))
    for (const route of routes) mountRoute(route.endpoint.upload ? uploads : app, services, console, route)
  })

  app.get('/api/openapi.json', async () => openApiDocument(api, VERSION))
  const calls = socketRoutes(routes)
  app.get<{ Querystring: { account?: string } }>(
    SOCKET_PATH,
    {
      websocket: true,
      async onRequest(request) {
        const endTurn = await handshakeTurn(services)
        const session = await sessionOf(services, request, request.query.account).finally(endTurn)
        request.session = admit(session, 'signedIn')
        if (request.session.standing === 'suspended') throw new Refused('suspended')
      },
    },
    (socket, { session, raw }) =>
      serveSocket(services, calls, socket, raw.socket, admit(session, 'signedIn')),
  )
  serveAppLinks(app, config.phoneApps)
  if (webApp) await serveWebApp(app, config)
  return app
}

function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    // Decoded anyway, a name sent in Latin-1 would lose its accents without a word.
    if (!isUtf8(body)) done(new Refused('invalid', 'The body is not UTF-8.'))
    // A step with no fields may come with no body.
    else parseJson(request, body.toString() || '{}', done)
  })
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body.length > 0 ? body : undefined),
  )
}
