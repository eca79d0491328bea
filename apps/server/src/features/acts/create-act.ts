import { acts } from '@telemed/contract/acts'
import { staged } from '#core/route'
import { schedule } from './consultations/schedule'
import { presentAct } from './present-act'
import { request } from './request-expertise'

/** The answer is read after the commit, where it can share a statement with other people's. */
export const create = staged(acts.create, async (ctx, input) => {
  await ctx.transaction((tx) => (input.type === 'expertise' ? request(tx, input) : schedule(tx, input)))
  return presentAct(ctx, input.id)
})
