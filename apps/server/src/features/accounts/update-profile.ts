import { profile } from '@telemed/contract/profile'
import { command } from '#core/route'
import { presentProfile } from './present'
import { announceAccount } from './professionals'

export const updateProfile = command(profile.update, async (tx, changes) => {
  if (Object.keys(changes).length > 0) {
    await tx.db.updateTable('professionals').set(changes).where('id', '=', tx.me).execute()
    announceAccount(tx, tx.me)
  }
  return presentProfile(tx.db, tx.me)
})
