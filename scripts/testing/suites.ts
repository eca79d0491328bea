import type { JSONReport } from '@playwright/test/reporter'
import type { JsonTestResults } from 'vitest/reporters'
import { needChromium, needCoturn, needPostgres, needSeaweedFs } from './needs'
import { check, reported, type Suite, succeeds, type Tally } from './suite'

/** Vitest's JSON report follows Jest's. */
function tallyOf(report: JsonTestResults): Tally {
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests + report.numTodoTests,
  }
}

function vitest(project: string): Promise<Tally> {
  const reporters = ['--reporter=dot', '--reporter=json']
  return reported<JsonTestResults>(
    (file) => succeeds('vitest', ['run', `--project=${project}`, ...reporters, `--outputFile.json=${file}`]),
    tallyOf,
  )
}

function jest(): Promise<Tally> {
  const config = '--config=apps/app/testing/jest.config.cjs'
  return reported((file) => succeeds('jest', [config, '--json', `--outputFile=${file}`]), tallyOf)
}

function playwright(project: string): Promise<Tally> {
  return reported<JSONReport>(
    (file) =>
      succeeds('playwright', ['test', `--project=${project}`, '--forbid-only', '--reporter=list,json'], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
      }),
    ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
    }),
  )
}

export const SUITES: Suite[] = [
  {
    name: 'lint',
    about: 'Biome',
    oneCore: true,
    run: () => check('biome', ['check', '--error-on-warnings', '.']),
  },
  {
    name: 'types',
    about: 'the types of the packages, server and scripts',
    oneCore: true,
    run: () => check('tsc', ['-p', '.']),
  },
  {
    name: 'app-types',
    about: 'the types of the app',
    oneCore: true,
    run: () => check('tsc', ['-p', 'apps/app']),
  },
  {
    name: 'fake-types',
    about: 'that each replaced native module fits its library',
    oneCore: true,
    run: () => check('tsc', ['-p', 'apps/app/testing']),
  },
  {
    name: 'imports',
    about: 'the import rules',
    oneCore: true,
    run: () => check('depcruise', ['packages', 'apps']),
  },
  { name: 'unit', about: 'tests that need no database', run: () => vitest('unit') },
  { name: 'embedded', about: 'the server on the embedded database', run: () => vitest('embedded') },
  { name: 'postgres', about: 'the server on PostgreSQL', needs: needPostgres, run: () => vitest('postgres') },
  {
    name: 'cluster',
    about: 'several servers, S3 and backups',
    needs: async () => (await needPostgres()) ?? (await needSeaweedFs()) ?? (await needCoturn()),
    run: () => vitest('cluster'),
  },
  {
    name: 'install',
    about: 'the tarball and an install from git, which take a few minutes beside the other suites',
    // Packing builds in the checkout, which must then find nothing to change under the other suites.
    backgroundAfter: () => succeeds('tsx', ['scripts/build.ts'], { quiet: true }),
    run: () => vitest('install'),
  },
  { name: 'native', about: 'the phone app under Jest, as iOS and as Android', run: jest },
  {
    name: 'browser',
    about: 'the web app in Chromium',
    needs: needChromium,
    run: () => playwright('browser'),
  },
  {
    name: 'media',
    about: 'calls between real browsers, which take four or five minutes',
    needs: async () => (await needChromium()) ?? (await needCoturn()),
    run: () => playwright('media'),
  },
  {
    name: 'phones',
    about: 'the iOS and Android bundles and native projects, which take a minute or two',
    run: () => vitest('phones'),
  },
]
