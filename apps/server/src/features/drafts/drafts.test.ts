import { must } from '@telemed/client/result'
import { draftKeys } from '@telemed/contract/drafts'
import { outcome, PASSWORD } from '#testing/clinic'
import { expect, test } from '#testing/test'

const key = 'question.1'

test('a draft comes back exactly as typed at its author’s next sign-in, and to nobody else', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const content = `  Cœur 🫀\r\n${'é'.repeat(500)} `
  await must(gp.drafts.save({ key, content: 'C' }))
  await must(gp.drafts.save({ key, content }))
  await must(gp.sessions.end())

  expect(await must(ana.drafts.get({ key }))).toEqual({ content: null })
  await must(ana.drafts.discard({ key }))

  const { token } = await must(
    clinic.stranger.sessions.create({ email: gp.email, password: PASSWORD, bearer: true }),
  )
  const { drafts } = clinic.withToken(token)
  expect(await must(drafts.get({ key }))).toEqual({ content })
  await must(drafts.discard({ key }))
  expect(await must(drafts.get({ key }))).toEqual({ content: null })
})

test('past 1,000 drafts a new one is refused, and an old one can still be saved', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    ownerId: gp.id,
    key: `k${index}`,
    content: 'a',
    savedAt: clinic.clock.now(),
  }))
  await clinic.db.insertInto('drafts').values(rows).execute()

  expect(await gp.drafts.save({ key, content: 'b' })).toMatchObject({
    status: 413,
    message: expect.stringContaining('drafts'),
  })
  expect(outcome(await gp.drafts.save({ key: 'k1', content: 'b' }))).toBe('ok')
})

test('deleting a patient file deletes the unsent request and booking about them', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { id: patientId } = await clinic.patient(gp)
  const keys = [draftKeys.request(patientId), draftKeys.booking(patientId)]
  for (const key of keys) await must(gp.drafts.save({ key, content: 'Chest pain' }))

  await must(gp.patients.remove({ patientId }))

  for (const key of keys) expect(await must(gp.drafts.get({ key }))).toEqual({ content: null })
})
