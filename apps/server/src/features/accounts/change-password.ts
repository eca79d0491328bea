import { accounts } from '@telemed/contract/accounts'
import { invalid } from '#core/refusal'
import { staged } from '#core/route'
import { endSessions } from '#core/sessions'
import { acceptPassword, checkPassword, ownEmail } from './check-password'
import { voidLinks } from './links'
import { hashNewPassword } from './passwords'

export const changePassword = staged(accounts.changePassword, async (ctx, { currentPassword, password }) => {
  const email = await ownEmail(ctx)
  const passwordHash = await hashNewPassword(password, email)
  const account = await checkPassword(ctx, email, currentPassword)
  if (!account) throw invalid({ currentPassword: { code: 'wrong_password' } })

  await ctx.transaction(async (tx) => {
    await voidLinks(tx, 'reset', tx.me)
    await acceptPassword(tx, account)
    await tx.db.updateTable('accounts').set({ passwordHash }).where('id', '=', tx.me).execute()
    await endSessions(tx, tx.me, { except: tx.session.id })
  })
  return {}
})
