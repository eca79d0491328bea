import type { DELIVERY_GROUPS } from '@telemed/contract/operator'
import type { DeliveryView } from '@telemed/contract/operator-views'
import { SECOND } from '@telemed/domain/time'
import MailCheck from 'lucide-react-native/icons/mail-check'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { usePages } from '@/data/read'
import { useWrite } from '@/data/write'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { dotted, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { FailureNotice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Empty, PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useRefreshed } from './use-refreshed'

const useTexts = defineTexts({
  delayed: ['Nothing is held up', 'Aucun envoi en souffrance'],
  failed: ['Nothing was given up in the last 30 days', 'Aucun envoi abandonné depuis 30 jours'],
  delayedHelp: [
    'Each is tried again by itself. Once the cause is mended, you need not wait.',
    'Chaque envoi est retenté automatiquement. Une fois la cause corrigée, inutile d’attendre.',
  ],
  failedHelp: [
    'These were refused for good, or failed too often. Their content was erased, so they cannot be sent again: tell the person another way.',
    'Ces envois ont été refusés définitivement, ou ont trop souvent échoué. Leur contenu est effacé et ne peut pas être renvoyé. Prévenez la personne par un autre moyen.',
  ],
  mail: ['E-mail', 'E-mail'],
  phonePush: ['Phone notification', 'Notification mobile'],
  browserPush: ['Browser notification', 'Notification de navigateur'],
  to: [(kind: string, who: string) => `${kind} to ${who}`, (kind, who) => `${kind} pour ${who}`],
  patient: ['a patient', 'un patient'],
  queued: [(moment: string) => `Queued ${moment}`, (moment) => `Créé\u00a0: ${moment}`],
  attempts: [
    (n: number) => (n === 1 ? '1 attempt' : `${n} attempts`),
    (n) => `${n} tentative${n > 1 ? 's' : ''}`,
  ],
  nextTry: [(moment: string) => `next ${moment}`, (moment) => `prochaine\u00a0: ${moment}`],
  trying: ['its turn has come', 'envoi imminent'],
  untried: ['Not tried yet', 'Pas encore tenté'],
  unreachable: ['Cannot reach the service', 'Service injoignable'],
  credentials: ['Sign-in refused', 'Identifiants refusés'],
  refused: ['Refused by the mail server', 'Refusé par le serveur de messagerie'],
  retry: ['Try again', 'Réessayer'],
  retryAll: ['Try all again', 'Tout réessayer'],
})

/** The usual codes of Node and of the mailer, in words. Any other is shown as it is. */
const CAUSES = [
  [/^(ESOCKET|ECONN|ETIMEDOUT|EDNS|ENOTFOUND|EAI_AGAIN|TimeoutError)/, 'unreachable'],
  [/^EAUTH$/, 'credentials'],
  [/^(SMTP |EENVELOPE|EMESSAGE)/, 'refused'],
] as const

export function Deliveries({ group }: { group: (typeof DELIVERY_GROUPS)[number] }): ReactElement {
  const texts = useTexts()
  const write = useWrite()
  // Often, since the outcome of a new try comes a moment after the press.
  const pages = useRefreshed(usePages(client.operator.deliveries, { group }), 3 * SECOND)
  const retry = (number?: number) => write.run(() => client.operator.retryDeliveries({ number }))
  return (
    <Stack gap={12}>
      {!!pages.value?.length && (
        <Inline wrap gap={12}>
          <Text size="small" color="muted" style={{ flexGrow: 1, flexBasis: 240 }}>
            {texts[`${group}Help`]}
          </Text>
          {group === 'delayed' && (
            <Button
              look="filled"
              icon={RotateCw}
              label={texts.retryAll}
              isBusy={write.isBusy}
              onPress={() => retry()}
            />
          )}
        </Inline>
      )}
      <FailureNotice {...write} />
      <PagedList pages={pages} empty={<Empty icon={MailCheck} title={texts[group]} />}>
        {(delivery) => (
          <DeliveryRow key={delivery.number} delivery={delivery} onRetry={() => retry(delivery.number)} />
        )}
      </PagedList>
    </Stack>
  )
}

function DeliveryRow({ delivery, onRetry }: { delivery: DeliveryView; onRetry(): void }): ReactElement {
  const texts = useTexts()
  const format = useFormat()
  const now = useNow()
  const { kind, recipient, isForPatient, failure, attempts, createdAt, nextTryAt } = delivery
  const cause = CAUSES.find(([codes]) => codes.test(failure ?? ''))?.[1]
  const who = isForPatient ? texts.patient : recipient
  const next = nextTryAt && (nextTryAt > now ? texts.nextTry(format.moment(nextTryAt, now)) : texts.trying)
  return (
    <Inline wrap padding={16} gap={12}>
      <Stack gap={4} align="flex-start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
        <Text strong selectable style={{ maxWidth: '100%' }}>
          {who ? texts.to(texts[kind], who) : texts[kind]}
        </Text>
        <Text size="small" color="muted">
          {dotted(texts.queued(format.moment(createdAt, now)), texts.attempts(attempts), next)}
        </Text>
        <Badge
          tone={nextTryAt ? 'warning' : 'danger'}
          icon={TriangleAlert}
          label={dotted(cause && texts[cause], failure ?? texts.untried)}
        />
      </Stack>
      {nextTryAt && failure ? <Button label={texts.retry} onPress={onRetry} /> : null}
    </Inline>
  )
}
