import type { Database } from './database'

type SettingName =
  'documentRecipient' | 'formerDocumentRecipients' | 'documentStore' | 'demoClockOffset' | 'demoSeeded'

export async function readSetting(db: Database, name: SettingName): Promise<string | null> {
  const row = await db.selectFrom('settings').select('value').where('name', '=', name).executeTakeFirst()
  return row?.value ?? null
}

export async function writeSetting(db: Database, name: SettingName, value: string): Promise<void> {
  await db
    .insertInto('settings')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute()
}

/** Stores the value unless one is there already, and returns the one that stands. */
export async function settleSetting(db: Database, name: SettingName, value: string): Promise<string | null> {
  await db
    .insertInto('settings')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  return readSetting(db, name)
}
