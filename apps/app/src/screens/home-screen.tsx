import type { ActSummary } from '@telemed/contract/acts'
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import type { Pages } from '@/data/read'
import { ActRow } from '@/features/acts/list/act-row'
import { useActTexts } from '@/features/acts/texts'
import { useHome } from '@/features/acts/use-home'
import { UnreadChats, useUnreadCount } from '@/features/chat/unread-chats'
import { NextCall, nextCall } from '@/features/consultations/next-call'
import { HomePushBanner } from '@/features/notifications/notices'
import { Button, IconButton } from '@/ui/button'
import { useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Page } from '@/ui/page'
import { Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Empty, Loaded, PagedList } from '@/ui/states'
import { useWidth } from '@/ui/width'
import { HeaderActions } from './header-actions'
import { go, useIsOpen } from './routes'

const useTexts = defineTexts({
  today: ['Today', 'Aujourd’hui'],
  empty: ['Nothing waiting. Start an act with +', 'Rien en attente. Démarrez un acte avec +'],
  todo: ['Needs you, soonest first', 'À traiter, par échéance'],
  waiting: ['Upcoming, or waiting for an answer', 'À venir, ou en attente d’une réponse'],
})

export function HomeScreen(): ReactElement {
  const texts = useTexts()
  const actTexts = useActTexts()
  const format = useFormat()
  const isPhone = useWidth() === 'phone'
  const todo = useHome('todo')
  const waiting = useHome('waiting')
  const unreadCount = useUnreadCount()
  const isOpen = useIsOpen()
  const unloaded = [todo, waiting].find(({ value }) => !value)
  const now = useNow()
  const call = nextCall(todo.value ?? [], now)

  return (
    <Page
      kind="list"
      title={texts.today}
      subtitle={format.day(now)}
      actions={
        <>
          <HeaderActions />
          {isPhone && (
            <IconButton filled icon={Plus} label={actTexts.newAct} onPress={() => go.to('NewAct')} />
          )}
        </>
      }
    >
      <HomePushBanner hasWork={!!(todo.value?.length || waiting.value?.length || unreadCount)} />
      {unloaded && <Loaded reading={{ ...unloaded, retry: () => [todo.retry(), waiting.retry()] }} />}
      {todo.value?.length === 0 && waiting.value?.length === 0 && unreadCount === 0 && (
        <Empty icon={CircleCheckBig} title={texts.empty} />
      )}
      {call && (
        <NextCall
          key={call.id}
          act={call}
          isSelected={isOpen(call.id)}
          onPress={() => go.to('Act', { actId: call.id })}
        />
      )}
      <Worklist title={texts.todo} pages={{ ...todo, value: todo.value?.filter((act) => act !== call) }} />
      <Worklist title={texts.waiting} pages={waiting} />
      <UnreadChats
        isSelected={isOpen}
        onPick={(conversationId) => go.to('Conversation', { conversationId })}
      />
      <Inline wrap justify="center">
        <Button look="quiet" label={actTexts.allActs} onPress={() => go.to('Acts')} />
        <Button look="quiet" label={actTexts.activity} onPress={() => go.to('Activity')} />
      </Inline>
    </Page>
  )
}

function Worklist({ title, pages }: { title: string; pages: Pages<ActSummary> }): ReactElement | null {
  const isOpen = useIsOpen()
  if (!pages.value?.length) return null
  return (
    <Section title={title}>
      <PagedList pages={pages} empty={null}>
        {(act) => (
          <ActRow
            key={act.id}
            act={act}
            context="worklist"
            isSelected={isOpen(act.id)}
            onPress={() => go.to('Act', { actId: act.id })}
          />
        )}
      </PagedList>
    </Section>
  )
}
