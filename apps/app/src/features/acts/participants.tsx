import type { ActView } from '@telemed/contract/acts'
import type { PersonView } from '@telemed/contract/people'
import { displayName } from '@telemed/domain/accounts/professional'
import { spacedInsuranceNumber } from '@telemed/domain/patients/naming'
import type { ReactElement } from 'react'
import { useMe } from '@/data/session'
import { usePatientTexts } from '@/features/patients/texts'
import { dotted, useFormat } from '@/ui/format'
import { Facts, Section } from '@/ui/section'
import { useCommonTexts } from '@/ui/texts'
import { useActTexts } from './texts'

export function Participants({ act }: { act: ActView }): ReactElement {
  const texts = useActTexts()
  const patientTexts = usePatientTexts()
  const common = useCommonTexts()
  const format = useFormat()
  const me = useMe()
  const named = (person: PersonView | null): string | null =>
    person &&
    dotted(
      `${displayName(person)}${person.id === me.id ? ` (${common.you})` : ''}`,
      `RPPS ${person.professionalId}`,
    )
  return (
    <Section title={texts.participants}>
      <Facts
        facts={[
          [texts.requester, named(act.requester)],
          [texts.network, act.networkName],
          [texts.expert, named(act.expert)],
          [texts.nurse, act.nurseStatus === 'declined' ? null : named(act.nurse)],
          [
            patientTexts.healthInsuranceNumber,
            spacedInsuranceNumber(act.patient?.healthInsuranceNumber ?? ''),
          ],
          [texts.consent, act.consentAt && texts.recorded(format.dateTime(act.consentAt))],
        ]}
      />
    </Section>
  )
}
