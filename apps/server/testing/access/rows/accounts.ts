import { PASSWORD, registration } from '../../clinic'
import { ANYONE, PROFESSIONALS, type Rows, SIGNED_IN } from '../answers'
import { link } from '../scene'

export const rows: Rows = {
  'instance.get': [ANYONE],

  'sessions.create': [ANYONE, ({ requester }) => ({ email: requester.email, password: PASSWORD })],
  'sessions.current': [SIGNED_IN],
  'sessions.keepAlive': [SIGNED_IN],
  'sessions.end': [SIGNED_IN],

  'accounts.register': [ANYONE, () => registration()],
  'accounts.confirmEmail': [ANYONE, (scene) => link(scene, 'confirm')],
  'accounts.resendConfirmation': [PROFESSIONALS],
  'accounts.requestReset': [ANYONE, ({ requester }) => ({ email: requester.email })],
  'accounts.finishReset': [
    ANYONE,
    async (scene) => ({ ...(await link(scene, 'reset')), password: PASSWORD }),
  ],
  'accounts.changePassword': [SIGNED_IN, () => ({ currentPassword: PASSWORD, password: `new-${PASSWORD}` })],
  'accounts.setLanguage': [SIGNED_IN, () => ({ language: 'fr' })],

  'profile.update': [PROFESSIONALS, () => ({ competences: ['cardiology'] })],
  'profile.changeIdentity': [PROFESSIONALS, () => registration()],
}
