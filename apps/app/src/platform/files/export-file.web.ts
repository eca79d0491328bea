import { MINUTE } from '@telemed/domain/time'
import type { ExportOutcome, OutgoingFile } from './export-file'

export async function exportFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  save(name, new Blob([bytes], { type: mimeType }))
}

/** The browser keeps a large blob on its disk, outside the page's memory. */
export async function exportAnswer(
  { name }: Omit<OutgoingFile, 'bytes'>,
  answer: Response,
): Promise<ExportOutcome> {
  const blob = await answer.blob().catch(() => null)
  if (blob) save(name, blob)
  return blob ? 'done' : 'cut'
}

function save(name: string, blob: Blob): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(blob)
  link.download = name
  link.click()
  // Safari reads the address only after it has asked the person.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE)
}
