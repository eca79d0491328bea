import type { InputSchema } from '@telemed/contract/validate'
import { useEffect, useState } from 'react'
import { type Form, type FormOptions, useForm } from '@/ui/form'
import { useUnsaved } from './use-unsaved'

export interface KeptForm<Typed> extends Form<Typed> {
  hasUnsaved: boolean
  isRestored: boolean
}

/** A form whose changed fields outlive a reload and a time-out. Never for a password. */
export function useKeptForm<Schema extends InputSchema, Typed extends object>(
  name: string,
  options: FormOptions<Schema, Typed>,
): KeptForm<Typed> {
  const { restored, keep } = useUnsaved<object>(name)
  const [saved] = useState(options.initial)
  const form = useForm({ ...options, initial: { ...saved, ...restored } })
  const changes = Object.entries(form.values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(saved[field as keyof Typed]),
  )
  const hasUnsaved = changes.length > 0
  useEffect(() => keep(hasUnsaved ? Object.fromEntries(changes) : undefined))
  return { ...form, hasUnsaved, isRestored: !!restored }
}
