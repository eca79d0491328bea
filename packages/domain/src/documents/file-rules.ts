export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024
export const MAX_DOCUMENTS_PER_ACT = 10

export const MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const
export type MimeType = (typeof MIME_TYPES)[number]

export const EXTENSIONS: Record<MimeType, [string, ...string[]]> = {
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/heic': ['heic', 'heif'],
  'application/pdf': ['pdf'],
}

/** How much of a file `judgeFile` needs. */
export const HEAD_BYTES = 1024

export type FileVerdict =
  { ok: true; mimeType: MimeType } | { ok: false; code: 'file_empty' | 'file_too_large' | 'file_type' }

/** Judges a file by its size and first bytes. Its name and declared type count for nothing. */
export function judgeFile(head: Uint8Array, sizeBytes: number): FileVerdict {
  if (sizeBytes === 0) return { ok: false, code: 'file_empty' }
  if (sizeBytes > MAX_DOCUMENT_BYTES) return { ok: false, code: 'file_too_large' }

  const mimeType = typeOf(String.fromCharCode(...head.subarray(0, HEAD_BYTES)))
  return mimeType ? { ok: true, mimeType } : { ok: false, code: 'file_type' }
}

function typeOf(head: string): MimeType | null {
  if (head.startsWith('\xff\xd8\xff')) return 'image/jpeg'
  if (head.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png'
  // Some programs write a byte-order mark or blank lines first.
  if (/^(\xef\xbb\xbf)?\s*%PDF-/.test(head)) return 'application/pdf'
  // The general brands mif1 and msf1 also cover AVIF, so an HEVC brand must be among those listed.
  const brands = head.slice(8, head.charCodeAt(3))
  return head.startsWith('ftyp', 4) && /^(.{4})*?(heic|heix|hevc|hevx)/s.test(brands) ? 'image/heic' : null
}

/** The name under which a document leaves the app: its own, ending as its content requires. */
export function exportName(name: string, mimeType: MimeType): string {
  const endings = EXTENSIONS[mimeType]
  return endings.some((ending) => name.toLowerCase().endsWith(`.${ending}`)) ? name : `${name}.${endings[0]}`
}
