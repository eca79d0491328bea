import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { imagesOf } from '@/features/acts/act-documents'
import { useActTexts } from '@/features/acts/texts'
import { Comparison } from '@/features/documents/viewer/comparison'
import { patientName, usePatientLine } from '@/features/patients/naming'
import { Page } from '@/ui/page'
import { Empty, Loaded } from '@/ui/states'
import type { ScreenProps } from './routes'

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const texts = useActTexts()
  const patientLine = usePatientLine()
  const reading = useRead(client.acts.get, { actId: route.params.actId })
  const patient = reading.value?.patient
  return (
    <Page
      kind="bare"
      title={patient ? patientName(patient) : texts.compare}
      subtitle={patient ? patientLine(patient) : undefined}
    >
      <Loaded reading={reading}>
        {(act) =>
          imagesOf(act).length > 1 ? (
            <Comparison images={imagesOf(act)} />
          ) : (
            <Empty icon={Images} title={texts.nothingToCompare} />
          )
        }
      </Loaded>
    </Page>
  )
}
