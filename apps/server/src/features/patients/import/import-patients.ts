import { randomUUID } from 'node:crypto'
import { type ImportView, patientImports } from '@telemed/contract/patient-imports'
import { after, DAY, type Instant } from '@telemed/domain/time'
import { sql } from 'kysely'
import { recordAudit } from '#core/audit'
import { type CommandContext, staged } from '#core/route'
import { hint } from '#core/transaction'
import { prepared } from '#platform/database/prepared'
import { explain } from './explain'
import { holdOwner, ownerOf } from './owner'
import { fromPieces, jsonOf } from './pieces'
import { planImport } from './plan-import'

type Listed = ImportView['patients'][number]
type Stored = Listed & { id: string; searchKey: string; sortKey: string; importKey: string }

export const importPatients = staged(patientImports.run, async (ctx, input) => {
  const ownerId = await ownerOf(ctx, input.ownerId)
  const dryRun = input.dryRun === 'true' || input.dryRun === '1'
  const limit = Number(input.limit ?? Number.POSITIVE_INFINITY)
  const { columns, dateOrder, unknownSex } = input
  const plan = await planImport(ctx.services, ownerId, {
    bytes: ctx.exchange.file,
    choices: { columns, dateOrder, unknownSex, sheet: input.sheet ? Number(input.sheet) : null },
    limit,
    dryRun,
    now: ctx.now,
  })
  const preview: Preview = { ...plan.summary, problems: await fromPieces(plan.problems) }
  if (dryRun) return { dryRun, patients: await fromPieces<Listed>(plan.patients), ...preview }

  const patients: Listed[] = []
  const { counts } = preview
  const progress = {
    ownerId,
    id: input.importId ?? randomUUID(),
    total: counts.added,
    done: 0,
    startedAt: ctx.now,
  }
  const overtaken: Listed[] = []
  for (let piece = plan.patients.shift(); piece; piece = plan.patients.shift()) {
    const batch = jsonOf(piece)
    const rows: Stored[] = JSON.parse(batch)
    const added = await ctx.transaction((tx) =>
      saveBatch(tx, batch, { ...progress, done: progress.done + rows.length }),
    )
    progress.done += rows.length
    for (const {
      id,
      row,
      firstName,
      lastName,
      birthDate,
      sex,
      healthInsuranceNumber,
      phone,
      email,
    } of rows) {
      const patient = { id, row, firstName, lastName, birthDate, sex, healthInsuranceNumber, phone, email }
      if (!added.has(patient.id)) overtaken.push(patient)
      else if (patients.length < limit) patients.push(patient)
    }
  }
  return { dryRun, patients, ...asDuplicates(preview, overtaken, limit) }
})

const insertBatch = prepared((db, values: { ownerId: string; now: Instant; batch: string }) =>
  db
    .insertInto('patients')
    .columns([
      'ownerId',
      'createdAt',
      'id',
      'firstName',
      'lastName',
      'birthDate',
      'sex',
      'healthInsuranceNumber',
      'phone',
      'email',
      'searchKey',
      'sortKey',
      'importKey',
    ])
    .expression(
      sql`select ${values.ownerId}::uuid, ${values.now}::timestamptz, * from json_to_recordset(${values.batch})
        as patient(id uuid, "firstName" text, "lastName" text, "birthDate" date, sex text,
        "healthInsuranceNumber" text, phone text, email text, "searchKey" text, "sortKey" text, "importKey" text)`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
)

/** Returns the ids that it added: an import running beside this one may have added the others. */
async function saveBatch(
  tx: CommandContext,
  batch: string,
  progress: { ownerId: string; id: string; total: number; done: number; startedAt: Instant },
): Promise<Set<string>> {
  const { ownerId, total, done } = progress
  await holdOwner(tx, ownerId)
  const added = await insertBatch(tx.db, { ownerId, now: tx.now, batch })
  const forWhom = tx.me === ownerId ? undefined : ownerId
  await recordAudit(
    tx,
    added.map(({ id }) => ({ action: 'patient_imported', patientId: id, accountId: forWhom })),
  )
  await tx.db
    .insertInto('patientImports')
    .values(progress)
    .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet({ total, done }))
    .execute()

  if (done === total) {
    const own = tx.db.deleteFrom('patientImports').where('ownerId', '=', ownerId)
    await own.where('startedAt', '<', after(tx.now, -DAY)).execute()
    hint(tx, [ownerId], { kind: 'patient' })
  }
  return new Set(added.map(({ id }) => id))
}

type Preview = Omit<ImportView, 'dryRun' | 'patients'>

function asDuplicates(preview: Preview, overtaken: Listed[], limit: number): Preview {
  if (overtaken.length === 0) return preview
  const rows = new Set<number | null>(overtaken.map(({ row }) => row))
  const duplicates = overtaken.slice(0, limit).map(({ row, lastName, firstName }) => {
    const name = `${lastName} ${firstName}`
    return explain({ row, outcome: 'duplicate', code: 'exists', field: null, value: name, name })
  })
  const { counts } = preview
  const unwarned = new Set(preview.problems.map(({ row }) => row).filter((row) => rows.has(row))).size
  return {
    ...preview,
    counts: {
      ...counts,
      added: counts.added - rows.size,
      duplicates: counts.duplicates + rows.size,
      warned: counts.warned - unwarned,
    },
    problems: [...preview.problems.filter(({ row }) => !rows.has(row)), ...duplicates].sort(
      (a, b) => (a.row ?? 0) - (b.row ?? 0),
    ),
  }
}
