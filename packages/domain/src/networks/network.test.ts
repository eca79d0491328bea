import fc from 'fast-check'
import { expect, test } from 'vitest'
import { handOver, inviteMember, MAX_NETWORK_MEMBERS, removeMember } from './network'

const person = fc.constantFrom('a', 'b', 'c', 'd')
const step = fc.tuple(fc.constantFrom(inviteMember, removeMember, handOver), fc.nat(3), person)

test('whatever its members try, a network keeps its rules', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      let network = { ownerId: 'a', memberIds: ['a', 'b'] }
      for (const [rule, turn, target] of steps) {
        const actor = network.memberIds[turn % network.memberIds.length]
        if (!actor) return
        const decision = rule(network, actor, target)
        if (!decision.ok) continue
        const { next, effects } = decision

        expect(new Set(next.memberIds).size).toBe(next.memberIds.length)
        if (next.memberIds.length > 0) expect(next.memberIds).toContain(next.ownerId)
        expect(effects.filter(({ type }) => type === 'audit')).toHaveLength(next === network ? 0 : 1)
        expect(effects.map(({ recipientId }) => recipientId).filter(Boolean)).toEqual(
          next === network || target === actor ? [] : [target],
        )
        if (next !== network && actor !== network.ownerId)
          expect(next).toEqual({ ...network, memberIds: network.memberIds.filter((id) => id !== actor) })
        expect(rule(next, actor, target)).toEqual({ ok: true, next, effects: [] })
        network = next
      }
    }),
    { seed: 3, numRuns: 300 },
  )
})

test('a full network takes nobody more, and an invitation can still be repeated', () => {
  const memberIds = Array.from({ length: MAX_NETWORK_MEMBERS - 1 }, (_, index) => String(index))
  const { next: full } = inviteMember({ ownerId: '0', memberIds }, '0', 'last')

  expect(inviteMember(full, '0', 'last').ok).toBe(true)
  expect(inviteMember(full, '0', 'one more')).toEqual({ ok: false, code: 'network_full' })
})
