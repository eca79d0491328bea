import { BaseSequencer, type TestSpecification } from 'vitest/node'

/** Short files that go through every endpoint or start many processes. */
const SLOWEST =
  /\/(bad-input|access|planted-data\.postgres|database\.embedded|demo\.embedded|backup|rough-network|professionals)\.test\.ts$/

/** Without the times of an earlier run Vitest goes by a file's size, and one of these would end the run alone. */
export class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (SLOWEST.test(moduleId) ? 0 : 1)
    const sorted = await super.sort(files)
    // A worker keeps its modules only between files of one project.
    return sorted.sort((a, b) => a.project.name.localeCompare(b.project.name) || rank(a) - rank(b))
  }
}
