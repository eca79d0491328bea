import { randomUUID } from 'node:crypto'
import type { ErrorCode } from '@telemed/contract/errors'
import type { ImportView } from '@telemed/contract/patient-imports'
import { patientInput } from '@telemed/contract/patients'
import { validate } from '@telemed/contract/validate'
import { type Choices, readList } from '@telemed/domain/patients/import/read-list'
import { identityOf, type Known, Register } from '@telemed/domain/patients/import/register'
import { OUTCOMES } from '@telemed/domain/patients/import/terms'
import type { Instant } from '@telemed/domain/time'
import { Refused } from '#core/refusal'
import { sha256 } from '#platform/secrets'
import { patientColumns } from '../columns'
import { explain } from './explain'
import { readSheets } from './read-sheets'

/** A batch is a transaction, during which the embedded database serves nobody else. */
const BATCH_ROWS = 250

/** Long lists cross between threads as pieces of JSON, which the main thread reads one at a time. */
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
  /** `batches` are lists of patients: in a dry run as they are answered, and otherwise as they are stored. */
  | { preview: Omit<ImportView, 'dryRun' | 'patients'>; batches: string[] }

export default async function plan({
  bytes,
  choices,
  existing,
  limit,
  dryRun,
  now,
}: ImportTask): Promise<ImportPlan> {
  const sheets = await readSheets(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)).catch(
    (error) => {
      if (error instanceof Refused) return error
      throw error
    },
  )
  if (sheets instanceof Refused) return { refusal: sheets.body.code }

  const register = new Register(sha256)
  for (const page of existing) for (const known of JSON.parse(page) as Known[]) register.add(known)
  const { patients, problems, ...rest } = readList(sheets, choices, {
    check: (typed) => validate(patientInput, typed),
    register,
    now,
  })

  const wanted = dryRun ? patients.slice(0, limit) : patients
  const batches = []
  for (let start = 0; start < wanted.length; start += BATCH_ROWS) {
    const batch = wanted.slice(start, start + BATCH_ROWS).map((patient) =>
      dryRun
        ? { id: null, ...patient }
        : {
            id: randomUUID(),
            row: patient.row,
            ...patientColumns(patient, now),
            importKey: sha256(identityOf(patient)),
          },
    )
    batches.push(JSON.stringify(batch))
  }
  const listed = OUTCOMES.flatMap((outcome) =>
    problems.filter((one) => one.outcome === outcome).slice(0, limit),
  )
  return {
    preview: { ...rest, problems: listed.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)).map(explain) },
    batches,
  }
}
