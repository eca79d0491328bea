import { deadlineReminders, REMINDER_LEAD_MS } from '@telemed/domain/acts/deadline-reminder'
import { after, MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import { awaitsAnswer, candidateIds } from '#core/access/acts'
import { announceAct } from '../apply-decision'
import { actSweep } from './act-sweep'

export const deadlineSweep = actSweep({
  name: 'deadlines',
  everyMs: MINUTE,
  find: (acts, now) =>
    acts
      .where(awaitsAnswer({ now }))
      .where('dueAt', '<=', after(now, REMINDER_LEAD_MS.routine))
      .where(
        sql<boolean>`not reminded and (urgency = 'routine' or due_at <= ${after(now, REMINDER_LEAD_MS.urgent)})`,
      ),
  async settle(tx, act) {
    await tx.db.updateTable('acts').set({ reminded: true }).where('id', '=', act.id).execute()
    await announceAct(tx, act, deadlineReminders(act, act.expertId ? [] : await candidateIds(tx.db, act.id)))
  },
})
