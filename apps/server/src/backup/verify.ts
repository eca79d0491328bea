import type { Instance } from './instance'
import { takeSnapshot } from './snapshot'
import { eachDocument, type Problem, type Progress, readDocument } from './stored-files'

export async function verify(
  { link, files }: Instance,
  progress: Progress,
): Promise<{ documents: number; problems: Problem[] }> {
  const snapshot = await takeSnapshot(link, [])
  const problems: Problem[] = []
  for await (const found of eachDocument(
    snapshot,
    progress,
    async (one) => (await readDocument(files, one)).problems,
  ))
    problems.push(...found)
  return { documents: snapshot.documentCount, problems }
}
