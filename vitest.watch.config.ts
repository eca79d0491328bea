import { defineConfig } from 'vitest/config'
import { server, unit } from './vitest.config.ts'

// Tests of real processes are slow, and run a bundle that is only made at the start.
export default defineConfig({
  test: { projects: [unit, server('embedded', ['**/*.postgres.test.ts', '**/process-tests/**'])] },
})
