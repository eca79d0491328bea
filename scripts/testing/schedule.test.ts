import { setImmediate as turn } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { schedule } from './schedule'

const job = fc.record({
  manner: fc.constantFrom('quick', 'live', 'steady', 'patient', 'heavy'),
  turns: fc.nat(5),
})

test('every suite runs once, within the cores there are, and none that is heavy beside a live one', () =>
  fc.assert(
    fc.asyncProperty(fc.array(job), fc.integer({ min: 1, max: 16 }), async (jobs, machineCores) => {
      const running = new Map()
      const ended = []

      await schedule(jobs, machineCores, async (one, { cores = machineCores }) => {
        running.set(one, cores)
        const manners = [...running.keys()].map(({ manner }) => manner)
        expect(manners.includes('live') && manners.includes('heavy')).toBe(false)
        expect([...running.values()].reduce((sum, taken) => sum + taken)).toBeLessThanOrEqual(machineCores)
        for (let left = one.turns; left > 0; left--) await turn()
        running.delete(one)
        ended.push(jobs.indexOf(one))
      })

      expect(ended.sort((a, b) => a - b)).toEqual([...jobs.keys()])
    }),
    { seed: 1 },
  ))

test.for([2, 4])('on %i cores, two heavy suites run at once', async (machineCores) => {
  const started = []
  const jobs = Array.from({ length: 3 }, () => ({ manner: 'heavy' }))

  const done = schedule(jobs, machineCores, async (_, { cores }) => void started.push(cores))

  expect(started).toEqual([machineCores / 2, machineCores / 2])
  await done
})
