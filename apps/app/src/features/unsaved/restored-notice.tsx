import type { ReactElement, ReactNode } from 'react'
import { defineTexts } from '@/ui/language'
import { Notice } from '@/ui/notice'

const useTexts = defineTexts({
  restored: [
    'What you had typed is back. It is not saved yet.',
    'Votre saisie a été retrouvée. Elle n’est pas encore enregistrée.',
  ],
})

export function RestoredNotice({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Notice tone="info" text={useTexts().restored}>
      {children}
    </Notice>
  )
}
