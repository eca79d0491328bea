import { test as base } from 'vitest'
import { type Clinic, openClinic } from './clinic'
import type { EngineName } from './storage'

export { expect } from 'vitest'

export const engine = (process.env.TELEMED_TEST_ENGINE ?? 'embedded') as EngineName

/** The tests of a file share one server, so each makes its own people. */
export const test = base.extend<{ clinic: Clinic }>({
  clinic: [
    // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern
    async ({}, use) => {
      const clinic = await openClinic(engine)
      await use(clinic)
      await clinic.close()
    },
    { scope: 'file' },
  ],
})
