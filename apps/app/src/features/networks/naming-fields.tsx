import type { ReactElement } from 'react'
import { TextField } from '@/ui/field'
import type { Form } from '@/ui/form'
import { useNetworkTexts } from './texts'

type Naming = Pick<Form<{ name: string; description: string }>, 'field' | 'submit'>

export function NamingFields({ form }: { form: Naming }): ReactElement {
  const texts = useNetworkTexts()
  return (
    <>
      <TextField
        {...form.field('name')}
        label={texts.name}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <TextField
        {...form.field('description')}
        label={texts.description}
        isOptional
        multiline
        style={{ minHeight: 80 }}
      />
    </>
  )
}
