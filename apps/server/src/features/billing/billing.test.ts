import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { onTestFinished } from 'vitest'
import { openClinic, outcome } from '#testing/clinic'
import { consultation, joinRoom } from '#testing/features/consultations'
import { telemed } from '#testing/processes/process'
import { engine, expect, test } from '#testing/test'

const monthOf = (clinic) => ({ month: clinic.clock.now().slice(0, 7), timeZone: 'UTC' })

async function answered(clinic, from, to, patient = {}) {
  const { id: patientId } = await clinic.patient(from, patient)
  const { actId } = await clinic.expertise({ from, to, patientId })
  await must(to.acts.answer({ actId, report: 'Benign.' }))
  return actId
}

/** A clinic whose clock stands at `instant`, and whose tariffs are its own. */
async function clinicAt(instant: string) {
  const clinic = await openClinic(engine)
  onTestFinished(clinic.close)
  clinic.clock.advance(Date.parse(instant) - Date.now())
  return clinic
}

test('an answer is priced on its day, and the fifth in a year for one person is past the cap, whoever asks', async () => {
  const clinic = await clinicAt('2025-12-31T22:40:00Z')
  const [gp, locum, expert] = await clinic.verified('gp', 'locum', 'expert')
  const priced = async (member, month, timeZone?) =>
    (await must(member.billing.month({ month, timeZone }))).items.map(
      ({ code, cents, cap }) => `${code} ${cents} ${cap}`,
    )

  await answered(clinic, gp, expert)
  clinic.clock.advance(30 * MINUTE)
  for (const from of [gp, gp, gp, locum]) await answered(clinic, from, expert)
  await answered(clinic, locum, expert, { lastName: 'BERNARD', firstName: 'louis' })
  await answered(clinic, gp, expert, { birthDate: '1980-01-01' })
  await clinic.expertise({ from: gp, to: expert })

  expect(await priced(expert, '2025-12')).toEqual(['TE2 2000 null'])
  expect(await priced(expert, '2026-01')).toEqual(
    ['null', 'null', 'null', 'reached', 'exceeded', 'null'].map((cap) => `TE2 2300 ${cap}`),
  )
  expect(await must(expert.billing.month({ month: '2026-01' }))).toMatchObject({
    toBillCents: 5 * 2300,
    billedCents: 0,
  })
  expect(await priced(gp, '2026-01')).toEqual(Array(4).fill('RQD 1000 null'))
  expect(await priced(expert, '2026-01', 'America/Martinique')).toEqual([])
})

test('the operator sets a tariff from a date, and what was billed keeps its amount', async () => {
  const clinic = await clinicAt('2027-03-10T10:00:00Z')
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const [first] = [await answered(clinic, gp, expert), await answered(clinic, gp, expert)]
  await must(expert.billing.note({ actId: first, code: 'TE2', billed: true }))

  await clinic.restart(async () => {
    const set = await telemed(clinic.storage, ['tariffs', 'set', 'te2', '25,5', '--from', '01/03/2027'])
    expect(set.stdout).toContain(
      'TE2\tfrom 2026-01-01\t€23.00\t4 a year\nTE2\tfrom 2027-03-01\t€25.50\t4 a year\n',
    )
    const wrong = await telemed(clinic.storage, ['tariffs', 'set', 'TE2', '2 550', '--from', '2027-03-01'])
    expect([wrong.code, wrong.stderr]).toEqual([1, expect.stringContaining('Write it in euros')])
  })

  await must(expert.billing.note({ actId: first, code: 'TE2', billed: true }))
  expect(await must(expert.billing.month({ month: '2027-03' }))).toMatchObject({
    billedCents: 2300,
    toBillCents: 2550,
  })
  expect((await must(gp.billing.month({ month: '2027-03' }))).billedCents).toBe(0)
})

test('a code that would be a guess is left to choose', async ({ clinic }) => {
  const [gp, cardiologist, nurse] = await Promise.all([
    clinic.professional('gp', { competences: ['general-practice', 'geriatrics'] }),
    clinic.professional('cardio', { competences: ['cardiology'] }),
    clinic.professional('nurse', { profession: 'nurse' }),
  ])
  const visits = []
  for (const from of [gp, cardiologist]) {
    const { actId } = await consultation(clinic, { from, nurse, inMinutes: 0 })
    await must(nurse.acts.accept({ actId }))
    await joinRoom(clinic, from.calls.ticket({ actId }))
    await must(from.acts.complete({ actId, report: 'Stable.' }))
    visits.push(actId)
  }
  const codes = async (member) =>
    (await must(member.billing.month(monthOf(clinic)))).items.map(({ code, cents }) => [code, cents])

  expect([await codes(gp), await codes(cardiologist)]).toEqual([[['TCG', 2500]], [[null, null]]])
  expect(outcome(await nurse.billing.note({ actId: visits[0], code: 'TCG', billed: false }))).toBe('invalid')
  await must(nurse.billing.note({ actId: visits[0], code: 'TLD', billed: false }))
  expect(await codes(nurse)).toEqual([
    ['TLD', 1500],
    [null, null],
  ])
  expect(outcome(await gp.billing.note({ actId: randomUUID(), code: 'TCG', billed: true }))).toBe('not_found')
})

test('the CSV is French, runs no formula, keeps the insurance number, and is audited', async ({ clinic }) => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  await answered(clinic, gp, expert, {
    lastName: '=HYPERLINK("x";"y")',
    firstName: 'Éloïse',
    healthInsuranceNumber: '255081416802538',
  })
  const day = clinic.clock.now().slice(0, 10).split('-').reverse().join('/')

  const bytes = Buffer.from(await (await must(expert.billing.csv(monthOf(clinic)))).arrayBuffer())

  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeff"Date";"Nom";"Prénom";"Date de naissance";"N° de sécurité sociale";"Acte";"Code";"Montant (€)";"Facturé";"Plafond annuel"',
    `"${day}";"'=HYPERLINK(""x"";""y"")";"Éloïse";"12/03/1952";"2 55 08 14 168 025 38";"Avis rendu";"TE2";"23,00";"non";""`,
    '',
  ])
  const trail = await clinic.db
    .selectFrom('auditEvents')
    .select('action')
    .where('actorId', '=', expert.id)
    .where('actId', 'is', null)
    .execute()
  expect(trail).toEqual([{ action: 'activity_exported' }])
})
