import { acts } from '@telemed/contract/acts'
import { type CommandContext, staged } from '#core/route'
import { violates } from '#platform/database/database'
import { newConsultation } from './consultations/schedule'
import { checkActIsRetry, insertAct, type NewAct } from './insert-act'
import { presentAct } from './present-act'
import { newRequest } from './request-expertise'

/** The answer is read after the commit, where it can share a statement with other people's. */
export const create = staged(acts.create, async (ctx, input) => {
  const decide = (tx: CommandContext): Promise<NewAct> =>
    input.type === 'expertise' ? newRequest(tx, input) : newConsultation(tx, input)
  try {
    await ctx.transaction(async (tx) => insertAct(tx, await decide(tx)))
  } catch (error) {
    if (!violates(error, 'acts_pkey')) throw error
    await ctx.transaction(async (tx) => checkActIsRetry(tx, await decide(tx)))
  }
  return presentAct(ctx, input.id)
})
