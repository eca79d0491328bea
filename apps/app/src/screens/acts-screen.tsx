import type { ActSummary } from '@telemed/contract/acts'
import SearchX from 'lucide-react-native/icons/search-x'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { ActRow } from '@/features/acts/list/act-row'
import { useActTexts } from '@/features/acts/texts'
import { usePatientTexts } from '@/features/patients/texts'
import { SearchField } from '@/ui/field'
import { defineTexts } from '@/ui/language'
import { Page } from '@/ui/page'
import { Empty, PagedList } from '@/ui/states'
import { go } from './routes'

const useTexts = defineTexts({
  noMatch: ['No act matches', 'Aucun acte ne correspond'],
  noMatchHelp: [
    'Try the patient’s last name, first name or birth date.',
    'Essayez le nom, le prénom ou la date de naissance du patient.',
  ],
})

const row = (act: ActSummary): ReactElement => (
  <ActRow key={act.id} act={act} context="history" onPress={() => go.to('Act', { actId: act.id })} />
)

/** An expert or a nurse has no file of the patient, so this search is their way back to an earlier act. */
export function ActsScreen(): ReactElement {
  const [typed, setTyped] = useState('')
  const q = typed.trim()
  return (
    <Page
      title={useActTexts().allActs}
      pinned={<SearchField label={usePatientTexts().search} value={typed} onChange={setTyped} />}
    >
      {q ? <FoundActs q={q} /> : <AllActs />}
    </Page>
  )
}

function AllActs(): ReactElement {
  return (
    <PagedList
      pages={usePages(client.acts.list, {})}
      empty={<Empty icon={Stethoscope} title={useActTexts().noActs} />}
    >
      {row}
    </PagedList>
  )
}

function FoundActs({ q }: { q: string }): ReactElement {
  const texts = useTexts()
  return (
    <PagedList
      pages={usePages(client.acts.search, { q })}
      empty={<Empty icon={SearchX} title={texts.noMatch} text={texts.noMatchHelp} />}
    >
      {row}
    </PagedList>
  )
}
