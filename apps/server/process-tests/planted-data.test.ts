import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { DAY, HOUR, MINUTE } from '@telemed/domain/time'
import { expect, onTestFinished, test } from 'vitest'
import { URGENT_REQUEST } from '#features/pushes/wording'
import { outcome } from '#testing/clinic'
import { consultation, guestDevice, inCall } from '#testing/features/consultations'
import { png } from '#testing/files'
import { ALL_PLANTED, PLANTED } from '#testing/leaks/planted'
import { openWatchedClinic } from '#testing/leaks/watched-clinic'
import { rawSocket } from '#testing/raw-socket'

const { firstName, lastName, insuranceNumber, fileName, message, question } = PLANTED
const fresh = <Fields>(fields: Fields) => ({ id: randomUUID(), ...fields })

test('planted data goes through every flow and a crash, and reaches no outside service or log', async () => {
  const { clinic, bugsnag, smtp, equip, leaks, unchecked, whileCrashing } = await openWatchedClinic()
  const [gp, ana, ben, nurse] = await clinic.verified('gp', 'ana', 'ben', 'ines')
  await equip(gp, ana, ben, nurse)
  const photo = await png()
  /** Lets the pushes of a step go, before the next makes them stale. */
  const step = async (call) => {
    const value = await must(call)
    await clinic.advance(10_000)
    return value
  }

  const identity = { firstName, lastName, healthInsuranceNumber: insuranceNumber }
  const { id: patientId } = await clinic.patient(gp, identity)
  await must(gp.patients.search({ q: lastName }))
  const list = `Nom;Prénom;Naissance;Sexe;NIR\n${lastName};${firstName};01/02/1960;F;${insuranceNumber}\n${lastName};;never;F;\n`
  await must(gp.patientImports.run({}, Buffer.from(list)))
  const { id: documentId } = await clinic.document(gp, patientId, photo, fileName)
  await must(gp.drafts.save({ key: 'question', content: ALL_PLANTED }))

  const request = { from: gp, patientId, question, documentIds: [documentId] }
  const network = await clinic.network({ owner: gp, members: [ana, ben], name: lastName })
  const [direct, shared, declined] = [
    await clinic.expertise({ ...request, to: ana }),
    await clinic.expertise({ ...request, to: network }),
    await clinic.expertise({ ...request, to: ben }),
  ]
  await clinic.expertise({ ...request, to: ben })
  await clinic.server.sweep()
  const { actId } = direct
  const inquiry = fresh({ actId, question })
  await step(ana.acts.askBack(inquiry))
  await step(gp.acts.reply({ actId, inquiryId: inquiry.id, reply: ALL_PLANTED }))
  await step(ana.acts.answer({ actId, report: ALL_PLANTED }))
  await step(ana.acts.addAddendum(fresh({ actId, body: ALL_PLANTED })))
  await step(gp.acts.complete({ actId }))
  await step(ben.acts.decline({ actId: declined.actId, reason: ALL_PLANTED }))
  await step(ben.acts.accept({ actId: shared.actId }))
  await step(gp.acts.cancel({ actId: shared.actId, reason: ALL_PLANTED }))

  const { conversationId } = network
  const socket = await rawSocket(clinic, gp)
  await step(socket.say(conversationId, message, { documentId }))
  await clinic.advance(5 * MINUTE)

  const booking = { patientId, question, patientEmail: 'family@example.test' }
  const visit = await consultation(clinic, { from: gp, nurse, ...booking })
  await step(nurse.acts.accept({ actId: visit.actId }))
  const guest = guestDevice(clinic, firstName)
  await step(guest.enter(visit.code))
  const { seat, guestSeat } = await inCall(clinic, gp, visit, guest)
  await step(guest.guest.send(fresh({ body: message })))
  await step(guest.guest.upload({ documentId: randomUUID(), name: fileName }, photo))
  await step(gp.calls.send(fresh({ actId: visit.actId, body: message })))
  guestSeat.socket.send(ALL_PLANTED)
  seat.socket.close()
  await step(gp.acts.complete({ actId: visit.actId, report: ALL_PLANTED }))

  const month = { month: clinic.clock.now().slice(0, 7), timeZone: 'UTC' }
  const fhir = await must(gp.records.fhir({ actId }))
  expect(await fhir.text()).toContain(insuranceNumber)
  for (const file of [gp.records.pdf({ actId }), gp.records.archive({ patientId }), ana.billing.csv(month)])
    await (await must(file)).arrayBuffer()

  const headers = { authorization: `Bearer ${gp.token}`, 'content-type': 'application/json' }
  const refused = [
    await fetch(`${clinic.url}/api/patients`, { method: 'POST', headers, body: `{"a": ${ALL_PLANTED}` }),
    await fetch(`${clinic.url}/api/patients/${lastName}%zz?q=${insuranceNumber}`, { headers }),
    await fetch(`${clinic.url}/api/${lastName}`, { headers }),
    await gp.documents.upload({ documentId: randomUUID(), name: fileName }, Buffer.from(ALL_PLANTED)),
  ]
  expect(refused.map(({ status }) => status)).toEqual([400, 400, 404, 415])

  const again = await rawSocket(clinic, gp)
  const crashed = await whileCrashing(async () => {
    const results = [
      await unchecked(gp).patients.setArchived({ patientId, archived: true }),
      await again.say(conversationId, message),
    ]
    await clinic.server.sweep()
    return results
  })
  expect(crashed.map(outcome)).toEqual(['server_error', 'server_error'])
  // The last request stays unopened: it is mailed, recalled, and expires.
  for (const wait of [HOUR, 20 * HOUR, DAY]) await clinic.advance(wait)

  const reported = () => expect.poll(() => bugsnag.events.map(({ context }) => context))
  await reported().toEqual(
    expect.arrayContaining([
      gp.patients.setArchived.endpoint.path,
      'chat.send',
      expect.stringMatching(/^sweep /),
    ]),
  )
  expect(await leaks()).toEqual({})
  const mailed = smtp.received.flatMap(({ to }) => to)
  expect(mailed).toEqual(expect.arrayContaining([booking.patientEmail, ben.email]))
  expect(await smtp.transcript()).toContain('BEGIN:VCALENDAR')

  // The same search does find a leak, at each of the five.
  const { log, mailer, monitor } = clinic.server.services
  const words = URGENT_REQUEST
  const wording = [...words]
  onTestFinished(() => void words.splice(0, 3, ...wording))
  words.fill(question, 1)
  await clinic.expertise({ from: gp, to: ana })
  await clinic.expertise({ from: gp, to: ben })
  monitor.report({ thrown: null, unhandled: true, context: lastName })
  await mailer({ to: gp.email, subject: 'Appointment', text: '', calendar: fileName })
  log.debug({ insuranceNumber })
  await reported().toContain(lastName)
  expect(await leaks()).toEqual({
    bugsnag: ['lastName'],
    expo: ['question'],
    webPush: ['question'],
    smtp: ['fileName'],
    log: ['insuranceNumber'],
  })
}, 300_000)
