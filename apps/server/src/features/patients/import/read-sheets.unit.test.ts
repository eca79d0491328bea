import { strToU8, unzipSync, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { savedList } from '#testing/lists'
import { readSheets } from './read-sheets'

const rowsOf = async (bytes) =>
  (await readSheets(Buffer.from(bytes)))[0].rows.filter((row) => row.some(Boolean))
const refusal = (bytes) =>
  readSheets(Buffer.from(bytes)).then(
    () => 'read',
    ({ body }) => body.code,
  )

const WINDOWS = { '’': '\x92', œ: '\x9c' }
const ENCODERS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16 without a mark': (text) => Buffer.from(text, 'utf16le'),
  'big-endian UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'Windows-1252': (text) =>
    Buffer.from(
      text.replace(/[’œ]/g, (letter) => WINDOWS[letter]),
      'latin1',
    ),
}

test.for(Object.keys(ENCODERS))('a list of one row in %s keeps its only accent', async (encoding) => {
  for (const name of ['Zoé', 'Noël', 'Cœur', 'D’Angelo', 'ÉLODIE', 'Anaïs', 'François', 'João']) {
    for (const separator of [';', ',', '\t']) {
      const rows = [
        ['NOM', 'PRENOM', 'DDN'],
        ['Martin', name, '12/03/1952'],
      ]
      expect(await rowsOf(ENCODERS[encoding](rows.map((row) => row.join(separator)).join('\r\n')))).toEqual(
        rows,
      )
    }
  }
})

test.for(['UTF-8', 'Windows-1252'])(
  'the only accent of a long list in %s may come last',
  async (encoding) => {
    const text = `${'Martin;Louis;12/03/1952\n'.repeat(20_000)}Roux;Zoé;12/03/1952\n`
    expect((await rowsOf(ENCODERS[encoding](text))).at(-1)[1]).toBe('Zoé')
  },
)

test.for([
  'sep=;\nNom;Date;Sexe\nRoux, Léa;1/2/1990;F\n',
  '\n\nListe des patients\nCabinet des Lilas, Nantes\n\nNom;Date;Sexe\nRoux, Léa;1/2/1990;F\nA;1;F\nTotal : 2\n',
  'Titre\rNom\tDate\tSexe\r\nRoux, Léa\t1/2/1990\tF\n',
  'Nom,Date,Sexe\n"Roux, Léa",1/2/1990,F',
])('the separator of %j is found', async (text) => {
  expect(await rowsOf(text)).toContainEqual(['Roux, Léa', '1/2/1990', 'F'])
})

test('a quotation mark that swallows rows is reported with its row', async () => {
  expect(await readSheets(Buffer.from('a;b;c\n1;2;3\n"x;1;2\ny;1;2\n'))).toMatchObject([{ brokenRow: 3 }])
})

test('a file that is no list, or too large a one, is refused by its cause', async () => {
  const workbook = savedList('list.xlsx')
  const swollen = Buffer.from(
    zipSync({ ...unzipSync(workbook), 'last.xml': [new Uint8Array(2 ** 18), { level: 0 }] }),
  )
  // In the zip's directory, the last entry becomes a deflated one of 200 MB.
  swollen.writeUInt16LE(8, swollen.lastIndexOf('PK\x01\x02') + 10)
  swollen.writeUInt32LE(2 ** 18 * 800, swollen.lastIndexOf('PK\x01\x02') + 24)
  function withRow(row) {
    const [parts, path] = [unzipSync(workbook), 'xl/worksheets/sheet1.xml']
    const sheet = Buffer.from(parts[path]).toString().replace('</sheetData>', `${row}</sheetData>`)
    return zipSync({ ...parts, [path]: strToU8(sheet) })
  }
  const cases = [
    [withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'), 'list_too_long'],
    [withRow('<row r="1048576"><c r="XFD999"><v>1</v></c></row>'), 'list_too_long'],
    [withRow('<row r="4000000000"/>'), 'list_too_long'],
    [withRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>'), 'read'],
    [savedList('list.xls'), 'list_is_xls'],
    [savedList('list.ods'), 'list_is_ods'],
    [savedList('locked.xlsx'), 'list_locked'],
    ['%PDF-1.7\n', 'list_is_pdf'],
    ['<html><table><tr><td>Nom', 'list_type'],
    [zipSync({ 'list.csv': strToU8('a;b') }), 'list_type'],
    [Buffer.from('ffd8ffe000104a46494600', 'hex'), 'list_type'],
    ['', 'file_empty'],
    [workbook.subarray(0, 4000), 'file_damaged'],
    [swollen, 'list_too_long'],
    ['a;b\n'.repeat(101_000), 'list_too_long'],
    ['a;'.repeat(300), 'list_too_long'],
    [`a;b;c${';'.repeat(300)}\n${';;\n'.repeat(101_000)}`, 'read'],
  ]
  for (const [bytes, code] of cases) expect(await refusal(bytes)).toBe(code)
})
