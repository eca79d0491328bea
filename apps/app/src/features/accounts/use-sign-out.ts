import { saveDrafts } from '@/data/drafts'
import { signOut, useSignedIn } from '@/data/session'
import { confirm } from '@/ui/dialog'
import { useAccountTexts } from './texts'
import { holdsUnsentWork } from './unsent-work'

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
    if (!holdsUnsentWork(vault) || (await confirm(question))) await signOut()
  }
}
