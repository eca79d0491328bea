import { accounts } from '@telemed/contract/accounts'
import { command } from '#core/route'

export const setLanguage = command(accounts.setLanguage, async (tx, { language }) => {
  await tx.db.updateTable('accounts').set({ language }).where('id', '=', tx.me).execute()
  return {}
})
