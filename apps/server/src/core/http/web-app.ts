import { existsSync } from 'node:fs'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { builtFile } from '#platform/installation'
import { Refused } from '../refusal'

/** Files whose names carry their hash. */
const IMMUTABLE = /[/\\](_expo|assets)[/\\]/
/** Patients also type it, from a printed sheet. */
const GUEST_PAGE = /^\/join\/?(\?|$)/i

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const root = builtFile('web')
  const isBuilt = existsSync(root)
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      // A catch-all route would answer for API addresses that are merely malformed.
      wildcard: false,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          IMMUTABLE.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    })
  }

  // Every page of the app has its own address, and the app routes it.
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)\//.test(request.url)
    if (!isBuilt || !isPage) throw new Refused('not_found')
    return reply.sendFile(GUEST_PAGE.test(request.url) ? 'guest.html' : 'index.html')
  })
}
