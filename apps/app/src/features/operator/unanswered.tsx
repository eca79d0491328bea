import type { UNANSWERED_GROUPS } from '@telemed/contract/operator'
import type { UnansweredView } from '@telemed/contract/operator-views'
import { displayName } from '@telemed/domain/accounts/professional'
import { de } from '@telemed/domain/french'
import { msBetween } from '@telemed/domain/time'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import TimerOff from 'lucide-react-native/icons/timer-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { usePages } from '@/data/read'
import { useActTexts } from '@/features/acts/texts'
import { Badge } from '@/ui/badge'
import { dotted, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Inline, Stack } from '@/ui/stack'
import { Empty, PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useRefreshed } from './use-refreshed'

const useTexts = defineTexts({
  due: ['No request is close to its deadline', 'Aucune demande n’approche de son échéance'],
  expired: ['No request expired in the last 30 days', 'Aucune demande n’a expiré depuis 30 jours'],
  network: [(owner: string) => `A network led by ${owner}`, (owner) => `Un réseau animé par ${owner}`],
  asked: [
    (who: string, age: string) => `Asked by ${who}, ${age} ago`,
    (who, age) => `Demande ${de(who)}, il y a ${age}`,
  ],
  left: [(time: string) => `${time} left`, (time) => `Reste ${time}`],
  expiredAt: [(moment: string) => `Expired ${moment}`, (moment) => `Expirée : ${moment}`],
  accepted: ['Accepted', 'Acceptée'],
  privacy: [
    'The patient and the question are never shown here. Write to the person who was asked, or tell the requester.',
    'Ni le patient ni la question n’apparaissent ici. Écrivez à la personne sollicitée, ou prévenez le requérant.',
  ],
})

export function Unanswered({ group }: { group: (typeof UNANSWERED_GROUPS)[number] }): ReactElement {
  const texts = useTexts()
  const pages = useRefreshed(usePages(client.operator.unanswered, { group }))
  return (
    <Stack gap={12}>
      <PagedList pages={pages} empty={<Empty icon={CircleCheck} title={texts[group]} />}>
        {(request) => <RequestRow key={request.id} request={request} />}
      </PagedList>
      {!!pages.value?.length && (
        <Text size="small" color="muted">
          {texts.privacy}
        </Text>
      )}
    </Stack>
  )
}

function RequestRow({ request }: { request: UnansweredView }): ReactElement {
  const texts = useTexts()
  const urgencies = useActTexts()
  const format = useFormat()
  const now = useNow()
  const { asked, askedEmail, requester, urgency, createdAt, dueAt, isOnOffer, isAccepted } = request
  const deadline =
    now >= dueAt
      ? texts.expiredAt(format.moment(dueAt, now))
      : texts.left(format.duration(msBetween(now, dueAt)))
  const look =
    now >= dueAt
      ? ({ tone: 'warning', icon: TimerOff } as const)
      : ({
          tone: urgency === 'urgent' ? 'danger' : 'muted',
          icon: urgency === 'urgent' ? TriangleAlert : Clock,
        } as const)
  return (
    <Inline wrap padding={16} align="flex-start">
      <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
        <Text strong>{isOnOffer ? texts.network(displayName(asked)) : displayName(asked)}</Text>
        <Text size="small" selectable>
          {askedEmail}
        </Text>
        <Text size="small" color="muted">
          {dotted(
            texts.asked(displayName(requester), format.duration(msBetween(createdAt, now))),
            isAccepted && texts.accepted,
          )}
        </Text>
      </Stack>
      <Badge {...look} label={dotted(urgencies[urgency], deadline)} />
    </Inline>
  )
}
