import type { ColleagueView } from '@telemed/contract/directory'
import type { PersonView } from '@telemed/contract/people'
import { displayName } from '@telemed/domain/accounts/professional'
import { competenceLabel } from '@telemed/domain/competences/search'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useProfessionTexts } from '@/features/profile/texts'
import { useLanguage } from '@/ui/language'
import { Row, type RowProps } from '@/ui/list'

export function ColleagueRow({
  colleague,
  ...row
}: { colleague: PersonView & Pick<ColleagueView, 'competences'> } & Partial<RowProps>): ReactElement {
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
