import { readFile } from 'node:fs/promises'
import { must } from '@telemed/client/result'
import { after, DAY, HOUR } from '@telemed/domain/time'
import { QUESTION } from '../../apps/server/testing/clinic'
import { readPdf } from '../../apps/server/testing/features/records'
import { jpeg, pdf, png } from '../../apps/server/testing/files'
import {
  button,
  choose,
  confirmed,
  dialog,
  field,
  fill,
  openTab,
  text,
  title,
  writeRequest,
} from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const consent = (page) => page.getByRole('checkbox', { name: 'The patient consents to this request' })

test('a GP goes from Home to a sent request, for a new patient with a photo, in at most 12 taps', async ({
  clinic,
  visit,
}) => {
  const paul = await clinic.professional('paul')
  const ana = await clinic.professional('ana', { competences: ['dermatology'] })
  const page = await visit(paul, '/', PHONE)
  await expect(text(page, 'Nothing waiting')).toBeVisible()
  // The page counts, and text goes only where the focus already is, so no tap is hidden in a helper.
  await page.evaluate(() => {
    window.taps = 0
    addEventListener('pointerdown', () => window.taps++, true)
  })
  const type = async (label: string, typed: string) => {
    await expect(field(page, label)).toBeFocused()
    await page.keyboard.type(typed)
  }

  await button(page, 'New act').tap()
  await button(page, 'New patient').tap()
  await type('Last name', 'Bernard\n')
  await type('First name', 'Louis\n')
  await type('Birth date', '12031952')
  await page.getByRole('radio', { name: 'Male', exact: true }).tap()
  await button(page, 'Save').tap()
  await field(page, 'Search by competence or name').tap()
  await type('Search by competence or name', 'derm')
  await button(page, /^Dr Ana Test/).tap()
  await type('Question', 'Is this mole a melanoma?')
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add files').tap()])
  await chooser.setFiles({ name: 'Mole.jpg', mimeType: 'image/jpeg', buffer: await jpeg() })
  await expect(text(page, 'Documents · 1 of 10')).toBeVisible()
  await consent(page).tap()
  await button(page, 'Send request').tap()
  await expect(text(page, 'Waiting for Dr Ana Test')).toBeVisible()

  // The system's own picker takes one more.
  expect((await page.evaluate(() => window.taps)) + 1).toBeLessThanOrEqual(12)
  expect(await page.evaluate(() => window.taps)).toBe(9)
  const [{ id }] = (await must(ana.home.get())).items
  expect(await must(ana.acts.get({ actId: id }))).toMatchObject({
    question: 'Is this mole a melanoma?',
    patient: { lastName: 'Bernard', firstName: 'Louis', birthDate: '1952-03-12', sex: 'm' },
    documents: [{ name: 'Mole.jpg' }],
  })
})

test('ask, ask back, reply, answer, close, PDF, and the follow-up comes back', async ({ clinic, visit }) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const patient = await clinic.patient(paul)
  for (const name of ['June.png', 'Today.png']) await clinic.document(paul, patient.id, await png(), name)
  const [gp, expert] = await Promise.all([
    visit(paul, `/patients/${patient.id}`, PHONE),
    visit(ana, '/profile'),
  ])

  await test.step('the expert keeps a template', async () => {
    await button(expert, 'New template').click()
    await fill(dialog(expert), { Title: 'Atrial fibrillation', Text: 'Start apixaban 5 mg twice a day.' })
    await expert.keyboard.press('Escape')
    await expect(text(expert, 'what you typed is lost')).toBeVisible()
    await button(dialog(expert), 'Save').click()
    await expect(button(expert, /^Atrial fibrillation/)).toBeVisible()
  })

  await test.step('the GP asks, from the patient’s file', async () => {
    await button(gp, 'Ask for an opinion').click()
    await writeRequest(gp, 'ana', 'Dr Ana Test')
    for (const name of [/^June/, /^Today/]) {
      await button(gp, 'From the patient’s file').click()
      await button(dialog(gp), name).click()
    }
    await button(gp, 'Send request').click()
    await expect(text(gp, 'Waiting for Dr Ana Test')).toBeVisible()
    await openTab(gp, 'Home')
  })

  await test.step('the expert compares the images, and asks back', async () => {
    await button(expert, /^BERNARD Louis/).click()
    await button(expert, 'Compare images').click()
    const [first, second] = ['First image', 'Second image'].map((name) =>
      expert.getByRole('group', { name, exact: true }),
    )
    await button(second, 'Zoom in').click()
    await expect(first).toContainText(/June\.png.*100%/s)
    await expect(second).toContainText(/Today\.png.*150%/s)
    const [left, right] = [await first.boundingBox(), await second.boundingBox()]
    expect([left.y, left.x + left.width <= right.x]).toEqual([right.y, true])
    await expert.goBack()

    await button(expert, 'Ask for more information').click()
    await field(expert, 'What do you need to know?').fill('What is his creatinine?')
    await button(expert, 'Send question').click()
    await expect(text(expert, 'You asked Dr Paul Test for more information')).toBeVisible()
  })

  await test.step('the GP replies from Home', async () => {
    await button(gp, /^BERNARD Louis.*Information needed/).click()
    await expect(text(gp, 'What is his creatinine?')).toBeVisible()
    await field(gp, 'Your reply').fill('88 µmol/L last week.')
    await gp.reload()
    await button(gp, 'Send reply').click()
    await expect(text(gp, 'Waiting for Dr Ana Test')).toBeVisible()
    await expect(button(expert, /^BERNARD Louis.*Reply received/)).toBeVisible()
  })

  await test.step('the expert answers from the template, with a conclusion and a follow-up', async () => {
    await button(expert, 'Answer').click()
    await field(expert, 'Your opinion').fill('His kidneys allow it.')
    await button(expert, 'Insert a template').click()
    await button(dialog(expert), /^Atrial fibrillation/).click()
    await choose(expert, 'See in clinic')
    await expert.getByRole('checkbox', { name: /^Ask for a follow-up/ }).click()
    await field(expert, 'Follow-up date').fill('2020-01-01')
    await button(expert, 'Sign and send').click()
    await expect(text(expert, 'outside the possible range')).toBeVisible()
    await field(expert, 'Follow-up date').fill(after(clinic.clock.now(), 10 * DAY).slice(0, 10))
    await confirmed(expert, 'Sign and send', 'Sign')
  })

  await test.step('the GP closes the act, and takes its PDF', async () => {
    await expect(text(gp, 'See in clinic')).toBeVisible()
    await button(gp, 'Close act').click()
    await expect(text(gp, 'You closed this act')).toBeVisible()
    const [download] = await Promise.all([gp.waitForEvent('download'), confirmed(gp, 'PDF', 'Export')])
    const { text: letter } = await readPdf(await readFile(await download.path()))
    for (const part of [
      'BERNARD',
      'What is his creatinine?',
      '88 µmol/L',
      'His kidneys allow it.',
      'Start apixaban',
      'clinic',
    ])
      expect(letter).toContain(part)
  })

  await test.step('the expert bills it', async () => {
    await button(expert, 'Activity and billing').click()
    await expect(button(expert, /^BERNARD Louis.*Opinion given.*TE2 · €23\.00/)).toBeVisible()
    const billed = expert.getByRole('checkbox', { name: /^Billed: BERNARD/ })
    await billed.click()
    await expect(billed).toBeChecked()
    const [download] = await Promise.all([
      expert.waitForEvent('download'),
      confirmed(expert, 'Export as CSV', 'Export'),
    ])
    expect(await readFile(await download.path(), 'utf8')).toContain('"TE2";"23,00";"yes"')
  })

  await test.step('the follow-up comes back on its day', async () => {
    await gp.goto('/')
    await expect(text(gp, 'Nothing waiting')).toBeVisible()
    await clinic.advance(11 * DAY)
    await gp.reload()
    await button(gp, /^BERNARD Louis.*Follow-up due/).click()
    await button(gp, 'Mark follow-up done').click()
    await expect(text(gp, /^Follow-up on .* · done$/)).toBeVisible()
    expect((await must(paul.home.get())).items).toEqual([])
  })
})

test('a declined request is sent again to an advice line, after a look at who is away and who is quick', async ({
  clinic,
  visit,
}) => {
  const [paul, ana, ben, cleo] = await clinic.verified('paul', 'ana', 'ben', 'cleo')
  const network = await clinic.network({ owner: cleo, members: [ana], name: 'Wound care line' })
  for (let count = 0; count < 5; count++) {
    const { actId } = await clinic.expertise({ from: ana, to: ben })
    clinic.clock.advance(2 * HOUR)
    await must(ben.acts.answer({ actId, report: 'Benign.' }))
  }
  const patient = await clinic.patient(paul)
  const scan = await clinic.document(paul, patient.id, pdf())
  const { actId } = await clinic.expertise({
    from: paul,
    to: ana,
    patientId: patient.id,
    documentIds: [scan.id],
  })
  await must(
    ana.acts.attach({ actId, documentIds: [(await clinic.document(ana, null, pdf(), 'Hers.pdf')).id] }),
  )
  const inquiryId = crypto.randomUUID()
  await must(ana.acts.askBack({ actId, id: inquiryId, question: 'Since when?' }))
  await must(paul.acts.reply({ actId, inquiryId, reply: 'Mr Bernard says since May.' }))
  await must(ana.acts.decline({ actId, reason: 'Not my field' }))

  const away = await visit(ben, '/profile')
  await button(away, /^Absence/).click()
  await button(dialog(away), 'Save').click()
  await expect(button(away, /^Absence Away until/)).toBeVisible()

  const owner = await visit(cleo, `/networks/${network.id}`)
  await owner.getByRole('switch', { name: /^Advice line/ }).click()
  await button(dialog(owner), 'Open the line').click()
  await expect(owner.getByRole('switch', { name: /^Advice line/ })).toBeChecked()
  await button(owner, /^What a request should hold/).click()
  await field(dialog(owner), 'Text').fill('A close-up and a wide photo')
  await button(dialog(owner), 'Save').click()
  await expect(button(owner, /A close-up and a wide photo/)).toBeVisible()

  const gp = await visit(paul, `/acts/${actId}`)
  await button(gp, 'Send again').click()
  await expect(field(gp, 'Question')).toHaveValue(QUESTION)
  await field(gp, 'Search by competence or name').fill('ben')
  await button(gp, /^Dr Ben Test.*Usually answers in 2 h.*Away until/).click()
  await expect(text(gp, 'Your request may expire before they can answer')).toBeVisible()
  await button(gp, 'Change').click()
  await field(gp, 'Search by competence or name').fill('wound')
  await button(gp, 'Wound care line Advice line').click()
  await expect(text(gp, 'A close-up and a wide photo')).toBeVisible()
  await expect(consent(gp)).not.toBeChecked()
  await consent(gp).click()
  await button(gp, 'Send request').click()
  await expect(text(gp, 'Waiting for Wound care line')).toBeVisible()

  await expect.poll(async () => (await must(paul.home.get())).items).toEqual([])
  const [{ id }] = (await must(cleo.home.get())).items
  expect(await must(cleo.acts.accept({ actId: id }))).toMatchObject({
    question: QUESTION,
    urgency: 'urgent',
    documents: [{ id: scan.id }],
  })
  await expect(title(gp, 'BERNARD Louis')).toBeVisible()
})
