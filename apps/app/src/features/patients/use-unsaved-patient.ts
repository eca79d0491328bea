import { useEffect, useState } from 'react'
import { useSignedIn } from '@/data/session'
import type { TypedPatient } from './typed-patient'

interface UnsavedPatient {
  restored: Partial<TypedPatient> | undefined
  keep(typed: Partial<TypedPatient>): void
}

const NAME = 'newPatient'

/**
 * Carries a new patient's form through a reload or a time-out, on this device. Closing the form drops it, so
 * that one person's details never start the next one's file.
 */
export function useUnsavedPatient(isNew: boolean): UnsavedPatient {
  const { vault } = useSignedIn()
  const [restored] = useState(() => (isNew ? vault.read<Partial<TypedPatient>>('kept', NAME) : undefined))
  const keep: UnsavedPatient['keep'] = (typed) =>
    void (isNew && vault.write('kept', NAME, Object.keys(typed).length > 0 ? typed : undefined))
  // A time-out closes the vault before the form, so this removes nothing then.
  useEffect(() => () => void (isNew && vault.write('kept', NAME, undefined)), [vault, isNew])
  return { restored, keep }
}
