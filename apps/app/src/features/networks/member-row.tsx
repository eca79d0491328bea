import type { NetworkView } from '@telemed/contract/networks'
import type { ReactElement } from 'react'
import { ColleagueRow } from '@/features/directory/colleague-row'
import { useProfessionTexts } from '@/features/profile/texts'
import { dotted } from '@/ui/format'
import type { RowProps } from '@/ui/list'

export type Member = Omit<NetworkView['members'][number], 'suspended'>

/** With the professional ID, which tells namesakes apart before one of them is given access. */
export function IdentifiedRow({ member, ...row }: { member: Member } & Partial<RowProps>): ReactElement {
  const professions = useProfessionTexts()
  const subtitle = dotted(professions[member.profession], `RPPS ${member.professionalId}`)
  return <ColleagueRow colleague={member} subtitle={subtitle} {...row} />
}
