import { MINUTE } from '@telemed/domain/time'
import type { OutgoingFile } from './export-file'

export async function exportFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = name
  link.click()
  // Safari reads the address only after it has asked the person.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE)
}
