import { notifyOthers, statusAt } from '@telemed/domain/acts/act'
import { SECOND } from '@telemed/domain/time'
import type { Sweep } from '#core/sweeps'
import { type Tx, transact } from '#core/transaction'
import { announceAct } from '../apply-decision'
import { mailPatient } from './patient-mail'

const BATCH = 50

export const reminderSweep: Sweep = {
  name: 'reminders',
  everyMs: 15 * SECOND,
  async run(services) {
    while ((await transact(services, { me: null }, remindSome)) === BATCH);
  },
}

async function remindSome(tx: Tx): Promise<number> {
  const due = await tx.db
    .selectFrom('acts')
    .innerJoin('invitations', 'invitations.actId', 'acts.id')
    .selectAll()
    .where('remindAt', '<=', tx.now)
    .limit(BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute()
  for (const row of due) {
    await tx.db.updateTable('invitations').set({ remindAt: null }).where('actId', '=', row.id).execute()
    if (statusAt(row, tx.now) !== 'scheduled') continue
    await announceAct(tx, row, notifyOthers(row, null, 'consultation_reminder'))
    await mailPatient(tx, row, row, 'reminder')
  }
  return due.length
}
