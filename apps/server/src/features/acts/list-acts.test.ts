import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { expect } from 'vitest'
import { test } from '../../../testing/test'

test('acts are found by their patient’s name or birth date, by those who may know it', async ({ clinic }) => {
  const [gp, ana, ben, eve] = await clinic.verified('gp', 'ana', 'ben', 'eve')
  const { id: patientId } = await clinic.patient(gp, {
    firstName: 'Thérèse',
    lastName: 'Lebœuf',
    birthDate: '1941-05-17',
  })
  async function ask(to) {
    await clinic.advance(MINUTE)
    return (await clinic.expertise({ from: gp, to, patientId })).actId
  }
  const [answered, declined] = [await ask(ana), await ask(ana)]
  const offered = await ask(await clinic.network({ owner: gp, members: [ben] }))
  await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.answer({ actId: answered, report: 'Watch and wait.' }))
  await must(ana.acts.decline({ actId: declined, reason: 'Away' }))
  const found = async (member, q) => (await must(member.acts.search({ q }))).items.map(({ id }) => id)

  for (const q of ['leboeuf', 'therese LEB', '17/05/1941']) {
    expect(await found(gp, q)).toEqual([offered, declined, answered])
    expect(await found(ana, q)).toEqual([answered])
    expect([await found(ben, q), await found(eve, q)]).toEqual([[], []])
  }
  expect([await found(gp, '%'), await found(gp, 'lebrun')]).toEqual([[], []])
})
