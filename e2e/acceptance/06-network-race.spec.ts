import { must } from '@telemed/client/result'
import { QUESTION } from '../../apps/server/testing/clinic'
import { button, text, title } from '../support/steps'
import { storesHolding } from '../support/stores'
import { expect, test } from '../support/test'

test('of two members who accept at once, one becomes the expert and the other sees "Already taken"', async ({
  clinic,
  visit,
}) => {
  const [gp, ...members] = await clinic.verified('paul', 'ana', 'ben')
  const { actId } = await clinic.expertise({ from: gp, to: await clinic.network({ owner: gp, members }) })
  const pages = await Promise.all(members.map((member) => visit(member, `/acts/${actId}`)))

  // Neither tap reaches the server until both were made.
  const taps = []
  for (const page of pages) {
    await page.route('**/accept', async (route) => {
      if (taps.push(route) === 2) await Promise.all(taps.map((tap) => tap.continue()))
    })
  }
  await Promise.all(pages.map((page) => button(page, 'Accept').click()))

  const expertId = async () => (await must(gp.acts.get({ actId }))).expertId
  await expect.poll(expertId).not.toBeNull()
  const [winner, loser] = (await expertId()) === members[0].id ? pages : pages.toReversed()

  await expect(title(winner, 'BERNARD Louis')).toBeVisible()
  await expect(text(winner, 'Dr Paul Test is waiting for your answer')).toBeVisible()
  await expect(text(loser, QUESTION)).toHaveCount(0)
  await expect(text(loser, /^Already taken$/)).toBeVisible()
  await expect(text(loser, 'Nothing waiting')).toBeVisible()
  expect(await storesHolding(loser, 'Palpitations')).toEqual([])
  expect(await storesHolding(loser, 'Bernard')).toEqual([])
  expect((await clinic.auditActions(actId)).filter((action) => action === 'accepted')).toHaveLength(1)
})
