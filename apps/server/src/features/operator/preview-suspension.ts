import { operator } from '@telemed/contract/operator'
import { type RawBuilder, sql } from 'kysely'
import { found } from '#core/refusal'
import { query } from '#core/route'
import { waitsFor } from '#features/acts/release-acts'

const countActs = (condition: RawBuilder<boolean>): RawBuilder<number> =>
  sql`(select count(*) from acts where ${condition})`

export const previewSuspension = query(operator.previewSuspension, async (ctx, { accountId }) => {
  const { asExpert, asRequester, asNurse } = waitsFor(accountId, ctx)
  const effects = await ctx.db
    .selectFrom('professionals')
    .select([
      countActs(asExpert).as('requestsDeclined'),
      countActs(asRequester).as('consultationsCancelled'),
      countActs(asNurse).as('assistsWithdrawn'),
      sql<number>`(select count(*) from networks where owner_id = ${accountId})`.as('networksPassedOn'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirst()
  return found(effects)
})
