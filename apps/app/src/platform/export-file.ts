import { MINUTE } from '@telemed/domain/time'
import Share from 'react-native-share'
import { discard, scratchFile } from './scratch'

export interface OutgoingFile {
  name: string
  mimeType: string
  bytes: Uint8Array<ArrayBuffer>
}

/** Hands a file to the world outside the app: the share sheet on a phone, a download in a browser. */
export async function exportFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const file = scratchFile(name)
  try {
    file.write(bytes)
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false })
  } finally {
    // Android answers as soon as an app is chosen, before that app has read the file.
    setTimeout(() => discard(file.parentDirectory), MINUTE)
  }
}
