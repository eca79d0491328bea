import type { ReactElement } from 'react'
import { useCrashTexts } from '@/ui/boundary'
import { defineTexts } from '@/ui/language'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import type { Journey } from './journey'
import { rememberForm } from './memory'

const useTexts = defineTexts({ start: ['Back to the start', 'Revenir au début'] })

/** There is no `journey` when making it is what failed. */
export function CrashPage({ journey, retry }: { journey?: Journey; retry(): void }): ReactElement {
  const { title, tryAgain } = useCrashTexts()
  async function again(): Promise<void> {
    // The appointment that the device has kept may be the cause.
    await journey?.look()
    retry()
  }
  function startOver(): void {
    rememberForm(null)
    journey?.enterAnotherCode()
    retry()
  }
  return (
    <LargePage title={title}>
      <LargeButton look="filled" label={tryAgain} onPress={again} />
      <LargeButton label={useTexts().start} onPress={startOver} />
    </LargePage>
  )
}
