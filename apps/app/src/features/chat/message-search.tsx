import { displayName } from '@telemed/domain/accounts/professional'
import { fold } from '@telemed/domain/fold'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useMe } from '@/data/session'
import { defineTexts } from '@/ui/language'
import { List } from '@/ui/list'
import { Section } from '@/ui/section'
import { Empty, PagedList } from '@/ui/states'
import { ChatRow } from './chat-row'
import { ConversationRow } from './conversation-row'
import { fullConversationName, KIND_GLYPHS } from './naming'
import { useChatTexts } from './texts'

const useTexts = defineTexts({
  conversations: ['Conversations', 'Conversations'],
  latest: ['Messages, latest first', 'Messages, les plus récents d’abord'],
  none: ['No message holds these words', 'Aucun message ne contient ces mots'],
})

const WORDS_BEFORE = 4

/** A long message is quoted from just before the first word that was looked for. */
function excerpt(body: string, q: string): string {
  const [wanted = ''] = fold(q).split(' ')
  const words = body.split(/\s+/)
  const from = words.findIndex((word) => fold(word).includes(wanted)) - WORDS_BEFORE
  return from > 0 ? `… ${words.slice(from).join(' ')}` : body
}

interface MessageSearchProps {
  q: string
  onPick(conversationId: string, seq?: number): void
}

export function MessageSearch({ q, onPick }: MessageSearchProps): ReactElement {
  const texts = useTexts()
  const chatTexts = useChatTexts()
  const me = useMe()
  const hits = usePages(client.chat.search, { q })
  const named = usePages(client.chat.list, {}).value?.filter(
    (conversation) => fold(q) && fold(fullConversationName(conversation)).includes(fold(q)),
  )
  return (
    <>
      {named?.length ? (
        <Section title={texts.conversations}>
          <List>
            {named.map((one) => (
              <ConversationRow
                key={one.id}
                conversation={one}
                isSelected={false}
                onPress={() => onPick(one.id)}
              />
            ))}
          </List>
        </Section>
      ) : null}
      <Section title={texts.latest}>
        <PagedList pages={hits} empty={<Empty icon={SearchX} title={texts.none} />}>
          {({ id, conversation, seq, author, body, document, sentAt }) => (
            <ChatRow
              key={id}
              icon={KIND_GLYPHS[conversation.kind]}
              title={fullConversationName(conversation)}
              at={sentAt}
              preview={chatTexts.said(
                author.id === me.id ? chatTexts.you : displayName(author),
                excerpt(`${body} ${document?.name ?? ''}`.trim(), q),
              )}
              previewLines={2}
              onPress={() => onPick(conversation.id, seq)}
            />
          )}
        </PagedList>
      </Section>
    </>
  )
}
