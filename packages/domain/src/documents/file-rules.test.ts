import fc from 'fast-check'
import { expect, test } from 'vitest'
import { exportName, judgeFile, MIME_TYPES } from './file-rules'

const judge = (head, size = 1000) => {
  const verdict = judgeFile(Buffer.from(head, 'latin1'), size)
  return verdict.mimeType ?? verdict.code
}

test.for([
  ['a JPEG', 'image/jpeg', '\xff\xd8\xff\xe1'],
  ['a PNG', 'image/png', '\x89PNG\r\n\x1a\n'],
  ['a PDF', 'application/pdf', '%PDF-1.7'],
  ['a PDF after a byte-order mark', 'application/pdf', '\xef\xbb\xbf\r\n%PDF-1.4'],
  ['a HEIC', 'image/heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['a HEIC under the general brand', 'image/heic', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic'],
  ['an AVIF', 'file_type', '\0\0\0\x18ftypavif\0\0\0\0mif1miafheic'],
  ['a video', 'file_type', '\0\0\0\x14ftypqt  \0\0\0\0qt  '],
  ['a ZIP that holds a PDF', 'file_type', 'PK\x03\x04a.pdf%PDF-1.4'],
  ['an SVG', 'file_type', '<svg>'],
])('%s is judged %s', ([, expected, head]) => {
  expect(judge(head)).toBe(expected)
})

test('a file has 1 to 20,971,520 bytes', () => {
  expect([0, 20_971_520, 20_971_521].map((size) => judge('%PDF-', size))).toEqual([
    'file_empty',
    'application/pdf',
    'file_too_large',
  ])
})

test('a name for export starts as it was, ends as its type requires, and is then left alone', () => {
  const names = fc
    .tuple(fc.string(), fc.constantFrom('', '.exe', '.JPG', '.pdf', '.heif'))
    .map((parts) => parts.join(''))
  const endings = {
    'image/jpeg': /\.jpe?g$/i,
    'image/png': /\.png$/i,
    'image/heic': /\.hei[cf]$/i,
    'application/pdf': /\.pdf$/i,
  }
  fc.assert(
    fc.property(names, fc.constantFrom(...MIME_TYPES), (name, mimeType) => {
      const exported = exportName(name, mimeType)
      expect(exported.startsWith(name)).toBe(true)
      expect(exported).toMatch(endings[mimeType])
      expect(exportName(exported, mimeType)).toBe(exported)
    }),
    { seed: 1 },
  )
})
