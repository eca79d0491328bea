import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { warnBeforeClosing } from '@/platform/navigation/closing'
import { confirm } from './dialog'
import { defineTexts } from './language'

const useTexts = defineTexts({
  title: ['Leave without saving?', 'Quitter sans enregistrer ?'],
  text: ['What you typed here will be lost.', 'Ce que vous avez saisi ici sera perdu.'],
  confirmLabel: ['Leave', 'Quitter'],
  cancelLabel: ['Stay', 'Rester'],
})

/** Asks before a page with unsaved input is closed. Call `release` just before leaving after a save. */
export function useLeaveGuard(hasUnsaved: boolean): { release(): void; mayLeave(): Promise<boolean> } {
  const texts = useTexts()
  const navigation = useNavigation()
  const isReleased = useRef(false)
  useEffect(() => warnBeforeClosing(() => hasUnsaved && !isReleased.current), [hasUnsaved])
  const mayLeave = async (): Promise<boolean> =>
    !hasUnsaved || isReleased.current || confirm({ ...texts, isDestructive: true })
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action)
  })
  return {
    mayLeave,
    release() {
      isReleased.current = true
    },
  }
}
