import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { useCommonTexts } from '@/ui/texts'
import { useActTexts } from '../texts'

/** Closes a form, and asks first if that would lose text. */
export function DiscardButton({ hasText, onDiscard }: { hasText: boolean; onDiscard(): void }): ReactElement {
  const { discardTitle: title, discardText: text, discardDraft } = useActTexts()
  const common = useCommonTexts()

  async function discard(): Promise<void> {
    if (!hasText || (await confirm({ title, text, confirmLabel: discardDraft, isDestructive: true })))
      onDiscard()
  }
  return <Button look="quiet" label={hasText ? discardDraft : common.cancel} onPress={discard} />
}
