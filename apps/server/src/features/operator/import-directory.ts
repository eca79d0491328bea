import { operator } from '@telemed/contract/operator'
import { type Selectable, sql } from 'kysely'
import { recordAudit } from '#core/audit'
import { found, Refused } from '#core/refusal'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import type { Tables } from '#platform/database/tables'
import { oldDirectorySweep } from './old-directory-sweep'

type ImportRow = Selectable<Tables['directoryImports']>

const PARTS_BEFORE_PLANNING = 4

function lockImports({ db }: Tx) {
  return db.selectFrom('directoryImports').selectAll().orderBy('id').forUpdate()
}

/** An import that was abandoned may have lost entries to the sweep, so it cannot go on. */
function usable(row: ImportRow | undefined): ImportRow {
  return found(row?.state === 'discarded' ? undefined : row)
}

/** A part is a short transaction, so the embedded database's one connection serves everyone else in between. */
export const addDirectoryPart = command(operator.addDirectoryPart, async (tx, { importId, part, lines }) => {
  if (part === 0) {
    await tx.db
      .insertInto('directoryImports')
      .values({ id: importId, state: 'loading', parts: 0, entries: 0, changedAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
  const loading = usable(await lockImports(tx).where('id', '=', importId).executeTakeFirst())
  if (part < loading.parts) return { entries: loading.entries }
  if (part > loading.parts || loading.state !== 'loading') throw new Refused('parts_missing')

  const { numAffectedRows } = await sql`
    insert into directory_entries (import_id, professional_id, profession_code, profession_label, last_name, first_name)
    select ${importId}, split_part(line, '|', 1), split_part(line, '|', 2), split_part(line, '|', 3),
      split_part(line, '|', 4), split_part(line, '|', 5)
    from unnest(string_to_array(${lines}, chr(10))) line
    on conflict do nothing`.execute(tx.db)
  // A look-up that was planned while the table was empty would otherwise go on reading all of it.
  if (part === PARTS_BEFORE_PLANNING) await sql`analyze directory_entries`.execute(tx.db)
  const entries = loading.entries + Number(numAffectedRows)
  await tx.db
    .updateTable('directoryImports')
    .set({ parts: part + 1, entries, changedAt: tx.now })
    .where('id', '=', importId)
    .execute()
  return { entries }
})

/** Nothing in a file marks its end, so one that was cut between two lines shows only by being short. */
const LEAST_SHARE = 0.9

export const finishDirectoryImport = command(
  operator.finishDirectoryImport,
  async (tx, { importId, parts, allowSmaller }) => {
    const imports = await lockImports(tx).execute()
    const { state, entries, changedAt, ...loaded } = usable(imports.find(({ id }) => id === importId))
    if (loaded.parts !== parts) throw new Refused('parts_missing')
    if (state === 'current') return { entries, importedAt: changedAt }
    const current = imports.find((one) => one.state === 'current')
    if (current && entries < current.entries * LEAST_SHARE && !allowSmaller) {
      throw new Refused(
        'directory_smaller',
        `The new directory has ${entries} entries, and the one in force has ${current.entries}.`,
      )
    }

    const update = tx.db.updateTable('directoryImports')
    await update.set({ state: 'discarded' }).where('state', '=', 'current').execute()
    await update.set({ state: 'current', changedAt: tx.now }).where('id', '=', importId).execute()
    await recordAudit(tx, [{ action: 'directory_imported' }])
    tx.publish({ to: 'operators', frame: { type: 'hint', kind: 'registrants' } })
    tx.nudge(oldDirectorySweep.name)
    return { entries, importedAt: tx.now }
  },
)
