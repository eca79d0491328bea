import { sql } from 'kysely'
import { expect, test } from '#testing/test'

const note = (db, text: string) => sql`insert into notes (note) values (${text})`.execute(db)
const notes = async (db) =>
  (await sql`select note from notes order by seq`.execute(db)).rows.map((row) => row.note)

test('statements that are started together run in order, and commit or fail as one', async ({
  clinic: { db },
}) => {
  await sql`create table notes (seq serial, note text unique)`.execute(db)

  const seen = await db.atomically((tx) => Promise.all([notes(tx), note(tx, 'a'), note(tx, 'b'), notes(tx)]))
  expect([seen[0], seen[3]]).toEqual([[], ['a', 'b']])

  const together = db.atomically((tx) =>
    Promise.all([note(tx, 'c'), note(tx, 'a'), sql`select ${1}::int`.execute(tx)]),
  )
  await expect(together).rejects.toMatchObject({ code: '23505' })
  const swallowed = db.atomically(async (tx) => [await note(tx, 'd'), await note(tx, 'a').catch(() => {})])
  await expect(swallowed).rejects.toThrow('nothing was committed')
  const { leaked } = await db.atomically(async (tx) => ({ leaked: tx }))
  await expect(note(leaked, 'e')).rejects.toThrow('The transaction has ended')

  const ending = (text) =>
    db.atomically(async (tx, commitWithNext) => {
      await note(tx, `before ${text}`)
      commitWithNext()
      await note(tx, text)
    })
  await expect(ending('a')).rejects.toMatchObject({ code: '23505' })
  await ending('f')

  expect((await db.atomically((tx) => sql`select ${1}::int as one`.execute(tx))).rows).toEqual([{ one: 1 }])
  expect(await notes(db)).toEqual(['a', 'b', 'before f', 'f'])
})
