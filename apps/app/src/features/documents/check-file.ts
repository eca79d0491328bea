import type { FailureCode } from '@telemed/client/result'
import { EXTENSIONS, HEAD_BYTES, judgeFile, type MimeType } from '@telemed/domain/documents/file-rules'
import { serverNow } from '@/data/clock'
import { newId } from '@/platform/device'
import type { LocalFile } from '@/platform/files/picker'
import { localDate } from '@/ui/format'

/** A file that may be uploaded, with the id that it keeps through every retry. */
export interface CheckedFile {
  ok: true
  id: string
  name: string
  mimeType: MimeType
  sizeBytes: number
  file: LocalFile
}

export interface RefusedFile {
  ok: false
  id: string
  name: string
  code: FailureCode
}

/** Judges a file by its content, before any request. */
export async function checkFile(file: LocalFile): Promise<CheckedFile | RefusedFile> {
  const id = newId()
  const givenName = file.name.normalize().trim()
  const madeUpName = `${localDate(serverNow())}-${id.slice(0, 4)}`
  const refuse = (code: FailureCode): RefusedFile => {
    file.release()
    return { ok: false, id, name: givenName || madeUpName, code }
  }

  const content = await file.inspect(HEAD_BYTES).catch(() => null)
  if (!content) return refuse('file_damaged')
  const verdict = judgeFile(content.head, content.sizeBytes)
  if (!verdict.ok) return refuse(verdict.code)

  const name = givenName || `${madeUpName}.${EXTENSIONS[verdict.mimeType][0]}`
  return { ...verdict, id, name, sizeBytes: content.sizeBytes, file }
}
