import type { ReactElement, ReactNode } from 'react'
import { Button, type ButtonProps } from '@/ui/button'
import type { Form } from '@/ui/form'
import { FailureNotice } from '@/ui/notice'
import { Inline } from '@/ui/stack'

interface SendRowProps extends Pick<ButtonProps, 'label' | 'isBusy' | 'disabled'> {
  form: Pick<Form<object>, 'failure' | 'submit'>
  /** What stands beside the button, such as the state of the draft. */
  children: ReactNode
}

/** The foot of a form that is kept as a draft. */
export function SendRow({ form, children, ...button }: SendRowProps): ReactElement {
  return (
    <>
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Inline wrap gap={12}>
        <Button look="filled" onPress={form.submit} {...button} />
        {children}
      </Inline>
    </>
  )
}
