import type { ActSummary, ActView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import { displayName } from '@telemed/domain/accounts/professional'
import type { ReactElement } from 'react'
import { useDraft } from '@/data/drafts'
import { useSexTexts } from '@/features/patients/naming'
import { Button } from '@/ui/button'
import { dotted } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Facts, Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useReasonInWords } from './step-texts'
import { useActTexts } from './texts'
import { blankWriting } from './writing/composer'

const useTexts = defineTexts({
  age: [
    (years: number) => (years < 1 ? 'under 1' : `${years} year${years > 1 ? 's' : ''}`),
    (years: number) => (years < 1 ? 'moins d’un an' : `${years} an${years > 1 ? 's' : ''}`),
  ],
  documents: [
    (count: number) => (count === 0 ? 'No documents' : `${count} document${count > 1 ? 's' : ''}`),
    (count: number) => (count === 0 ? 'Aucun document' : `${count} document${count > 1 ? 's' : ''}`),
  ],
  declinedBy: ['Declined by', 'Refusée par'],
  unsent: ['What you had written', 'Ce que vous aviez écrit'],
})

type Outline = NonNullable<ActSummary['outline']>

/** "Male · 74 years" and "2 documents": what stands for the patient until a member of the network accepts. */
export function useOutline(): (outline: Outline) => { patient: string; documents: string } {
  const texts = useTexts()
  const sexes = useSexTexts()
  return ({ sex, age, documentCount }) => ({
    patient: dotted(sexes[sex], texts.age(age)),
    documents: texts.documents(documentCount),
  })
}

export function Declines({ act }: { act: ActView }): ReactElement | null {
  // A copy that 0.2.0 stored on the device may hold declines without a name.
  const declines = act.declines.filter(({ member }) => member)
  const inWords = useReasonInWords(act)
  const texts = useTexts()
  if (declines.length === 0) return null
  return (
    <Section title={texts.declinedBy}>
      <Facts facts={declines.map(({ member, reason }) => [displayName(member), inWords(reason)])} />
    </Section>
  )
}

/** An answer that was being written when another member took the request. */
export function UnsentOpinion({ actId }: { actId: string }): ReactElement | null {
  const texts = useTexts()
  const { discardDraft } = useActTexts()
  const draft = useDraft(draftKeys.report(actId), blankWriting).value
  if (!draft?.content.body) return null
  return (
    <Section title={texts.unsent}>
      <Text selectable>{draft.content.body}</Text>
      <Inline>
        <Button label={discardDraft} onPress={draft.discard} />
      </Inline>
    </Section>
  )
}
