import type { ReactElement } from 'react'
import { Toggle } from '@/ui/choice'
import { FailureNotice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { CompetencePicker } from './competence-picker'
import { useProfileTexts } from './texts'
import type { ProfileChanges } from './use-profile-changes'

export function PracticeSettings({ shown, change, failure, retry }: ProfileChanges): ReactElement {
  const texts = useProfileTexts()
  return (
    <>
      <Section title={texts.competences}>
        <CompetencePicker value={shown.competences} onChange={(competences) => change({ competences })} />
      </Section>
      <FailureNotice failure={failure} retry={retry} />
      <Section title={texts.availability}>
        <Toggle
          label={texts.acceptsExpertise}
          hint={texts.acceptsHint}
          value={shown.acceptsExpertise}
          onChange={(acceptsExpertise) => change({ acceptsExpertise })}
        />
      </Section>
    </>
  )
}
