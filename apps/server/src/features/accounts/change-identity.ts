import { profile } from '@telemed/contract/profile'
import { changeIdentity as decide } from '@telemed/domain/accounts/professional'
import { command } from '#core/route'
import { presentProfile } from './present'
import { lockProfessional, saveProfessional } from './professionals'

export const changeIdentity = command(profile.changeIdentity, async (tx, identity) => {
  const professional = await lockProfessional(tx, tx.me)
  await saveProfessional(tx, professional, decide(professional, identity))
  return presentProfile(tx.db, tx.me)
})
