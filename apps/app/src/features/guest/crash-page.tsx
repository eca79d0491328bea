import type { ReactElement } from 'react'
import { closeLink } from '@/platform/links'
import { useCrashTexts } from '@/ui/boundary'
import { defineTexts } from '@/ui/language'
import { LargeButton } from '@/ui/large/button'
import { LargePage } from '@/ui/large/page'
import { rememberForm } from './memory'

const useTexts = defineTexts({ start: ['Back to the start', 'Revenir au début'] })

/** The device remembers the visit, so trying again returns to the same step, or to the call. */
export function CrashPage({ retry }: { retry(): void }): ReactElement {
  const { title, tryAgain } = useCrashTexts()
  function startOver(): void {
    rememberForm(null)
    closeLink()
    retry()
  }
  return (
    <LargePage title={title}>
      <LargeButton look="filled" label={tryAgain} onPress={retry} />
      <LargeButton label={useTexts().start} onPress={startOver} />
    </LargePage>
  )
}
