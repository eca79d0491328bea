import { beforeEach } from '@jest/globals'
import type * as Library from 'expo-local-authentication'
import { PLATFORM, replaceFile } from '../replace'
import { setAppState } from './react-native'

const atFirst = () => ({
  hasPasscode: true,
  /** What happens at the system's prompt. */
  answer: 'success' as 'success' | Library.LocalAuthenticationError,
  prompts: [] as string[],
})

export const owner = atFirst()
beforeEach(() => void Object.assign(owner, atFirst()))

type Native = Pick<typeof Library, 'getEnrolledLevelAsync' | 'authenticateAsync'>

replaceFile<{ default: Native }>('expo-local-authentication', 'build/ExpoLocalAuthentication', () => ({
  default: {
    getEnrolledLevelAsync: async () => (owner.hasPasscode ? 3 : 0),
    async authenticateAsync(options) {
      if (!owner.hasPasscode)
        return { success: false, error: PLATFORM === 'ios' ? 'passcode_not_set' : 'not_enrolled' }
      owner.prompts.push(options?.promptMessage ?? '')
      // The prompt takes the front, and its answer comes before the app has it back.
      setAppState(PLATFORM === 'ios' ? 'inactive' : 'background')
      await new Promise((resolve) => setTimeout(resolve))
      setTimeout(() => setAppState('active'))
      return owner.answer === 'success' ? { success: true } : { success: false, error: owner.answer }
    },
  },
}))
