import fc from 'fast-check'
import { expect, test } from 'vitest'
import { after, MINUTE } from '../time'
import { raise, stateOfSent, wasSentLate } from './message'

const SEEDED = { seed: 3, numRuns: 300 }
const NOTHING = { deliveredSeq: 0, readSeq: 0 }
const seq = fc.nat(6)
const receipt = fc.record({ deliveredSeq: seq, readSeq: seq }, { requiredKeys: [] })
const raiseAll = (receipts) => receipts.reduce((held, one) => raise(held, one), NOTHING)

test('a horizon is the highest that was said, in any order and however often', () => {
  fc.assert(
    fc.property(fc.array(receipt), (receipts) => {
      const highest = (field) => Math.max(0, ...receipts.map((one) => one[field] ?? 0))
      const expected = {
        readSeq: highest('readSeq'),
        deliveredSeq: Math.max(highest('deliveredSeq'), highest('readSeq')),
      }
      expect(raiseAll(receipts)).toEqual(expected)
      expect(raiseAll([...receipts, ...receipts].reverse())).toEqual(expected)
    }),
    SEEDED,
  )
})

test('a message is as far as its slowest reader, and neither a receipt nor a newcomer sets it back', () => {
  const STATES = ['sent', 'delivered', 'read']
  const message = { seq: 3, authorId: 'author' }
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(2), receipt)), (receipts) => {
      const readers = ['a', 'b', 'c'].map((id) => ({ id, sinceSeq: 0, ...NOTHING }))
      const bystanders = [
        { id: 'author', sinceSeq: 0, ...NOTHING },
        { id: 'newcomer', sinceSeq: 3, ...NOTHING },
      ]
      let reached = 0
      for (const [who, one] of receipts) {
        readers[who] = raise(readers[who], one)
        const state = STATES.indexOf(stateOfSent(message, [...readers, ...bystanders]))
        const each = readers.map(({ deliveredSeq, readSeq }) => (deliveredSeq >= 3) + (readSeq >= 3))
        expect(state).toBe(Math.min(...each))
        expect(state).toBeGreaterThanOrEqual(reached)
        reached = state
      }
    }),
    SEEDED,
  )
})

test('a message that nobody else could receive is only sent', () => {
  expect(
    stateOfSent({ seq: 1, authorId: 'a' }, [{ id: 'a', sinceSeq: 0, deliveredSeq: 1, readSeq: 1 }]),
  ).toBe('sent')
})

test('a message is late from two minutes', () => {
  const writtenAt = '2027-01-06T09:00:00.000Z'
  const late = (ms) => wasSentLate({ writtenAt, sentAt: after(writtenAt, ms) })
  expect([0, 2 * MINUTE - 1, 2 * MINUTE].map(late)).toEqual([false, false, true])
})
