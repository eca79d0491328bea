import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import {
  type Cell,
  MAX_LIST_COLUMNS,
  MAX_LIST_ROWS,
  MAX_TITLE_ROWS,
  MAX_UNZIPPED_BYTES,
  type Sheet,
} from '@telemed/domain/patients/import/sheet'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { fileTypeFromBuffer } from 'file-type'
import { chardet } from 'jschardet'
import Papa from 'papaparse'
import readWorkbook from 'read-excel-file/universal'
import { Refused } from '#core/refusal'
import { sheetArea } from './sheet-area'

/** What spreadsheets save. Offered any more, a detector takes a short French list for something else. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252']
/** The stream that holds a workbook under a password. */
const ENCRYPTED = Buffer.from('EncryptedPackage', 'utf16le')
const WORKBOOK = 'xl/workbook.xml'
const DATE_1904 = /date1904=["'](1|true)["']/
/** Excel pads a CSV with empty rows as far as its cells were formatted, and a sheet ends here. */
const MAX_LINES = 2 ** 20 + 1
const MAX_CELLS = (MAX_LIST_ROWS + MAX_TITLE_ROWS) * MAX_LIST_COLUMNS

export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) throw new Refused('file_empty')
  const type = await fileTypeFromBuffer(bytes).catch(damaged)
  if (type?.ext === 'cfb') throw new Refused(bytes.includes(ENCRYPTED) ? 'list_locked' : 'list_is_xls')
  if (type?.ext === 'ods') throw new Refused('list_is_ods')
  if (type?.ext === 'pdf') throw new Refused('list_is_pdf')

  const isZip = type && ['xlsx', 'xlsm', 'zip'].includes(type.ext)
  const sheets = isZip ? await readXlsx(bytes).catch(damaged) : [readCsv(bytes)]
  for (const { rows } of sheets) {
    const filled = rows.filter((cells) => cells.some(Boolean))
    const isTooWide = filled.some((cells) => cells.slice(MAX_LIST_COLUMNS).some(Boolean))
    if (isTooWide || filled.length > MAX_LIST_ROWS + MAX_TITLE_ROWS) throw new Refused('list_too_long')
    for (const cells of rows) cells.length = Math.min(cells.length, MAX_LIST_COLUMNS)
  }
  return sheets
}

function damaged(error: unknown): never {
  throw error instanceof Refused ? error : new Refused('file_damaged')
}

/** Refuses a workbook that would outgrow its limits when read. Gives its settings. */
function inspectWorkbook(bytes: Buffer): string {
  // No entry is given more room than it declares, here or by the reader.
  let declared = 0
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      declared += originalSize
      if (declared > MAX_UNZIPPED_BYTES) throw new Refused('list_too_long')
      return name.endsWith('.xml')
    },
  })
  if (!parts[WORKBOOK]) throw new Refused('list_type')
  const cells = Object.values(parts).reduce((sum, part) => sum + sheetArea(strFromU8(part)), 0)
  if (cells > MAX_CELLS) throw new Refused('list_too_long')
  return strFromU8(parts[WORKBOOK])
}

async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const settings = inspectWorkbook(bytes)
  // LibreOffice marks the 1904 system with "true". The reader knows "1" alone, and would be four years out.
  const countsFrom1904 = DATE_1904.test(settings)
  const zip = countsFrom1904
    ? zipSync(
        { ...unzipSync(bytes), [WORKBOOK]: strToU8(settings.replace(DATE_1904, 'date1904="1"')) },
        { level: 0 },
      )
    : bytes
  const sheets = await readWorkbook(new Uint8Array(zip).buffer)
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as Cell[][], countsFrom1904 }))
}

function readCsv(bytes: Buffer): Sheet {
  // The only accent of a long list may be in its last row.
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length })
  if (!encoding) throw new Refused('list_type')
  // The detector writes utf-16le as utf-16-le.
  const text = legacyHookDecode(bytes, encoding.replace('16-', '16')).replace(/\r\n?/g, '\n')
  // Some programs give the name .xls to a web page or to XML.
  if (/^\s*<[!?a-z]/i.test(text)) throw new Refused('list_type')

  // Empty rows would spoil the guess of the separator, but they count in the numbering of rows.
  const { delimiter } = Papa.parse(text.trimStart(), { preview: 1, skipEmptyLines: 'greedy' }).meta
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_LINES,
    fastMode: false,
  })
  if (meta.truncated) throw new Refused('list_too_long')
  return { name: '', rows: data, ...(errors[0] && { brokenRow: (errors[0].row ?? 0) + 1 }) }
}
