import { saveDrafts } from '@/data/drafts'
import { signOut, useSignedIn } from '@/data/session'
import { uploads } from '@/features/documents/uploads'
import { confirm } from '@/ui/dialog'
import { useAccountTexts } from './texts'

/** Signs out, after a question if that would lose something. */
export function useSignOut(): () => Promise<void> {
  const texts = useAccountTexts()
  const { vault } = useSignedIn()
  return async () => {
    await saveDrafts(vault)
    const question = {
      title: texts.unsentTitle,
      text: texts.unsentText,
      confirmLabel: texts.signOut,
      isDestructive: true,
    }
    const hasUnsent = vault.names('kept').length > 0 || uploads.get().length > 0
    if (!hasUnsent || (await confirm(question))) await signOut()
  }
}
