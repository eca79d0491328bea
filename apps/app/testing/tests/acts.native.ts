import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { HOUR, msBetween } from '@telemed/domain/time'
import { network } from '../network'
import { storedText } from '../replaced/expo-sqlite'
import { clinic, launchAs, server } from '../server'
import { button, eventually, fill, gone, heading, inFront, isShown, press, text, wordsOf } from '../steps'

async function auditTrail() {
  await press(/^Audit trail/)
  await text('Created')
  return inFront().UNSAFE_getAllByProps({ role: 'listitem' }).map(wordsOf).join('\n')
}

test('check 4: an urgent request notifies the expert, is due in 24 hours, and is on the trail', async () => {
  const gp = await clinic.professional('paul')
  const ana = await clinic.professional('ana', { competences: ['cardiology'] })
  await clinic.professional('ben', { competences: ['cardiology'], acceptsExpertise: false })
  await clinic.patient(gp)
  await launchAs(gp)

  await press('New act')
  await press(/^BERNARD Louis/)
  await fill('Search by competence or name', 'cardio')
  await button(/^Dr Ana Test/)
  expect(isShown(/Dr Ben Test/)).toBe(false)
  await press(/^Dr Ana Test/)
  await fill('Question', server.QUESTION)
  await press(/^Urgent/, 'radio')
  await press('The patient consents to this request', 'checkbox')
  await press('Send request')

  await text('Waiting for Dr Ana Test')
  expect(await auditTrail()).toMatch(/^Created Dr Paul Test/m)
  const { items } = await must(gp.acts.list({}))
  expect(items).toMatchObject([{ status: 'requested', urgency: 'urgent' }])
  expect(msBetween(items[0].createdAt, items[0].dueAt)).toBe(24 * HOUR)

  await press('Back')
  await press('Profile')
  await press('Sign out')
  await button('Sign in')
  await launchAs(ana)
  await press('Notifications, 1 unread')
  await text('Dr Paul Test asks for your opinion')
})

test('check 5: an urgent request has expired 25 hours later, and its requester is told', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await launchAs(gp)
  await text(/^Urgent · 2[34] h/)

  await clinic.advance(25 * HOUR)
  await text('Expired')
  await press('Notifications, 1 unread')
  await press('Your request expired without an answer')

  await text('Dr Ana Test did not answer in time')
  expect(await auditTrail()).toMatch(/^Expired Automatic/m)
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'expired' })
})

/** Ana's tap and Ben's are both made before either reaches the server. */
async function race(first: 'ana' | 'ben') {
  const [gp, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const members = [ana, ben]
  const { actId } = await clinic.expertise({ from: gp, to: await clinic.network({ owner: gp, members }) })
  await launchAs(ana)
  await press(/Urgent/)
  await text(server.QUESTION)
  await eventually(() => expect(storedText()).toContain('Palpitations'))

  let bensTap: Promise<string>
  network.beforeSending = async ({ url }) => {
    if (!url.endsWith('/accept')) return
    const anaWon = () =>
      eventually(async () => expect(await clinic.auditActions(actId)).toContain('accepted'))
    bensTap = (first === 'ana' ? anaWon() : Promise.resolve())
      .then(() => ben.acts.accept({ actId }))
      .then(server.outcome)
    if (first === 'ben') await bensTap
  }
  await press('Accept')
  await eventually(() => expect(bensTap).toBeDefined())

  expect(await bensTap).toBe(first === 'ben' ? 'ok' : 'already_taken')
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ expertId: { ana, ben }[first].id })
  expect((await clinic.auditActions(actId)).filter((action) => action === 'accepted')).toHaveLength(1)
}

test('check 6: of two members who accept at once, the first becomes the expert', async () => {
  await race('ana')
  await heading('BERNARD Louis')
  await text('Dr Paul Test is waiting for your answer')
})

test('check 6: the other sees "Already taken", and their phone forgets the question', async () => {
  await race('ben')
  await text('Already taken')
  await gone(server.QUESTION)
  await eventually(() => expect(storedText()).not.toMatch(/Palpitations|Bernard/))
})
