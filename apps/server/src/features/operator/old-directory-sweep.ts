import { after, HOUR, MINUTE } from '@telemed/domain/time'
import type { Services } from '#core/services'
import type { Sweep } from '#core/sweeps'

const BATCH = 2000
/** A stop waits for the run under way, so a run does some of the work and asks for another. */
const BATCHES_A_RUN = 25

/** Removes the directories that were replaced, and imports that were interrupted. */
export const oldDirectorySweep: Sweep = {
  name: 'old-directories',
  everyMs: MINUTE,
  async run(services) {
    const { db, clock } = services
    await db
      .updateTable('directoryImports')
      .set({ state: 'discarded' })
      .where('state', '=', 'loading')
      .where('changedAt', '<', after(clock.now(), -HOUR))
      .execute()
    const discarded = await db
      .selectFrom('directoryImports')
      .select('id')
      .where('state', '=', 'discarded')
      .execute()
    for (const { id } of discarded) {
      if (!(await removeSome(services, id))) return services.nudge(oldDirectorySweep.name)
    }
  },
}

/** Says whether the import is gone. */
async function removeSome({ db }: Services, importId: string): Promise<boolean> {
  let from = ''
  for (let batch = 0; batch < BATCHES_A_RUN; batch++) {
    const last = await db
      .selectFrom('directoryEntries')
      .select('professionalId')
      .where('importId', '=', importId)
      .where('professionalId', '>', from)
      .orderBy('professionalId')
      .offset(BATCH)
      .limit(1)
      .executeTakeFirst()
    const rest = db
      .deleteFrom('directoryEntries')
      .where('importId', '=', importId)
      .where('professionalId', '>', from)
    if (!last) {
      await rest.execute()
      await db.deleteFrom('directoryImports').where('id', '=', importId).execute()
      return true
    }
    await rest.where('professionalId', '<=', last.professionalId).execute()
    from = last.professionalId
  }
  return false
}
