import { Command } from 'commander'
import { sql } from 'kysely'
import { issueSetupLink } from '#features/operator/set-up-operator'
import { systemClock } from '#platform/clock'
import { type Flags, readConfig } from '#platform/config'
import type { Database } from '#platform/database/database'
import { idleSettings } from '#platform/idle-settings'
import { createLog } from '#platform/log'
import { mailFolder } from '#platform/mailer'
import { keepHeapSmall } from '#platform/memory'
import { startServer } from '../server'
import { offerConsole } from './console'
import { dataOption } from './data-option'
import { endOnCrash, failWhileServing, stopOnSignals } from './lifecycle'

const FIRST_CONNECTIONS = 8

export function serveCommand(): Command {
  return new Command('serve')
    .description('run the API, the sockets and the web app')
    .addOption(dataOption())
    .option('--port <n>', 'the port (default: 4400)')
    .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
    .action(serve)
}

async function serve(flags: Flags): Promise<void> {
  keepHeapSmall()
  const config = readConfig(flags, process.env, { serving: true })
  console.log(
    `Opening ${config.databaseUrl ? 'PostgreSQL' : 'the embedded database'}, with data in ${config.dataDir}`,
  )
  const server = await startServer({
    config,
    clock: systemClock,
    log: createLog(config.logLevel),
    onFatal: failWhileServing,
  })
  endOnCrash(server)
  stopOnSignals(server)
  await offerConsole(server)
  const setupLink = await issueSetupLink(server.services)

  const lines = [
    ...idleSettings(process.env),
    !config.smtpUrl && `SMTP_URL is not set, so mail is written to ${mailFolder(config.dataDir)}`,
    !config.turn && 'TURN_URLS is not set, so calls only work inside one network',
    `Telemed is running at ${server.services.origin()}`,
    setupLink &&
      `Create the operator's account with this link, which works once, for 24 hours:\n  ${setupLink}`,
  ]
  console.log(lines.filter(Boolean).join('\n'))
  await openConnections(server.services.db)
}

/** Otherwise a request waits for a new one whenever more run together than ever before. */
async function openConnections(db: Database): Promise<void> {
  await Promise.allSettled(Array.from({ length: FIRST_CONNECTIONS }, () => sql`select 1`.execute(db)))
}
