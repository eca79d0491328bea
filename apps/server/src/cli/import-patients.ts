import { randomUUID } from 'node:crypto'
import { readFile, stat } from 'node:fs/promises'
import type { Client } from '@telemed/client/client'
import { watchImport } from '@telemed/client/import-progress'
import { must } from '@telemed/client/result'
import { ERRORS } from '@telemed/contract/errors'
import type { ImportView } from '@telemed/contract/patient-imports'
import { MAX_DOCUMENT_BYTES } from '@telemed/domain/documents/file-rules'
import {
  CORRECTIONS,
  DATE_ORDERS,
  type DateBasis,
  type DateOrder,
  LIST_FIELDS,
} from '@telemed/domain/patients/import/terms'
import { Command, InvalidArgumentError, Option } from 'commander'
import type { Flags } from '#platform/config'
import { StartupError } from '#platform/startup-error'
import { asOperator } from './console'
import { dataOption } from './data-option'
import { findProfessional } from './professionals'

interface Options extends Flags {
  owner: string
  dryRun?: boolean
  dateOrder?: DateOrder
  columns?: string
  sheet?: string
  unknownSex?: 'other'
}

/** 1 is for a command that could not run. */
const SOME_LEFT_OUT = 2
const PATIENTS_SHOWN = 10

export function importPatientsCommand(): Command {
  return new Command('import-patients')
    .description("add a CSV or xlsx list to a professional's patients, whether or not the server runs")
    .argument('<file>', 'the list')
    .requiredOption('--owner <email>', 'the professional whose patients they are')
    .option('--dry-run', 'show what would be done, and add nobody')
    .addOption(new Option('--date-order <order>', 'day first or month first').choices(DATE_ORDERS))
    .option('--columns <list>', 'correct the mapping, as in lastName:B,phone:-', corrections)
    .option('--sheet <number>', 'the sheet to read, from 1')
    .addOption(new Option('--unknown-sex <sex>', 'import a row without a sex as this').choices(['other']))
    .addOption(dataOption())
    .addHelpText(
      'after',
      '\nExit status: 0 when nobody is left out, 2 when somebody is, 1 when it could not run.',
    )
    .action(async (path: string, options: Options) => {
      if ((await stat(path)).size > MAX_DOCUMENT_BYTES) throw new StartupError(ERRORS.file_too_large[1])
      const file = await readFile(path)
      await asOperator(options, (client) => run(client, file, options))
    })
}

function corrections(typed: string): string {
  if (CORRECTIONS.test(typed)) return typed
  throw new InvalidArgumentError(
    `Write field:letter, parted by commas. The fields are ${LIST_FIELDS.join(', ')}.`,
  )
}

async function run(client: Client, file: BodyInit, options: Options): Promise<void> {
  const { id: ownerId, status, email } = await findProfessional(client, options.owner)
  if (status !== 'verified') throw new StartupError(`The account of ${email} is ${status}, not verified.`)

  const { dateOrder, columns, sheet, unknownSex } = options
  const ids = { ownerId, importId: randomUUID() }
  const dryRun = options.dryRun ? 'true' : 'false'
  console.error('Reading the list…')
  const stop = watchImport(client.patientImports.progress, ids, ({ done, total }) =>
    console.error(`Saved ${done} of ${total}`),
  )
  const input = { ...ids, dryRun, dateOrder, columns, sheet, unknownSex } as const
  const result = await must(client.patientImports.run(input, file).finally(stop))

  // A cell could otherwise send commands to the terminal.
  console.log(
    describe(result)
      .map((line) => line.replace(/\p{Cc}/gu, ' '))
      .join('\n'),
  )
  const isWhole =
    result.counts.leftOut === 0 && !result.problems.some(({ outcome }) => outcome === 'question')
  if (!isWhole) process.exitCode = SOME_LEFT_OUT
}

const BASES: Record<DateBasis, string> = {
  plain: 'none can be read in two ways',
  chosen: 'as asked',
  dates: 'as the dates themselves show',
  header: 'as the heading says',
  french: 'since the headings are French',
  unknown: 'nothing shows whether the day or the month comes first',
  mixed: 'the file points both to day first and to month first',
}

function describe({
  dryRun,
  sheets,
  sheet,
  columns,
  dates,
  patients,
  problems,
  counts,
}: ImportView): string[] {
  const order = dates.order ? `${dates.order === 'dmy' ? 'day' : 'month'} first, ` : ''
  const example = dates.example ? ` (${dates.example.written} is ${dates.example.read})` : ''
  const shown = patients.slice(0, PATIENTS_SHOWN)
  return [
    ...(sheets.length > 1 ? [`Sheet ${sheet} of ${sheets.length}: ${sheets[sheet - 1] ?? ''}`] : []),
    'Columns:',
    ...columns.map(
      ({ column, header, sample, field }) =>
        `  ${column.padEnd(3)}${(header || sample).padEnd(28)} ${field ?? '(not read)'}`,
    ),
    `Dates: ${order}${BASES[dates.basis]}${example}`,
    ...(shown.length > 0 ? ['', 'New patients:'] : []),
    ...shown.map(
      ({ row, lastName, firstName, birthDate, sex }) =>
        `  Row ${row}: ${lastName}, ${firstName}, ${birthDate}, ${sex}`,
    ),
    ...(counts.added > shown.length ? [`  and ${counts.added - shown.length} more`] : []),
    '',
    // The sentences name a parameter of the API, which is an option here.
    ...problems.map(({ message }) =>
      message.replace(
        /\((columns|sheet|dateOrder|unknownSex)\)(?=.$)/,
        (_, name: string) => `(--${name.replace(/[A-Z]/, '-$&').toLowerCase()})`,
      ),
    ),
    `Rows: ${counts.rows}. ${dryRun ? 'Would be added' : 'Added'}: ${counts.added}. Duplicates: ${counts.duplicates}. Left out: ${counts.leftOut}.`,
    ...(dryRun ? ['This was a dry run: nothing was saved.'] : []),
  ]
}
