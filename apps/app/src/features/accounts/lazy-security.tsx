import type { Result } from '@telemed/client/result'
import type { ReactElement } from 'react'
import { useLoading } from '@/features/documents/use-loading'
import { Loaded } from '@/ui/states'

type Code = typeof import('./security/security')

let loaded: Code | undefined

async function load(): Promise<Result<Code>> {
  loaded ??= await import('./security/security')
  return { ok: true, value: loaded }
}

export function LazySecurity({ part }: { part: keyof Code }): ReactElement {
  const code = useLoading(load)
  const Part = loaded?.[part]
  return Part ? <Part /> : <Loaded reading={code} />
}
