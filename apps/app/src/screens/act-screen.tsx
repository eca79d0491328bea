import { useIsFocused } from '@react-navigation/native'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { type ReactElement, useEffect } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { ActDetail } from '@/features/acts/act-detail'
import { ActBadge } from '@/features/acts/list/act-badge'
import { UnsentOpinion, useOutline } from '@/features/acts/network-request'
import { useActTexts } from '@/features/acts/texts'
import { ActMessagesButton } from '@/features/chat/act-messages-button'
import { ConsultationDetail } from '@/features/consultations/consultation-detail'
import { patientName, usePatientLine } from '@/features/patients/naming'
import { IconButton } from '@/ui/button'
import { Page } from '@/ui/page'
import { Inline } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { useWidth } from '@/ui/width'
import { go, type ScreenProps } from './routes'

/** In a narrow pane, the patient's name and birth date need the first line to themselves. */
const UNDER_TITLE = { minHeight: 48, marginTop: -12, marginBottom: -12 }

const openDocument = (documentId: string): void => go.to('Document', { documentId })

export function ActScreen({ route }: ScreenProps<'Act'>): ReactElement {
  const { actId } = route.params
  const texts = useActTexts()
  const patientLine = usePatientLine()
  const reading = useRead(client.acts.get, { actId })
  const act = reading.value
  const patient = act?.patient
  const describe = useOutline()
  const outline = act?.outline && describe(act.outline)
  const isWide = useWidth() === 'sidebar'
  const compare = (): void => go.to('Compare', { actId })
  const badge = act && <ActBadge act={act} showsDeadline />
  const links = act && (
    <>
      {patient && (act.expert || (act.nurse && act.nurseStatus !== 'declined')) && (
        <ActMessagesButton
          actId={actId}
          onOpen={(conversationId) => go.to('Conversation', { conversationId })}
        />
      )}
      {act.role === 'requester' && patient && (
        <IconButton
          icon={FolderOpen}
          label={texts.patientFile}
          onPress={() => go.to('Patient', { patientId: patient.id })}
        />
      )}
    </>
  )

  // What the act shows needs no notification any more.
  const eventsSeen = useIsFocused() ? act?.audit.length : undefined
  useEffect(() => {
    if (eventsSeen) void client.notifications.markRead({ actId })
  }, [actId, eventsSeen])

  return (
    <Page
      title={patient ? patientName(patient) : (outline?.patient ?? texts[act?.type ?? 'act'])}
      subtitle={patient ? patientLine(patient) : outline?.documents}
      actions={
        isWide && (
          <>
            {badge}
            {links}
          </>
        )
      }
      pinned={
        !isWide &&
        act && (
          <Inline gap={0} style={UNDER_TITLE}>
            <Inline fill>{badge}</Inline>
            {links}
          </Inline>
        )
      }
    >
      <Loaded reading={reading}>
        {(loaded) =>
          loaded.type === 'expertise' ? (
            <ActDetail
              key={actId}
              act={loaded}
              onOpenDocument={openDocument}
              onCompare={compare}
              onLeft={go.back}
              onSendAgain={() =>
                loaded.patientId && go.to('NewExpertise', { patientId: loaded.patientId, again: actId })
              }
            />
          ) : (
            <ConsultationDetail key={actId} act={loaded} onOpenDocument={openDocument} onCompare={compare} />
          )
        }
      </Loaded>
      {act === null && <UnsentOpinion key={actId} actId={actId} />}
    </Page>
  )
}
