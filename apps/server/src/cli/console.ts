import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { type Client, createClient } from '@telemed/client/client'
import { SECOND } from '@telemed/domain/time'
import { systemClock } from '#platform/clock'
import { type Config, type Flags, readConfig } from '#platform/config'
import { FolderInUse, isDataFolder } from '#platform/data-folder'
import { writeDurably } from '#platform/disk'
import { createLog } from '#platform/log'
import { StartupError } from '#platform/startup-error'
import { type Server, startServer } from '../server'
import { fail } from './lifecycle'

const PATIENCE_MS = 60 * SECOND

/** What the server leaves for commands at each start. */
interface Access {
  url: string
  /** The origin of its links. */
  origin: string
  /** Only with the embedded database, which admits one process: commands then go through the server's API. */
  consoleToken: string | undefined
}

const accessFile = ({ dataDir }: Config): string => join(dataDir, 'console.json')

const clientOf = ({ url, consoleToken }: Pick<Access, 'url' | 'consoleToken'>): Client =>
  createClient({ baseUrl: url, credentials: () => ({ token: consoleToken }) })

export async function offerConsole({ url, consoleToken, services }: Server): Promise<void> {
  const { config } = services
  const access: Access = {
    url,
    origin: services.origin(),
    consoleToken: config.databaseUrl ? undefined : consoleToken,
  }
  await writeDurably(accessFile(config), JSON.stringify(access))
}

function readAccess(config: Config): Promise<Access | null> {
  return readFile(accessFile(config), 'utf8').then(JSON.parse, () => null)
}

/** Runs an operator's command through the running server or, when there is none to join, a short-lived one. */
export async function asOperator(flags: Flags, work: (client: Client) => Promise<void>): Promise<void> {
  const config = readConfig(flags, process.env)
  if (!isDataFolder(config.dataDir)) {
    throw new StartupError(`There is no Telemed instance in ${config.dataDir}. Name its folder with --data.`)
  }

  for (const giveUpAt = Date.now() + PATIENCE_MS; ; await sleep(250)) {
    const server = await startOwnServer(config).catch((error) => {
      if (error instanceof FolderInUse && Date.now() < giveUpAt) return null
      throw error
    })
    if (server) return work(clientOf(server)).finally(server.close)

    // Whoever holds the folder may be another command, or a server that is still starting.
    const running = await joinRunningServer(config)
    if (running) return work(running)
  }
}

async function startOwnServer(config: Config): Promise<Server> {
  return startServer({
    // Links in the mail that it queues must point to the real server.
    config: {
      ...config,
      host: '127.0.0.1',
      port: 0,
      publicUrl: config.publicUrl ?? (await readAccess(config))?.origin ?? `http://localhost:${config.port}`,
    },
    clock: systemClock,
    log: createLog('error', process.stderr),
    onFatal: fail,
    sweeps: false,
  })
}

async function joinRunningServer(config: Config): Promise<Client | null> {
  const access = await readAccess(config)
  const client = access && clientOf(access)
  return client && (await client.operator.search({ group: 'suspended' })).ok ? client : null
}
