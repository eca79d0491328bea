import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@telemed/domain/time'
import type { FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import { isSameSecret } from '#platform/secrets'
import { Refused } from '../refusal'
import type { Services } from '../services'
import { bearerToken } from './caller'

const PATIENCE_MS = 2 * SECOND

/** What an orchestrator, a load balancer and Prometheus ask. */
export function serveProbes(app: FastifyInstance, services: Services): void {
  const { config, db, log, metrics } = services

  app.get('/healthz', { exposeHeadRoute: true }, async () => ({ ok: true }))

  // The store and the mail server are left out: they fail for all servers at once, and most work goes on without.
  app.get('/readyz', { exposeHeadRoute: true }, async (_request, reply) => {
    const reached = sql`select 1`.execute(db).then(
      () => true,
      () => false,
    )
    const answers = await Promise.race([reached, sleep(PATIENCE_MS, false, { ref: false })])
    const because = services.isDraining ? 'draining' : !answers && 'database'
    return because ? reply.status(503).send({ ok: false, because }) : { ok: true }
  })

  app.get('/metrics', async (request, reply) => {
    const { metricsToken, publicUrl } = config
    const mayRead = metricsToken ? isSameSecret(bearerToken(request) ?? '', metricsToken) : !publicUrl
    if (!mayRead) throw new Refused('not_found')
    return reply.type(metrics.contentType).send(await metrics.read(services))
  })

  // The route's pattern, never its address, which holds ids.
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    const route = routeOptions.url?.match(/^\/(api\/.*|healthz|readyz|metrics)$/)?.[0] ?? 'other'
    metrics.requests.observe({ method, route, status }, elapsedTime / SECOND)
    log.debug({ method, route, status, ms: Math.round(elapsedTime) }, 'Answered a request')
    done()
  })
}
