import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import { discard, discardInbox } from './scratch'

export type Source = 'camera' | 'gallery' | 'files'

/** A file on this device that the person chose. Its name and size are not taken from the picker on trust. */
export interface LocalFile {
  /** Empty when it has none. */
  name: string
  /** Rejects when the file cannot be read, as with a folder. */
  inspect(headBytes: number): Promise<{ head: Uint8Array; sizeBytes: number }>
  /** What this platform's XMLHttpRequest sends as the file. */
  body: XMLHttpRequestBodyInit
  /** Deletes the picker's copy. */
  release(): void
}

export const SOURCES: Source[] = ['camera', 'gallery', 'files']

/** Empty when the person changed their mind. */
export async function pickFiles(source: Source): Promise<LocalFile[] | 'denied'> {
  if (source === 'files') {
    const { assets } = await getDocumentAsync({ multiple: true }).finally(discardInbox)
    return (assets ?? []).map(({ uri, name }) => localFile(uri, name))
  }
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied'

  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ quality: 0.9 })
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Together these hand over the original, not a copy compressed again.
        quality: 1,
        preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      }))
  return (assets ?? []).map(({ uri, fileName }) => localFile(uri, source === 'camera' ? null : fileName))
}

/** One list of patients. Any type is offered, since Android's providers disagree on that of a CSV. */
export async function pickList(): Promise<LocalFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? []
  return asset ? localFile(asset.uri, asset.name) : null
}

function localFile(uri: string, name: string | null | undefined): LocalFile {
  const file = new File(uri)
  return {
    name: name ?? '',
    async inspect(headBytes) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        return { head: handle.readBytes(Math.min(headBytes, file.size)), sizeBytes: file.size }
      } finally {
        handle.close()
      }
    },
    // React Native streams the file that such an object names.
    body: { uri } as unknown as Blob,
    release() {
      if (uri.startsWith(Paths.cache.uri)) discard(file)
    },
  }
}
