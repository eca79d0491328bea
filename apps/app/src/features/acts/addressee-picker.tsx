import type { ColleagueView } from '@telemed/contract/directory'
import type { NetworkSummary } from '@telemed/contract/networks'
import { foldedWords, matchesKey, searchKey } from '@telemed/domain/fold'
import { type ReactElement, useEffect } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { ColleagueRow } from '@/features/directory/colleague-row'
import { ExpertSearch } from '@/features/directory/expert-search'
import { NetworkRow } from '@/features/networks/network-row'
import { Button } from '@/ui/button'
import type { InputProps } from '@/ui/field'
import { List } from '@/ui/list'
import { useCommonTexts } from '@/ui/texts'

/** Of each kind, so that the question stays in view. Typing finds the others. */
const MAX_SUGGESTED = 3

/** Whom a request goes to: at most one of the two. */
export interface Addressee {
  expert: ColleagueView | null
  network: NetworkSummary | null
}

interface AddresseePickerProps extends Pick<InputProps, 'ref'> {
  value: Addressee
  onChange(addressee: Addressee): void
}

export function AddresseePicker({ value, onChange, ref }: AddresseePickerProps): ReactElement {
  const common = useCommonTexts()
  const choose = (chosen: Partial<Addressee>): void => onChange({ expert: null, network: null, ...chosen })
  const { expert, network } = value
  if (!expert && !network) {
    return (
      <ExpertSearch ref={ref} onPick={(colleague) => choose({ expert: colleague })}>
        {(q) => <Suggestions q={q} onPick={choose} />}
      </ExpertSearch>
    )
  }

  const action = <Button look="quiet" label={common.change} onPress={() => choose({})} />
  return (
    <List>
      {expert && <ColleagueRow colleague={expert} action={action} />}
      {network && <NetworkRow network={network} action={action} />}
    </List>
  )
}

/** One's networks and, until something is typed, the available contacts whom one asked last. */
function Suggestions({
  q,
  onPick,
}: {
  q: string
  onPick(chosen: Partial<Addressee>): void
}): ReactElement | null {
  const { value: own, more, isLoadingMore, failure } = usePages(client.networks.list, {})
  useEffect(() => {
    if (q && !isLoadingMore && !failure) more?.()
  })
  const networks = (own ?? [])
    .filter(({ name, memberIds }) => memberIds.length > 1 && matchesKey(searchKey(name), foldedWords(q)))
    .slice(0, q ? undefined : MAX_SUGGESTED)
  const available = usePages(client.directory.search, { experts: true, contacts: true }).value ?? []
  const askedIds = new Set(usePages(client.acts.list, {}).value?.map(({ expert }) => expert?.id))
  const experts = [...askedIds]
    .flatMap((askedId) => available.filter(({ id }) => id === askedId))
    .slice(0, q ? 0 : MAX_SUGGESTED)

  if (networks.length + experts.length === 0) return null
  return (
    <List>
      {experts.map((expert) => (
        <ColleagueRow key={expert.id} colleague={expert} onPress={() => onPick({ expert })} />
      ))}
      {networks.map((network) => (
        <NetworkRow key={network.id} network={network} onPress={() => onPick({ network })} />
      ))}
    </List>
  )
}
