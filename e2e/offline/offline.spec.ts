import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { QUESTION } from '../../apps/server/testing/clinic'
import { png } from '../../apps/server/testing/files'
import { button, cutOff, field, openTab, signIn, text, title, writeRequest } from '../support/steps'
import { browserStores, storesHolding } from '../support/stores'
import { expect, test } from '../support/test'

test.use({ serviceWorkers: 'allow' })

const PLANTED = { lastName: 'Zwiebelkern', firstName: 'Odile', sex: 'f' }
const NO_ACTS = 'An act cannot be created without a connection.'
const DEVICES = { shared: 'sessionStorage', own: 'localStorage' }

const banner = (page) => text(page, /^Offline$/)
const holding = (page, word) => expect.poll(() => storesHolding(page, word))

async function signInOn(device, visit, member, path = '/') {
  const page = await visit(null, path)
  if (device === 'own') await page.getByRole('checkbox', { name: 'This is my own device' }).click()
  await signIn(page, member.email)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  return page
}

for (const [device, store] of Object.entries(DEVICES)) {
  test(`on ${device} devices, a reload without a network shows the lists and what was opened`, async ({
    clinic,
    visit,
  }) => {
    const [paul, ana] = await clinic.verified('paul', 'ana')
    const patient = await clinic.patient(paul, PLANTED)
    const { actId } = await clinic.expertise({ from: paul, to: ana, patientId: patient.id })
    await clinic.network({ owner: paul, members: [ana], name: 'Loire valley' })
    const page = await signInOn(device, visit, paul, `/acts/${actId}`)
    await expect(text(page, QUESTION)).toBeVisible()
    await holding(page, 'Loire valley').toEqual([store])
    await expect(banner(page)).toHaveCount(0)

    await page.context().setOffline(true)
    await expect(banner(page)).toBeVisible()
    await clinic.restart(async () => {
      await page.reload()
      await expect(banner(page)).toBeVisible()
      await expect(text(page, QUESTION)).toBeVisible()
      await expect(button(page, /^ZWIEBELKERN Odile/)).toBeVisible()
      expect(await storesHolding(page, 'Zwiebelkern')).toEqual([store])

      // Its code was never run, and its list never shown.
      await page.goto('/networks')
      await expect(button(page, /^Loire valley/)).toBeVisible()
      await page.goto(`/patients/${patient.id}`)
      await expect(text(page, 'Not available offline')).toBeVisible()

      const another = await page.context().newPage()
      await another.goto('/')
      await expect(
        device === 'own' ? button(another, /^ZWIEBELKERN/) : button(another, 'Sign in'),
      ).toBeVisible()
      await another.close()
    })

    await page.context().setOffline(false)
    await expect(banner(page)).toHaveCount(0)
    await expect(title(page, 'ZWIEBELKERN Odile')).toBeVisible()
  })

  test(`on ${device} devices, signing out leaves a patient's name in no store of any tab`, async ({
    clinic,
    visit,
  }) => {
    const [paul, ana] = await clinic.verified('paul', 'ana')
    const patient = await clinic.patient(paul, PLANTED)
    const document = await clinic.document(paul, patient.id, await png(), 'Zwiebelkern.png')
    const { actId } = await clinic.expertise({ from: paul, to: ana, patientId: patient.id })
    const { id: conversationId } = await must(paul.chat.createConversation({ actId }))
    await must(ana.chat.send({ conversationId, id: randomUUID(), body: 'How is Mrs Zwiebelkern?' }))

    const page = await signInOn(device, visit, paul, `/documents/${document.id}`)
    await expect(page.getByRole('img', { name: 'Zwiebelkern.png' })).toBeVisible()
    await page.goto(`/new-act/expertise/${patient.id}`)
    await field(page, 'Question').fill('About Mrs Zwiebelkern')
    await expect(text(page, 'Draft saved')).toBeVisible()
    const second = await page.context().newPage()
    await second.goto(`/conversations/${conversationId}`)
    await expect(text(second.getByRole('main'), 'How is Mrs Zwiebelkern?')).toBeVisible()
    for (const tab of [page, second]) await holding(tab, 'Zwiebelkern').toEqual([store])
    const { cacheStorage } = await browserStores(page)
    const cached = cacheStorage.match(/^http:\/\/localhost\S+$/gm).map((url) => new URL(url).pathname)
    expect(cached).toContain('/index.html')
    expect(cached.filter((path) => !/^\/(assets\/|warm-up\.js$|[\w-]+\.(html|svg|css)$)/.test(path))).toEqual(
      [],
    )

    await button(page, 'Profile').click()
    await button(page, 'Sign out').click()
    for (const tab of [page, second]) {
      await expect(button(tab, 'Sign in')).toBeVisible()
      expect(await storesHolding(tab, 'Zwiebelkern')).toEqual([])
      await tab.reload()
      await expect(button(tab, 'Sign in')).toBeVisible()
      expect(await storesHolding(tab, 'Zwiebelkern')).toEqual([])
    }
  })
}

test('a shared tab that was away during a sign-out shows nothing when it returns', async ({
  clinic,
  visit,
}) => {
  const [paul] = await clinic.verified('paul')
  const patient = await clinic.patient(paul, PLANTED)
  const away = await signInOn('shared', visit, paul, `/patients/${patient.id}`)
  await holding(away, 'Zwiebelkern').toEqual(['sessionStorage'])
  await away.goto('/icon.svg')

  const other = await away.context().newPage()
  await other.goto('/profile')
  await button(other, 'Sign out').click()
  await expect.poll(() => away.context().cookies()).toEqual([])

  // Without a network, no answer of the server can be what clears it.
  await away.context().setOffline(true)
  await away.goto(`/patients/${patient.id}`)
  await expect(button(away, 'Sign in')).toBeVisible()
  expect(await storesHolding(away, 'Zwiebelkern')).toEqual([])
})

test('a time-out keeps unsent work, and nothing else', async ({ clinic, visit }) => {
  const paul = await clinic.professional('paul')
  const patient = await clinic.patient(paul, PLANTED)
  const page = await signInOn('shared', visit, paul, `/new-act/expertise/${patient.id}`)
  await field(page, 'Question').waitFor()
  await cutOff(page, '/api/drafts/*')
  await field(page, 'Question').fill('Unsent words')
  await holding(page, 'Zwiebelkern').toEqual(['sessionStorage'])

  await clinic.advance(31 * MINUTE)
  await expect(text(page, 'You were signed out.')).toBeVisible()
  expect(await storesHolding(page, 'Zwiebelkern')).toEqual([])
  expect(await storesHolding(page, 'Unsent words')).toEqual(['sessionStorage'])
})

test('offline, no act can be created, and a written request goes once the network is back', async ({
  clinic,
  visit,
}) => {
  const [paul] = await clinic.verified('paul', 'ana')
  const patient = await clinic.patient(paul)
  const page = await visit(paul, `/patients/${patient.id}`)
  await button(page, 'Ask for an opinion').click()
  await writeRequest(page, 'ana', 'Dr Ana Test')

  await page.context().setOffline(true)
  await expect(button(page, 'Send request')).toBeDisabled()
  await expect(text(page, NO_ACTS)).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Ask for an opinion')).toBeDisabled()
  await button(page, 'New act').click()
  await expect(text(page, NO_ACTS)).toBeVisible()
  await button(page, 'Back').click()

  await page.context().setOffline(false)
  await button(page, 'Ask for an opinion').click()
  await button(page, 'Send request').click()
  await expect(text(page, 'Waiting for Dr Ana Test')).toBeVisible()
})

test('a server that stops shows as offline, and a document that cannot load says why', async ({
  clinic,
  visit,
}) => {
  const paul = await clinic.professional('paul')
  const patient = await clinic.patient(paul)
  await clinic.document(paul, patient.id, await png(), 'Wound.png')
  const page = await signInOn('shared', visit, paul, `/patients/${patient.id}`)
  await button(page, /^Wound\.png/).click()
  await expect(page.getByRole('img', { name: 'Wound.png' })).toBeVisible()

  await clinic.restart(async () => {
    await expect(banner(page)).toBeVisible()
    await page.reload()
    await expect(title(page, 'BERNARD Louis')).toBeVisible()
    await expect(text(page, 'The server cannot be reached.')).toBeVisible()
  })
  await expect(banner(page)).toHaveCount(0)
})

test('offline, patients are searched on the device, and what is typed is never stored', async ({
  clinic,
  visit,
}) => {
  const paul = await clinic.professional('paul')
  for (const lastName of ['Bélanger', 'D’Angelo']) await clinic.patient(paul, { lastName })
  const page = await visit(paul, '/patients')
  const search = page.getByRole('searchbox').filter({ visible: true })
  const rows = page.getByRole('listitem').filter({ visible: true })
  await search.fill('Nobodyknown')
  await expect(rows).toHaveCount(0)
  await search.fill('Nobodyknown2')
  await expect(button(page, 'Add patient')).toBeVisible()
  expect(await storesHolding(page, 'Nobodyknown')).toEqual([])

  await page.context().setOffline(true)
  await search.fill('bela')
  await expect(rows).toHaveText([/^BÉLANGER/])
  await expect(text(page, 'Only the files held on this device are searched.')).toBeVisible()
  await search.fill('dangelo 12/03/1952')
  await expect(rows).toHaveText([/^D’ANGELO/])
})

test('what was revoked while away leaves the device at the next contact, unviewed', async ({
  clinic,
  visit,
}) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const patient = await clinic.patient(paul, PLANTED)
  const lost = await clinic.expertise({ from: paul, to: ana, patientId: patient.id })
  const kept = await clinic.expertise({
    from: paul,
    to: ana,
    question: 'A question that stays on the device',
  })
  const { id: networkId, conversationId } = await clinic.network({ owner: paul, members: [ana] })
  await must(paul.chat.send({ conversationId, id: randomUUID(), body: 'Said in confidence' }))

  const page = await signInOn('own', visit, ana)
  for (const [path, shown] of [
    [`/acts/${lost.actId}`, QUESTION],
    [`/acts/${kept.actId}`, 'A question that stays'],
    ['/acts', 'ZWIEBELKERN'],
    ['/notifications', 'ZWIEBELKERN'],
    [`/conversations/${conversationId}`, 'Said in confidence'],
  ]) {
    await page.goto(path)
    await expect(text(page.getByRole('main'), shown)).toBeVisible()
  }
  await holding(page, `thread/${conversationId}`).toEqual(['localStorage'])
  await page.goto('about:blank')

  await must(paul.acts.cancel({ actId: lost.actId }))
  await must(paul.networks.removeMember({ networkId, professionalId: ana.id }))
  const trails = () => Promise.all([lost, kept].map(({ actId }) => clinic.auditActions(actId)))
  const before = await trails()

  await page.goto('/patients')
  await holding(page, 'Zwiebelkern').toEqual([])
  await holding(page, 'in confidence').toEqual([])
  expect(await storesHolding(page, 'A question that stays')).toEqual(['localStorage'])
  expect(await trails()).toEqual(before)

  await page.context().setOffline(true)
  await openTab(page, 'Home')
  await button(page, 'All acts').click()
  await expect(page.getByRole('main').getByRole('listitem').filter({ visible: true })).toHaveText([
    /^BERNARD/,
  ])
})

test('the stored readings stay within their limit, and the oldest go first', async ({ clinic, visit }) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const report = 'Unchanged.'.padEnd(20_000, ' No change.')
  const actIds = []
  for (const name of ['First', 'Second', 'Third']) {
    const { actId } = await clinic.expertise({
      from: paul,
      to: ana,
      question: `${name} of the three long acts`,
    })
    await must(ana.acts.answer({ actId, report }))
    for (let count = 0; count < 19; count++)
      await must(ana.acts.addAddendum({ actId, id: randomUUID(), body: report }))
    actIds.push(actId)
  }

  const page = await visit(paul)
  for (const actId of actIds) {
    await page.goto(`/acts/${actId}`)
    await expect(text(page, 'of the three long acts')).toBeVisible()
  }
  const { localStorage } = await browserStores(page)
  expect(localStorage.match(/\w+(?= of the three)/g).toSorted()).toEqual(['Second', 'Third'])
})

test('in a full store, the cache gives way to unsent work', async ({ clinic, visit }) => {
  const paul = await clinic.professional('paul')
  const page = await visit(paul, `/new-act/expertise/${(await clinic.patient(paul)).id}`)
  await field(page, 'Question').waitFor()
  await page.context().setOffline(true)
  await page.evaluate((key) => {
    let filler = ''
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(key, filler + ' '.repeat(size))
        filler += ' '.repeat(size)
      } catch {}
    }
  }, `vault/${paul.id}/cache/filler`)

  await field(page, 'Question').fill('Unsent words')
  expect(await storesHolding(page, 'Unsent words')).toEqual(['localStorage'])
})
