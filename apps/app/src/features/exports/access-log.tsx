import { displayName } from '@telemed/domain/accounts/professional'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useActTexts } from '@/features/acts/texts'
import { dotted, localDate, useFormat } from '@/ui/format'
import { Row } from '@/ui/list'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useAccessTexts, useExportTexts } from './texts'

export function AccessLog({ patientId }: { patientId: string }): ReactElement {
  const texts = useExportTexts()
  const actTexts = useActTexts()
  const actions = useAccessTexts()
  const format = useFormat()
  const accesses = usePages(client.records.accessLog, { patientId })
  return (
    <PagedList pages={accesses} empty={<Text color="muted">{texts.nobody}</Text>}>
      {({ id, at, action, actor, byPatient, act, documentName }) => {
        const who = actor ? displayName(actor) : byPatient ? actTexts.thePatient : texts.member
        return (
          <Row
            key={id}
            title={`${who} ${actions[action](documentName ?? texts.deletedDocument)}`}
            subtitle={dotted(
              format.dateTime(at),
              act && texts.actOf(actTexts[act.type], format.date(localDate(act.at))),
            )}
          />
        )
      }}
    </PagedList>
  )
}
