import { after, HOUR, MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Sweep } from '#core/sweeps'
import { isClaimed } from '#platform/database/claims'
import { removeFiles } from './storage'

/** Removes the files of deleted documents, and of uploads that a crash cut short. */
export const discardSweep: Sweep = {
  name: 'documents',
  everyMs: MINUTE,
  async run({ db, clock, files }) {
    const longAgo = after(clock.now(), -HOUR)
    const discarded = await db
      .updateTable('documents')
      .set({ state: 'discarded' })
      .where(sql<boolean>`state <> 'stored' and (state = 'discarded' or uploaded_at < ${longAgo})`)
      .returning(['id', 'storagePath', 'uploadedAt'])
      .execute()

    // A backup may still need these files. One that begins after this check sees them as discarded.
    if (discarded.length === 0 || (await isClaimed(db, 'filesInUse'))) return

    for (const { id, storagePath, uploadedAt } of discarded) {
      await removeFiles(files, storagePath)
      // A recent row stays for a later run, since its upload may still be writing.
      if (uploadedAt < longAgo) await db.deleteFrom('documents').where('id', '=', id).execute()
    }
  },
}
