import { useNavigation } from '@react-navigation/native'
import { displayName } from '@telemed/domain/accounts/professional'
import type { ReactElement } from 'react'
import { useChat } from '@/data/chat'
import { listedConversation } from '@/data/chat-lists'
import { conversationName, KIND_GLYPHS } from '@/features/chat/naming'
import { useChatTexts } from '@/features/chat/texts'
import { useThreadTexts } from '@/features/chat/thread/texts'
import { ThreadView } from '@/features/chat/thread/thread-view'
import { UnavailableNotice, useIsChatDown } from '@/features/chat/unavailable-notice'
import { useMemberCount } from '@/features/networks/network-row'
import { usePatientLine } from '@/features/patients/naming'
import { useProfessionTexts } from '@/features/profile/texts'
import { useStore } from '@/platform/store'
import { IconButton } from '@/ui/button'
import { Page } from '@/ui/page'
import { useWidth } from '@/ui/width'
import { go, type Routes, type ScreenProps } from './routes'

const openDocument = (documentId: string): void => go.to('Document', { documentId })

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactElement {
  return <ConversationPage key={`${params.conversationId}/${params.at}`} {...params} />
}

function ConversationPage({ conversationId, at }: Routes['Conversation']): ReactElement {
  const texts = useThreadTexts()
  const { members } = useMemberCount()
  const chatTexts = useChatTexts()
  const professions = useProfessionTexts()
  const patientLine = usePatientLine()
  const { conversation } = useStore(useChat().thread(conversationId))
  // One that was never opened on this device can still be written to offline, under the name that the list gave it.
  const naming =
    conversation === undefined ? listedConversation(({ id }) => id === conversationId) : conversation
  const { actId, networkId, patient, other } = naming ?? {}
  const isBesideMessages = useIsBesideMessages()

  return (
    <Page
      kind="bare"
      title={naming ? conversationName(naming) : chatTexts.conversation}
      subtitle={[
        patient && patientLine(patient),
        other && (patient ? chatTexts.withPerson(displayName(other)) : professions[other.profession]),
        networkId && conversation && members(conversation.members.length),
      ]
        .filter(Boolean)
        .join('\n')}
      actions={
        actId ? (
          <IconButton icon={KIND_GLYPHS.act} label={texts.openAct} onPress={() => go.to('Act', { actId })} />
        ) : (
          networkId && (
            <IconButton
              icon={KIND_GLYPHS.network}
              label={texts.openNetwork}
              onPress={() => go.to('Network', { networkId })}
            />
          )
        )
      }
      pinned={useIsChatDown() && !isBesideMessages && <UnavailableNotice />}
    >
      <ThreadView
        conversationId={conversationId}
        naming={naming ?? undefined}
        foundSeq={/^\d{1,9}$/.test(at ?? '') ? Number(at) : null}
        onOpenDocument={openDocument}
      />
    </Page>
  )
}

/** The Messages list already says when chat is unavailable. */
function useIsBesideMessages(): boolean {
  const tabs = useNavigation().getParent()?.getState()
  return useWidth() !== 'phone' && tabs?.routes[tabs.index]?.name === 'messages'
}
