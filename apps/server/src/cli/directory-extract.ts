/** Reads the national directory's extract, `PS_LibreAcces_Personne_activite_*.txt`. */
import { isUtf8 } from 'node:buffer'
import { DIRECTORY_LINES } from '@telemed/contract/operator'
import { foldedWords } from '@telemed/domain/fold'
import { StartupError } from '#platform/startup-error'

const COLUMNS = {
  idType: "Type d'identifiant PP",
  id: 'Identifiant PP',
  professionCode: 'Code profession',
  professionLabel: 'Libellé profession',
  lastName: "Nom d'exercice",
  firstName: "Prénom d'exercice",
  // Not kept. The archive's other files, of diplomas and skills, lack it, and they leave out many people.
  practice: 'Code mode exercice',
}
const KEPT = ['id', 'professionCode', 'professionLabel', 'lastName', 'firstName'] as const
const RPPS_TYPE = '8'
/** A real line has about 300 characters, and the header 1,500. */
const LONGEST_LINE = 20_000
const MOST_UNREADABLE = 0.01
const EXPECTED = 'Give the file PS_LibreAcces_Personne_activite_….txt as it was published.'

export interface Tally {
  rows: number
  /** Rows of people whose ID is of another kind, such as ADELI. Nobody can register with one. */
  withoutRpps: number
  unreadable: number
  firstUnreadableLine: number | null
}

interface Header {
  at: Record<keyof typeof COLUMNS, number>
  /** With the empty one after a trailing separator. */
  cells: number
}

/**
 * Yields the entries in each chunk of bytes, as lines of a part, and fills in `tally`. It throws at a wrong
 * file, which may show only at its end.
 */
export async function* readExtract(bytes: AsyncIterable<Buffer>, tally: Tally): AsyncGenerator<string[]> {
  let header: Header | undefined
  let lineNumber = 0
  let last = { line: '', number: 0, isEnded: true }
  let previous = ''

  for await (const { lines, isEnded } of linesOf(bytes)) {
    const entries: string[] = []
    for (const line of lines) {
      lineNumber++
      if (!/[^\s|"]/.test(line)) continue
      if (!header) {
        header = readHeader(line)
        continue
      }
      tally.rows++
      last = { line, number: lineNumber, isEnded }
      const entry = readRow(line, header)
      if (entry === 'unreadable') tally.firstUnreadableLine ??= lineNumber
      if (typeof entry === 'string') tally[entry]++
      // The file has a row for each place of work. The database drops the repeats that do not follow each other.
      else if (entry.line !== previous) {
        entries.push(entry.line)
        previous = entry.line
      }
    }
    yield entries
  }

  if (!header) throw new StartupError('The file is empty.')
  if (tally.rows > 0 && last.line.split('|').length < header.cells - Number(last.isEnded)) {
    throw new StartupError(
      `The file is cut short: it ends in the middle of line ${last.number}. Download it again.`,
    )
  }
  if (tally.unreadable > tally.rows * MOST_UNREADABLE) {
    throw new StartupError(
      `${tally.unreadable} of the file's ${tally.rows} rows have no readable ID, name or profession code. The first is on line ${tally.firstUnreadableLine}. ${EXPECTED}`,
    )
  }
  if (!previous) throw new StartupError('The file lists nobody with an RPPS number.')
}

/** Node's readline would hold a file without line breaks whole in memory. */
async function* linesOf(bytes: AsyncIterable<Buffer>): AsyncGenerator<{ lines: string[]; isEnded: boolean }> {
  const { default: iconv } = await import('iconv-lite')
  let decoder: ReturnType<typeof iconv.getDecoder> | undefined
  let rest = ''
  for await (const chunk of bytes) {
    decoder ??= iconv.getDecoder(encodingOf(chunk))
    // A CR at the very end stays in `rest`, since its LF may be in the next chunk.
    const lines = (rest + decoder.write(chunk)).split(/\r?\n|\r(?!$)/)
    rest = lines.pop() as string
    yield { lines, isEnded: true }
    if (rest.length > LONGEST_LINE)
      throw new StartupError(`The file has a line that is far too long. ${EXPECTED}`)
  }
  yield { lines: [rest], isEnded: rest.endsWith('\r') }
}

function encodingOf(start: Buffer): string {
  const mark = start.toString('hex', 0, 2)
  if (mark === '504b' || mark === '1f8b') {
    throw new StartupError(`The file is an archive or a workbook, not text. Unpack it first. ${EXPECTED}`)
  }
  if (mark === 'fffe' || mark === 'feff') return 'utf-16'
  // The chunk may end in the middle of a character.
  return isUtf8(start.subarray(0, start.lastIndexOf('|') + 1)) ? 'utf-8' : 'windows-1252'
}

/** The same for "Nom d'exercice", "Nom exercice" and "NOM_D_EXERCICE". */
function columnKey(name: string): string {
  return foldedWords(name)
    .filter((word) => !['d', 'de', 'du', 'l', 'la'].includes(word))
    .join('')
}

function readHeader(line: string): Header {
  if (!line.includes('|')) {
    throw new StartupError(`The first line of the file has no columns parted by "|". ${EXPECTED}`)
  }
  const keys = line.split('|').map(columnKey)
  const columns = Object.entries(COLUMNS).map(([field, name]) => ({
    field,
    name,
    at: keys.indexOf(columnKey(name)),
  }))
  const missing = columns.filter(({ at }) => at < 0).map(({ name }) => `"${name}"`)
  if (missing.length > 0) {
    throw new StartupError(`The first line of the file names no column ${missing.join(', ')}. ${EXPECTED}`)
  }
  return {
    at: Object.fromEntries(columns.map(({ field, at }) => [field, at])) as Header['at'],
    cells: keys.length,
  }
}

/** The format has no quoting: a quote never hides a separator, and one that is left open means nothing. */
function tidy(cell = ''): string {
  return cell
    .replace(/"/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
}

function readRow(line: string, { at }: Header): { line: string } | 'withoutRpps' | 'unreadable' {
  const cells = line.split('|', Math.max(...Object.values(at)) + 1)
  const idType = tidy(cells[at.idType])
  if (idType !== RPPS_TYPE) return /^\d$/.test(idType) ? 'withoutRpps' : 'unreadable'

  const entry = KEPT.map((field) => tidy(cells[at[field]]))
    .join('|')
    .normalize()
  return DIRECTORY_LINES.test(entry) && !entry.includes('\ufffd') ? { line: entry } : 'unreadable'
}
