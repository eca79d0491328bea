import Bell from 'lucide-react-native/icons/bell'
import CircleUser from 'lucide-react-native/icons/circle-user'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { useInboxTexts } from '@/features/inbox/texts'
import { useProfileTexts } from '@/features/profile/texts'
import { IconButton } from '@/ui/button'
import { go } from './routes'

/** The inbox and the profile, in the header of each tab. */
export function HeaderActions(): ReactElement {
  const texts = useInboxTexts()
  const count = useRead(client.notifications.unread, {}).value?.count ?? 0
  return (
    <>
      <IconButton
        icon={Bell}
        count={count}
        label={count > 0 ? texts.withCount(count) : texts.inbox}
        onPress={() => go.to('Inbox')}
      />
      <IconButton icon={CircleUser} label={useProfileTexts().profile} onPress={() => go.to('Profile')} />
    </>
  )
}
