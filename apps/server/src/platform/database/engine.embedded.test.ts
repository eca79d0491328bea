import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import { onTestFinished, vi } from 'vitest'
import { expect, test } from '#testing/test'

const run = async (db, statement) => (await sql.raw(statement).execute(db)).rows[0]

test('the sweep checkpoints, which frees the log that came before', async ({ clinic }) => {
  const { segment } = await run(clinic.db, 'select pg_walfile_name(pg_current_wal_lsn()) as segment')
  const isKept = async () =>
    Boolean(await run(clinic.db, `select from pg_ls_waldir() where name = '${segment}'`))
  await run(clinic.db, `create table ballast as select repeat('x', 1000) from generate_series(1, 40000)`)
  expect(await isKept()).toBe(true)

  await clinic.server.sweep()

  expect(await isKept()).toBe(false)
  await run(clinic.db, 'drop table ballast')
})

test('the sweep vacuums, so a table that is rewritten does not keep growing', async ({ clinic }) => {
  const size = async () => (await run(clinic.db, `select pg_relation_size('churn') as size`)).size
  await run(clinic.db, 'create table churn as select n from generate_series(1, 20000) n')
  const first = await size()

  for (let round = 0; round < 5; round++) {
    await run(clinic.db, 'update churn set n = n + 1')
    await clinic.server.sweep()
  }

  expect(await size()).toBeLessThan(3 * first)
})

test('the server answers while a long query runs', async ({ clinic }) => {
  const query = run(clinic.db, 'select pg_sleep(4)').then(() => 'query')
  const request = sleep(200).then(async () => (await fetch(`${clinic.url}/healthz`)).status)

  expect(await Promise.race([query, request])).toBe(200)
  await query
})

test('a query from elsewhere waits for an open transaction, and is not rolled back with it', async ({
  clinic,
}) => {
  await run(clinic.db, 'create table notes (note text)')
  let outside: Promise<unknown>

  const transaction = clinic.db.transaction().execute(async (tx) => {
    await run(tx, `insert into notes values ('inside')`)
    outside = run(clinic.db, `insert into notes values ('outside')`)
    await sleep(100)
    throw new Error('Rolled back')
  })
  await expect(transaction).rejects.toThrow('Rolled back')
  await outside

  expect(await run(clinic.db, 'select array_agg(note) as notes from notes')).toEqual({ notes: ['outside'] })
})

test('the outer handle inside a transaction ends in an error, and the database goes on', async ({
  clinic,
}) => {
  onTestFinished(() => void vi.useRealTimers())
  const deadlock = clinic.db.transaction().execute(() => {
    vi.useFakeTimers({ toFake: ['setTimeout'] })
    return Promise.all([run(clinic.db, 'select 1'), vi.advanceTimersByTimeAsync(MINUTE)])
  })

  await expect(deadlock).rejects.toThrow('timeout')
  vi.useRealTimers()
  expect(await run(clinic.db, 'select 1 as one')).toEqual({ one: 1 })
})

test('thousands of refused statements do not wear it out', async ({ clinic }) => {
  await run(clinic.db, 'create table taken (n int primary key); insert into taken values (1)')
  const codes = new Set()

  for (let attempt = 0; attempt < 5000; attempt++) {
    await sql`insert into taken values (${1})`.execute(clinic.db).catch(({ code }) => codes.add(code))
  }

  expect([...codes]).toEqual(['23505'])
  expect(await run(clinic.db, 'select count(*) from taken')).toEqual({ count: 1 })
})
