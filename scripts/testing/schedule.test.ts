import { setImmediate as turn } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { schedule } from './schedule'

const job = fc.record({
  manner: fc.constantFrom('quick', 'live', 'steady', 'heavy', 'pushy'),
  turns: fc.nat(5),
})

test('every suite runs once, with at most two workers to a core, and only those that yield beside a live one', () =>
  fc.assert(
    fc.asyncProperty(fc.array(job), fc.integer({ min: 1, max: 16 }), async (jobs, cores) => {
      const running = new Map()
      const ended = []

      await schedule(jobs, cores, async (one, { workers = cores, lowPriority = false }) => {
        running.set(one, workers)
        const manners = [...running.keys()].map(({ manner }) => manner)
        expect(manners.includes('live') && manners.includes('pushy')).toBe(false)
        expect(lowPriority).toBe(jobs.length > 1 && one.manner !== 'live')
        expect([...running.values()].reduce((sum, taken) => sum + taken)).toBeLessThanOrEqual(2 * cores)
        for (let left = one.turns; left > 0; left--) await turn()
        running.delete(one)
        ended.push(jobs.indexOf(one))
      })

      expect(ended.sort((a, b) => a - b)).toEqual([...jobs.keys()])
    }),
    { seed: 1 },
  ))

test.for([
  [2, 2],
  [4, 3],
])('on %i cores, two heavy suites run at once with %i workers each', async ([cores, each]) => {
  const started = []
  const jobs = Array.from({ length: 3 }, () => ({ manner: 'heavy' }))

  const done = schedule(jobs, cores, async (_, { workers }) => void started.push(workers))

  expect(started).toEqual([each, each])
  await done
})
