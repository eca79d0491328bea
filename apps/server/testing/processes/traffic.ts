import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { isPassing, must } from '@telemed/client/result'
import { sql } from 'kysely'
import { expect, onTestFinished } from 'vitest'
import { type Clinic, type Member, QUESTION } from '../clinic'
import { history, openChannel, openDevice } from '../features/chat'
import { pdf } from '../files'

/** The app comes back within 15 seconds, and a dead server is noticed within 12. */
export const PATIENTLY = { timeout: 60_000 }

export async function readsBack(owner: Member, documentId: string, bytes: Buffer) {
  const response = await must(owner.documents.content({ documentId }))
  return bytes.equals(Buffer.from(await response.arrayBuffer()))
}

/** Asks, uploads and chats without a pause. Like the app, it sends a write again until it is acknowledged. */
export async function startTraffic(clinic: Clinic) {
  const { gp, ana, ben, networkId, conversationId } = await openChannel(clinic)
  const { id: patientId } = await clinic.patient(gp)
  const writers = [gp, ana].map((member) => openDevice(clinic, member))
  const readers = [ben, ben].map((member) => openDevice(clinic, member))
  for (const { chat } of readers) chat.watch(conversationId)
  const [acts, documents, written] = [[], new Map(), writers.map(() => [])]
  const failures = new Set<string>()

  async function insist(call) {
    for (let result = await call(); !result.ok; result = await call()) {
      if (!isPassing(result)) throw new Error(`A write was refused: ${result.code}`)
      failures.add(result.code)
      await sleep(50)
    }
  }
  const steps = [
    async (id) => {
      const request = { type: 'expertise', question: QUESTION, urgency: 'urgent', consent: true }
      await insist(() => gp.acts.create({ id, patientId, networkId, ...request }))
      acts.push(id)
    },
    async (documentId) => {
      const bytes = pdf({ sizeBytes: 20_000 + documents.size })
      await insist(() => gp.documents.upload({ documentId, patientId }, bytes))
      documents.set(documentId, bytes)
    },
    ...writers.map(({ chat }, at) => (body) => {
      if (chat.queue.get().length < 3 && chat.send(conversationId, body)) written[at].push(body)
    }),
  ]
  let isStopped = false
  const running = Promise.all(
    steps.map(async (step) => {
      while (!isStopped) await Promise.all([step(randomUUID()), sleep(60)])
    }),
  )
  onTestFinished(() => {
    isStopped = true
  })

  return {
    failures,
    /** Waits until every kind of write has been acknowledged a few more times. */
    async flows() {
      const counts = () => [acts.length, documents.size, ...written.map(({ length }) => length)]
      const before = counts()
      await expect.poll(() => counts().every((count, at) => count > before[at] + 3), PATIENTLY).toBe(true)
    },
    async expectNothingLost() {
      isStopped = true
      await running
      await expect.poll(() => writers.flatMap(({ chat }) => chat.queue.get()), PATIENTLY).toEqual([])

      const bodies = (await history(ben, conversationId)).map(({ body }) => body)
      for (const own of written) expect(bodies.filter((body) => own.includes(body))).toEqual(own)
      for (const reader of readers) {
        await expect.poll(() => reader.bodies(conversationId).at(-1), PATIENTLY).toBe(bodies.at(-1))
        const shown = reader.bodies(conversationId)
        expect(shown).toEqual(bodies.slice(-shown.length))
      }
      const rows = await clinic.db
        .selectFrom('acts')
        .select('id')
        .where('patientId', '=', patientId)
        .execute()
      expect(rows.map(({ id }) => id).sort()).toEqual(acts.sort())
      for (const [documentId, bytes] of documents) expect(await readsBack(gp, documentId, bytes)).toBe(true)
    },
  }
}

/** Holds the lock that a send needs, so that one can be caught half way. */
export async function holdConversation({ db }: Clinic, id: string) {
  const tx = await db.startTransaction().execute()
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx)
  await tx.selectFrom('conversations').select('id').where('id', '=', id).forUpdate().execute()
  const waiting = db
    .selectFrom('pgStatActivity')
    .select('pid')
    .where((eb) => eb('datname', '=', eb.fn('current_database')))
    .where('waitEventType', '=', 'Lock')
    .where('query', 'like', '%"conversations"%')
  return {
    isWaitedFor: async () => (await waiting.execute()).length > 0,
    release: () => tx.commit().execute(),
  }
}
