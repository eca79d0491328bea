import fc from 'fast-check'
import { expect, test } from 'vitest'
import { after, HOUR } from '../time'
import { acceptExpertise } from './accept-expertise'
import { statusAt } from './act'
import { answerExpertise } from './answer-expertise'
import { attachDocuments } from './attach-documents'
import { cancelAct } from './cancel-act'
import { completeExpertise } from './complete-expertise'
import { declineExpertise } from './decline-expertise'
import { expireAct } from './expire-act'
import { requestExpertise } from './request-expertise'

/** The evening before Europe's clocks go forward. */
const START = '2027-03-27T20:00:00.000Z'
const ACTORS = [
  { id: 'gp', role: 'requester' },
  { id: 'ana', role: 'expert' },
]

const STEPS = {
  accept: (act, actor, now) => acceptExpertise(act, actor, now),
  decline: (act, actor, now) => declineExpertise(act, actor, 'Away', now),
  answer: (act, actor, now) => answerExpertise(act, actor, 'Yes', now),
  answerOtherwise: (act, actor, now) => answerExpertise(act, actor, 'No', now),
  complete: (act, actor, now) => completeExpertise(act, actor, now),
  cancel: (act, actor, now) => cancelAct(act, actor, null, now),
  sweep: (act, _actor, now) => expireAct(act, now),
}

/** Every move that there is, with the role that makes it. */
const MOVES = [
  'requested>accepted by expert',
  'requested>declined by expert',
  'requested>answered by expert',
  'requested>expired by time',
  'requested>cancelled by requester',
  'accepted>declined by expert',
  'accepted>answered by expert',
  'accepted>expired by time',
  'accepted>cancelled by requester',
  'answered>completed by requester',
  'answered>cancelled by requester',
]

const request = (urgency = 'urgent') =>
  requestExpertise(
    {
      requesterId: 'gp',
      patient: { archived: false },
      expert: { id: 'ana', status: 'verified', acceptsExpertise: true },
      urgency,
    },
    START,
  ).next

const histories = fc.array(
  fc.record({
    step: fc.constantFrom(...Object.keys(STEPS)),
    actor: fc.constantFrom(...ACTORS),
    hours: fc.constantFrom(0, 0, 1, 12, 24),
  }),
  { maxLength: 12 },
)

test('any history makes only the listed moves, each audited and repeatable, and keeps its report', () => {
  const seen = new Set()
  fc.assert(
    fc.property(histories, (history) => {
      let act = request()
      let now = START
      for (const { step, actor, hours } of history) {
        now = after(now, hours * HOUR)
        const decision = STEPS[step](Object.freeze(act), actor, now)
        if (!decision.ok) continue
        const { next, effects } = decision

        if (next.status === act.status) expect(decision).toEqual({ ok: true, next: act, effects: [] })
        else {
          seen.add(`${act.status}>${next.status} by ${step === 'sweep' ? 'time' : actor.role}`)
          expect(effects).toContainEqual({ type: 'audit', action: next.status })
          if (act.status !== 'answered') expect(next.status === 'expired').toBe(now >= act.dueAt)
        }
        expect(STEPS[step](next, actor, now)).toEqual({ ok: true, next, effects: [] })
        expect(next.report).toBe(act.report ?? next.report)
        expect(next.closedAt === null).toBe(['requested', 'accepted', 'answered'].includes(next.status))
        act = next
      }
    }),
    { seed: 1, numRuns: 1000 },
  )
  expect([...seen].sort()).toEqual(MOVES.toSorted())
})

test('when the sweep runs makes no difference to anyone', () => {
  const outcomes = (history, sweeps) => {
    let act = request()
    let now = START
    return history.map(({ step, actor, hours }) => {
      now = after(now, hours * HOUR)
      if (sweeps) act = expireAct(act, now).next
      const decision = STEPS[step](act, actor, now)
      act = decision.next ?? act
      return [decision.code, statusAt(act, now)]
    })
  }
  fc.assert(
    fc.property(histories, (history) => {
      expect(outcomes(history, false)).toEqual(outcomes(history, true))
    }),
    { seed: 1 },
  )
})

test('deadlines are elapsed time across a clock change, to the millisecond', () => {
  const { dueAt } = request()

  expect([dueAt, request('routine').dueAt]).toEqual(['2027-03-28T20:00:00.000Z', '2027-04-03T20:00:00.000Z'])
  expect([statusAt(request(), after(dueAt, -1)), statusAt(request(), dueAt)]).toEqual([
    'requested',
    'expired',
  ])
})

test('documents are taken exactly while the act would hold ten or fewer', () => {
  const ids = fc.shuffledSubarray([...'abcdefghijklmn'], { maxLength: 10 })
  fc.assert(
    fc.property(ids, ids, (attachedIds, added) => {
      const documents = added.map((id) => ({ id, patientId: 'louis' }))
      const { ok } = attachDocuments(request(), { patientId: 'louis', attachedIds, documents }, START)
      expect(ok).toBe(new Set([...attachedIds, ...added]).size <= 10)
    }),
    { seed: 1 },
  )
})
