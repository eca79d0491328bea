import type { NotificationView } from '@telemed/contract/notifications'
import Bell from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { usePages, useRead } from '@/data/read'
import { useWrite } from '@/data/write'
import { NotificationRow } from '@/features/inbox/notification-row'
import { useInboxTexts } from '@/features/inbox/texts'
import { HeaderButton } from '@/ui/header-button'
import { FailureNotice } from '@/ui/notice'
import { Page } from '@/ui/page'
import { Empty, PagedList } from '@/ui/states'
import { go } from './routes'

export function InboxScreen(): ReactElement {
  const texts = useInboxTexts()
  const write = useWrite()
  const pages = usePages(client.notifications.list, {})
  const hasUnread = !!useRead(client.notifications.unread, {}).value?.count

  function open({ id, kind, actId, networkId }: NotificationView): void {
    void write.run(() => client.notifications.markRead({ notificationId: id }))
    if (actId) go.to('Act', { actId })
    else if (!networkId) go.to('Profile')
    else if (kind !== 'network_removed') go.to('Network', { networkId })
  }

  return (
    <Page
      title={texts.inbox}
      actions={
        hasUnread && (
          <HeaderButton
            icon={CheckCheck}
            label={texts.markAllRead}
            onPress={() => write.run(client.notifications.markRead)}
          />
        )
      }
    >
      <FailureNotice {...write} />
      <PagedList pages={pages} empty={<Empty icon={Bell} title={texts.empty} text={texts.emptyHelp} />}>
        {(notification) => (
          <NotificationRow
            key={notification.id}
            notification={notification}
            onPress={() => open(notification)}
          />
        )}
      </PagedList>
    </Page>
  )
}
