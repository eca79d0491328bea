import { inherit } from '@telemed/domain/networks/network'
import { MINUTE } from '@telemed/domain/time'
import { activeMemberIds } from '#core/access/networks'
import type { Sweep } from '#core/sweeps'
import { type Tx, transact } from '#core/transaction'
import type { Database } from '#platform/database/database'
import { announceNetwork, applyChange, lockChannel } from './apply-change'
import { selectNetworks } from './present'

/** Only its owner manages a network, so one whose owner is suspended passes to a member as soon as one can take it. */
export const successionSweep: Sweep = {
  name: 'succession',
  everyMs: MINUTE,
  async run(services) {
    for (const { id } of await unmanaged(services.db).execute())
      await transact(services, { me: null }, (tx) => passOn(tx, id))
  },
}

function unmanaged(db: Database) {
  return db
    .selectFrom('networks')
    .innerJoin('professionals', 'professionals.id', 'networks.ownerId')
    .select('networks.id')
    .where('status', '=', 'suspended')
}

async function passOn(tx: Tx, networkId: string): Promise<void> {
  await lockChannel(tx, networkId)
  const [heirId] = await activeMemberIds(tx.db, networkId)
  if (!heirId || !(await unmanaged(tx.db).where('networks.id', '=', networkId).executeTakeFirst())) return

  const network = await selectNetworks({ ...tx, me: heirId })
    .where('id', '=', networkId)
    .executeTakeFirstOrThrow()
  announceNetwork(tx, await applyChange(tx, network, heirId, inherit(network, heirId)))
}
