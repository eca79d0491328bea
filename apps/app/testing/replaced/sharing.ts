import { beforeEach } from '@jest/globals'
import type * as Clipboard from 'expo-clipboard'
import type * as Print from 'expo-print'
import type Share from 'react-native-share'
import { codedError, PLATFORM, replaceNativeModule, replacePackage } from '../replace'
import { readFile } from './expo-file-system'

const atFirst = () => ({
  /** Whether the person closes the share and print sheets unused. */
  isDeclined: false,
  files: [] as { uri: string; type: string | undefined; bytes: Uint8Array }[],
  texts: [] as string[],
  printed: [] as string[],
  clipboard: '',
})

/** What left the app through the system. */
export const sharing = atFirst()
beforeEach(() => void Object.assign(sharing, atFirst()))

replacePackage<{ default: Pick<typeof Share, 'open'> }>('react-native-share', () => ({
  default: {
    async open({ url = '', type, failOnCancel = true }) {
      const bytes = readFile(url)
      if (!bytes) throw new Error(`No file at ${url}`)
      if (sharing.isDeclined && failOnCancel) throw new Error('User did not share')
      if (sharing.isDeclined) return { success: false, dismissedAction: true, message: '' }
      sharing.files.push({ uri: url, type, bytes })
      return { success: true, message: '' }
    },
  },
}))

// React Native's own Share runs on these two.
replaceNativeModule('ShareModule', () => ({
  async share({ message }: { message: string }) {
    if (!sharing.isDeclined) sharing.texts.push(message)
    return { action: 'sharedAction' }
  },
}))
replaceNativeModule('ActionSheetManager', () => ({
  showShareActionSheetWithOptions(
    { message }: { message: string },
    _onError: unknown,
    onDone: (isShared: boolean) => void,
  ) {
    if (!sharing.isDeclined) sharing.texts.push(message)
    onDone(!sharing.isDeclined)
  },
}))

replacePackage<typeof Print>('expo-print', () => ({
  async printAsync({ html = '' }) {
    // Android answers as soon as its sheet is open.
    if (sharing.isDeclined && PLATFORM === 'ios')
      throw codedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete')
    if (!sharing.isDeclined) sharing.printed.push(html)
  },
}))

replacePackage<typeof Clipboard>('expo-clipboard', () => ({
  async setStringAsync(text) {
    sharing.clipboard = text
    return true
  },
}))
