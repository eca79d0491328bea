import { must } from '@telemed/client/result'
import { HOUR, MINUTE } from '@telemed/domain/time'
import { button, confirmed, cutOff, field, signIn, text, title, writeRequest } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const TYPED = 'Œdème des chevilles, 12 kg. '.repeat(18).slice(0, 500)

const DRAFTS = {
  question: {
    label: 'Question',
    async open(clinic) {
      const author = await clinic.professional('paul')
      return { author, path: `/new-act/expertise/${(await clinic.patient(author)).id}` }
    },
    begin: async () => {},
  },
  answer: {
    label: 'Your opinion',
    async open(clinic) {
      const [gp, author] = await clinic.verified('paul', 'ana')
      return { author, path: `/acts/${(await clinic.expertise({ from: gp, to: author })).actId}` }
    },
    begin: (page) => button(page, 'Answer').click(),
  },
}

for (const [kind, { label, open, begin }] of Object.entries(DRAFTS)) {
  test(`the draft ${kind} outlives a reload and a time-out, for its author alone`, async ({
    clinic,
    visit,
  }) => {
    const { author, path } = await open(clinic)
    const eve = await clinic.professional('eve')
    const page = await visit(null, path)
    const draft = field(page, label)
    async function stayIdle() {
      await clinic.advance(31 * MINUTE)
      await expect(text(page, 'You were signed out.')).toBeVisible()
      await expect(page.getByText('BERNARD')).toHaveCount(0)
    }

    await signIn(page, author.email)
    await begin(page)
    await draft.fill(TYPED)
    await page.reload()
    await expect(draft).toHaveValue(TYPED)
    await expect(text(page, 'Draft saved')).toBeVisible()
    await draft.fill('A line\n'.repeat(30))
    expect(await draft.evaluate((box) => box.scrollHeight - box.clientHeight)).toBeLessThan(2)

    // What follows never reaches the server.
    await cutOff(page, '/api/drafts/*')
    await draft.fill(`${TYPED} Unsent.`)
    await expect(text(page, 'Draft kept on this device only')).toBeVisible()
    await stayIdle()
    await signIn(page, author.email)
    await expect(draft).toHaveValue(`${TYPED} Unsent.`)

    await stayIdle()
    await signIn(page, eve.email)
    await expect(text(page, 'Nothing waiting')).toBeVisible()
    await expect(page).toHaveURL('/')
    expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
      'chevilles',
    )

    await expect(field(await visit(author, path), label)).toHaveValue(TYPED)
  })
}

test('a half-filled new patient outlives a reload and a time-out, but not leaving', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const page = await visit(null, '/patients/new', PHONE)
  const lastName = field(page, 'Last name')
  page.on('dialog', (asked) => asked.accept())
  await signIn(page, gp.email)
  await lastName.fill('Zorglub')
  await page.reload()
  await expect(lastName).toHaveValue('Zorglub')
  await clinic.advance(31 * MINUTE)
  await expect(text(page, 'You were signed out.')).toBeVisible()
  await signIn(page, gp.email)
  await expect(lastName).toHaveValue('Zorglub')
  await expect(text(page, 'What you had typed is back.')).toBeVisible()

  await confirmed(page, 'Back', 'Leave')
  await button(page, 'Add patient').first().click()
  await expect(lastName).toHaveValue('')
})

test('a draft request keeps its expert, urgency and consent, and goes once sent', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul', 'ana')
  const path = `/new-act/expertise/${(await clinic.patient(gp)).id}`
  const page = await visit(gp, path)
  await button(page, 'Send request').click()
  await expect(page.getByRole('alert')).toHaveText([
    'This is required.',
    'This is required.',
    'Tick this to go on.',
  ])

  await writeRequest(page, 'ana', 'Dr Ana Test')
  await page.reload()
  await button(page, 'Send request').click()
  await expect(text(page, 'Waiting for Dr Ana Test')).toBeVisible()
  expect((await must(gp.acts.list({}))).items).toMatchObject([{ urgency: 'urgent' }])
  await page.goto(path)
  await expect(field(page, 'Question')).toHaveValue('')
})

test('an answer being written when the act expires is sent as an addendum', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const page = await visit(ana, `/acts/${actId}`)
  await button(page, 'Answer').click()
  await field(page, 'Your opinion').fill(TYPED)

  await clinic.advance(25 * HOUR)
  await expect(text(page, 'You can still send it as an addendum.')).toBeVisible()
  await expect(field(page, 'Addendum')).toHaveValue(TYPED)
  await confirmed(page, 'Sign addendum', 'Sign')
  await expect(field(page, 'Addendum')).toBeHidden()
  expect(await must(gp.acts.get({ actId }))).toMatchObject({
    status: 'expired',
    addenda: [{ body: TYPED.trim() }],
  })
})

test('working keeps a shared browser signed in', async ({ clinic, visit }) => {
  const ana = await clinic.professional('ana')
  const page = await visit(null)
  await signIn(page, ana.email)
  await expect(title(page, 'Today')).toBeVisible()
  await clinic.advance(20 * MINUTE)
  await Promise.all([page.waitForResponse('**/api/session/activity'), button(page, 'Profile').click()])
  await clinic.advance(20 * MINUTE)
  await page.reload()
  await button(page, 'All acts').click()
  await expect(text(page, 'No acts yet')).toBeVisible()
})
