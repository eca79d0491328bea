import { SECOND } from '@telemed/domain/time'
import type { Problem, Progress } from '../backup/stored-files'

/** On standard error: a line that is rewritten in a terminal, and one now and then in a log. */
export function showProgress(unit: string): Progress {
  const { isTTY } = process.stderr
  let shownAt = 0
  return (done, total) => {
    if (done < total && Date.now() - shownAt < (isTTY ? 100 : 10 * SECOND)) return
    shownAt = Date.now()
    process.stderr.write(`${done} of ${total} ${unit}${isTTY && done < total ? '\r' : '\n'}`)
  }
}

/** A document is named by its id alone, since its name may be a patient's. Any problem makes the status 1. */
export function reportProblems(problems: Problem[], meaning: string): void {
  if (problems.length === 0) return
  for (const { documentId, part, fault } of problems) console.log(`${documentId}\tthe ${part} ${fault}`)
  console.error(meaning)
  process.exitCode = 1
}
