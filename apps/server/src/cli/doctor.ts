import { Command } from 'commander'
import { type Config, type Flags, readConfig } from '#platform/config'
import { idleSettings } from '#platform/idle-settings'
import { StartupError } from '#platform/startup-error'
import { dataOption } from './data-option'
import { checkDatabase } from './doctor/database'
import { attempt, type Finding, failed, lineOf, noted, passed } from './doctor/finding'
import { checkMail } from './doctor/mail'
import { checkRelays } from './doctor/relay'
import { checkKey, checkStore } from './doctor/store'

export function doctorCommand(): Command {
  return new Command('doctor')
    .description('check the settings, database, store, mail server and relay')
    .addOption(dataOption())
    .option('--mail-to <address>', 'also send a test mail to this address')
    .action(doctor)
}

async function doctor({ mailTo, ...flags }: Flags & { mailTo?: string }): Promise<void> {
  const { config, findings } = checkSettings(flags)
  const checks = [
    Promise.resolve([...findings, ...idleSettings(process.env).map((text) => noted('settings', text))]),
  ]
  if (config) {
    checks.push(
      checkDatabase(config, (link) => attempt('key', () => checkKey(config, link))),
      attempt('store', () => checkStore(config)),
      attempt('mail', () => checkMail(config, mailTo)),
      checkRelays(config),
    )
  }

  let failures = 0
  for (const check of checks) {
    for (const finding of await check) {
      console.log(lineOf(finding))
      if (finding.verdict === 'FAIL') failures++
    }
  }
  // A check that was given up may still hold a socket.
  process.exit(failures > 0 ? 1 : 0)
}

/** What only a deployment lacks does not keep the other checks from running. */
function checkSettings(flags: Flags): { config: Config | null; findings: Finding[] } {
  let config: Config | null = null
  try {
    config = readConfig(flags, process.env)
  } catch {
    // The stricter reading below reports these faults too.
  }
  try {
    const { publicUrl } = readConfig(flags, process.env, { serving: true })
    return { config, findings: [passed('settings', `Valid, for ${publicUrl ?? 'this machine alone'}.`)] }
  } catch (error) {
    if (!(error instanceof StartupError)) throw error
    return { config, findings: error.message.split('\n').map((fault) => failed('settings', fault)) }
  }
}
