import type { ActView } from '@telemed/contract/acts'
import { records } from '@telemed/contract/exports'
import { RECORD_TYPES, recordName } from '@telemed/domain/records'
import { HOUR } from '@telemed/domain/time'
import { seesCase, visibleActs } from '#core/access/acts'
import { loadPatient } from '#core/access/patients'
import { recordAudit } from '#core/audit'
import { enforceLimit, type RateLimit } from '#core/rate-limit'
import { type StagedContext, staged } from '#core/route'
import { presentAct } from '#features/acts/present-act'
import { presentPatient } from '#features/patients/present'
import { selectAccesses } from './access-log'
import { actBundle } from './fhir/bundle'
import { actLetter } from './letters/act-letter'
import { type Reader, readerOf } from './letters/reader'
import { summaryLetter } from './letters/summary-letter'
import { checkReadable, originalsOfPatient, readWhole } from './originals'
import { actPath, documentPath, type PatientFile } from './patient-file'
import { renderLetter } from './pdf/render'
import { isSigned } from './signed-act'
import { type ZipEntry, zipWithHashes } from './zip'

export const ARCHIVES: RateLimit = { name: 'archives', most: 120, perMs: HOUR }

export const exportArchive = staged(records.archive, async (ctx, { patientId, unreadable, ...wishes }) => {
  const patient = await presentPatient(ctx.db, await loadPatient(ctx, patientId))
  await enforceLimit(ctx, ARCHIVES, ctx.me)
  // In this order, every document of every act is among the originals.
  const acts = await actsOf(ctx, patientId)
  const originals = await checkReadable(
    ctx.services,
    await originalsOfPatient(ctx, patientId),
    unreadable === 'omit',
  )

  await ctx.transaction((tx) =>
    recordAudit(tx, [
      { action: 'file_exported', patientId },
      ...acts.map(({ id }) => ({ action: 'exported_with_file', actId: id, patientId }) as const),
    ]),
  )
  const accesses = await selectAccesses(ctx, patientId).execute()
  const entries = entriesOf(ctx, { patient, acts, originals, accesses }, await readerOf(ctx, wishes))
  return {
    content: await zipWithHashes(entries, ctx.now, ctx.services.log),
    mimeType: RECORD_TYPES.archive.mimeType,
    name: recordName('archive', patient, patientId),
  }
})

async function actsOf(ctx: StagedContext, patientId: string): Promise<ActView[]> {
  const rows = await visibleActs(ctx.db, ctx)
    .select('id')
    .where('patientId', '=', patientId)
    .where(seesCase(ctx))
    .orderBy('createdAt')
    .orderBy('id')
    .execute()
  const acts: ActView[] = []
  // One at a time, so that a long history does not take every connection.
  for (const { id } of rows) acts.push(await presentAct(ctx, id))
  return acts
}

function entriesOf({ services }: StagedContext, file: PatientFile, reader: Reader): ZipEntry[] {
  const paths = new Map(file.originals.map((original, index) => [original.id, documentPath(original, index)]))
  const actEntries = (act: ActView, index: number): ZipEntry[] => {
    if (!isSigned(act)) return []
    const originals = act.documents.flatMap(({ id }) => file.originals.find((one) => one.id === id) ?? [])
    const bundle = (): string =>
      actBundle(act, originals, reader, ({ id }) => ({
        url: ['..', ...(paths.get(id) as string).split('/')].map(encodeURIComponent).join('/'),
      }))
    return [
      { path: actPath(act, index, 'pdf'), read: async () => [await renderLetter(actLetter(act, reader))] },
      { path: actPath(act, index, 'fhir'), compress: true, read: async () => [Buffer.from(bundle())] },
    ]
  }
  return [
    { path: 'summary.pdf', read: async () => [await renderLetter(summaryLetter(file, reader))] },
    ...file.acts.flatMap(actEntries),
    ...file.originals.map((original, index) => ({
      path: documentPath(original, index),
      read: async () =>
        original.isLost
          ? [Buffer.from(`${original.name}\n${reader.words.lost}\n`)]
          : readWhole(services, original),
    })),
  ]
}
