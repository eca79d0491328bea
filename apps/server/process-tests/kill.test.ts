import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { QUESTION } from '#testing/clinic'
import { pdf } from '#testing/files'
import { handOver } from '#testing/processes/process'
import { expect, test } from '#testing/test'

const bytesOf = async (call) => Buffer.from(await (await must(call)).arrayBuffer())

test('killing the server during writes loses nothing that it acknowledged, and leaves nothing half stored', async ({
  clinic,
}) => {
  const [gp, expert] = await clinic.verified('gp', 'expert')
  const file = pdf({ sizeBytes: 150_000 })
  const saved = { patients: [], documents: [], acts: [], answers: [] }
  const attemptedDocuments = []

  async function writeUntilCut(acknowledged) {
    const keep = (kind, id) => acknowledged(saved[kind].push(id))
    for (;;) {
      const { id: patientId } = await clinic.patient(gp)
      keep('patients', patientId)
      const documentId = randomUUID()
      attemptedDocuments.push(documentId)
      await must(gp.documents.upload({ documentId, patientId, name: 'ECG.pdf' }, file))
      keep('documents', documentId)
      const { actId } = await clinic.expertise({ from: gp, to: expert, patientId, documentIds: [documentId] })
      keep('acts', actId)
      await must(expert.acts.answer({ actId, report: `Opinion on ${actId}` }))
      keep('answers', actId)
    }
  }

  await handOver(clinic, async (start) => {
    // Each round dies at another step, on the very heels of an acknowledgement.
    for (const killAfter of [13, 30, 47]) {
      const server = await start()
      let count = 0
      const acknowledged = () => ++count === killAfter && server.child.kill('SIGKILL')
      const ends = await Promise.allSettled(Array.from({ length: 6 }, () => writeUntilCut(acknowledged)))
      expect(ends.map(({ reason }) => reason.failure?.code ?? reason)).toEqual(Array(6).fill('unreachable'))
      expect(count).toBeGreaterThanOrEqual(killAfter)
      await server.ended
    }
  })

  expect(saved.answers.length).toBeGreaterThan(0)
  for (const patientId of saved.patients) expect((await gp.patients.get({ patientId })).ok).toBe(true)
  for (const documentId of attemptedDocuments) {
    const isThere = (await gp.documents.get({ documentId })).ok
    if (saved.documents.includes(documentId)) expect(isThere).toBe(true)
    if (isThere) expect((await bytesOf(gp.documents.content({ documentId }))).equals(file)).toBe(true)
  }
  for (const actId of saved.acts) {
    const act = await must(gp.acts.get({ actId }))
    const audit = await clinic.auditActions(actId)
    expect(act).toMatchObject({ question: QUESTION, documents: [{ name: 'ECG.pdf' }] })
    expect(audit).toContain('created')
    if (saved.answers.includes(actId)) expect(act.status).toBe('answered')
    expect(JSON.stringify(act).includes(`Opinion on ${actId}`)).toBe(act.status === 'answered')
    expect(audit.includes('answered')).toBe(act.status === 'answered')
  }
})
