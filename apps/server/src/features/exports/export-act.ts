import { Readable } from 'node:stream'
import { records } from '@telemed/contract/exports'
import type { ActAuditAction } from '@telemed/domain/audit'
import { RECORD_TYPES, recordName } from '@telemed/domain/records'
import { HOUR } from '@telemed/domain/time'
import { recordAudit } from '#core/audit'
import { enforceLimit, type RateLimit } from '#core/rate-limit'
import { Refused } from '#core/refusal'
import { type Download, type StagedContext, staged } from '#core/route'
import { loadAct } from '#features/acts/present-act'
import { actBundle } from './fhir/bundle'
import { withFilesInside } from './fhir/files-inside'
import { actLetter } from './letters/act-letter'
import { readerOf } from './letters/reader'
import { checkReadable, originalsOfAct, readWhole } from './originals'
import { renderLetter } from './pdf/render'
import { isSigned, type SignedAct } from './signed-act'

export const ACT_EXPORTS: RateLimit = { name: 'act-exports', most: 600, perMs: HOUR }

async function loadSignedAct(ctx: StagedContext, actId: string): Promise<SignedAct> {
  const { view } = await loadAct(ctx, actId)
  // Whoever may not know the patient has no record to take away, whatever else they still see of the act.
  if (!view.patient) throw new Refused('not_found')
  if (!isSigned(view)) throw new Refused('no_report')
  await enforceLimit(ctx, ACT_EXPORTS, ctx.me)
  return view
}

async function leave(
  ctx: StagedContext,
  { id, signature }: SignedAct,
  type: 'pdf' | 'fhir',
  body: Pick<Download, 'content' | 'sizeBytes'>,
): Promise<Download> {
  const action: ActAuditAction = `${type}_exported`
  await ctx.transaction((tx) => recordAudit(tx, [{ action, actId: id, patientId: signature.patient.id }]))
  return { ...body, mimeType: RECORD_TYPES[type].mimeType, name: recordName(type, signature.patient, id) }
}

export const exportPdf = staged(records.pdf, async (ctx, { actId, ...wishes }) => {
  const act = await loadSignedAct(ctx, actId)
  const pdf = await renderLetter(actLetter(act, await readerOf(ctx, wishes)))
  return leave(ctx, act, 'pdf', { content: Readable.from(pdf), sizeBytes: pdf.length })
})

export const exportFhir = staged(records.fhir, async (ctx, { actId, unreadable, ...wishes }) => {
  const act = await loadSignedAct(ctx, actId)
  const reader = await readerOf(ctx, wishes)
  const originals = await checkReadable(ctx.services, await originalsOfAct(ctx, act), unreadable === 'omit')
  const json = withFilesInside(
    (contentOf) => actBundle(act, originals, reader, contentOf),
    (original) => readWhole(ctx.services, original),
  )
  return leave(ctx, act, 'fhir', { content: Readable.from(json, { objectMode: false }) })
})
