import { randomUUID } from 'node:crypto'
import { createClient } from '@telemed/client/client'
import { must } from '@telemed/client/result'
import { sql } from 'kysely'
import { onTestFinished, vi } from 'vitest'
import { QUESTION } from '#testing/clinic'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

test('the database refuses any change to the trail, a signed report or an addendum', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.answer({ actId, report: 'Start apixaban.' }))
  await must(ana.acts.addAddendum({ actId, id: randomUUID(), body: 'Check creatinine.' }))

  const statements = [
    "update audit_events set action = 'viewed'",
    'delete from audit_events',
    'truncate audit_events',
    "update addenda set body = 'x'",
    'delete from addenda',
    'truncate addenda',
    "update acts set report = 'x' where report is not null",
    'update acts set report = null, signature = null',
    "update acts set signature = '{}' where report is not null",
    "update acts set question = 'x'",
    'update acts set expert_id = requester_id',
    'delete from acts',
    'truncate acts cascade',
    'truncate accounts cascade',
  ]
  for (const statement of statements) {
    await expect(sql.raw(statement).execute(clinic.db), statement).rejects.toMatchObject({ code: '23001' })
  }
  expect(await must(gp.acts.complete({ actId }))).toMatchObject({
    status: 'completed',
    report: 'Start apixaban.',
  })
})

test('one opening is one "viewed", however often it is refreshed', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const opening = randomUUID()

  const first = await must(ana.acts.get({ actId, opening }))
  const refreshes = await Promise.all([1, 2, 3].map(() => must(ana.acts.get({ actId, opening }))))
  await must(ana.home.get())
  await must(ana.acts.list())

  expect(first.audit).toMatchObject([
    { action: 'created', actor: { id: gp.id } },
    { action: 'viewed', actor: { id: ana.id } },
  ])
  for (const { audit } of refreshes) expect(audit).toEqual(first.audit)
  expect(await clinic.auditActions(actId)).toEqual(['created', 'viewed'])
})

test('another opening, another person or no opening at all each leave their own row', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const opening = randomUUID()

  await must(ana.acts.get({ actId, opening }))
  await must(ana.acts.get({ actId, opening: randomUUID() }))
  await must(gp.acts.get({ actId, opening }))
  await must(gp.acts.get({ actId }))

  expect(await clinic.auditActions(actId)).toEqual(['created', 'viewed', 'viewed', 'viewed', 'viewed'])
})

test('while the trail cannot be written, nothing is done or shown, and the log holds no patient data', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id: patientId } = await clinic.patient(gp, { lastName: 'Zorglub' })
  const { id: documentId } = await clinic.document(gp, patientId, pdf(), 'Zorglub.pdf')
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId, documentIds: [documentId] })
  const heard = await clinic.listen(gp)
  const unchecked = ({ token }) => createClient({ baseUrl: clinic.url, credentials: () => ({ token }) })
  const expectedErrors = vi.spyOn(console, 'error').mockImplementation(() => {})
  onTestFinished(() => expectedErrors.mockRestore())

  await sql`alter table audit_events add constraint broken check (false) not valid`.execute(clinic.db)
  await sql`alter table patients add constraint broken check (false) not valid`.execute(clinic.db)
  const results = [
    await unchecked(ana).acts.answer({ actId, report: 'Start apixaban.' }),
    await unchecked(ana).acts.get({ actId }),
    await unchecked(ana).documents.content({ documentId }),
    // PostgreSQL's error for this one quotes the whole row.
    await unchecked(gp).patients.setArchived({ patientId, archived: true }),
  ]
  await sql`alter table audit_events drop constraint broken`.execute(clinic.db)
  await sql`alter table patients drop constraint broken`.execute(clinic.db)

  expect(results).toMatchObject(Array(4).fill({ status: 500, code: 'server_error' }))
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'requested', report: null })
  expect(await must(gp.notifications.unread())).toEqual({ count: 0 })
  expect(heard.frames).toEqual([])
  expect(clinic.logLines.filter((line) => line.includes('A request failed'))).toHaveLength(4)
  const mail = [...(await clinic.mailTo(gp.email)), ...(await clinic.mailTo(ana.email))]
  const said = JSON.stringify([clinic.logLines, results, mail])
  for (const secret of ['Zorglub', '1952', 'apixaban', QUESTION, gp.token]) expect(said).not.toContain(secret)
})
