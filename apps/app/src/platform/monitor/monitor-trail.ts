import type { Crumb, CrumbText } from '@telemed/domain/monitoring/report'

const MAX_CRUMBS = 25

/** Of one run of the app. A fault in a loop would otherwise report without end. */
export const MAX_REPORTS = 10

let crumbs: Crumb[] = []

/** Notes a step, in memory, for the report of a later crash. Never pass it anything that a person typed. */
export function leaveCrumb(text: CrumbText): void {
  if (crumbs[crumbs.length - 1]?.text === text) return
  crumbs = [...crumbs, { text, at: new Date().toISOString() }].slice(-MAX_CRUMBS)
}

export const trail = (): Crumb[] => crumbs
