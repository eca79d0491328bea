import type { Feature } from '#core/feature'
import { activitySweep } from './activity-sweep'
import { changeIdentity } from './change-identity'
import { changePassword } from './change-password'
import { confirmEmail, resendConfirmation } from './confirm-email'
import { currentSession } from './current-session'
import { endDevice, endOtherDevices, listDevices } from './devices'
import { forgetSweep } from './forget-sweep'
import { keepAlive } from './keep-alive'
import { register } from './register'
import { finishReset, requestReset } from './reset-password'
import { disableFactor, getFactor, renewCodes } from './second-factor/manage'
import { resetFactor } from './second-factor/reset'
import { beginSetup, confirmSetup } from './second-factor/set-up'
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
    listDevices,
    endDevice,
    endOtherDevices,
    getFactor,
    beginSetup,
    confirmSetup,
    renewCodes,
    disableFactor,
    resetFactor,
    requestReset,
    finishReset,
    changePassword,
    setLanguage,
    updateProfile,
    changeIdentity,
  ],
  sweeps: [activitySweep, forgetSweep],
}
