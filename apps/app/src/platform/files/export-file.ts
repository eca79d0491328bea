import { MINUTE } from '@telemed/domain/time'
import type { File } from 'expo-file-system'
import Share from 'react-native-share'
import { discard, scratchFile } from './scratch'

export interface OutgoingFile {
  name: string
  mimeType: string
  bytes: Uint8Array<ArrayBuffer>
}

/** `cut` when the answer stopped before its end, `refused` when the device could not take it. */
export type ExportOutcome = 'done' | 'cut' | 'refused'

/** From the gallery or the contacts, a patient's photo would be synced to the owner's other devices. */
const INTO_THE_PHONE = [
  'com.apple.UIKit.activity.SaveToCameraRoll',
  'com.apple.UIKit.activity.AssignToContact',
]

/** Hands a file to the world outside the app: the share sheet on a phone, a download in a browser. */
export async function exportFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  await withScratchFile(name, (file) => {
    file.write(bytes)
    return share(file, mimeType)
  })
}

/** The same for an answer of any size, which goes to the disk as it arrives. A part of one is never handed over. */
export function exportAnswer(
  { name, mimeType }: Omit<OutgoingFile, 'bytes'>,
  answer: Response,
): Promise<ExportOutcome> {
  const reader = answer.body?.getReader()
  return withScratchFile<ExportOutcome>(name, async (file) => {
    for (let append = false; ; append = true) {
      const chunk = await reader?.read().catch(() => null)
      if (!chunk) return 'cut'
      if (chunk.done) break
      file.write(chunk.value, { append })
    }
    await share(file, mimeType)
    return 'done'
  }).catch(() => {
    reader?.cancel().catch(() => {})
    return 'refused'
  })
}

async function share(file: File, type: string): Promise<void> {
  await Share.open({ url: file.uri, type, failOnCancel: false, excludedActivityTypes: INTO_THE_PHONE })
}

async function withScratchFile<Value>(name: string, work: (file: File) => Promise<Value>): Promise<Value> {
  const file = scratchFile(name)
  try {
    return await work(file)
  } finally {
    // Android answers as soon as an app is chosen, before that app has read the file.
    setTimeout(() => discard(file.parentDirectory), MINUTE)
  }
}
