import type { ActView } from '@telemed/contract/acts'
import { displayName } from '@telemed/domain/accounts/professional'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { useActTexts } from '@/features/acts/texts'
import { dotted, useFormat } from '@/ui/format'
import { List, Row } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Disclosure, Panel, Section } from '@/ui/section'
import { Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useConsultationTexts } from './step-texts'

export function Incidents({ incidents }: Pick<ActView, 'incidents'>): ReactElement | null {
  const texts = useConsultationTexts()
  const format = useFormat()
  if (incidents.length === 0) return null
  return (
    <Section title={texts.incidents}>
      <List>
        {incidents.map(({ id, seconds, recovered, startedAt, reporter }) => (
          <Row
            key={id}
            icon={WifiOff}
            title={texts[recovered ? 'recovered' : 'dropped'](seconds)}
            subtitle={dotted(format.dateTime(startedAt), displayName(reporter))}
          />
        ))}
      </List>
    </Section>
  )
}

/** In plain view while the report is due, since a patient may write after the professional has left. */
export function WrittenInCall({
  actId,
  isFolded,
}: {
  actId: string
  isFolded: boolean
}): ReactElement | null {
  const texts = useConsultationTexts()
  const actTexts = useActTexts()
  const format = useFormat()
  const reading = useRead(client.calls.messages, { actId })
  const messages = reading.value?.items
  if (!messages) return reading.isOffline ? null : <FailureNotice {...reading} title={texts.inCall} />
  if (messages.length === 0) return null
  const written = (
    <Panel>
      {messages.map(({ id, authorId, authorName, body, document, sentAt }) => (
        <Stack key={id} gap={0}>
          <Text size="small" color="muted">
            {dotted(authorName, !authorId && actTexts.thePatient, format.time(sentAt))}
          </Text>
          <Text selectable>{dotted(body, document?.name)}</Text>
        </Stack>
      ))}
    </Panel>
  )
  return isFolded ? (
    <Disclosure title={texts.inCall} summary={texts.messages(messages.length)}>
      {written}
    </Disclosure>
  ) : (
    <Section title={texts.inCall}>{written}</Section>
  )
}
