import type { ActView } from '@telemed/contract/acts'
import type { PatientSummary } from '@telemed/contract/patients'
import type { ReactElement } from 'react'
import { useLoading } from '@/features/documents/use-loading'
import { Loaded } from '@/ui/states'

const loadRecords = async () => ({ ok: true, value: await import('./records') }) as const

/** Nothing until there is a signed report, for a reader who knows the patient. */
export function ActExports({ act: { id, patient, signature } }: { act: ActView }): ReactElement | null {
  return patient && signature && <LazyActRecords key={id} actId={id} patient={signature.patient} />
}

function LazyActRecords(props: { actId: string; patient: PatientSummary }): ReactElement {
  return <Loaded reading={useLoading(loadRecords)}>{({ ActRecords }) => <ActRecords {...props} />}</Loaded>
}

export function FileExports({ patient }: { patient: PatientSummary }): ReactElement {
  return (
    <Loaded reading={useLoading(loadRecords)}>
      {({ FileRecords }) => <FileRecords key={patient.id} patient={patient} />}
    </Loaded>
  )
}
