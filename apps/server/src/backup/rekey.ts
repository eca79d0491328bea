import { Readable } from 'node:stream'
import { recordConsoleAction } from '#core/audit'
import { claim, isClaimed, someoneLacks } from '#platform/database/claims'
import { readSetting, writeSetting } from '#platform/database/settings'
import { decrypterWith } from '#platform/files/age-streams'
import { formerRecipients } from '#platform/files/document-key'
import { StartupError } from '#platform/startup-error'
import type { Instance } from './instance'
import { takeSnapshot } from './snapshot'
import {
  eachDocument,
  filesOf,
  type Problem,
  type Progress,
  problemOf,
  readWhole,
  type StoredDocument,
} from './stored-files'

/**
 * Moves every file to the newest key. Each is replaced whole or not at all, and the database names the former keys
 * until the end, so that no server starts without them. Running it again skips what has moved.
 */
export async function rekey(
  instance: Instance,
  progress: Progress,
): Promise<{ wasDue: boolean; moved: number; problems: Problem[] }> {
  const { link, keys, raw, files } = instance
  const wasDue = await switchKey(instance)

  const newest = decrypterWith([keys.newest.identity])
  const any = decrypterWith(keys.all.map(({ identity }) => identity))
  async function readUnlessMoved(path: string): Promise<Uint8Array | null> {
    const stored = await readWhole(raw, path)
    return (await newest.decryptHeader(stored).catch(() => null)) ? null : any.decrypt(stored)
  }

  const result = { wasDue, moved: 0, problems: [] as Problem[] }
  async function move(document: StoredDocument): Promise<void> {
    for (const file of filesOf(document)) {
      const bytes = await readUnlessMoved(file.path).catch((error) => {
        const problem = problemOf(file, error)
        if (document.state === 'stored') result.problems.push(problem)
      })
      if (!bytes) continue
      await files.put(file.path, Readable.from([bytes]))
      result.moved++
    }
  }
  // An upload that is under way may have written under the old key, and be acknowledged after this.
  const snapshot = await takeSnapshot(link, [], { unfinishedUploads: true })
  for await (const _ of eachDocument(snapshot, progress, move));

  await recordConsoleAction(link.db, 'rekey_finished')
  await writeSetting(link.db, 'formerDocumentRecipients', '')
  return result
}

/** Returns whether any key is being left. */
async function switchKey({ link: { db }, keys }: Instance): Promise<boolean> {
  // Two moves at once could each end the other's.
  if (await isClaimed(db, 'rekey')) throw new StartupError('Another rekey is running. Wait for it.')
  await claim(db, 'rekey')

  const { recipient } = keys.newest
  const current = String(await readSetting(db, 'documentRecipient'))
  const former = await formerRecipients(db)
  if (keys.all.length === 1) {
    throw new StartupError(
      'There is no new key. Add one after the present one, as "telemed key --add FILE" does, and restart the servers.',
    )
  }
  if (await someoneLacks(db, 'documentKey', recipient)) {
    throw new StartupError(
      'A running server does not hold the new key. Restart every server with both keys first.',
    )
  }
  await recordConsoleAction(db, 'rekey_started')
  const leaving = new Set([...former, current].filter((one) => one !== recipient))
  await writeSetting(db, 'formerDocumentRecipients', [...leaving].join(' '))
  await writeSetting(db, 'documentRecipient', recipient)
  return leaving.size > 0
}
