import type { ReactElement } from 'react'
import { TextField } from '@/ui/field'
import type { Form } from '@/ui/form'
import { useNetworkTexts } from './texts'

export function NamingFields({ form }: { form: Form<{ name: string; description: string }> }): ReactElement {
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
