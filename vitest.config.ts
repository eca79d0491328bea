import { availableParallelism } from 'node:os'
import { configDefaults, defineConfig } from 'vitest/config'
import { SHORT_LIFE_FLAGS } from './scripts/testing/economy.ts'
import { SlowestFirst } from './scripts/testing/slowest-first.ts'

const UNIT = ['{packages,apps/app,scripts,bench}/**/*.test.ts', 'apps/server/**/*.unit.test.ts']

const CLUSTER = ['apps/server/**/*.cluster.test.ts']

const PHONES = ['scripts/**/*.phones.test.ts']

const INSTALL = ['apps/server/**/*.install.test.ts']

export const unit = {
  test: { name: 'unit', include: UNIT, exclude: [...configDefaults.exclude, ...PHONES], testTimeout: 60_000 },
}

export const server = (engine: string, exclude: string[] = []) => ({
  test: {
    name: engine,
    include: ['apps/server/**/*.test.ts'],
    exclude: [...configDefaults.exclude, ...UNIT, ...CLUSTER, ...INSTALL, ...exclude],
    globalSetup: `scripts/testing/${engine}-setup.ts`,
    env: { TELEMED_TEST_ENGINE: engine },
    // Loading the server and compiling the embedded database cost more than most files' tests, so a worker does it once.
    isolate: false,
    execArgv: SHORT_LIFE_FLAGS,
    setupFiles: 'scripts/testing/shared-modules-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
})

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 8),
    sequence: { sequencer: SlowestFirst },
    projects: [
      unit,
      { test: { name: 'phones', include: PHONES, testTimeout: 600_000 } },
      { test: { name: 'install', include: INSTALL, testTimeout: 1_200_000 } },
      server('embedded', ['**/*.postgres.test.ts']),
      server('postgres', ['**/*.embedded.test.ts']),
      {
        test: {
          ...server('postgres').test,
          name: 'cluster',
          include: CLUSTER,
          exclude: configDefaults.exclude,
          globalSetup: 'scripts/testing/cluster-setup.ts',
        },
      },
    ],
  },
})
