const { availableParallelism } = require('node:os')
const { join, resolve } = require('node:path')

const ROOT = resolve(__dirname, '../../..')
const SCRIPTS = '\\.[jt]sx?$'

function project(platform) {
  const { watchPlugins, snapshotResolver, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [, { caller }] = preset.transform[SCRIPTS]

  return {
    ...preset,
    rootDir: ROOT,
    roots: [__dirname],
    testMatch: ['**/*.native.ts'],
    testEnvironment: join(__dirname, 'environment.mjs'),
    setupFilesAfterEnv: [join(__dirname, 'setup.ts')],
    cacheDirectory: join(ROOT, 'node_modules/.cache/jest'),
    transform: { ...preset.transform, [SCRIPTS]: [join(__dirname, 'transformer.cjs'), { caller }] },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(escape-goat|')),
      // Already compiled.
      '/node_modules/react-native-(svg|screens|webrtc|safe-area-context)/lib/commonjs/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)': '<rootDir>/apps/app/src/$1',
      '^lucide-react-native/icons/(.*)': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  }
}

module.exports = {
  rootDir: ROOT,
  projects: [project('ios'), project('android')],
  globalSetup: join(__dirname, 'global-setup.mjs'),
  globalTeardown: join(__dirname, 'global-teardown.mjs'),
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a run also waits for Babel to go through the app and React Native.
  testTimeout: 300_000,
}
