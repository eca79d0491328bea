import { Decrypter, Encrypter } from 'age-encryption'
import { decrypterWith, encrypterTo } from '#platform/files/age-streams'
import { keyringOf } from '#platform/files/document-key'
import { readKeyFile } from '#platform/files/key-settings'
import { StartupError } from '#platform/startup-error'

const SHORTEST_PASSPHRASE = 12

function readPassphrase(): string | undefined {
  return process.env.TELEMED_BACKUP_PASSPHRASE?.trim()
}

/** There is no default, since a backup under a secret that is kept with the data would be lost with the data. */
export function backupEncrypter(recipients: string[] = []): Encrypter {
  if (recipients.length > 0) {
    try {
      return encrypterTo(recipients.map((one) => one.trim()))
    } catch {
      throw new StartupError('--to takes the public half of a key, which starts with age1.')
    }
  }
  const passphrase = readPassphrase()
  if (!passphrase) {
    throw new StartupError(
      'A backup is encrypted with a secret that you keep elsewhere. Set TELEMED_BACKUP_PASSPHRASE, or give --to the public half that "telemed key FILE" prints.',
    )
  }
  if (passphrase.length < SHORTEST_PASSPHRASE) {
    throw new StartupError(`TELEMED_BACKUP_PASSPHRASE must have at least ${SHORTEST_PASSPHRASE} characters.`)
  }
  const encrypter = new Encrypter()
  encrypter.setPassphrase(passphrase)
  return encrypter
}

export async function backupDecrypter(keyFile: string | undefined): Promise<Decrypter> {
  if (keyFile)
    return decrypterWith((await keyringOf(readKeyFile(keyFile))).all.map(({ identity }) => identity))
  const passphrase = readPassphrase()
  if (!passphrase) {
    throw new StartupError('Set TELEMED_BACKUP_PASSPHRASE, or name the key of the backup with --key FILE.')
  }
  const decrypter = new Decrypter()
  decrypter.addPassphrase(passphrase)
  return decrypter
}
