import { networks } from '@telemed/contract/networks'
import { foldedWords } from '@telemed/domain/fold'
import { sql } from 'kysely'
import { adviceLines, belongsTo } from '#core/access/networks'
import { recordAudit } from '#core/audit'
import { pageByName } from '#core/paging'
import { Refused } from '#core/refusal'
import { command, query } from '#core/route'
import { keyPatterns } from '#platform/database/sql'
import { announceNetwork, lockNetwork } from './apply-change'
import { presentNetwork } from './present'

export const setIntake = command(networks.setIntake, async (tx, { networkId, ...asked }) => {
  const network = await lockNetwork(tx, networkId)
  if (network.ownerId !== tx.me) throw new Refused('not_your_role')

  const { isAdviceLine = network.isAdviceLine, requestGuidance = network.requestGuidance } = asked
  await tx.db
    .updateTable('networks')
    .set({ isAdviceLine, requestGuidance: requestGuidance ?? '' })
    .where('id', '=', networkId)
    .execute()
  if (isAdviceLine !== network.isAdviceLine) {
    await recordAudit(tx, [{ action: isAdviceLine ? 'advice_line_opened' : 'advice_line_closed', networkId }])
  }
  announceNetwork(tx, network)
  return presentNetwork(tx, networkId)
})

/** The description stays out, since it was written for members. */
export const searchAdviceLines = query(networks.adviceLines, async (ctx, { q, after }) => {
  const words = foldedWords(q ?? '')
  if (q && words.length === 0) return { items: [], next: null }

  const lines = adviceLines(ctx.db)
    .select(['id', 'name', 'requestGuidance'])
    .where((eb) => eb.not(belongsTo(ctx, sql.ref('networks.id'))))
    .where(sql<boolean>`exists (select from network_members where network_id = networks.id)`)
    .where(sql<boolean>`' ' || sort_key like all(${keyPatterns(words)})`)
  return pageByName(lines, after)
})
