import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { constants, getPriority, setPriority, tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { ROOT } from '../root'
import { SHORT_LIFE_FLAGS } from './economy'
import type { Manner, Share } from './schedule'

const LOWER_PRIORITY = Math.min(getPriority() + 10, constants.priority.PRIORITY_LOW)

export interface Tally {
  passed: number
  failed: number
  skipped: number
}

export interface Suite {
  name: string
  about: string
  manner: Manner
  /** The web app is then built before any server starts, since one would fail on half a build. */
  usesWebApp?: boolean
  /** Installs what is missing where it can. Otherwise it returns how to enable the suite. */
  needs?(): Promise<string | undefined>
  run(share: Share): Promise<Tally>
}

interface Options {
  cwd?: string
  env?: Record<string, string>
  /** Shows the output only after a failure, and then in one piece. */
  quiet?: boolean
  /** Beside other suites, the output comes at the end and in one piece. */
  share?: Share
}

export async function succeeds(program: string, args: string[], options: Options = {}): Promise<boolean> {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter)
  const output = options.quiet || options.share?.workers ? 'pipe' : 'inherit'
  const child = spawn(program, args, {
    cwd: join(ROOT, options.cwd ?? '.'),
    env: { ...process.env, PATH, ...options.env },
    stdio: ['ignore', output, output],
  })
  if (options.share?.lowPriority && child.pid) setPriority(child.pid, LOWER_PRIORITY)
  const chunks: Buffer[] = []
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => chunks.push(chunk))
  const [code] = await once(child, 'close')
  if (code !== 0 || !options.quiet) process.stdout.write(Buffer.concat(chunks))
  return code === 0
}

/** The same for a test framework, whose workers inherit Node's flags. */
export function frameworkSucceeds(name: string, args: string[], options: Options): Promise<boolean> {
  const program = join(ROOT, 'node_modules/.bin', name)
  return succeeds(process.execPath, [...SHORT_LIFE_FLAGS, program, ...args], options)
}

/** A command that counts as one test. */
export async function check(program: string, args: string[], options: Options = {}): Promise<Tally> {
  const passed = (await succeeds(program, args, { quiet: true, ...options })) ? 1 : 0
  return { passed, failed: 1 - passed, skipped: 0 }
}

/** A test framework that writes a JSON report. A crash outside any test counts as one failure. */
export function reported<Report>(
  run: (reportFile: string) => Promise<boolean>,
  count: (report: Report) => Tally,
): Promise<Tally> {
  return inTemporaryFolder(async (folder) => {
    const file = join(folder, 'report.json')
    const succeeded = await run(file)
    const tally = count(JSON.parse(await readFile(file, 'utf8')))
    return succeeded ? tally : { ...tally, failed: Math.max(1, tally.failed) }
  })
}

export async function inTemporaryFolder<Value>(work: (folder: string) => Promise<Value>): Promise<Value> {
  const folder = await mkdtemp(join(tmpdir(), 'telemed-'))
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }))
}
