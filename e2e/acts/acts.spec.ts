import { must } from '@telemed/client/result'
import { button, confirmed, cutOff, dialog, field, text, title, writeRequest } from '../support/steps'
import { expect, test } from '../support/test'

test('declining needs a reason, withdraws the patient, and waits on the requester’s Home', async ({
  clinic,
  visit,
}) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const [page, expert] = await Promise.all([visit(gp), visit(ana, `/acts/${actId}`)])

  await confirmed(expert, 'Decline…', 'Decline request')
  await expect(text(dialog(expert), 'This is required.')).toBeVisible()
  await field(expert, 'Reason').fill('Away until March')
  await button(expert, 'Decline request').click()
  await expect(text(expert, 'You declined this request')).toBeVisible()
  await expect(expert.getByText('BERNARD')).toHaveCount(0)

  await button(page, /^BERNARD Louis.*Declined/).click()
  await expect(text(page, 'Reason: Away until March')).toBeVisible()
  await button(page, 'Remove from Home').click()
  await expect(text(page, 'Nothing waiting')).toBeVisible()
  await button(page, 'All acts').click()
  await expect(button(page, /^BERNARD Louis.*Declined/)).toBeVisible()
})

test('a cancellation reaches the expert’s open page', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const [page, expert] = await Promise.all([visit(gp, `/acts/${actId}`), visit(ana, `/acts/${actId}`)])
  await expect(button(page, 'Close act')).toBeDisabled()
  await button(expert, 'Decline…').click()

  await confirmed(page, 'Cancel…', 'Cancel request')
  await expect(text(page, 'You cancelled this request')).toBeVisible()
  await expect(text(expert, 'Dr Paul Test cancelled this request')).toBeVisible()
  await expect(dialog(expert)).toHaveCount(0)
  await expect(button(expert, 'Accept')).toHaveCount(0)
  await expect(expert.getByText('BERNARD')).toHaveCount(0)
})

test('a signed opinion cannot be edited, and both sides add to it', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.answer({ actId, report: 'Start apixaban' }))
  await must(gp.acts.complete({ actId }))
  const [page, expert] = await Promise.all([visit(gp, `/acts/${actId}`), visit(ana, `/acts/${actId}`)])
  await expect(text(expert, 'Start apixaban')).toBeVisible()
  await expect(expert.getByRole('textbox')).toHaveCount(0)

  // The first begins with the very words of the opinion.
  const addenda = ['Start apixaban at 2.5 mg, given his weight.', '<b>Started</b> today.']
  for (const [author, reader, body] of [
    [expert, page, addenda[0]],
    [page, expert, addenda[1]],
  ] as const) {
    await button(author, 'Add an addendum').click()
    await field(author, 'Addendum').pressSequentially(body)
    await confirmed(author, 'Sign addendum', 'Sign')
    await expect(text(reader, body)).toBeVisible()
    await expect(author.getByRole('textbox')).toHaveCount(0)
  }
  expect((await must(gp.acts.get({ actId }))).addenda.map(({ body }) => body)).toEqual(addenda)
})

test('an expert finds an earlier act by its patient', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { id: patientId } = await clinic.patient(gp, { lastName: 'Lebœuf' })
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId })
  await clinic.expertise({ from: gp, to: ana })
  const page = await visit(ana, '/acts')
  const rows = page.getByRole('main').getByRole('button', { name: /Opinion for.* · \d/ })
  await expect(rows).toHaveCount(2)

  await page.getByRole('searchbox').fill('leboeuf z')
  await expect(text(page, 'No act matches')).toBeVisible()
  await page.getByRole('searchbox').fill('leboeuf')
  await expect(rows).toHaveText([/^LEBŒUF/])
  await rows.click()
  await expect(page).toHaveURL(`/acts/${actId}`)
})

test('the inbox counts what is unread, and opens what it is about', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  for (const lastName of ['Martin', 'Petit', 'Roux'])
    await clinic.expertise({ from: gp, to: ana, patientId: (await clinic.patient(gp, { lastName })).id })
  const page = await visit(ana)
  await button(page, 'Notifications, 3 unread').click()
  await button(page, /asks for your opinion.*PETIT/).click()
  await expect(title(page, 'PETIT Louis')).toBeVisible()
  await expect(button(page, 'Notifications, 2 unread')).toBeVisible()

  await button(page, 'Back').click()
  await expect(button(page, /New$/)).toHaveText([/ROUX/, /MARTIN/])
  await button(page, 'Mark all as read').click()
  await expect(button(page, 'Notifications')).toBeVisible()
  await expect(button(page, /New$/)).toHaveCount(0)
})

test('each step says "Not saved" when it fails, and its retry does it once', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const patient = await clinic.patient(gp)
  const [page, expert] = await Promise.all([visit(gp, `/new-act/expertise/${patient.id}`), visit(ana)])
  async function failOnce(on, path: string, lose: 'request' | 'answer', step: () => Promise<void>) {
    const mend = await cutOff(on, path, lose)
    await step()
    await expect(text(on, 'Not saved')).toBeVisible()
    mend()
    await button(on, 'Retry').click()
    await expect(text(on, 'Not saved')).toBeHidden()
  }

  await writeRequest(page, 'ana', 'Dr Ana Test')
  await failOnce(page, '/api/acts', 'answer', () => button(page, 'Send request').click())
  await button(expert, /^BERNARD Louis/).click()
  await failOnce(expert, '/accept', 'request', () => button(expert, 'Accept').click())

  await button(expert, 'Answer').click()
  await field(expert, 'Your opinion').fill('Start aspirin.')
  const mend = await cutOff(expert, '/answer')
  await confirmed(expert, 'Sign and send', 'Sign')
  await expect(text(expert, 'Not saved')).toBeVisible()
  mend()
  await field(expert, 'Your opinion').fill('Start apixaban.')
  await confirmed(expert, 'Retry', 'Sign')

  await expect(text(page, 'Start apixaban.')).toBeVisible()
  await failOnce(page, '/complete', 'request', () => button(page, 'Close act').click())
  await expect(text(page, 'You closed this act')).toBeVisible()
  expect((await must(gp.acts.list({}))).items).toMatchObject([{ status: 'completed' }])

  await button(expert, 'Profile').click()
  await failOnce(expert, '/api/profile', 'request', () => expert.getByRole('switch').click())
  await expect(text(expert, 'Not accepting requests')).toBeVisible()
})

test('a page shows that it is loading, that it failed, and that there is nothing', async ({
  clinic,
  visit,
}) => {
  const [gp, ana, eve] = await clinic.verified('paul', 'ana', 'eve')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const page = await visit(ana)
  const mend = await cutOff(page, '/api/acts/*')
  let release: () => void
  const held = new Promise<void>((resolve) => {
    release = resolve
  })
  await page.context().route('**/api/acts/*', (route) => held.then(() => route.fallback()))
  await button(page, /^BERNARD Louis/).click()
  await expect(page.getByRole('main').getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  release()
  await expect(text(page, 'Could not load this')).toBeVisible()
  mend()
  await button(page, 'Retry').click()
  await expect(title(page, 'BERNARD Louis')).toBeVisible()

  const outsider = await visit(eve, `/acts/${actId}`)
  await expect(text(outsider, 'Nothing here')).toBeVisible()
})
