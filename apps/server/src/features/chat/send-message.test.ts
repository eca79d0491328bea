import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { wasSentLate } from '@telemed/domain/chat/message'
import { after, HOUR } from '@telemed/domain/time'
import { sql } from 'kysely'
import { onTestFinished } from 'vitest'
import { outcome } from '#testing/clinic'
import { history, openChannel, say, upTo } from '#testing/features/chat'
import { png } from '#testing/files'
import { rawSocket } from '#testing/raw-socket'
import { expect, test } from '#testing/test'

test('parallel sends get one gapless order, which everyone hears and reads', async ({ clinic }) => {
  const { gp, ana, ben, conversationId } = await openChannel(clinic)
  const sockets = await Promise.all([gp, ana, ben].map((member) => rawSocket(clinic, member)))

  const acknowledged = await Promise.all([
    ...upTo(90).map((n) => must(sockets[n % 3].say(conversationId, `Socket ${n}`))),
    ...upTo(30).map((n) => say(gp, conversationId, `HTTP ${n}`)),
  ])

  const stored = await history(ben, conversationId)
  expect(stored.map(({ seq }) => seq)).toEqual(upTo(120))
  expect(acknowledged.toSorted((a, b) => a.seq - b.seq)).toEqual(stored)
  for (const { heard } of sockets) expect((await heard()).map(({ message }) => message)).toEqual(stored)
})

test('the same id is stored and heard once, and the same text twice', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const [mine, theirs] = [await rawSocket(clinic, gp), await rawSocket(clinic, ana)]
  const id = randomUUID()

  const copies = await Promise.all(upTo(5).map(() => must(mine.say(conversationId, 'Give 5 mg', { id }))))
  copies.push(await say(gp, conversationId, 'Give 5 mg', { id }))
  await say(gp, conversationId, 'Give 5 mg')

  expect(copies).toEqual(Array(6).fill(copies[0]))
  expect((await theirs.heard()).map(({ message }) => message.seq)).toEqual([1, 2])
  expect(outcome(await mine.say(conversationId, 'Give 50 mg', { id }))).toBe('id_conflict')
  expect(outcome(await theirs.say(conversationId, 'Give 5 mg', { id }))).toBe('id_conflict')
  expect(await history(ana, conversationId)).toHaveLength(2)
})

test('the author, number and time are the server’s, whatever the payload says', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const claims = { author: ana.id, authorId: ana.id, seq: 9, sentAt: '2001-01-01T00:00:00.000Z' }

  const message = await must((await rawSocket(clinic, gp)).say(conversationId, 'Hello', claims))

  expect(message).toMatchObject({ authorId: gp.id, author: { id: gp.id }, seq: 1 })
  expect(message.sentAt).not.toBe(claims.sentAt)
})

test('a late message takes its place now and keeps when it was written, never in the future', async ({
  clinic,
}) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const writtenAt = after(clinic.clock.now(), -2 * HOUR)
  await say(ana, conversationId, 'Meanwhile')
  await say(gp, conversationId, 'BP 180/110 now', { writtenAt })
  await say(gp, conversationId, 'Fast clock', { writtenAt: after(writtenAt, 5 * HOUR) })

  const messages = await history(ana, conversationId)

  expect(messages.map(wasSentLate)).toEqual([false, true, false])
  expect(messages[1]).toMatchObject({ writtenAt })
  expect(messages[2].writtenAt <= messages[2].sentAt).toBe(true)
})

test('a refused or failing message fails alone, and no text reaches the log', async ({ clinic }) => {
  const { gp, conversationId } = await openChannel(clinic)
  await sql`alter table messages add constraint broken check (body <> 'Zorglub breaks')`.execute(clinic.db)
  onTestFinished(() => sql`alter table messages drop constraint broken`.execute(clinic.db))
  const { say, heard } = await rawSocket(clinic, gp)

  const results = await Promise.all([
    say(conversationId, 'Zorglub 1'),
    say(conversationId, 'Zorglub 2'),
    say(randomUUID(), 'Zorglub elsewhere'),
    say(conversationId, 'Zorglub breaks'),
    say(conversationId, 'Zorglub shows', { documentId: randomUUID() }),
    say(conversationId, 'Zorglub 3'),
  ])

  expect(results.map(outcome)).toEqual(['ok', 'ok', 'not_found', 'server_error', 'not_found', 'ok'])
  expect((await heard()).map(({ message }) => [message.seq, message.body])).toEqual(
    upTo(3).map((n) => [n, `Zorglub ${n}`]),
  )
  expect(clinic.logLines.join()).toContain('A request failed')
  expect(clinic.logLines.join()).not.toMatch(/zorglub/i)
})

test('a document opens to the channel without its patient, and only its owner shares it', async ({
  clinic,
}) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const patient = await clinic.patient(gp)
  const { id: documentId } = await clinic.document(gp, patient.id, await png(), 'Rash.png')
  expect(outcome(await ana.documents.get({ documentId }))).toBe('not_found')
  const id = randomUUID()

  for (const _ of upTo(2)) await say(gp, conversationId, '', { id, documentId })

  expect(await history(ana, conversationId)).toMatchObject([{ body: '', document: { name: 'Rash.png' } }])
  expect(await must(ana.documents.get({ documentId }))).toMatchObject({ patient: null, patientId: null })
  expect(outcome(await ana.chat.send({ conversationId, id: randomUUID(), documentId }))).toBe('not_allowed')
  expect(outcome(await gp.documents.remove({ documentId }))).toBe('document_shared')
  const shares = clinic.db.selectFrom('auditEvents').select('actorId').where('documentId', '=', documentId)
  expect(await shares.where('action', '=', 'document_shared').execute()).toEqual([{ actorId: gp.id }])
})

test('a document that goes with its patient’s file leaves its message, and nothing of its name', async ({
  clinic,
}) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const { id: patientId } = await clinic.patient(gp)
  const { id: documentId } = await clinic.document(gp, patientId, await png(), 'Zorglub rash.png')
  await say(gp, conversationId, 'Your opinion?', { documentId })
  const hits = async (q) => (await must(ana.chat.search({ q }))).items
  expect(await hits('opinion zorglub')).toHaveLength(1)

  await must(gp.patients.remove({ patientId }))

  expect(await hits('zorglub')).toEqual([])
  expect(await hits('opinion')).toMatchObject([{ documentId, document: null }])
})

test('no document reaches the conversations or acts of two patients', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const [one, other] = await Promise.all(upTo(2).map(() => clinic.expertise({ from: gp, to: ana })))
  const share = async ({ actId }, { id: documentId }) => {
    const { id: conversationId } = await must(gp.chat.createConversation({ actId }))
    return outcome(await gp.chat.send({ conversationId, id: randomUUID(), documentId }))
  }

  for (const patientId of [one.patientId, null]) {
    const document = await clinic.document(gp, patientId, await png())
    expect([await share(one, document), await share(other, document)]).toEqual(['ok', 'other_patient'])
    expect(outcome(await gp.acts.attach({ actId: other.actId, documentIds: [document.id] }))).toBe(
      'other_patient',
    )
  }
})

test('sharing documents to a channel and to an act at once never deadlocks', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const { actId, patientId } = await clinic.expertise({ from: gp, to: ana })
  const file = await png()
  const documents = await Promise.all(upTo(6).map(() => clinic.document(gp, patientId, file)))
  const documentIds = documents.map(({ id }) => id).sort()
  const socket = await rawSocket(clinic, gp)

  for (const _ of upTo(8)) {
    const shares = documentIds
      .toReversed()
      .map((documentId) => socket.say(conversationId, '', { documentId }))
    const attachments = upTo(3).map(() => gp.acts.attach({ actId, documentIds }))
    expect((await Promise.all([...shares, ...attachments])).map(outcome)).toEqual(Array(9).fill('ok'))
  }
})
