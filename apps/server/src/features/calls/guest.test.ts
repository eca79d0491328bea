import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { outcome } from '#testing/clinic'
import { consultation, guestDevice, inCall, joinRoom } from '#testing/features/consultations'
import { png } from '#testing/files'
import { expect, test } from '#testing/test'

test('a code shows the date before its window, admits within it however it is typed, and is refused after', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { act, code } = await consultation(clinic, { from: gp, inMinutes: 31 })
  const patient = guestDevice(clinic)
  const typed = ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)} `

  const appointment = await must(patient.guest.lookUp({ code: typed }))
  expect(appointment).toMatchObject({
    professionalName: 'Dr Gp Test',
    scheduledAt: act.scheduledAt,
    timeZone: 'Europe/Paris',
    mayCancel: true,
  })
  expect(JSON.stringify(appointment)).not.toMatch(/Louis|Bernard/)
  expect(outcome(await patient.enter(code))).toBe('too_early')
  clinic.clock.advance(MINUTE)
  expect(outcome(await patient.enter(typed))).toBe('ok')

  clinic.clock.advance(90 * MINUTE)
  const late = [
    await patient.guest.lookUp({ code }),
    await patient.enter(code),
    await patient.guest.ticket(),
    await patient.guest.cancel({ code }),
  ]
  expect(late.map(outcome)).toEqual(Array(4).fill('code_expired'))
})

test('one device holds the code, until it leaves the waiting room or a new code is issued', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { actId, code } = await consultation(clinic, { from: gp })
  const devices = [guestDevice(clinic), guestDevice(clinic), guestDevice(clinic)]

  const entered = (await Promise.all(devices.map((device) => device.enter(code)))).map(outcome)
  expect(entered.toSorted()).toEqual(['code_in_use', 'code_in_use', 'ok'])
  const [first, second] = [devices[entered.indexOf('ok')], devices[entered.indexOf('code_in_use')]]
  await must(first.guest.leave())
  await must(second.enter(code))
  const waiting = await joinRoom(clinic, second.guest.ticket())

  const { inviteCode } = await must(gp.acts.reissueInvitation({ actId, inviteCode: code }))
  expect((await must(gp.acts.reissueInvitation({ actId, inviteCode: code }))).inviteCode).toBe(inviteCode)
  await expect.poll(waiting.ending).toBe('code_replaced')
  expect(
    [await second.guest.ticket(), await first.enter(code), await first.enter(inviteCode)].map(outcome),
  ).toEqual(['signed_out', 'not_found', 'ok'])
})

test('a waiting guest shows on Home without starting the act, and can cancel it', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { actId, code } = await consultation(clinic, { from: gp })
  const patient = guestDevice(clinic)
  await must(patient.enter(code))
  await joinRoom(clinic, patient.guest.ticket())

  await expect
    .poll(async () => (await must(gp.home.get())).items)
    .toMatchObject([{ status: 'scheduled', guestWaiting: true }])
  await must(patient.guest.cancel({ code }))
  await must(patient.guest.cancel({ code }))

  const act = await must(gp.acts.get({ actId }))
  expect(act).toMatchObject({
    status: 'cancelled',
    closingReason: 'cancelled_by_patient',
    consentAt: expect.any(String),
  })
  expect(act.audit.filter(({ actorId }) => actorId === 'guest').map(({ action }) => action)).toEqual([
    'guest_arrived',
    'cancelled',
  ])
  expect(outcome(await patient.guest.lookUp({ code }))).toBe('act_cancelled')
})

test('a guest reads and writes only between admission and the closing, and only what is shared in the call', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const visit = await consultation(clinic, { from: gp })
  const { actId, patientId, code } = visit
  const [onAct, early, shared] = await Promise.all(
    [1, 2, 3].map(async () => (await clinic.document(gp, patientId, await png())).id),
  )
  await must(gp.acts.attach({ actId, documentIds: [onAct] }))
  const patient = guestDevice(clinic)
  const tries = async () =>
    [
      await patient.guest.messages(),
      await patient.guest.send({ id: randomUUID(), body: 'Hello' }),
      await patient.guest.upload({ documentId: randomUUID(), name: 'Rash.png' }, await png()),
      await patient.guest.preview({ documentId: shared }),
    ].map(outcome)

  await must(patient.enter(code))
  await joinRoom(clinic, gp.calls.ticket({ actId }))
  await must(gp.calls.send({ actId, id: randomUUID(), body: 'Before', documentId: early }))
  expect(await tries()).toEqual(Array(4).fill('not_admitted'))

  const { guestSeat } = await inCall(clinic, gp, visit, patient)
  await must(gp.calls.send({ actId, id: randomUUID(), documentId: shared }))
  expect(await tries()).toEqual(Array(4).fill('ok'))
  expect(
    (await must(patient.guest.messages())).items.map(({ seq, authorName }) => [seq, authorName]),
  ).toEqual([
    [2, 'Dr Gp Test'],
    [3, 'Loulou'],
    [4, 'Loulou'],
  ])
  await expect.poll(() => guestSeat.room().lastMessageSeq).toBe(4)
  for (const documentId of [onAct, early])
    expect(outcome(await patient.guest.content({ documentId }))).toBe('not_found')

  const act = await must(gp.acts.complete({ actId, report: 'Eczema.' }))
  expect(act.documents.at(-1)).toMatchObject({ name: 'Rash.png', fromPatient: true })
  expect(await tries()).toEqual(Array(4).fill('act_closed'))
  await expect.poll(guestSeat.ending).toBe('act_closed')
})

test('after the window, an admitted guest may rejoin only while a professional is in the call', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { patient, seat } = await inCall(clinic, gp, await consultation(clinic, { from: gp }))
  await clinic.advance(70 * MINUTE)

  expect(outcome(await patient.guest.ticket())).toBe('ok')
  seat.send({ type: 'leave' })
  await expect.poll(async () => outcome(await patient.guest.ticket())).toBe('code_expired')
})

test('after the window, a guest who has left the call can neither read nor send, though the report is still due', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { patient, seat, guestSeat } = await inCall(clinic, gp, await consultation(clinic, { from: gp }))
  const tries = async () =>
    [
      await patient.guest.messages(),
      await patient.guest.send({ id: randomUUID(), body: 'Hello' }),
      await patient.guest.upload({ documentId: randomUUID(), name: 'Rash.png' }, await png()),
    ].map(outcome)
  await clinic.advance(70 * MINUTE)

  seat.send({ type: 'leave' })
  await expect.poll(() => guestSeat.parties().length).toBe(1)
  expect(await tries()).toEqual(Array(3).fill('ok'))
  guestSeat.send({ type: 'leave' })
  await expect.poll(() => guestSeat.socket.readyState).toBe(guestSeat.socket.CLOSED)

  expect(await tries()).toEqual(Array(3).fill('code_expired'))
})

test('a photo sent again while it is still being stored arrives once', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { patient } = await inCall(clinic, gp, await consultation(clinic, { from: gp }))
  const photo = await png()

  for (let round = 0; round < 4; round++) {
    const documentId = randomUUID()
    const sent = await Promise.all(
      Array.from({ length: 12 }, () => patient.guest.upload({ documentId, name: 'Rash.png' }, photo)),
    )
    expect(sent.map(outcome)).toEqual(Array(12).fill('ok'))
  }
  expect((await must(patient.guest.messages())).items).toHaveLength(4)
})

test('the holder of a code cannot fill the inbox by coming and going', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { code } = await consultation(clinic, { from: gp })
  const patient = guestDevice(clinic)

  for (let visit = 0; visit < 20; visit++) {
    await must(patient.enter(code))
    await must(patient.guest.leave())
  }

  expect(outcome(await patient.enter(code))).toBe('too_fast')
  clinic.clock.advance(5 * MINUTE)
  expect(outcome(await patient.enter(code))).toBe('ok')
})

test('guessing is limited, also in parallel, and a guest who is in keeps their call', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  await clinic.advance(15 * MINUTE)
  const { code } = await consultation(clinic, { from: gp })
  const patient = guestDevice(clinic)
  await must(patient.enter(code))

  const guesses = await Promise.all(
    Array.from({ length: 80 }, (_, n) => clinic.stranger.guest.lookUp({ code: `0000${1000 + n}` })),
  )

  expect(guesses.filter(({ code }) => code === 'not_found')).toHaveLength(60)
  expect([await patient.guest.lookUp({ code }), await patient.guest.ticket()].map(outcome)).toEqual([
    'too_fast',
    'ok',
  ])
  clinic.clock.advance(15 * MINUTE)
  expect(outcome(await patient.guest.lookUp({ code }))).toBe('ok')
})
