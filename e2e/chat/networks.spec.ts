import { must } from '@telemed/client/result'
import { QUESTION } from '../../apps/server/testing/clinic'
import { png } from '../../apps/server/testing/files'
import { button, confirmed, cutOff, dialog, field, fill, openTab, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const SEARCH = 'Search by competence or name'
const read = (member, networkId) => must(member.networks.get({ networkId }))

test('a network is created once with its members, who are led to it by a notification', async ({
  clinic,
  visit,
}) => {
  const [paul, ana] = await clinic.verified('paul', 'ana', 'ben')
  const member = await visit(ana)
  const page = await visit(paul, '/', PHONE)
  await openTab(page, 'Networks')
  await expect(text(page, 'No networks yet')).toBeVisible()
  await button(page, 'Create a network').click()

  await field(page, 'Name').fill('Cœ')
  await button(page, 'Create network').click()
  await expect(text(page, 'Enter at least 3 characters.')).toBeVisible()
  await fill(page, { Name: 'Cœur de Loire', Description: 'Heart failure in the valley' })
  for (const name of ['Ana', 'Ben']) {
    await field(page, SEARCH).fill(name)
    await button(page, new RegExp(`^Dr ${name}`)).click()
  }
  await button(page, 'Remove Dr Ben Test').click()

  const mend = await cutOff(page, '/api/networks', 'answer')
  await button(page, 'Create network').click()
  await expect(text(page, 'Not saved')).toBeVisible()
  mend()
  await button(page, 'Retry').click()
  await expect(title(page, 'Cœur de Loire')).toBeVisible()
  const { items } = await must(paul.networks.list())
  expect(items.map(({ memberIds }) => memberIds.toSorted())).toEqual([[paul.id, ana.id].toSorted()])

  await button(member, 'Notifications, 1 unread').click()
  await button(member, /^Dr Paul Test added you to a network/).click()
  await expect(text(member, 'Heart failure in the valley')).toBeVisible()
  await expect(button(member, /^(Invite|Rename|Manage)/)).toHaveCount(0)
  await button(member, 'Write to Dr Paul Test').click()
  await expect(title(member, 'Dr Paul Test')).toBeVisible()
})

test('the owner invites, renames and hands over, and members see it at once', async ({ clinic, visit }) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const ben = await clinic.professional('ben', { professionalId: '99912345678' })
  const { id } = await clinic.network({ owner: paul, members: [ana] })
  await must(paul.networks.rename({ networkId: id, name: 'Heart failure', description: 'To be cleared' }))
  const [page, member] = await Promise.all([paul, ana].map((one) => visit(one, `/networks/${id}`)))

  await button(page, 'Invite').click()
  await field(dialog(page), SEARCH).fill('test')
  await button(dialog(page), /^Dr Ben/).waitFor()
  await expect(button(dialog(page), /^Dr Ana/)).toHaveCount(0)
  await button(dialog(page), /^Dr Ben/).click()
  await expect(dialog(page)).toContainText(/Dr Ben Test.*RPPS 99912345678.*read the whole history/)
  expect((await read(paul, id)).memberIds).not.toContain(ben.id)
  await button(dialog(page), 'Add to network').click()
  await expect(button(member, 'Write to Dr Ben Test')).toBeVisible()

  await button(page, 'Rename').click()
  await fill(dialog(page), { Name: 'Wound care', Description: '' })
  await button(dialog(page), 'Save').click()
  await expect(title(member, 'Wound care')).toBeVisible()
  await expect(text(member, 'To be cleared')).toHaveCount(0)

  await button(page, 'Manage Dr Ana Test').click()
  await button(dialog(page), 'Make owner').click()
  await expect(text(dialog(page), 'You stay a member.')).toBeVisible()
  await button(dialog(page), 'Make owner').click()
  await expect(button(member, 'Invite')).toBeVisible()
  await expect(button(page, 'Invite')).toHaveCount(0)
})

test('an owner who leaves hands over first, and others just leave', async ({ clinic, visit }) => {
  const [paul, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const { id } = await clinic.network({ owner: paul, members: [ana, ben] })

  const owner = await visit(paul, `/networks/${id}`, PHONE)
  await button(owner, 'Leave network').click()
  await button(dialog(owner), /^Dr Ana/).click()
  await button(dialog(owner), 'Hand over and leave').click()
  await expect(text(owner, 'No networks yet')).toBeVisible()

  const member = await visit(ben, `/networks/${id}`)
  await confirmed(member, 'Leave network')
  await expect(text(member, 'No networks yet')).toBeVisible()
  expect(await read(ana, id)).toMatchObject({ ownerId: ana.id, memberIds: [ana.id] })
})

test('a request to a network shows members an outline, until one of them accepts', async ({
  clinic,
  visit,
}) => {
  const [paul, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  await clinic.network({ owner: paul, members: [ana, ben] })
  await clinic.network({ owner: paul, members: [], name: 'Nobody else' })
  const patient = await clinic.patient(paul)
  await clinic.document(paul, patient.id, await png(), 'Wound.png')
  const [first, second] = await Promise.all([ana, ben].map((member) => visit(member)))

  const page = await visit(paul, `/new-act/expertise/${patient.id}`)
  await button(page, 'Send request').click()
  await button(page, /^Heart failure/).waitFor()
  await expect(button(page, /^Nobody else/)).toHaveCount(0)
  await button(page, /^Heart failure/).click()
  await field(page, 'Question').fill(QUESTION)
  await page.getByRole('checkbox').click()
  await button(page, 'From the patient’s file').click()
  await button(dialog(page), /^Wound\.png/).click()
  await expect(page.getByRole('alert')).toHaveCount(0)
  await page.reload()
  await button(page, 'Send request').click()
  await expect(text(page, 'Waiting for Heart failure')).toBeVisible()

  for (const member of [first, second]) {
    await button(member, /^Male · \d+ years.*Opinion for Dr Paul Test · 1 document/).click()
    await expect(text(member, QUESTION)).toBeVisible()
    await expect(text(member, 'identity and documents come with acceptance')).toBeVisible()
    await expect(member.getByText(/BERNARD|Wound\.png/)).toHaveCount(0)
  }
  await button(second, 'Answer').click()
  await field(second, 'Your opinion').fill('Start with an ECG.')

  await button(first, 'Accept').click()
  await expect(title(first, 'BERNARD Louis')).toBeVisible()
  await expect(text(first, 'Wound.png')).toBeVisible()
  await expect(text(page, 'Dr Ana Test accepted')).toBeVisible()
  await expect(text(second, /^Already taken$/)).toBeVisible()
  await expect(text(second, QUESTION)).toHaveCount(0)
  await expect(text(second, 'Start with an ECG.')).toBeVisible()
})

test('a member who missed the news learns "Already taken" from their tap', async ({ clinic, visit }) => {
  const [paul, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const network = await clinic.network({ owner: paul, members: [ana, ben] })
  const { actId } = await clinic.expertise({ from: paul, to: network })
  const page = await visit(ben)
  await page.routeWebSocket('**/api/socket*', () => {})
  await page.goto(`/acts/${actId}`)
  // The other member wins while the tap is on its way, so no refresh of the page can bring the news first.
  await page.route('**/api/acts/*/accept', async (route) => {
    await must(ana.acts.accept({ actId }))
    await route.continue()
  })

  await button(page, 'Accept').click()
  await expect(text(page, QUESTION)).toHaveCount(0)
  await expect(text(page, /^Already taken$/)).toBeVisible()
})

test('a decline hides the request from that member, and the requester reads each reason', async ({
  clinic,
  visit,
}) => {
  const [paul, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const network = await clinic.network({ owner: paul, members: [ana, ben] })
  const { actId } = await clinic.expertise({ from: paul, to: network })
  const page = await visit(paul, `/acts/${actId}`)

  const member = await visit(ana, `/acts/${actId}`, PHONE)
  await button(member, 'Decline…').click()
  await field(dialog(member), 'Reason').fill('Away until Monday')
  await button(dialog(member), 'Decline request').click()
  await expect(text(member, 'Nothing waiting')).toBeVisible()
  await expect(text(page, 'Away until Monday').locator('..')).toContainText('Dr Ana Test')
  await expect(text(page, 'Waiting for Heart failure')).toBeVisible()

  await must(ben.networks.removeMember({ networkId: network.id, professionalId: ben.id }))
  await expect(text(page, 'Reason: nobody is left in the network to answer')).toBeVisible()
})

test('the request form offers the available experts who were asked before', async ({ clinic, visit }) => {
  const [paul, ana, ben] = await clinic.verified('paul', 'ana', 'ben', 'eve')
  const { patientId } = await clinic.expertise({ from: paul, to: ana })
  await clinic.expertise({ from: paul, to: ben })
  await must(ben.profile.update({ acceptsExpertise: false }))

  const form = (await visit(paul, `/new-act/expertise/${patientId}`)).getByRole('main')
  await expect(button(form, /^Dr /)).toHaveText([/^Dr Ana Test/])
})
