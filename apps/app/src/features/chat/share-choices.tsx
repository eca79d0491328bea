import type { Result } from '@telemed/client/result'
import type { ConversationView } from '@telemed/contract/chat'
import type { DocumentView } from '@telemed/contract/documents'
import { displayName } from '@telemed/domain/accounts/professional'
import { à } from '@telemed/domain/french'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useMe } from '@/data/session'
import { useWrite } from '@/data/write'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { Row } from '@/ui/list'
import { FailureNotice, Notice } from '@/ui/notice'
import { Panel, Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { ColleaguePicker } from '../directory/colleague-picker'
import { fullConversationName, KIND_GLYPHS } from './naming'

const useTexts = defineTexts({
  chats: ['Chats', 'Conversations'],
  another: ['Another colleague', 'Un autre collègue'],
  question: [(name: string) => `Send it to ${name}?`, (name: string) => `L’envoyer ${à(name)} ?`],
  readers: [
    (names: string) => `Who will read it: ${names}.`,
    (names: string) => `Qui pourra le lire : ${names}.`,
  ],
  laterMembers: ['anyone who joins the network later', 'toute personne qui rejoindra le réseau'],
  send: ['Send', 'Envoyer'],
  sent: [(name: string) => `Sent to ${name}`, (name: string) => `Envoyé ${à(name)}`],
  notShared: ['Not shared', 'Non partagé'],
})

/** Sends a document to a conversation, once its owner has seen who will read it. */
export function ChatChoices({ document }: { document: DocumentView }): ReactElement {
  const texts = useTexts()
  const common = useCommonTexts()
  const me = useMe()
  const pages = usePages(client.chat.list, {})
  const writing = useWrite()
  const [isPicking, setPicking] = useState(false)
  const [chosen, setChosen] = useState<{ conversation: ConversationView; messageId: string } | null>(null)
  const [sentTo, setSentTo] = useState<string | null>(null)

  function choose(read: () => Promise<Result<ConversationView>>): void {
    setSentTo(null)
    void writing.run(read, (conversation) => setChosen({ conversation, messageId: newId() }))
  }

  if (chosen) {
    const { conversation, messageId } = chosen
    const name = fullConversationName(conversation)
    const readers = conversation.members.filter(({ id }) => id !== me.id).map(displayName)
    if (conversation.kind === 'network') readers.push(texts.laterMembers)
    const send = (): Promise<void> =>
      writing.run(
        () => client.chat.send({ id: messageId, conversationId: conversation.id, documentId: document.id }),
        () => {
          setSentTo(name)
          setChosen(null)
          setPicking(false)
        },
      )
    return (
      <Section title={texts.chats}>
        <Panel look="sunken">
          <Text strong role="alert">
            {texts.question(name)}
          </Text>
          <Text>{texts.readers(readers.join(', '))}</Text>
          <FailureNotice {...writing} title={texts.notShared} />
          <Inline wrap>
            <Button look="filled" label={texts.send} isBusy={writing.isBusy} onPress={send} />
            <Button label={common.cancel} onPress={() => setChosen(null)} />
          </Inline>
        </Panel>
      </Section>
    )
  }

  // A document never goes into another patient's act.
  const fitting = pages.value?.filter(
    ({ patient }) => !patient || !document.patientId || patient.id === document.patientId,
  )
  return (
    <Section title={texts.chats}>
      {sentTo && <Notice tone="success" text={texts.sent(sentTo)} />}
      <FailureNotice {...writing} title={texts.notShared} />
      {isPicking ? (
        <ColleaguePicker
          onPick={({ id: professionalId }) =>
            choose(() => client.chat.createConversation({ professionalId }))
          }
        />
      ) : (
        <>
          <PagedList pages={{ ...pages, value: fitting }} empty={null}>
            {(conversation) => (
              <Row
                key={conversation.id}
                icon={KIND_GLYPHS[conversation.kind]}
                title={fullConversationName(conversation)}
                onPress={() => choose(() => client.chat.get({ conversationId: conversation.id }))}
              />
            )}
          </PagedList>
          <Button look="quiet" label={texts.another} onPress={() => setPicking(true)} />
        </>
      )}
    </Section>
  )
}
