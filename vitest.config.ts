import { defineConfig } from 'vitest/config'

const api = (engine: string) => ({
  test: {
    name: engine,
    include: ['apps/server/src/**/*.test.ts'],
    env: { TELEMED_TEST_ENGINE: engine },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
})

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['packages/*/src/**/*.test.ts'] } },
      api('embedded'),
      api('postgres'),
    ],
  },
})
