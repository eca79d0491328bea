import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactElement } from 'react'
import { useChat } from '@/data/chat'
import { useDraftedIds } from '@/data/chat-drafts'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useStore } from '@/platform/store'
import { Button } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { List } from '@/ui/list'
import { Section } from '@/ui/section'
import { Empty, PagedList } from '@/ui/states'
import { ConversationRow, UnsentRow } from './conversation-row'
import { useChatTexts } from './texts'

const useTexts = defineTexts({
  none: ['No conversations yet', 'Aucune conversation'],
  noneHelp: [
    'Write to any verified colleague. The channels of your networks appear here too.',
    'Écrivez à tout professionnel vérifié. Les canaux de vos réseaux apparaissent aussi ici.',
  ],
  write: ['Write to a colleague', 'Écrire à un collègue'],
})

interface ConversationListProps {
  isSelected(conversationId: string): boolean
  onPick(conversationId: string): void
  onNew(): void
}

export function ConversationList({ isSelected, onPick, onNew }: ConversationListProps): ReactElement {
  const texts = useTexts()
  const { unsent } = useChatTexts()
  const pages = usePages(client.chat.list, {})
  const queuedIds = useStore(useChat().queue).map(({ conversationId }) => conversationId)
  const unlisted = [...new Set([...queuedIds, ...useDraftedIds()])].filter(
    (id) => (pages.value || pages.failure) && !pages.value?.some((listed) => listed.id === id),
  )
  const choosable = (id: string) => ({ isSelected: isSelected(id), onPress: () => onPick(id) })

  return (
    <>
      {unlisted.length > 0 && (
        <Section title={unsent}>
          <List>
            {unlisted.map((id) => (
              <UnsentRow key={id} conversationId={id} {...choosable(id)} />
            ))}
          </List>
        </Section>
      )}
      <PagedList
        pages={pages}
        empty={
          unlisted.length === 0 && (
            <Empty icon={MessageSquare} title={texts.none} text={texts.noneHelp}>
              <Button label={texts.write} onPress={onNew} />
            </Empty>
          )
        }
      >
        {(conversation) => (
          <ConversationRow
            key={conversation.id}
            conversation={conversation}
            {...choosable(conversation.id)}
          />
        )}
      </PagedList>
    </>
  )
}
