import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { type Client, createClient } from '@telemed/client/client'
import { SECOND } from '@telemed/domain/time'
import { systemClock } from '#platform/clock'
import { type Config, type Flags, readConfig } from '#platform/config'
import {
  checkIsFree,
  checkIsOwner,
  FolderInUse,
  isDataFolder,
  prepareDataFolder,
} from '#platform/data-folder'
import { type DoorAddress, enterDoor } from '#platform/database/embedded-door'
import { type Link, linkOver, openLink } from '#platform/database/link'
import { writeDurably } from '#platform/disk'
import { createLog } from '#platform/log'
import { StartupError } from '#platform/startup-error'
import { type Instance, openInstance } from '../backup/instance'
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
  /** Only with the embedded database too, for the commands that read all of it. */
  door: DoorAddress | undefined
}

const accessFile = ({ dataDir }: Config): string => join(dataDir, 'console.json')

const clientOf = ({ url, consoleToken }: Pick<Access, 'url' | 'consoleToken'>): Client =>
  createClient({ baseUrl: url, credentials: () => ({ token: consoleToken }) })

export async function offerConsole({ url, consoleToken, services, engine }: Server): Promise<void> {
  const { config } = services
  const access: Access = {
    url,
    origin: services.origin(),
    consoleToken: config.databaseUrl ? undefined : consoleToken,
    door: await engine.admitCommands?.(),
  }
  await writeDurably(accessFile(config), JSON.stringify(access))
}

function readAccess(config: Config): Promise<Access | null> {
  return readFile(accessFile(config), 'utf8').then(JSON.parse, () => null)
}

/** Runs an operator's command through the running server or, when there is none to join, a short-lived one. */
export async function asOperator(flags: Flags, work: (client: Client) => Promise<void>): Promise<void> {
  const config = await readInstanceConfig(flags)
  const { client, close } = await openOrJoin(
    async () => {
      if (!config.databaseUrl) {
        // Another user, such as root, may go through a running server, but must not open its database.
        checkIsFree(config.dataDir)
        checkIsOwner(config.dataDir)
      }
      const server = await startOwnServer(config)
      return { client: clientOf(server), close: server.close }
    },
    async () => {
      const client = await joinRunningServer(config)
      return client && { client, close: async () => {} }
    },
  )
  return work(client).finally(close)
}

/** Runs a command that works on the database and the store themselves, whether or not a server runs. */
export async function withInstance<Value>(
  flags: Flags,
  work: (instance: Instance) => Promise<Value>,
): Promise<Value> {
  const config = await readInstanceConfig(flags)
  if (!config.databaseUrl || !config.s3) checkIsOwner(config.dataDir)
  return withLink(config, async (link) => work(await openInstance(config, link)))
}

export async function withLink<Value>(config: Config, work: (link: Link) => Promise<Value>): Promise<Value> {
  const link = await openOrJoin(
    () => openLink(config, fail),
    async () => {
      const address = (await readAccess(config))?.door
      const door = address && (await enterDoor(address))
      return door ? linkOver(door) : null
    },
  )
  return work(link).finally(link.close)
}

async function readInstanceConfig(flags: Flags): Promise<Config> {
  const config = readConfig(flags, process.env)
  // Before any wait for the folder's lock, which a running demo would never give up.
  if (isDataFolder(config.dataDir)) await prepareDataFolder(config)
  // With PostgreSQL, S3 and a key in the settings, nothing of the instance is in a folder.
  if (isDataFolder(config.dataDir) || (config.databaseUrl && config.s3 && config.documentKeys)) return config
  throw new StartupError(`There is no Telemed instance in ${config.dataDir}. Name its folder with --data.`)
}

async function openOrJoin<Way>(open: () => Promise<Way>, join: () => Promise<Way | null>): Promise<Way> {
  for (const giveUpAt = Date.now() + PATIENCE_MS; ; await sleep(250)) {
    const own = await open().catch((error) => {
      if (error instanceof FolderInUse && Date.now() < giveUpAt) return null
      throw error
    })
    // Whoever holds the folder may be another command, or a server that is still starting.
    const way = own ?? (await join())
    if (way) return way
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
    webApp: false,
  })
}

async function joinRunningServer(config: Config): Promise<Client | null> {
  const access = await readAccess(config)
  const client = access && clientOf(access)
  return client && (await client.operator.search({ group: 'suspended' })).ok ? client : null
}
