import type { JSONReport } from '@playwright/test/reporter'
import type { JsonTestResults } from 'vitest/reporters'
import { needChromium, needCoturn, needPostgres, needSeaweedFs } from './needs'
import type { Share } from './schedule'
import { check, frameworkSucceeds, reported, type Suite, type Tally } from './suite'

/** Vitest's JSON report follows Jest's. */
function tallyOf(report: JsonTestResults): Tally {
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests + report.numTodoTests,
  }
}

/** Alone, a suite's own configuration decides. */
function workers(flag: string, share: Share): string[] {
  return share.workers ? [`${flag}=${share.workers}`] : []
}

function vitest(project: string, share: Share): Promise<Tally> {
  const args = [
    'run',
    `--project=${project}`,
    '--reporter=dot',
    '--reporter=json',
    ...workers('--maxWorkers', share),
  ]
  return reported(
    (file) => frameworkSucceeds('vitest', [...args, `--outputFile.json=${file}`], { share }),
    tallyOf,
  )
}

function jest(share: Share): Promise<Tally> {
  const args = ['--config=apps/app/testing/jest.config.cjs', '--json', ...workers('--maxWorkers', share)]
  return reported((file) => frameworkSucceeds('jest', [...args, `--outputFile=${file}`], { share }), tallyOf)
}

function playwright(project: string, share: Share): Promise<Tally> {
  const args = [
    'test',
    `--project=${project}`,
    '--forbid-only',
    '--reporter=list,json',
    ...workers('--workers', share),
  ]
  return reported<JSONReport>(
    (file) => frameworkSucceeds('playwright', args, { share, env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } }),
    ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
    }),
  )
}

/** They start in this order, so the longest of each manner comes first. */
export const SUITES: Suite[] = [
  {
    name: 'lint',
    about: 'Biome',
    manner: 'quick',
    run: () => check('biome', ['check', '--error-on-warnings', '.']),
  },
  {
    name: 'types',
    about: 'the types of the packages, server and scripts',
    manner: 'quick',
    run: () => check('tsc', ['-p', '.']),
  },
  {
    name: 'app-types',
    about: 'the types of the app',
    manner: 'quick',
    run: () => check('tsc', ['-p', 'apps/app']),
  },
  {
    name: 'fake-types',
    about: 'that each replaced native module fits its library',
    manner: 'quick',
    run: () => check('tsc', ['-p', 'apps/app/testing']),
  },
  {
    name: 'imports',
    about: 'the import rules',
    manner: 'quick',
    run: () => check('depcruise', ['packages', 'apps']),
  },
  {
    name: 'unit',
    about: 'tests that need no database',
    manner: 'quick',
    run: (share) => vitest('unit', share),
  },
  {
    name: 'media',
    about: 'calls between real browsers, which take four or five minutes',
    manner: 'live',
    usesWebApp: true,
    needs: async () => (await needChromium()) ?? (await needCoturn()),
    run: (share) => playwright('media', share),
  },
  { name: 'native', about: 'the phone app under Jest, as iOS and as Android', manner: 'steady', run: jest },
  {
    name: 'install',
    about: 'the tarball and an install from git, which take a few minutes',
    manner: 'steady',
    // Packing builds in the checkout, which must then find nothing to change under the other suites.
    usesWebApp: true,
    run: (share) => vitest('install', share),
  },
  {
    name: 'phones',
    about: 'the iOS and Android bundles and native projects, which take a minute or two',
    manner: 'steady',
    run: (share) => vitest('phones', share),
  },
  {
    name: 'browser',
    about: 'the web app in Chromium',
    manner: 'pushy',
    usesWebApp: true,
    needs: needChromium,
    run: (share) => playwright('browser', share),
  },
  {
    name: 'embedded',
    about: 'the server on the embedded database',
    manner: 'heavy',
    run: (share) => vitest('embedded', share),
  },
  {
    name: 'cluster',
    about: 'several servers, S3 and backups',
    manner: 'heavy',
    needs: async () => (await needPostgres()) ?? (await needSeaweedFs()) ?? (await needCoturn()),
    run: (share) => vitest('cluster', share),
  },
  {
    name: 'postgres',
    about: 'the server on PostgreSQL',
    manner: 'heavy',
    needs: needPostgres,
    run: (share) => vitest('postgres', share),
  },
]
