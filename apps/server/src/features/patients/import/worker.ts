import { randomUUID } from 'node:crypto'
import type { ErrorCode } from '@telemed/contract/errors'
import type { ImportView } from '@telemed/contract/patient-imports'
import { type Choices, type ListReading, readList } from '@telemed/domain/patients/import/read-list'
import { identityOf, type Known, Register } from '@telemed/domain/patients/import/register'
import { OUTCOMES } from '@telemed/domain/patients/import/terms'
import type { Instant } from '@telemed/domain/time'
import { move, transferableSymbol, valueSymbol } from 'piscina'
import { Refused } from '#core/refusal'
import { sha256 } from '#platform/secrets'
import { patientColumns } from '../columns'
import { patientChecker } from './check-patient'
import { explain } from './explain'
import { type Pieces, toPieces } from './pieces'
import { readSheets } from './read-sheets'

export interface ImportTask {
  bytes: Uint8Array
  choices: Choices
  /** Lists of `Known`. */
  existing: string[]
  limit: number
  dryRun: boolean
  now: Instant
}

export type ImportPlan =
  | { refusal: ErrorCode }
  /** In a dry run the patients are as they are answered, and otherwise as they are stored. */
  | { summary: Omit<ImportView, 'dryRun' | 'patients' | 'problems'>; patients: Pieces; problems: Pieces }

/** The pieces are handed over, not copied. */
export default async function plan(task: ImportTask): Promise<unknown> {
  const made = await makePlan(task)
  const buffers = 'refusal' in made ? [] : [...made.patients, ...made.problems].map(({ buffer }) => buffer)
  return move({ [transferableSymbol]: buffers, [valueSymbol]: made } as never)
}

async function makePlan(task: ImportTask): Promise<ImportPlan> {
  const { limit, dryRun, now } = task
  const reading = await read(task)
  if (reading instanceof Refused) return { refusal: reading.body.code }

  const { patients, problems, ...summary } = reading
  const listed = OUTCOMES.flatMap((outcome) =>
    problems.filter((one) => one.outcome === outcome).slice(0, limit),
  )
  return {
    summary,
    problems: toPieces(
      listed.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
      explain,
    ),
    patients: dryRun
      ? toPieces(patients.slice(0, limit), (patient) => ({ id: null, ...patient }))
      : toPieces(patients, (patient) => ({
          id: randomUUID(),
          row: patient.row,
          ...patientColumns(patient, now),
          importKey: sha256(identityOf(patient)),
        })),
  }
}

/** Apart, so that the sheets and the register are let go before the pieces are made. */
async function read({ bytes, choices, existing, now }: ImportTask): Promise<ListReading | Refused> {
  const sheets = await readSheets(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)).catch(
    (error) => {
      if (error instanceof Refused) return error
      throw error
    },
  )
  if (sheets instanceof Refused) return sheets

  const register = new Register(sha256)
  for (const page of existing) for (const known of JSON.parse(page) as Known[]) register.add(known)
  return readList(sheets, choices, { check: patientChecker(), register, now })
}
