import { randomUUID } from 'node:crypto'
import { chat } from '@telemed/contract/chat'
import { seesCase, visibleActs } from '#core/access/acts'
import { checkVerified } from '#core/people'
import { found, invalid, Refused } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import { presentConversation } from './present'

type Subject = { kind: 'direct'; firstId: string; secondId: string } | { kind: 'act'; actId: string }

/** A pair or an act has one conversation, so asking again gives the same one. */
export const createConversation = command(chat.createConversation, async (tx, { professionalId, actId }) => {
  if (professionalId && actId) throw invalid({ actId: { code: 'one_only' } })
  const subject = actId ? await aboutAct(tx, actId) : await withColleague(tx, professionalId)

  const { kind, ...key } = subject
  await tx.db
    .insertInto('conversations')
    .values({ id: randomUUID(), ...subject, lastMessageAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  const { id } = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow()
  return presentConversation(tx, id)
})

async function withColleague(tx: CommandContext, colleagueId: string | null | undefined): Promise<Subject> {
  if (!colleagueId) throw invalid({ professionalId: { code: 'required' } })
  if (colleagueId === tx.me) throw new Refused('request_to_self', 'You cannot write to yourself.')
  await checkVerified(tx.db, [colleagueId])
  const [firstId, secondId] = [tx.me, colleagueId].sort() as [string, string]
  return { kind: 'direct', firstId, secondId }
}

async function aboutAct(tx: CommandContext, actId: string): Promise<Subject> {
  const act = found(
    await visibleActs(tx.db, tx)
      .select(['expertId', 'nurseId'])
      .where('id', '=', actId)
      .where(seesCase(tx))
      .executeTakeFirst(),
  )
  if (!act.expertId && !act.nurseId) throw new Refused('nobody_to_write_to')
  return { kind: 'act', actId }
}
