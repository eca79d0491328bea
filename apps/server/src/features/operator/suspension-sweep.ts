import { SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Sweep } from '#core/sweeps'
import { transact } from '#core/transaction'
import { lockProfessional } from '#features/accounts/professionals'
import { releaseActsOf, waitsFor } from '#features/acts/release-acts'

/**
 * A command that was admitted just before a suspension can commit just after it, and leave an act waiting for
 * someone who is gone. This catches every such command, where a lock would have to be taken by each.
 */
export const suspensionSweep: Sweep = {
  name: 'suspensions',
  everyMs: 5 * SECOND,
  async run(services) {
    const roles = Object.values(waitsFor(sql.ref('professionals.id'), { now: services.clock.now() }))
    const awaited = await services.db
      .selectFrom('professionals')
      .select('id')
      .where(sql<boolean>`status = 'suspended'`)
      .where((eb) => eb.or(roles.map((role) => sql<boolean>`(select true from acts where ${role} limit 1)`)))
      .execute()
    for (const { id } of awaited) {
      await transact(services, { me: null }, async (tx) => {
        if ((await lockProfessional(tx, id)).status === 'suspended') await releaseActsOf(tx, id)
      })
    }
  },
}
