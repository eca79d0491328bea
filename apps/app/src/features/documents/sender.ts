import type { DocumentSummary } from '@telemed/contract/documents'
import { displayName } from '@telemed/domain/accounts/professional'
import { defineTexts } from '@/ui/language'

const useTexts = defineTexts({ patient: ['The patient', 'Le patient'] })

/** What a patient sends in a call belongs to the requester, who must not seem to have added it. */
export function useSender({ fromPatient, owner }: Pick<DocumentSummary, 'fromPatient' | 'owner'>): string {
  const texts = useTexts()
  return fromPatient ? texts.patient : displayName(owner)
}
