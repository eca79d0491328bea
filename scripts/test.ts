import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'
import { folderInMemory, YOUNG_HEAP_FLAG } from './testing/economy'
import { type Share, schedule } from './testing/schedule'
import { type Suite, succeeds, type Tally } from './testing/suite'
import { SUITES } from './testing/suites'

const { values, positionals: names } = parseArgs({
  allowPositionals: true,
  options: { 'no-skips': { type: 'boolean' } },
})
const unknown = names.filter((name) => !SUITES.some((suite) => suite.name === name))
if (unknown.length > 0) {
  console.error(
    `No suite is called ${unknown.join(' or ')}. Choose from: ${SUITES.map(({ name }) => name).join(', ')}.`,
  )
  process.exit(2)
}

const chosen = SUITES.filter(({ name }) => names.length === 0 || names.includes(name))
const total: Tally = { passed: 0, failed: 0, skipped: 0 }
const summary = new Map<Suite, string>()

function describe({ passed, failed, skipped }: Tally): string {
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`
}

// One after the other, since two installs would fight over the package manager's lock.
const lacks = new Map<Suite, Promise<string | undefined> | undefined>()
for (const suite of chosen) {
  lacks.set(suite, suite.needs?.())
  await Promise.allSettled([lacks.get(suite)])
}

// Tests throw their data away, and those of durability watch the calls to the disk and not the disk.
const inMemory = folderInMemory()
if (inMemory) process.env.TMPDIR ??= inMemory
process.env.NODE_OPTIONS = `${YOUNG_HEAP_FLAG} ${process.env.NODE_OPTIONS ?? ''}`

async function attempt(suite: Suite, share: Share): Promise<Tally & { note?: string }> {
  try {
    const missing = await lacks.get(suite)
    if (!missing) return await suite.run(share)
    const failed = values['no-skips'] ? 1 : 0
    return { passed: 0, failed, skipped: 1 - failed, note: missing }
  } catch (error) {
    console.error(error)
    return { passed: 0, failed: 1, skipped: 0 }
  }
}

async function run(suite: Suite, share: Share): Promise<void> {
  console.log(`▶ ${suite.name}: ${suite.about}`)
  const startedAt = performance.now()
  const { note, ...tally } = await attempt(suite, share)
  for (const key of ['passed', 'failed', 'skipped'] as const) total[key] += tally[key]

  const mark = tally.failed > 0 ? '✗' : note ? '–' : '✓'
  const seconds = Math.round((performance.now() - startedAt) / 1000)
  const line = `${mark} ${suite.name.padEnd(10)} ${note ? `skipped. ${note}` : `${describe(tally)} in ${seconds} s`}`
  summary.set(suite, line)
  console.log(line)
}

// If it fails, so do the suites that use it, which each try again.
const built = chosen.some(({ usesWebApp }) => usesWebApp) && succeeds('tsx', ['scripts/build.ts'])
await schedule(chosen, availableParallelism(), async (suite, share) => {
  if (suite.manner !== 'quick') await built
  await run(suite, share)
})

console.log(['', ...chosen.map((suite) => summary.get(suite)), '', describe(total)].join('\n'))
process.exitCode = total.failed > 0 ? 1 : 0
