import { randomUUID } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { must } from '@telemed/client/result'
import { after, DAY, HOUR, MINUTE } from '@telemed/domain/time'
import { outcome } from '#testing/clinic'
import { consultation, guestDevice, joinRoom } from '#testing/features/consultations'
import { expect, test } from '#testing/test'

const inbox = async (member) => (await must(member.notifications.list())).items.map(({ kind }) => kind)
const onHome = async (member, input = {}) => (await must(member.home.get(input))).items.map(({ id }) => id)
const address = () => `${randomUUID()}@example.test`

test('the invitation has a code, its window and a mail that says nothing of the patient', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const patientEmail = address()
  const { act, code } = await consultation(clinic, {
    from: gp,
    patientEmail,
    reason: 'Chest pain',
    timeZone: 'Indian/Reunion',
  })

  expect(act).toMatchObject({
    status: 'scheduled',
    roomName: act.id,
    question: 'Chest pain',
    inviteExpiresAt: after(act.scheduledAt, HOUR),
  })
  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/)
  const [mail] = await clinic.mailTo(patientEmail)
  const names = (await readdir(`${clinic.storage.dataDir}/mail`)).filter(
    (name) => name === mail.id.replace(/eml$/, 'ics'),
  )
  const calendar = await readFile(`${clinic.storage.dataDir}/mail/${names[0]}`, 'utf8')
  expect(mail.text).toMatch(new RegExp(`Dr Gp Test.*Réunion Time.*/join#${code}`, 's'))
  expect(calendar).toContain(`DTSTART:${act.scheduledAt.replace(/[-:]|\.\d+/g, '')}`)
  expect(mail.subject + mail.text + calendar).not.toMatch(/Louis|Bernard|Chest/)
})

test('scheduling can be repeated, and refuses what cannot be', async ({ clinic }) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const { id: patientId } = await clinic.patient(gp)
  const at = (ms) => after(clinic.clock.now(), ms)
  const booking = {
    id: randomUUID(),
    type: 'teleconsultation',
    patientId,
    scheduledAt: at(HOUR),
    durationMin: 30,
  } as const
  const other = (fields) => gp.acts.create({ ...booking, id: randomUUID(), ...fields })

  const first = await must(gp.acts.create(booking))
  expect(await must(gp.acts.create(booking))).toEqual(first)
  expect(outcome(await gp.acts.create({ ...booking, scheduledAt: at(2 * HOUR) }))).toBe('id_conflict')
  expect(outcome(await other({ scheduledAt: at(-HOUR) }))).toBe('in_the_past')
  expect(outcome(await other({ scheduledAt: at(400 * DAY) }))).toBe('too_far_ahead')
  expect(outcome(await other({ type: 'assisted', nurseId: gp.id }))).toBe('request_to_self')
  for (const [field, fields] of [
    ['scheduledAt', { scheduledAt: '2027-06-01T10:00' }],
    ['scheduledAt', { scheduledAt: undefined }],
    ['durationMin', { durationMin: 20 }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['nurseId', { type: 'assisted' }],
    ['question', { type: 'expertise', expertId: ines.id, urgency: 'urgent', consent: true }],
  ]) {
    expect(Object.keys((await other(fields)).fields)).toEqual([field])
  }
})

test('an overlap is found, and a consultation that ends as another starts is none', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { act } = await consultation(clinic, { from: gp, inMinutes: 120 })
  const overlaps = async (minutes) =>
    (await must(gp.acts.overlaps({ scheduledAt: after(act.scheduledAt, minutes * MINUTE), durationMin: 15 })))
      .items.length

  expect([await overlaps(-15), await overlaps(-14), await overlaps(14), await overlaps(15)]).toEqual([
    0, 1, 1, 0,
  ])
})

test('a call cannot start until a nurse has accepted, and a decline lets the requester pick another', async ({
  clinic,
}) => {
  const [gp, ines, jo] = await clinic.verified('gp', 'ines', 'jo')
  const { actId } = await consultation(clinic, { from: gp, nurse: ines })
  expect(outcome(await gp.calls.ticket({ actId }))).toBe('nurse_unconfirmed')
  expect(await must(ines.acts.get({ actId }))).toMatchObject({
    role: 'nurse',
    patient: { lastName: 'Bernard' },
    inviteCode: null,
  })

  expect(await must(ines.acts.decline({ actId, reason: 'Off duty' }))).toMatchObject({
    status: 'scheduled',
    patient: null,
  })
  expect(outcome(await ines.acts.accept({ actId }))).toBe('not_your_role')
  expect(await must(gp.acts.chooseNurse({ actId, nurseId: jo.id }))).toMatchObject({
    nurseStatus: 'invited',
    declines: [{ reason: 'Off duty' }],
  })
  await must(jo.acts.accept({ actId }))

  expect(outcome(await ines.acts.get({ actId }))).toBe('not_found')
  expect(outcome(await gp.calls.ticket({ actId }))).toBe('ok')
  expect(await inbox(gp)).toEqual(['nurse_accepted', 'nurse_declined'])
})

test('a suspended nurse withdraws, and the requester is told', async ({ clinic }) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const { actId } = await consultation(clinic, { from: gp, nurse: ines })
  await must(ines.acts.accept({ actId }))

  await must((await clinic.operator()).operator.suspend({ accountId: ines.id }))

  expect(await must(gp.acts.get({ actId }))).toMatchObject({ nurseStatus: 'declined' })
  expect(await inbox(gp)).toContain('nurse_declined')
})

test('a suspended doctor’s consultations are cancelled, and the patient and the nurse are told', async ({
  clinic,
}) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const patientEmail = address()
  const { code } = await consultation(clinic, { from: gp, nurse: ines, patientEmail })

  await must((await clinic.operator()).operator.suspend({ accountId: gp.id }))

  expect(outcome(await clinic.stranger.guest.lookUp({ code }))).toBe('act_cancelled')
  expect(await inbox(ines)).toContain('act_cancelled')
  expect((await clinic.mailTo(patientEmail))[0].subject).toBe('Your video appointment is cancelled')
})

test('rescheduling voids the code and asks the nurse again, once', async ({ clinic }) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const patientEmail = address()
  const { actId, code } = await consultation(clinic, { from: gp, nurse: ines, patientEmail })
  await must(ines.acts.accept({ actId }))
  const slot = { actId, scheduledAt: after(clinic.clock.now(), DAY), durationMin: 45 }

  const moved = await must(gp.acts.reschedule(slot))

  expect(moved).toMatchObject({ scheduledAt: slot.scheduledAt, durationMin: 45, nurseStatus: 'invited' })
  expect((await must(gp.acts.reschedule(slot))).inviteCode).toBe(moved.inviteCode)
  expect(outcome(await clinic.stranger.guest.lookUp({ code }))).toBe('not_found')
  expect((await clinic.mailTo(patientEmail)).map(({ text }) => text.includes(moved.inviteCode))).toEqual([
    true,
    false,
  ])
})

test('Home has today, invitations and reports due, and keeps later ones apart', async ({ clinic }) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const soon = await consultation(clinic, { from: gp })
  const later = await consultation(clinic, { from: gp, nurse: ines, inMinutes: 3 * 24 * 60 })
  const until = after(clinic.clock.now(), HOUR)

  expect([await onHome(gp, { until }), await onHome(gp, { until, group: 'waiting' })]).toEqual([
    [soon.actId],
    [later.actId],
  ])
  expect(await onHome(ines, { until })).toEqual([later.actId])
  await must(ines.acts.decline({ actId: later.actId, reason: 'Away' }))
  expect([await onHome(gp, { until }), await onHome(ines, { until })]).toEqual([
    [soon.actId, later.actId],
    [],
  ])
})

test('both professionals and the patient are reminded once, and a cancellation is mailed once', async ({
  clinic,
}) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const patientEmail = address()
  const { actId } = await consultation(clinic, {
    from: gp,
    nurse: ines,
    inMinutes: 45,
    patientEmail,
    language: 'fr',
  })

  await clinic.advance(16 * MINUTE)
  await clinic.advance(MINUTE)
  await must(gp.acts.cancel({ actId }))
  await must(gp.acts.cancel({ actId }))

  expect(await inbox(gp)).toEqual(['consultation_reminder'])
  expect(await inbox(ines)).toEqual(['act_cancelled', 'consultation_reminder', 'nurse_invited'])
  expect((await clinic.mailTo(patientEmail)).map(({ subject }) => subject)).toEqual([
    'Votre rendez-vous vidéo est annulé',
    'Votre rendez-vous vidéo commence bientôt',
    'Votre rendez-vous vidéo',
  ])
})

test('it expires an hour after its start if no professional came, and the waiting guest is told', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { actId, code } = await consultation(clinic, { from: gp })
  const patient = guestDevice(clinic)
  await must(patient.enter(code))
  const waiting = await joinRoom(clinic, patient.guest.ticket())

  await clinic.advance(64 * MINUTE)
  expect((await must(gp.acts.get({ actId }))).status).toBe('scheduled')
  await clinic.advance(MINUTE)

  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'expired', guestWaiting: false })
  expect(await inbox(gp)).toContain('consultation_expired')
  await expect.poll(waiting.ending).toBe('act_expired')
})

test('the report is required, never comes due by itself, and is frozen once saved', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { actId } = await consultation(clinic, { from: gp, inMinutes: 11 })
  expect(outcome(await gp.calls.ticket({ actId }))).toBe('too_early')
  expect(outcome(await gp.acts.complete({ actId, report: 'Well.' }))).toBe('not_started')
  clinic.clock.advance(MINUTE)
  ;(await joinRoom(clinic, gp.calls.ticket({ actId }))).send({ type: 'leave' })
  await clinic.advance(DAY)

  expect((await must(gp.home.get())).items).toMatchObject([{ status: 'in_progress' }])
  expect(outcome(await gp.acts.complete({ actId, report: '  ' }))).toBe('report_required')
  expect(await must(gp.acts.complete({ actId, report: 'Well.' }))).toMatchObject({
    status: 'completed',
    signature: { author: { firstName: 'Gp' } },
  })
  expect([
    outcome(await gp.acts.complete({ actId, report: 'Well.' })),
    outcome(await gp.acts.complete({ actId, report: 'Ill.' })),
  ]).toEqual(['ok', 'act_closed'])
  await expect(
    clinic.db.updateTable('acts').set({ report: 'Ill.' }).where('id', '=', actId).execute(),
  ).rejects.toThrow(/not allowed/)
  expect(
    (await must(gp.acts.addAddendum({ actId, id: randomUUID(), body: 'Results are normal.' }))).addenda,
  ).toHaveLength(1)
})

test('measurements reach the doctor live, stay on the act, and refuse the impossible', async ({ clinic }) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const { actId } = await consultation(clinic, { from: gp, nurse: ines })
  const heard = await clinic.listen(gp)
  const taken = { actId, id: randomUUID(), systolic: 130, diastolic: 80, temperature: 37.5, pain: 0 }

  await must(ines.acts.addMeasurements(taken))
  await must(ines.acts.addMeasurements(taken))

  await expect.poll(() => heard.frames).toContainEqual({ type: 'hint', kind: 'act', id: actId })
  expect((await must(gp.acts.get({ actId }))).measurements).toMatchObject([
    { systolic: 130, temperature: 37.5, pain: 0, pulse: null, author: { id: ines.id } },
  ])
  for (const values of [{}, { temperature: 375 }, { systolic: 130 }, { systolic: 80, diastolic: 130 }]) {
    expect(outcome(await ines.acts.addMeasurements({ actId, id: randomUUID(), ...values }))).toBe('invalid')
  }
})

test('a booking sent again with a corrected contact is no retry', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const booking = {
    id: randomUUID(),
    type: 'teleconsultation',
    patientId: (await clinic.patient(gp)).id,
    scheduledAt: after(clinic.clock.now(), HOUR),
    durationMin: 15,
    patientEmail: address(),
  } as const
  await must(gp.acts.create(booking))

  expect([
    outcome(await gp.acts.create(booking)),
    outcome(await gp.acts.create({ ...booking, patientEmail: address() })),
    outcome(await gp.acts.create({ ...booking, patientPhone: '0639980001' })),
  ]).toEqual(['ok', 'id_conflict', 'id_conflict'])
})

test('a new code goes to the contact on record, or to the one given', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const [first, second] = [address(), address()]
  const { actId, code } = await consultation(clinic, { from: gp, patientEmail: first })

  const { inviteCode } = await must(gp.acts.reissueInvitation({ actId, inviteCode: code }))
  await must(gp.acts.reissueInvitation({ actId, inviteCode, patientEmail: second }))

  expect([(await clinic.mailTo(first)).length, (await clinic.mailTo(second)).length]).toEqual([2, 1])
})

test('the nurse at the bedside records the patient’s consent, once', async ({ clinic }) => {
  const [gp, ines] = await clinic.verified('gp', 'ines')
  const { actId } = await consultation(clinic, { from: gp, nurse: ines })
  expect(outcome(await ines.acts.recordConsent({ actId }))).toBe('nurse_unconfirmed')
  await must(ines.acts.accept({ actId }))

  const { consentAt } = await must(ines.acts.recordConsent({ actId }))
  clinic.clock.advance(MINUTE)
  const act = await must(gp.acts.recordConsent({ actId }))

  expect([consentAt, act.consentAt]).toEqual([expect.any(String), consentAt])
  expect(act.audit.filter(({ action }) => action === 'consent_recorded')).toMatchObject([
    { actorId: ines.id },
  ])
  const other = await consultation(clinic, { from: gp })
  await must(gp.acts.cancel({ actId: other.actId }))
  expect(outcome(await gp.acts.recordConsent({ actId: other.actId }))).toBe('act_closed')
})
