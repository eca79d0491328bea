import { identityFields } from '@telemed/contract/accounts'
import { PROFESSIONS, type Profession } from '@telemed/domain/accounts/professional'
import { passesLuhn } from '@telemed/domain/accounts/professional-id'
import type { ReactElement } from 'react'
import { Choice } from '@/ui/choice'
import { TextField } from '@/ui/field'
import type { Form } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { useProfessionTexts, useProfileTexts } from './texts'

export interface TypedIdentity {
  firstName: string
  lastName: string
  profession: Profession | undefined
  professionalId: string
}

export const BLANK_IDENTITY: TypedIdentity = {
  firstName: '',
  lastName: '',
  profession: undefined,
  professionalId: '',
}

export function IdentityFields({
  form,
}: {
  form: Pick<Form<TypedIdentity>, 'field' | 'values'>
}): ReactElement {
  const texts = useProfileTexts()
  const professions = useProfessionTexts()
  const { professionalId } = identityFields
  const typedId = form.values.professionalId
  return (
    <>
      <TextField {...form.field('firstName')} label={texts.firstName} autoComplete="given-name" />
      <TextField {...form.field('lastName')} label={texts.lastName} autoComplete="family-name" />
      <Choice
        {...form.field('profession')}
        label={texts.profession}
        options={PROFESSIONS.map((value) => ({ value, label: professions[value] }))}
      />
      <TextField
        {...form.field('professionalId')}
        label={texts.professionalId}
        hint={texts.idHint}
        inputMode="numeric"
        autoComplete="off"
      />
      {professionalId.isValidSync(typedId) && !passesLuhn(professionalId.cast(typedId)) && (
        <Notice tone="warning" text={texts.idFailsCheck} />
      )}
    </>
  )
}
