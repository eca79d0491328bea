import { secondFactor } from '@telemed/contract/second-factor'
import { Refused } from '#core/refusal'
import { query, staged } from '#core/route'
import { withOwnPassword } from '../check-password'
import { newRecoveryCodes } from './codes'
import { loadFactor, recordFactorEvent, removeFactor, updateFactor } from './factor'

export const getFactor = query(secondFactor.get, async (ctx) => {
  const factor = await loadFactor(ctx, ctx.me)
  return {
    isRequired: ctx.services.config.requiresSecondFactor,
    setUpAt: factor?.setUpAt ?? null,
    recoveryCodesLeft: factor?.recoveryHashes.length ?? 0,
  }
})

export const renewCodes = staged(secondFactor.renewCodes, (ctx, { password }) =>
  withOwnPassword(ctx, password, async (tx) => {
    if (!(await loadFactor(tx, tx.me))) throw new Refused('no_second_factor')
    const { recoveryCodes, recoveryHashes } = newRecoveryCodes()
    await updateFactor(tx, tx.me, { recoveryHashes })
    await recordFactorEvent(tx, tx.me, 'recovery_codes_renewed')
    return { recoveryCodes }
  }),
)

export const disableFactor = staged(secondFactor.disable, async (ctx, { password }) => {
  if (ctx.services.config.requiresSecondFactor)
    throw new Refused('not_allowed', 'This server requires a second factor.')
  await withOwnPassword(ctx, password, async (tx) => {
    if (await removeFactor(tx, tx.me)) await recordFactorEvent(tx, tx.me, 'second_factor_disabled')
  })
  return {}
})
