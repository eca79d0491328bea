import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import iconv from 'iconv-lite'
import { expect, test } from 'vitest'
import { EXTRACT_HEADER, extractRow } from '#testing/features/directory'
import { readExtract } from './directory-extract'

const ROWS = [
  extractRow('99900000011', 'LEBŒUF', 'HÉLÈNE'),
  extractRow('99900000029', 'D’ESSAI', 'JEAN-LOIC', '10|Médecin', 'CABINET "LES PINS'),
  extractRow('99900000029', 'D’ESSAI', 'JEAN-LOIC', '10|Médecin', 'CH | ANNEXE'),
  extractRow('000000001', 'ADELI', 'TEST').replace('8', '0'),
  extractRow('99900000037', 'EXEMPLE', 'ANNE', '60|Infirmier'),
]
const ENTRIES = [
  '99900000011|10|Médecin|LEBŒUF|HÉLÈNE',
  '99900000029|10|Médecin|D’ESSAI|JEAN-LOIC',
  '99900000037|60|Infirmier|EXEMPLE|ANNE',
]
const FILE = `${[EXTRACT_HEADER, ...ROWS].join('\n')}\n`

/** After the first, the chunks are so small that they cut characters and line ends. */
async function read(content) {
  const bytes = Buffer.from(content)
  async function* chunks() {
    for (let at = 0, size = 400; at < bytes.length; at += size, size = 7) yield bytes.subarray(at, at + size)
  }
  const tally = { rows: 0, withoutRpps: 0, unreadable: 0, firstUnreadableLine: null }
  const entries = []
  for await (const some of readExtract(chunks(), tally)) entries.push(...some)
  return { entries, ...tally }
}

const eachLine = (change) => FILE.replace(/^.+$/gm, change)

test.for(
  Object.entries({
    'as published': FILE,
    'with a BOM and CRLF': `\ufeff${FILE.replaceAll('\n', '\r\n')}`,
    'with CR alone': FILE.replaceAll('\n', '\r'),
    'in Windows-1252': iconv.encode(FILE, 'windows-1252'),
    'in UTF-16': iconv.encode(FILE, 'utf-16'),
    'with decomposed accents': FILE.normalize('NFD'),
    'with no last line break': FILE.trimEnd(),
    'with empty lines': `\n${FILE.replaceAll('\n', '\n\n')}|||\n`,
    'with no trailing separator': eachLine((line) => line.slice(0, -1)),
    'with 56 columns, the new ones first': eachLine((line) => `a|b|c|d|${line}`),
    'with every cell quoted': eachLine((line) => `"${line.replaceAll('|', '"|"')}"`),
    'with other spellings': FILE.replace("Nom d'exercice", 'NOM_EXERCICE')
      .replace("Prénom d'exercice", ' Prenom d’exercice')
      .replace('Code mode exercice', "Code mode d'exercice"),
  }),
)('the extract reads the same %s', async ([, content]) => {
  expect(await read(content)).toMatchObject({ entries: ENTRIES, rows: 5, withoutRpps: 1, unreadable: 0 })
})

test.for([
  ['', /is empty/],
  [`${EXTRACT_HEADER}\n`, /lists nobody/],
  [FILE.slice(0, -12), /cut short: it ends in the middle of line 6/],
  [FILE.slice(0, -2), /cut short/],
  [gzipSync(FILE), /archive/],
  [FILE.replaceAll('|', ';'), /no columns parted by "\|"/],
  [ROWS.join('\n'), /names no column "Type d'identifiant PP", /],
  [
    FILE.replace('Code mode exercice', 'Code savoir-faire'),
    /names no column "Code mode exercice"\. Give the file/,
  ],
  [FILE.replace('|99900000011|', '|9,99E+10|'), /1 of the file's 5 rows have no readable ID.* line 2\./],
  ['x'.repeat(21_000), /far too long/],
])('a wrong file is refused by its cause (%#)', async ([content, cause]) => {
  await expect(read(content)).rejects.toThrow(cause)
})

test('a rare broken row is left out and counted', async () => {
  const rows = [extractRow('99900000045', 'DU|PONT', 'ANNE'), ...Array(200).fill(ROWS[0])]

  expect(await read([EXTRACT_HEADER, ...rows].join('\r\n'))).toMatchObject({
    entries: [ENTRIES[0]],
    unreadable: 1,
    firstUnreadableLine: 2,
  })
})

if (process.env.TELEMED_SAMPLES) {
  test('the published header is understood', async () => {
    const sample = readFileSync(
      join(process.env.TELEMED_SAMPLES, 'directory/PS_LibreAcces_invented_rows.txt'),
    )

    expect((await read(sample)).entries).toEqual([
      '99900000011|10|Médecin|FICTIF|HELENE',
      "99900000029|10|Médecin|D'ESSAI|JEAN-LOIC",
      '99900000037|60|Infirmier|EXEMPLE|ANNE',
    ])
  })
}
