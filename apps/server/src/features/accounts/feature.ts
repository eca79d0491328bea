import type { Feature } from '#core/feature'
import { changeIdentity } from './change-identity'
import { changePassword } from './change-password'
import { confirmEmail, resendConfirmation } from './confirm-email'
import { currentSession } from './current-session'
import { forgetSweep } from './forget-sweep'
import { keepAlive } from './keep-alive'
import { register } from './register'
import { finishReset, requestReset } from './reset-password'
import { setLanguage } from './set-language'
import { signIn } from './sign-in'
import { signOut } from './sign-out'
import { updateProfile } from './update-profile'

export const accountsFeature: Feature = {
  routes: [
    register,
    confirmEmail,
    resendConfirmation,
    signIn,
    currentSession,
    keepAlive,
    signOut,
    requestReset,
    finishReset,
    changePassword,
    setLanguage,
    updateProfile,
    changeIdentity,
  ],
  sweeps: [forgetSweep],
}
