import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { ActRow } from '@/features/acts/list/act-row'
import { useActTexts } from '@/features/acts/texts'
import { Page } from '@/ui/page'
import { Empty, PagedList } from '@/ui/states'
import { go } from './routes'

export function ActsScreen(): ReactElement {
  const texts = useActTexts()
  return (
    <Page title={texts.allActs}>
      <PagedList
        pages={usePages(client.acts.list, {})}
        empty={<Empty icon={Stethoscope} title={texts.noActs} />}
      >
        {(act) => (
          <ActRow key={act.id} act={act} context="history" onPress={() => go.to('Act', { actId: act.id })} />
        )}
      </PagedList>
    </Page>
  )
}
