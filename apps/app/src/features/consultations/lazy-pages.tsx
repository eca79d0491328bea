import type { Result } from '@telemed/client/result'
import type { ReactElement } from 'react'
import { useLoading } from '@/features/documents/use-loading'
import { Loaded } from '@/ui/states'
import type { BookingFormProps } from './booking-form'
import type { ConsultationDetailProps } from './consultation-detail'

type Code = typeof import('./pages')

let loaded: Code | undefined

async function load(): Promise<Result<Code>> {
  loaded ??= await import('./pages')
  return { ok: true, value: loaded }
}

export function LazyBookingForm(props: BookingFormProps): ReactElement {
  const code = useLoading(load)
  return loaded ? <loaded.BookingForm {...props} /> : <Loaded reading={code} />
}

export function LazyConsultationDetail(props: ConsultationDetailProps): ReactElement {
  const code = useLoading(load)
  return loaded ? <loaded.ConsultationDetail {...props} /> : <Loaded reading={code} />
}
