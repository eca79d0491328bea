import { must } from '@telemed/client/result'
import { DAY, HOUR } from '@telemed/domain/time'
import { SMTPServer } from 'smtp-server'
import { test as base, vi } from 'vitest'
import { allPages, openClinic } from '#testing/clinic'
import { consultation } from '#testing/features/consultations'
import { engine, expect } from '#testing/test'

/** These lists and counts cover the whole instance, so each test has its own. */
const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern
  async clinic({}, use) {
    const clinic = await openClinic(engine)
    await use(clinic)
    await clinic.close()
  },
})

test('requests are listed when due soon and once expired, with nothing that leads to a patient', async ({
  clinic,
}) => {
  const [{ operator }, gp, ana, ben] = [
    await clinic.operator(),
    ...(await clinic.verified('gp', 'ana', 'ben')),
  ]
  const { id: patientId } = await clinic.patient(gp)
  const network = await clinic.network({ owner: ben, members: [gp], name: 'Oncology' })
  const ask = (to, urgency) => clinic.expertise({ from: gp, to, patientId, urgency })
  const routine = await ask(network, 'routine')
  const urgent = await Promise.all(Array.from({ length: 22 }, () => ask(ana, 'urgent')))
  await must(ana.acts.answer({ actId: urgent[0].actId, report: 'Nothing to worry about.' }))
  await must(ana.acts.accept({ actId: urgent[1].actId }))
  await consultation(clinic, { from: gp })
  const list = async (group) => (await allPages(operator.unanswered, { group })).flat()

  const due = await list('due')
  expect(new Set(due.map(({ id }) => id)).size).toBe(21)
  expect(due.filter(({ isAccepted }) => isAccepted)).toMatchObject([
    {
      requester: { id: gp.id },
      asked: { id: ana.id },
      askedEmail: ana.email,
      urgency: 'urgent',
      isOnOffer: false,
    },
  ])
  expect(await must(operator.overview())).toMatchObject({ dueSoon: 21 })
  const { next } = await must(operator.unanswered({ group: 'due' }))

  await clinic.advance(6 * DAY + HOUR)
  const late = await list('due')
  expect(late).toMatchObject([{ asked: { id: ben.id }, urgency: 'routine', isOnOffer: true }])
  expect(await list('expired')).toEqual(due.map((one) => ({ ...one, isAccepted: false })).reverse())

  const shown = JSON.stringify([due, late, Buffer.from(next, 'base64url').toString()])
  for (const secret of [
    patientId,
    'Bernard',
    'Palpitations',
    'Oncology',
    network.id,
    routine.actId,
    ...urgent.map(({ actId }) => actId),
  ]) {
    expect(shown).not.toContain(secret)
  }
  await clinic.advance(26 * DAY)
  expect(
    (await must((await clinic.operator()).operator.unanswered({ group: 'expired' }))).items,
  ).toHaveLength(1)
})

test('activity counts each act in the week of its creation, with the median time to answer', async ({
  clinic,
}) => {
  const [{ operator }, gp, ana] = [await clinic.operator(), ...(await clinic.verified('gp', 'ana'))]
  const weeks = async () => (await must(operator.activity({ period: 'week', timeZone: 'UTC' }))).periods
  // To a Tuesday, so that all of it falls in one week.
  await clinic.advance(Date.parse((await weeks()).at(-1).firstDay) + 8 * DAY - Date.parse(clinic.clock.now()))
  const ask = (urgency) => clinic.expertise({ from: gp, to: ana, urgency }).then(({ actId }) => ({ actId }))
  const [first, second, third, declined] = await Promise.all(Array.from({ length: 5 }, () => ask('urgent')))
  await ask('routine')
  await consultation(clinic, { from: gp })
  await consultation(clinic, { from: gp, nurse: ana })
  await must(ana.acts.decline({ ...declined, reason: 'Away' }))
  for (const [act, hours] of [
    [first, 1],
    [second, 1],
    [third, 18],
  ]) {
    clinic.clock.advance(hours * HOUR)
    await must(ana.acts.answer({ ...act, report: 'Nothing to worry about.' }))
  }
  await must(gp.acts.cancel({ ...first, reason: 'No longer needed' }))
  await clinic.advance(5.5 * DAY)

  const periods = await weeks()
  expect(periods).toHaveLength(12)
  expect(periods.at(-2)).toMatchObject({
    expertise: 6,
    teleconsultation: 1,
    assisted: 1,
    answered: 3,
    declined: 1,
    expired: 1,
    routineMs: null,
  })
  expect(periods.at(-2).urgentMs / HOUR).toBeCloseTo(2, 1)
  expect(periods.at(-1)).toMatchObject({ expertise: 0, answered: 0, urgentMs: null })
})

test('mail that the mail server puts off or refuses is listed without patients, and can be tried at once', async () => {
  const [received, refusals] = [[], { code: 451 }]
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo({ address }, _, done) {
      const responseCode = address.startsWith('gone') ? 550 : refusals.code
      if (!responseCode) received.push(address)
      done(responseCode ? Object.assign(new Error(`No ${address}`), { responseCode }) : undefined)
    },
    onData: (stream, _, done) => stream.on('end', done).resume(),
  })
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve))
  const clinic = await openClinic(engine, { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` })
  // On a slow machine, the automatic tries would otherwise come between those by hand.
  vi.spyOn(clinic.clock, 'now').mockReturnValue(clinic.clock.now())
  try {
    const [{ operator }, gp, ana] = [await clinic.operator(), ...(await clinic.verified('gp', 'ana'))]
    const list = async (group) => {
      await clinic.server.sweep()
      return (await must(operator.deliveries({ group }))).items
    }
    // Ana is also a patient here.
    for (const patientEmail of ['gone@patient.test', ana.email])
      await consultation(clinic, { from: gp, inMinutes: 5000, patientEmail })
    await must(clinic.stranger.accounts.requestReset({ email: gp.email }))
    await expect.poll(() => list('delayed')).toHaveLength(2)

    const [delayed, failed] = [await list('delayed'), await list('failed')]
    expect(delayed).toMatchObject([
      { kind: 'mail', recipient: gp.email, isForPatient: false, failure: 'EENVELOPE', attempts: 1 },
      { kind: 'mail', recipient: null, isForPatient: true },
    ])
    expect(failed).toMatchObject([
      { recipient: null, isForPatient: true, failure: 'SMTP 550', nextTryAt: null },
    ])
    expect(JSON.stringify([delayed, failed])).not.toMatch(/ana\.|patient\.test|appointment|token/)

    await must(operator.retryDeliveries())
    expect(await list('delayed')).toMatchObject([{ attempts: 1 }, { attempts: 1 }])
    refusals.code = 0
    await must(operator.retryDeliveries({ number: delayed[0].number }))
    expect([await list('delayed'), received]).toMatchObject([[{ isForPatient: true }], [gp.email]])
    await must(operator.retryDeliveries())
    expect([await list('delayed'), received, await list('failed')]).toEqual([
      [],
      [gp.email, ana.email],
      failed,
    ])

    refusals.code = 550
    await must(clinic.stranger.accounts.requestReset({ email: gp.email }))
    await expect.poll(() => list('failed')).toMatchObject([{ recipient: gp.email }, ...failed])
    expect(await clinic.db.selectFrom('outbox').select('job').orderBy('id').execute()).toEqual([
      { job: { kind: 'mail', isForPatient: true } },
      { job: { kind: 'mail', accountId: gp.id } },
    ])
  } finally {
    await clinic.close()
    smtp.close()
  }
})
