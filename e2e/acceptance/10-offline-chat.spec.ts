import { bubbles, composer, pair, say, stored, write } from '../support/chat'
import { button, openTab, text } from '../support/steps'
import { expect, test } from '../support/test'

test('two messages written in airplane mode are queued, then go in order and turn to sent', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id } = await pair(clinic)
  await say(paul, id, 'Good morning')
  const page = await visit(paul)
  await openTab(page, 'Messages')
  await button(page, /^Dr Ana Test/).click()
  await expect(composer(page)).toBeVisible()
  await expect(bubbles(page)).toHaveCount(1)

  await page.context().setOffline(true)
  await write(page, 'First')
  await write(page, 'Second')
  await expect(bubbles(page)).toHaveText([/Good morning/, /^First.*Queued$/, /^Second.*Queued$/])
  await expect(bubbles(page).locator('svg.lucide-clock')).toHaveCount(2)
  await expect(text(page, 'Chat unavailable')).toBeVisible()
  expect(await stored(ana, id)).toEqual(['Good morning'])

  await page.context().setOffline(false)
  await expect(bubbles(page)).toHaveText([/Good morning/, /^First.*Sent$/, /^Second.*Sent$/])
  await expect(text(page, 'Chat unavailable')).toBeHidden()
  expect(await stored(ana, id)).toEqual(['Good morning', 'First', 'Second'])
})
