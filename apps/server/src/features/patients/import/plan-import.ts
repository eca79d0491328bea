import { MINUTE, SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import { Piscina } from 'piscina'
import { ownPatients } from '#core/access/patients'
import { Refused } from '#core/refusal'
import { perServer, type Services } from '#core/services'
import type { Database } from '#platform/database/database'
import { prepared } from '#platform/database/prepared'
import { builtFile } from '#platform/installation'
import type { ImportPlan, ImportTask } from './worker'

const PAGE_ROWS = 1000
const MAX_WAITING = 8
/** Far above what the longest list takes, for a file made to take for ever. */
const PATIENCE_MS = 2 * MINUTE

/** An idle thread ends, which gives its memory back, and never keeps the process alive. */
const poolOf = perServer(
  () =>
    new Piscina<ImportTask, ImportPlan>({
      filename: builtFile('import-worker.js'),
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: SECOND,
      recordTiming: false,
      resourceLimits: { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 12 },
    }),
)

const selectPage = prepared((db, values: { me: string; archived: boolean; sortKey: string; id: string }) =>
  ownPatients(db, values)
    .select(['id', 'firstName', 'lastName', 'birthDate', 'sex', 'healthInsuranceNumber'])
    .select(['archived', 'sortKey', 'importKey'])
    .where(sql<boolean>`(archived, sort_key, id) > (${values.archived}, ${values.sortKey}, ${values.id})`)
    .orderBy('archived')
    .orderBy('sortKey')
    .orderBy('id')
    .limit(sql.lit(PAGE_ROWS)),
)

/** Archived files included, by pages so that other requests pass between them. */
async function loadExisting(db: Database, ownerId: string): Promise<string[]> {
  const pages = []
  let after = { archived: false, sortKey: '', id: '00000000-0000-0000-0000-000000000000' }
  for (;;) {
    const rows = await selectPage(db, { ...after, me: ownerId })
    pages.push(JSON.stringify(rows))
    const last = rows[PAGE_ROWS - 1]
    if (!last) return pages
    after = last
  }
}

/** Reads a file against its owner's patients, away from the main thread. */
export async function planImport(
  services: Services,
  ownerId: string,
  task: Omit<ImportTask, 'existing'>,
): Promise<Exclude<ImportPlan, { refusal: unknown }>> {
  const pool = poolOf(services)
  if (pool.queueSize >= MAX_WAITING) throw new Refused('too_fast')

  const existing = await loadExisting(services.db, ownerId)
  const signal = AbortSignal.timeout(PATIENCE_MS)
  const plan = await pool.run({ ...task, existing }, { signal }).catch((error) => {
    throw signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refused('list_too_long') : error
  })
  if ('refusal' in plan) throw new Refused(plan.refusal)
  return plan
}
