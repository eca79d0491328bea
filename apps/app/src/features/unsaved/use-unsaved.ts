import { useEffect, useState } from 'react'
import { useSignedIn } from '@/data/session'

export interface Unsaved<Typed> {
  restored: Typed | undefined
  /** Undefined once nothing differs from what is saved. */
  keep(typed: Typed | undefined): void
}

/**
 * Carries what was typed in a form through a reload or a time-out, on this device. Closing the form drops it, so
 * that one patient's details never start the next one's file. A form without a name is not kept.
 */
export function useUnsaved<Typed>(name: string | undefined): Unsaved<Typed> {
  const { vault } = useSignedIn()
  const [restored] = useState(() => (name ? vault.read<Typed>('kept', name) : undefined))
  // A time-out closes the vault before the form, so this removes nothing then.
  useEffect(() => () => void (name && vault.write('kept', name, undefined)), [vault, name])
  return { restored, keep: (typed) => void (name && vault.write('kept', name, typed)) }
}

/** Whether a form was cut short, so that its page can open it again. */
export function useWasInterrupted(): (name: string) => boolean {
  const { vault } = useSignedIn()
  return (name) => vault.read('kept', name) !== undefined
}
