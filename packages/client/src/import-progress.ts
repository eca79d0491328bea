import type { Input, Output } from '@telemed/contract/endpoint'
import type { patientImports } from '@telemed/contract/patient-imports'
import type { Call } from './group-client'

type Progress = typeof patientImports.progress

const EVERY_MS = 400

/** Reports how far an import has got, until the function that it returns is called. */
export function watchImport(
  ask: Call<Progress>,
  input: Input<Progress>,
  onProgress: (progress: Output<Progress>) => void,
): () => void {
  let isOver = false
  let timer = setTimeout(look, EVERY_MS)
  async function look(): Promise<void> {
    const answer = await ask(input)
    if (isOver) return
    if (answer.ok) onProgress(answer.value)
    timer = setTimeout(look, EVERY_MS)
  }
  return () => {
    isOver = true
    clearTimeout(timer)
  }
}
