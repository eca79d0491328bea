import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { FastifyInstance } from 'fastify'
import type { Config } from '#platform/config'
import { builtFile } from '#platform/installation'
import { Refused } from '../refusal'
import { pageHeaders } from './headers'

/** Files whose names carry their hash. */
const IMMUTABLE = /^\/assets\//
/** Patients also type it, from a printed sheet. */
const GUEST_PAGE = /^\/join\/?(\?|$)/i

export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  // A scope of its own, so that no answer of the API takes its headers.
  await app.register((scope) => serveFiles(scope, config))
}

async function serveFiles(scope: FastifyInstance, config: Config): Promise<void> {
  const root = builtFile('web')
  const isBuilt = existsSync(root)
  if (isBuilt) {
    const pages = ['index.html', 'guest.html'].map((name) => readFile(join(root, name), 'utf8'))
    const headers = pageHeaders(config, await Promise.all(pages))
    scope.addHook('onSend', async (request, reply) => {
      if (reply.statusCode >= 400) return
      reply.headers(headers)
      reply.header('cache-control', IMMUTABLE.test(request.url) ? 'max-age=31536000, immutable' : 'no-cache')
    })
    await scope.register((await import('@fastify/static')).default, {
      root,
      preCompressed: true,
      // A catch-all route would answer for API addresses that are merely malformed.
      wildcard: false,
      cacheControl: false,
    })
  }

  // Every page of the app has its own address, and the app routes it.
  scope.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)\//.test(request.url)
    if (!isBuilt || !isPage) throw new Refused('not_found')
    return reply.sendFile(GUEST_PAGE.test(request.url) ? 'guest.html' : 'index.html')
  })
}
