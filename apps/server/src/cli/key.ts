import { existsSync } from 'node:fs'
import { appendFile } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import { generateIdentity, identityToRecipient } from 'age-encryption'
import { Command } from 'commander'
import { syncToDisk, writeDurably } from '#platform/disk'
import { readKeyFile } from '#platform/files/key-settings'
import { StartupError } from '#platform/startup-error'

export function keyCommand(): Command {
  return new Command('key')
    .description('make a key for documents or backups, and print its public half')
    .argument('<file>', 'where to keep it')
    .option('--add', 'add it to the keys in this file, as telemed rekey needs')
    .action((file: string, { add }: { add?: true }) => makeKey(resolve(file), add))
}

async function makeKey(file: string, add = false): Promise<void> {
  const identity = await generateIdentity()
  const recipient = await identityToRecipient(identity)
  const lines = `# public key: ${recipient}\n${identity}\n`
  if (add) {
    // Only a file of keys is added to. Appending keeps its owner, and cannot lose the keys that it holds.
    readKeyFile(file)
    await appendFile(file, `\n${lines}`)
    await Promise.all([file, dirname(file)].map(syncToDisk))
  } else {
    if (existsSync(file)) throw new StartupError(`${file} exists. To put a second key in it, use --add.`)
    await writeDurably(file, lines)
  }
  console.error(`The key is in ${file}. Keep a copy of that file somewhere safe. Its public half is:`)
  console.log(recipient)
}
