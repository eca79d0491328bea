import fc from 'fast-check'
import { expect, test } from 'vitest'
import { type Act, statusAt } from '../acts/act'
import { cancelAct } from '../acts/cancel-act'
import { expireAct } from '../acts/expire-act'
import { after, MINUTE } from '../time'
import { completeConsultation } from './complete'
import { cancelAsGuest } from './invitation'
import { joinCall } from './join'
import { readMeasure, readPressure, unusualMeasures } from './measurements'
import { chooseNurse, replyAsNurse } from './nurse'
import { reschedule, scheduleConsultation } from './schedule'

const START = '2027-03-28T00:30:00.000Z'
const doctor = { id: 'gp', role: 'requester' } as const
const nurse = (act: Act) => ({ id: act.nurseId ?? '', role: 'nurse' }) as const

const STEPS = {
  accept: (act, now) => replyAsNurse(act, nurse(act), 'accepted', now),
  decline: (act, now) => replyAsNurse(act, nurse(act), 'declined', now),
  replace: (act, now) => chooseNurse(act, doctor, 'jo', now),
  move: (act, now) => reschedule(act, doctor, after(now, 15 * MINUTE), now),
  join: (act, now) => joinCall(act, doctor, now),
  nurseJoins: (act, now) => joinCall(act, nurse(act), now),
  closeEmpty: (act, now) => completeConsultation(act, doctor, null, now),
  close: (act, now) => completeConsultation(act, doctor, 'Well.', now),
  cancel: (act, now) => cancelAct(act, doctor, null, now),
  guestCancels: cancelAsGuest,
  sweep: expireAct,
}

const MAY_FOLLOW = {
  scheduled: ['in_progress', 'cancelled', 'expired'],
  in_progress: ['completed', 'cancelled'],
}

test('whatever happens to an assisted consultation, it keeps to its course', () => {
  const course = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(25)), {
    maxLength: 12,
    size: 'max',
  })
  const reached = new Set()
  fc.assert(
    fc.property(course, (steps) => {
      let now = START
      const booking = {
        type: 'assisted',
        requesterId: 'gp',
        patient: { archived: false },
        nurseId: 'ines',
        scheduledAt: after(now, 20 * MINUTE),
      } as const
      let act = scheduleConsultation(booking, now).next
      for (const [name, minutes] of steps) {
        now = after(now, minutes * MINUTE)
        const decision = STEPS[name](act, now)
        if (!decision.ok) continue
        const { next } = decision
        if (next.status !== act.status) expect(MAY_FOLLOW[act.status]).toContain(next.status)
        if (statusAt(act, now) === 'expired') expect(statusAt(next, now)).toBe('expired')
        if (next.status === 'in_progress')
          expect([next.nurseStatus, now >= after(next.dueAt, -10 * MINUTE)]).toEqual(['accepted', true])
        expect(next.report !== null).toBe(next.status === 'completed')
        reached.add(next.status)
        act = next
      }
    }),
    { seed: 4, numRuns: 1000 },
  )
  expect(reached.size).toBe(5)
})

test.each([
  ['temperature', '37,5', 37.5],
  ['temperature', '37°5', 37.5],
  ['temperature', ' 38.2 °C', 38.2],
  ['weight', '72,4 kg', 72.4],
  ['oxygen', '96 %', 96],
  ['pain', '4/10', 4],
  ['pain', '0', 0],
  ['glucose', '1,26', 1.26],
  ['glucose', '126 mg/dL', 1.26],
  ['glucose', '7 mmol/L', 1.26],
  ['weight', '160 lb', Number.NaN],
  ['pain', '4/5', Number.NaN],
  ['pulse', '7 2', Number.NaN],
  ['pulse', '', Number.NaN],
] as const)('%s typed as "%s" is %s', (measure, typed, value) => {
  expect(readMeasure(measure, typed)).toBe(value)
})

test.each([
  ['130/80', [130, 80]],
  ['13/8', [130, 80]],
  ['13,5 / 8 cmHg', [135, 80]],
  ['18-11', [180, 110]],
  ['130/8', null],
  ['80/130', null],
  ['130', null],
])('a pressure typed as "%s" is %j', (typed, expected) => {
  const pressure = readPressure(typed)
  expect(pressure && [pressure.systolic, pressure.diastolic]).toEqual(expected)
})

test('a possible but rare value is questioned', () => {
  expect(unusualMeasures({ pulse: 200, temperature: 37, glucose: 7, weight: null })).toEqual([
    'pulse',
    'glucose',
  ])
})
