import { type ExpertView, experts } from '@telemed/contract/experts'
import { earliestToday } from '@telemed/domain/acts/follow-up'
import type { Updateable } from 'kysely'
import { invalid } from '#core/refusal'
import { type CommandContext, command, query } from '#core/route'
import type { Tables } from '#platform/database/tables'
import { presentExpert } from './present'

async function change(tx: CommandContext, changes: Updateable<Tables['professionals']>): Promise<ExpertView> {
  await tx.db.updateTable('professionals').set(changes).where('id', '=', tx.me).execute()
  return presentExpert(tx)
}

export const ownCard = query(experts.own, presentExpert)

export const setGuidance = command(experts.setGuidance, (tx, { requestGuidance }) =>
  change(tx, { requestGuidance: requestGuidance ?? '' }),
)

export const setAbsence = command(experts.setAbsence, (tx, { from, until }) => {
  if (until < from) throw invalid({ until: { code: 'before_start' } })
  if (until < earliestToday(tx.now)) throw invalid({ until: { code: 'has_passed' } })
  return change(tx, { absentFrom: from, absentUntil: until })
})

export const clearAbsence = command(experts.clearAbsence, (tx) =>
  change(tx, { absentFrom: null, absentUntil: null }),
)
