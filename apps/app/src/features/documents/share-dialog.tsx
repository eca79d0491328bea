import type { ActSummary } from '@telemed/contract/acts'
import type { DocumentView } from '@telemed/contract/documents'
import { displayName } from '@telemed/domain/accounts/professional'
import { OPEN_STATUSES, statusAt } from '@telemed/domain/acts/act'
import Check from 'lucide-react-native/icons/check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { usePages } from '@/data/read'
import { useWrite } from '@/data/write'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { dotted, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Row } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Empty, PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useActTexts } from '../acts/texts'
import { ChatChoices } from '../chat/share-choices'
import { patientName } from '../patients/naming'

const useTexts = defineTexts({
  title: [(name: string) => `Share ${name}`, (name: string) => `Partager ${name}`],
  final: [
    'Everyone who takes part will be able to read it. This cannot be undone.',
    'Tous les participants pourront le consulter. Le partage est définitif.',
  ],
  acts: ['Open acts', 'Actes en cours'],
  none: ['No open act', 'Aucun acte en cours'],
  noneHelp: [
    'Start an act for this patient, and attach the document there.',
    'Démarrez un acte pour ce patient et joignez-y le document.',
  ],

  share: ['Share', 'Partager'],
  shared: ['Shared', 'Partagé'],
  notShared: ['Not shared', 'Non partagé'],
})

/** Each kind of place that a document can go to is a section. */
export function ShareDialog({
  document,
  onClose,
}: {
  document: DocumentView
  onClose(): void
}): ReactElement {
  const texts = useTexts()
  return (
    <Dialog title={texts.title(document.name)} onClose={onClose}>
      <Text color="muted">{texts.final}</Text>
      <ActChoices document={document} />
      <ChatChoices document={document} />
    </Dialog>
  )
}

function ActChoices({ document }: { document: DocumentView }): ReactElement {
  const texts = useTexts()
  const actTexts = useActTexts()
  const format = useFormat()
  const now = useNow()
  const acts = usePages(client.acts.list, document.patientId ? { patientId: document.patientId } : {})
  const open = acts.value?.filter((act) => OPEN_STATUSES.includes(statusAt(act, now)))
  const writing = useWrite()
  const [chosenId, setChosenId] = useState<string>()

  function share({ id: actId }: ActSummary): void {
    if (!writing.isBusy) setChosenId(actId)
    void writing.run(() => client.acts.attach({ actId, documentIds: [document.id] }))
  }

  return (
    <Section title={texts.acts}>
      <FailureNotice {...writing} title={texts.notShared} />
      <PagedList
        pages={{ ...acts, value: open ?? acts.value }}
        empty={!acts.more && <Empty icon={Stethoscope} title={texts.none} text={texts.noneHelp} />}
      >
        {(act) => {
          const colleague = act.role === 'requester' ? act.expert : act.requester
          return (
            <Row
              key={act.id}
              title={colleague ? displayName(colleague) : actTexts[act.type]}
              subtitle={dotted(
                !document.patientId && act.patient && patientName(act.patient),
                actTexts[act.type],
                format.moment(act.createdAt, now),
              )}
              trailing={
                document.actIds.includes(act.id) ? (
                  <Badge tone="success" icon={Check} label={texts.shared} />
                ) : (
                  <Button
                    label={texts.share}
                    isBusy={writing.isBusy && chosenId === act.id}
                    onPress={() => share(act)}
                  />
                )
              }
            />
          )
        }}
      </PagedList>
    </Section>
  )
}
