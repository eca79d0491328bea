import type { ReactElement } from 'react'
import { TextField } from '@/ui/field'
import type { FieldBinding } from '@/ui/form'
import { useBookingTexts } from './booking-texts'

export function ContactFields({
  email,
  phone,
}: Record<'email' | 'phone', FieldBinding<string>>): ReactElement {
  const texts = useBookingTexts()
  // The browser would offer the professional's own details.
  const shared = {
    isOptional: true,
    autoComplete: 'off',
    autoCorrect: false,
    autoCapitalize: 'none',
  } as const
  return (
    <>
      <TextField {...email} {...shared} label={texts.email} hint={texts.emailHint} inputMode="email" />
      <TextField {...phone} {...shared} label={texts.phone} hint={texts.phoneHint} inputMode="tel" />
    </>
  )
}
