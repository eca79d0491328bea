import { extname } from 'node:path'
import { beforeEach } from '@jest/globals'
import type * as DocumentPicker from 'expo-document-picker'
import type * as ImagePicker from 'expo-image-picker'
import { allowed } from '../permissions'
import { codedError, PLATFORM, replacePackage } from '../replace'
import { cacheCopy, inboxCopy } from './expo-file-system'

interface Choice {
  name: string
  bytes: Uint8Array
}

let choices: Choice[] | 'failure' = []
beforeEach(() => willChoose())

/** What the person takes in the next picker that opens. With nothing, they cancel it. */
export function willChoose(...files: Choice[]): void {
  choices = files
}

/** The next picker rejects, as it does for a photo that is only in the cloud and cannot be fetched. */
export function pickerWillFail(): void {
  choices = 'failure'
}

function answer<Asset>(takesSeveral: boolean | undefined, describe: (choice: Choice) => Asset) {
  if (choices === 'failure') {
    willChoose()
    throw new Error('Failed to read picked image')
  }
  const assets = choices.slice(0, takesSeveral ? undefined : 1).map(describe)
  willChoose()
  return assets.length > 0 ? { canceled: false as const, assets } : { canceled: true as const, assets: null }
}

replacePackage<typeof DocumentPicker>('expo-document-picker', () => ({
  getDocumentAsync: async (options) =>
    answer(options?.multiple, ({ name, bytes }) => {
      if (PLATFORM === 'ios') inboxCopy(name, bytes)
      return { name, uri: cacheCopy('DocumentPicker', extname(name), bytes), lastModified: Date.now() }
    }),
}))

/** The fields that the library may leave out are left out. */
function photo({ name, bytes }: Choice, fileName: string | null): ImagePicker.ImagePickerAsset {
  return { uri: cacheCopy('ImagePicker', extname(name), bytes), fileName, assetId: null, width: 0, height: 0 }
}

replacePackage<typeof ImagePicker>('expo-image-picker', () => ({
  ...require('expo-image-picker/src/ImagePicker.types'),
  requestCameraPermissionsAsync: async () => ({
    granted: allowed.camera,
    status: (allowed.camera ? 'granted' : 'denied') as ImagePicker.PermissionStatus,
    canAskAgain: allowed.camera,
    expires: 'never',
  }),
  async launchCameraAsync() {
    if (!allowed.camera) throw codedError('ERR_MISSING_CAMERA_PERMISSION', 'Missing camera permission')
    return answer(false, (choice) => photo(choice, null))
  },
  launchImageLibraryAsync: async (options) =>
    answer(options?.allowsMultipleSelection, (choice) => photo(choice, choice.name)),
}))
