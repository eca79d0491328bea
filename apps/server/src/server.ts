import type { AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@telemed/domain/time'
import { CONSOLE_ID } from '#core/audit'
import type { Feature } from '#core/feature'
import { createApp } from '#core/http/app'
import type { Console } from '#core/http/mount'
import { createMetrics } from '#core/metrics'
import { mailSweep } from '#core/outbox/mail'
import { oldFailuresSweep } from '#core/outbox/sweep'
import { createHub } from '#core/realtime/hub'
import { socketSweep } from '#core/realtime/socket'
import type { Services } from '#core/services'
import { createSweeper } from '#core/sweeps'
import { accountsFeature } from '#features/accounts/feature'
import { actsFeature } from '#features/acts/feature'
import { billingFeature } from '#features/billing/feature'
import { callsFeature } from '#features/calls/feature'
import { chatFeature } from '#features/chat/feature'
import { directoryFeature } from '#features/directory/feature'
import { documentsFeature } from '#features/documents/feature'
import { draftsFeature } from '#features/drafts/feature'
import { expertsFeature } from '#features/experts/feature'
import { exportsFeature } from '#features/exports/feature'
import { homeFeature } from '#features/home/feature'
import { instanceFeature } from '#features/instance/feature'
import { networksFeature } from '#features/networks/feature'
import { operatorFeature } from '#features/operator/feature'
import { patientsFeature } from '#features/patients/feature'
import { pushesFeature } from '#features/pushes/feature'
import type { Clock } from '#platform/clock'
import type { Config } from '#platform/config'
import { prepareDataFolder } from '#platform/data-folder'
import type { Engine } from '#platform/database/database'
import { openEmbedded } from '#platform/database/embedded'
import { migrate } from '#platform/database/migrate'
import { openPostgres } from '#platform/database/postgres'
import { createInspector } from '#platform/files/inspector'
import { openDocumentStore } from '#platform/files/open-store'
import type { Log } from '#platform/log'
import { createMailer } from '#platform/mailer'
import { openMonitor } from '#platform/monitor'
import { newToken } from '#platform/secrets'
import { StartupError } from '#platform/startup-error'

const FEATURES: Feature[] = [
  instanceFeature,
  accountsFeature,
  patientsFeature,
  documentsFeature,
  draftsFeature,
  expertsFeature,
  chatFeature,
  networksFeature,
  actsFeature,
  callsFeature,
  directoryFeature,
  exportsFeature,
  homeFeature,
  billingFeature,
  operatorFeature,
  pushesFeature,
]

/** Requests still unfinished this long after a stop are cut. */
const DRAIN_MS = 10_000
/** Past Node's 511, a returning crowd's connections are dropped and tried again seconds later. The system may cap it. */
const BACKLOG = 16_384

export interface ServerOptions {
  config: Config
  clock: Clock
  log: Log
  /** The database can no longer write, and the process must end. */
  onFatal(error: Error): void
  /** Features beyond the product's own: the demo's controls. */
  extraFeatures?: Feature[]
  /** False for a server that lives for one command, and leaves timed work to the real one. */
  sweeps?: boolean
  /** False for the same server, which no browser visits. */
  webApp?: boolean
  /** Tests pass one that leads to their stand-ins. */
  pushTransport?: Services['pushTransport']
}

export interface Server {
  /** Where it listens on this machine. */
  url: string
  services: Services
  engine: Engine
  consoleToken: string
  /** Runs every sweep now, and waits. */
  sweep(): Promise<void>
  close(): Promise<void>
}

/** Puts the parts together and listens. The command line, the demo and the tests all start here. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const { config, log, onFatal } = options
  await prepareDataFolder(config)
  const engine = config.databaseUrl
    ? await openPostgres(config.databaseUrl, log)
    : await openEmbedded(config.dataDir, onFatal)
  try {
    await migrate(engine.db)
    return await serveFrom(engine, options)
  } catch (error) {
    await engine.close()
    throw error
  }
}

async function serveFrom(engine: Engine, options: ServerOptions): Promise<Server> {
  const { config, clock, log, extraFeatures = [], sweeps = true } = options
  const features = [...FEATURES, ...extraFeatures]
  let port = config.port
  const services: Services = {
    config,
    clock,
    log,
    monitor: await openMonitor(config.monitoring, clock, log),
    db: engine.db,
    files: await openDocumentStore(config, engine.db),
    inspector: createInspector(),
    mailer: createMailer(config, clock, log),
    pushTransport: options.pushTransport ?? fetch,
    hub: await createHub(engine.bus, log),
    metrics: createMetrics(),
    isDraining: false,
    origin: () => config.publicUrl ?? `http://localhost:${port}`,
    nudge: (name) => sweeper.nudge(name),
  }
  const sweeper = createSweeper(services, [
    ...features.flatMap((feature) => feature.sweeps ?? []),
    socketSweep,
    mailSweep,
    oldFailuresSweep,
    ...engine.chores,
  ])

  for (const feature of features) feature.start?.(services)

  const now = clock.now()
  const console: Console = {
    token: newToken(),
    session: {
      id: CONSOLE_ID,
      accountId: CONSOLE_ID,
      standing: 'operator',
      ownDevice: true,
      createdAt: now,
      expiresAt: now,
    },
  }
  const app = await createApp(services, console, features, options)
  await app.listen({ host: config.host, port, backlog: BACKLOG }).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === 'EADDRINUSE' ? 'it is in use. Choose another with --port' : error.code
    throw new StartupError(`Cannot listen on ${config.host} port ${port}: ${cause}.`)
  })
  const address = app.server.address() as AddressInfo
  port = address.port
  if (sweeps) sweeper.start()

  const anyAddress = { '0.0.0.0': '127.0.0.1', '::': '::1' }[address.address] ?? address.address
  return {
    url: `http://${address.family === 'IPv6' ? `[${anyAddress}]` : anyAddress}:${port}`,
    services,
    engine,
    consoleToken: console.token,
    sweep: () => sweeper.run(),
    async close() {
      services.isDraining = true
      if (sweeps && config.drainSeconds > 0) await sleep(config.drainSeconds * SECOND)
      const cut = setTimeout(() => {
        app.server.closeAllConnections()
        for (const socket of app.websocketServer.clients) socket.terminate()
      }, DRAIN_MS)
      // Node closes idle connections once, and would wait for one whose request ends later.
      const tidy = setInterval(() => app.server.closeIdleConnections(), SECOND / 10)
      await app.close()
      clearInterval(tidy)
      clearTimeout(cut)
      await Promise.all([sweeper.stop(), services.inspector.close()])
      await Promise.all([services.hub.close(), services.monitor.close()])
      await engine.close()
    },
  }
}
