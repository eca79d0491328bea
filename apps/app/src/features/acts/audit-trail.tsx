import type { ActView } from '@telemed/contract/acts'
import { displayName } from '@telemed/domain/accounts/professional'
import type { ReactElement } from 'react'
import { dotted, useFormat } from '@/ui/format'
import { List, Row } from '@/ui/list'
import { Disclosure } from '@/ui/section'
import { Text } from '@/ui/text'
import { useActTexts, useAuditTexts } from './texts'

const UNNAMED: Record<string, 'thePatient' | 'aMember'> = { guest: 'thePatient', member: 'aMember' }

export function AuditTrail({ act: { audit, documents } }: { act: ActView }): ReactElement {
  const texts = useActTexts()
  const actions = useAuditTexts()
  const format = useFormat()
  return (
    <Disclosure title={texts.auditTrail} summary={texts.events(audit.length)}>
      <List>
        {audit.map(({ id, action, actor, actorId, documentId, at }) => (
          <Row
            key={id}
            title={actions[action]}
            subtitle={dotted(
              actor ? displayName(actor) : texts[UNNAMED[actorId ?? ''] ?? 'automatic'],
              documents.find((document) => document.id === documentId)?.name,
            )}
            trailing={
              <Text size="small" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
                {format.dateTime(at)}
              </Text>
            }
          />
        ))}
      </List>
    </Disclosure>
  )
}
