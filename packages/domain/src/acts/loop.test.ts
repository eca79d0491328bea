import fc from 'fast-check'
import { expect, test } from 'vitest'
import { after, HOUR } from '../time'
import { acceptExpertise } from './accept-expertise'
import { answerExpertise } from './answer-expertise'
import { completeExpertise } from './complete-expertise'
import { announceFollowUp, finishFollowUp, isFollowUpDate } from './follow-up'
import { askBack, replyToInquiry } from './inquiry'
import { requestExpertise } from './request-expertise'

const START = '2027-03-27T20:00:00.000Z'
const ADVICE = { conclusion: 'manage', followUpOn: '2027-04-02' }
const STEPS = {
  accept: acceptExpertise,
  answer: (act, actor, now) => answerExpertise(act, actor, 'Yes', now, ADVICE),
  complete: completeExpertise,
  ask: (act, actor, now) => askBack(act, actor, 0, now),
  reply: replyToInquiry,
  announce: (act, _actor, now) => announceFollowUp(act, now),
  finish: finishFollowUp,
}
const moves = fc.record({
  step: fc.constantFrom(...Object.keys(STEPS)),
  actor: fc.constantFrom({ id: 'gp', role: 'requester' }, { id: 'ana', role: 'expert' }),
  hours: fc.constantFrom(0, 0, 0, 1, 72),
})

test('questions and replies alternate, a follow-up is announced at most once, and none moves status or deadline', () => {
  const seen = new Set()
  fc.assert(
    fc.property(fc.array(moves, { maxLength: 30, size: 'max' }), (history) => {
      const expert = { id: 'ana', status: 'verified', acceptsExpertise: true }
      let act = requestExpertise(
        { requesterId: 'gp', patient: { archived: false }, expert, urgency: 'routine' },
        START,
      ).next
      let now = START
      const done = []
      for (const { step, actor, hours } of history) {
        now = after(now, hours * HOUR)
        const decision = STEPS[step](Object.freeze(act), actor, now)
        if (!decision.ok || decision.effects.length === 0) continue
        if (!['accept', 'answer', 'complete'].includes(step)) {
          expect(decision.next).toMatchObject({ status: act.status, dueAt: act.dueAt, report: act.report })
          done.push(step === 'announce' ? step : `${step}:${actor.role}`)
        }
        if (step === 'announce') expect(now >= '2027-04-02T12:00').toBe(true)
        act = decision.next
      }
      const only = (pattern) => done.filter((one) => pattern.test(one)).join(' ')
      expect(only(/ask|reply/)).toMatch(/^(ask:expert reply:requester ?)*(ask:expert)?$/)
      expect(only(/announce|finish/)).toMatch(/^(announce ?)?(finish:requester)?$/)
      for (const one of done) seen.add(one)
    }),
    { seed: 1, numRuns: 500 },
  )
  expect([...seen].sort()).toEqual(['announce', 'ask:expert', 'finish:requester', 'reply:requester'])
})

test('today is a possible follow-up date in every time zone', () => {
  fc.assert(
    fc.property(fc.nat(10_000), fc.integer({ min: -12, max: 14 }), (hours, offset) => {
      const now = after(START, hours * HOUR)
      return isFollowUpDate(after(now, offset * HOUR).slice(0, 10), now)
    }),
    { seed: 1 },
  )
})
