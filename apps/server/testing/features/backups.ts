import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { generateIdentity, identityToRecipient } from 'age-encryption'
import { expect } from 'vitest'
import { readConfig } from '#platform/config'
import { enterDoor } from '#platform/database/embedded-door'
import { type Link, linkOver, openLink } from '#platform/database/link'
import { openRawStore } from '#platform/files/open-store'
import type { Clinic } from '../clinic'
import { newFolder, type Place } from '../processes/process'

export const configOf = ({ dataDir, databaseUrl }: Place, env = {}) =>
  readConfig({ data: dataDir }, { DATABASE_URL: databaseUrl, ...env })

/** A key for backups, and a folder for them, both away from any data folder. */
export async function safe() {
  const [folder, identity] = await Promise.all([newFolder(), generateIdentity()])
  const keyFile = join(folder, 'backups.key')
  await writeFile(keyFile, identity)
  return {
    folder,
    file: join(folder, 'backup'),
    identity,
    keyFile,
    recipient: await identityToRecipient(identity),
  }
}

/** What a command gets from the clinic's running server. */
export async function linkTo({ server }: Clinic): Promise<Link> {
  const address = await server.engine.admitCommands?.()
  return address ? linkOver(await enterDoor(address)) : openLink(server.services.config, expect.unreachable)
}

/** Flips one bit of a stored file. */
export async function alterFile(config, path: string) {
  const store = await openRawStore(config)
  const bytes = await buffer(await store.get(path))
  bytes[bytes.length - 20] ^= 1
  await store.put(path, Readable.from([bytes]))
}
