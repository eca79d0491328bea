import { must } from '@telemed/client/result'
import { HOUR, MINUTE } from '@telemed/domain/time'
import { button, confirmed, cutOff, dialog, field, signIn, text, title, writeRequest } from '../support/steps'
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

test('edits to a patient outlive a time-out, and never overwrite a change made meanwhile', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const patient = await clinic.patient(gp)
  const patientId = patient.id
  const page = await visit(null, `/patients/${patientId}/edit`)
  await signIn(page, gp.email)
  await field(page, 'Phone').fill('0199001122')
  await clinic.advance(31 * MINUTE)
  await expect(text(page, 'You were signed out.')).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toMatch(/bernard/i)
  await must(gp.patients.update({ ...patient, patientId, firstName: 'Loïc', phone: '0199003344' }))

  await signIn(page, gp.email)
  await expect(field(page, 'Phone')).toHaveValue('0199001122')
  await expect(text(page, 'Phone — 0199003344')).toBeVisible()
  await button(page, 'Apply my changes on top').click()
  await button(page, 'Save').click()
  await expect(button(page, 'Edit')).toBeVisible()
  expect(await must(gp.patients.get({ patientId }))).toMatchObject({ firstName: 'Loïc', phone: '0199001122' })
})

test('every other form gives back what was typed, until it is closed', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const network = await clinic.network({ owner: gp, members: [ana] })
  const { actId } = await clinic.expertise({ from: ana, to: gp })
  const forms = [
    ['/networks/new', null, 'Name'],
    [`/networks/${network.id}`, 'Rename', 'Name'],
    [`/networks/${network.id}`, /^What a request should hold/, 'Text'],
    ['/profile', 'New template', 'Text'],
    ['/profile', 'Edit identity', 'Last name'],
    [`/acts/${actId}`, 'Decline…', 'Reason'],
  ] as const
  const page = await visit(gp, 'about:blank')
  page.on('dialog', (asked) => asked.accept())
  async function open([path, opener, label]: (typeof forms)[number]) {
    await page.goto(path)
    if (opener) await button(page, opener).click()
    return field(page, label)
  }

  await page.goto('/new-act')
  await button(page, 'New patient').click()
  await field(page, 'Last name').fill('Zorglub')
  for (const [index, form] of forms.entries()) await (await open(form)).fill(`Typed ${index}`)
  await open(forms[0])
  await button(page, /^Dr Ana Test/).click()

  await page.goto('/new-act')
  await expect(field(page, 'Last name')).toHaveValue('Zorglub')
  for (const [index, form] of forms.entries()) {
    await expect(await open(form)).toHaveValue(`Typed ${index}`)
    await expect(text(page, 'What you had typed is back.')).toBeVisible()
    if (index === 0) await expect(button(page, 'Remove Dr Ana Test')).toBeVisible()
  }
  await dialog(page).getByRole('button').first().click()
  await button(page, 'Decline…').click()
  await expect(field(page, 'Reason')).toHaveValue('')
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
