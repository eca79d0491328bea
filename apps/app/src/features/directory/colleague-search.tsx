import type { ColleagueView } from '@telemed/contract/directory'
import { displayName } from '@telemed/domain/accounts/professional'
import { competenceLabel } from '@telemed/domain/competences/search'
import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useProfessionTexts } from '@/features/profile/texts'
import { type InputProps, SearchField } from '@/ui/field'
import { defineTexts, useLanguage } from '@/ui/language'
import { Row, type RowProps } from '@/ui/list'
import { Stack } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'

const useTexts = defineTexts({
  search: ['Search by competence or name', 'Rechercher par compétence ou nom'],
  noExpert: [
    'No available expert matches. Try another word.',
    'Aucun expert disponible ne correspond. Essayez un autre mot.',
  ],
  nobody: ['No colleague matches. Try another word.', 'Aucun confrère ne correspond. Essayez un autre mot.'],
})

export function ColleagueRow({
  colleague,
  ...row
}: { colleague: ColleagueView } & Partial<RowProps>): ReactElement {
  const language = useLanguage()
  const professions = useProfessionTexts()
  const competences = colleague.competences.map((id) => competenceLabel(id, language)).join(', ')
  return (
    <Row
      icon={UserRound}
      title={displayName(colleague)}
      subtitle={competences || professions[colleague.profession]}
      {...row}
    />
  )
}

/** Lists nobody until something is typed, so that the rest of a form stays in view. */
export function ExpertSearch({
  onPick,
  ref,
}: { onPick(colleague: ColleagueView): void } & Pick<InputProps, 'ref'>): ReactElement {
  const texts = useTexts()
  const [typed, setTyped] = useState('')
  return (
    <Stack gap={8}>
      <SearchField ref={ref} label={texts.search} value={typed} onChange={setTyped} />
      {typed.trim() !== '' && <Results q={typed} onPick={onPick} />}
    </Stack>
  )
}

function Results({ q, onPick }: { q: string; onPick(colleague: ColleagueView): void }): ReactElement {
  const texts = useTexts()
  const pages = usePages(client.directory.search, { q, experts: true })
  return (
    <PagedList
      pages={pages}
      empty={
        <Text role="status" size="small" color="muted">
          {texts.noExpert}
        </Text>
      }
    >
      {(colleague) => (
        <ColleagueRow key={colleague.id} colleague={colleague} onPress={() => onPick(colleague)} />
      )}
    </PagedList>
  )
}
