import { createHash } from 'node:crypto'
import type { ActView } from '@telemed/contract/acts'
import type { DocumentSummary } from '@telemed/contract/documents'
import type { SelectQueryBuilder } from 'kysely'
import { visibleDocuments } from '#core/access/documents'
import type { ViewerContext } from '#core/access/viewer'
import { Refused } from '#core/refusal'
import type { Services } from '#core/services'
import { selectSummaries } from '#features/documents/present'
import { isAmong } from '#platform/database/sql'
import type { Tables } from '#platform/database/tables'
import { StoreUnavailable } from '#platform/files/file-store'

/** A distant store answers slowly, and the client waits only so long for an answer to begin. */
const PEEKS_AT_ONCE = 8

export interface Original extends DocumentSummary {
  sha256: string
  storagePath: string
  /** Its bytes cannot be read. The export names it, and says that it is missing. */
  isLost?: boolean
}

function selectOriginals(ctx: ViewerContext): SelectQueryBuilder<Tables, 'documents', Original> {
  return selectSummaries(visibleDocuments(ctx.db, ctx))
    .select(['sha256', 'storagePath'])
    .orderBy('documents.uploadedAt')
    .orderBy('documents.id')
}

export async function originalsOfAct(ctx: ViewerContext, { documents }: ActView): Promise<Original[]> {
  const ids = documents.map(({ id }) => id)
  const originals = await selectOriginals(ctx).where(isAmong('documents.id', ids)).execute()
  return originals.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
}

/** What a colleague filed under the patient and never shared is not among them. */
export function originalsOfPatient(ctx: ViewerContext, patientId: string): Promise<Original[]> {
  return selectOriginals(ctx).where('patientId', '=', patientId).execute()
}

/** Those that failed while being read. A peek would pass them, and every export would be cut at the same place. */
const suspectIds = new Set<string>()

function unreadable({ log }: Services, { id }: Original, err: unknown): unknown {
  if (err instanceof StoreUnavailable) return err
  suspectIds.add(id)
  log.error({ err, documentId: id }, 'A stored document is missing or damaged')
  return new Refused(
    'document_unreadable',
    `Document ${id} is missing or damaged. Restore it from a backup, or leave it out with unreadable=omit.`,
  )
}

/**
 * Finds a lost file while a refusal can still be sent, or marks it if the export may go without.
 * Damage further in shows only on reading, and so at the next export.
 */
export async function checkReadable(
  services: Services,
  originals: Original[],
  mayOmit: boolean,
): Promise<Original[]> {
  async function check(original: Original): Promise<Original> {
    try {
      for await (const _ of readWhole(services, original)) if (!suspectIds.has(original.id)) break
      return original
    } catch (error) {
      if (mayOmit && error instanceof Refused) return { ...original, isLost: true }
      throw error
    }
  }
  const checked: Original[] = []
  for (let at = 0; at < originals.length; at += PEEKS_AT_ONCE)
    checked.push(...(await Promise.all(originals.slice(at, at + PEEKS_AT_ONCE).map(check))))
  return checked
}

/** Ends well only if the bytes are those that were uploaded. */
export async function* readWhole(services: Services, original: Original): AsyncGenerator<Uint8Array, void> {
  try {
    const hash = createHash('sha256')
    for await (const chunk of await services.files.get(original.storagePath)) {
      hash.update(chunk)
      yield chunk
    }
    if (hash.digest('hex') !== original.sha256) throw new Error('Its hash is not that of the upload.')
    suspectIds.delete(original.id)
  } catch (error) {
    throw unreadable(services, original, error)
  }
}
