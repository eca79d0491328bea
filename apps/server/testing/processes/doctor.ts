import { expect } from 'vitest'
import { type Options, type Place, telemed } from './process'

/** Runs `telemed doctor`, and gives each subject's lines as "VERDICT text". The status must agree with them. */
export async function doctor(place: Place, options: Options = {}, args: string[] = []) {
  const { code, stdout, stderr } = await telemed(place, ['doctor', ...args], options)
  const report: Record<string, string> = {}
  for (const line of stdout.trimEnd().split('\n')) {
    const [, verdict, subject, text] = line.match(/^(ok|note|FAIL) +(\w+) +(.+)$/)
    report[subject] = [report[subject], `${verdict} ${text}`].filter(Boolean).join('\n')
  }
  expect(stderr).toBe('')
  expect(code).toBe(/^FAIL/m.test(stdout) ? 1 : 0)
  return report
}

/** For `toMatchObject`. */
export function saying(patterns: Record<string, RegExp>) {
  return Object.fromEntries(Object.entries(patterns).map(([name, one]) => [name, expect.stringMatching(one)]))
}
