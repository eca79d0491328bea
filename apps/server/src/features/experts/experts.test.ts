import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { after, DAY, HOUR } from '@telemed/domain/time'
import { outcome } from '#testing/clinic'
import { expect, test } from '#testing/test'

const cardOf = async (viewer, q: string) =>
  (await must(viewer.directory.search({ q, experts: true }))).items[0]

test('the time to answer is the median of real answers, shown from the fifth', async ({ clinic }) => {
  const [gp, expert] = await clinic.verified('gp', 'medianne')
  await clinic.expertise({ from: gp, to: expert })
  const shown = []
  for (const hours of [1, 100, 3, 2, 4, 9]) {
    const { actId } = await clinic.expertise({ from: gp, to: expert, urgency: 'routine' })
    clinic.clock.advance(hours * HOUR)
    await must(expert.acts.answer({ actId, report: 'Benign.' }))
    const minutes = (await cardOf(gp, 'medianne')).medianAnswerMinutes
    shown.push(minutes && Math.floor(minutes / 30) / 2)
  }
  expect(shown).toEqual([null, null, null, null, 3, 3.5])
})

test('requesters see what an expert needs, and an absence until it is over, which blocks nothing', async ({
  clinic,
}) => {
  const [gp, expert] = await clinic.verified('gp', 'absinthe')
  const day = (days: number) => after(clinic.clock.now(), days * DAY).slice(0, 10)
  const absence = { from: day(0), until: day(3) }

  expect(await expert.experts.setAbsence({ from: day(3), until: day(2) })).toMatchObject({
    fields: { until: { code: 'before_start' } },
  })
  expect(await expert.experts.setAbsence({ from: day(-5), until: day(-2) })).toMatchObject({
    fields: { until: { code: 'has_passed' } },
  })
  await must(expert.experts.setAbsence(absence))
  await must(expert.experts.setGuidance({ requestGuidance: ' A recent ECG ' }))
  expect(await cardOf(gp, 'absinthe')).toMatchObject({ absence, requestGuidance: 'A recent ECG' })
  expect((await clinic.expertise({ from: gp, to: expert })).act.status).toBe('requested')

  clinic.clock.advance(5 * DAY)
  expect((await cardOf(gp, 'absinthe')).absence).toBeNull()
  await must(expert.experts.setAbsence({ from: day(1), until: day(1) }))
  expect((await must(expert.experts.clearAbsence())).absence).toBeNull()
})

test('templates are personal, even under the same id, and limited', async ({ clinic }) => {
  const [ana, ben] = await clinic.verified('ana', 'ben')
  const id = randomUUID()
  const titles = async (member) => (await must(member.experts.templates())).items.map(({ title }) => title)
  await must(ana.experts.saveTemplate({ id, title: 'Zona', body: 'Valaciclovir.' }))
  await must(ana.experts.saveTemplate({ id: randomUUID(), title: 'Érysipèle', body: 'Amoxicilline.' }))
  await must(ben.experts.saveTemplate({ id, title: 'Mine', body: 'Other.' }))
  await must(ben.experts.removeTemplate({ id }))
  expect([await titles(ana), await titles(ben)]).toEqual([['Érysipèle', 'Zona'], []])

  for (let count = 2; count < 100; count++)
    await must(ana.experts.saveTemplate({ id: randomUUID(), title: 'A', body: 'B' }))
  expect(outcome(await ana.experts.saveTemplate({ id: randomUUID(), title: 'A', body: 'B' }))).toBe(
    'too_many_templates',
  )
  expect(outcome(await ana.experts.saveTemplate({ id, title: 'Herpes zoster', body: 'B' }))).toBe('ok')
})
