import type { ColleagueView } from '@telemed/contract/directory'
import type { AdviceLineView, NetworkSummary } from '@telemed/contract/networks'
import { foldedWords, matchesKey, searchKey } from '@telemed/domain/fold'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useDirectoryTexts } from '@/features/directory/texts'
import { ExpertRow } from '@/features/experts/expert-row'
import { NetworkRow } from '@/features/networks/network-row'
import { Button } from '@/ui/button'
import { type InputProps, SearchField } from '@/ui/field'
import { List } from '@/ui/list'
import { Stack } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'

/** Of each kind, so that the question stays in view. Typing finds the others. */
const MAX_SUGGESTED = 3

/** Whom a request goes to: at most one of the two. */
export interface Addressee {
  expert: ColleagueView | null
  network: NetworkSummary | AdviceLineView | null
}

interface SearchProps extends Pick<InputProps, 'ref'> {
  askedBefore: string | null | undefined
}

interface AddresseePickerProps extends SearchProps {
  value: Addressee
  onChange(addressee: Addressee): void
}

type OnPick = (chosen: Partial<Addressee>) => void

export function AddresseePicker({ value, onChange, ...search }: AddresseePickerProps): ReactElement {
  const common = useCommonTexts()
  const choose: OnPick = (chosen) => onChange({ expert: null, network: null, ...chosen })
  const { expert, network } = value
  if (!expert && !network) return <Search {...search} onPick={choose} />

  const action = <Button look="quiet" label={common.change} onPress={() => choose({})} />
  return (
    <List>
      {expert && <ExpertRow expert={expert} action={action} />}
      {network && <NetworkRow network={network} action={action} />}
    </List>
  )
}

/** Searches for nobody until something is typed, so that the rest of the form stays in view. */
function Search({ onPick, ref, askedBefore }: SearchProps & { onPick: OnPick }): ReactElement {
  const [typed, setTyped] = useState('')
  const q = typed.trim()
  const networks = useOwnNetworks(q)
  return (
    <Stack gap={8}>
      <SearchField ref={ref} label={useDirectoryTexts().search} value={typed} onChange={setTyped} />
      {q ? (
        <Results q={q} networks={networks} onPick={onPick} />
      ) : (
        <Suggestions networks={networks} askedBefore={askedBefore} onPick={onPick} />
      )}
    </Stack>
  )
}

function useOwnNetworks(q: string): NetworkSummary[] {
  const { value = [], more, isLoadingMore, failure } = usePages(client.networks.list, {})
  useEffect(() => {
    if (q && !isLoadingMore && !failure) more?.()
  })
  return (value ?? []).filter(
    ({ name, memberIds }) => memberIds.length > 1 && matchesKey(searchKey(name), foldedWords(q)),
  )
}

interface OfferProps {
  networks: NetworkSummary[]
  onPick: OnPick
}

/** The available contacts whom one asked last, and one's networks. */
function Suggestions({ networks, askedBefore, onPick }: OfferProps & SearchProps): ReactElement | null {
  const available = usePages(client.directory.search, { experts: true, contacts: true }).value ?? []
  const askedIds = new Set(usePages(client.acts.list, {}).value?.map(({ expert }) => expert?.id))
  const experts = [...askedIds].flatMap((askedId) =>
    available.filter(({ id }) => id === askedId && id !== askedBefore),
  )
  if (networks.length + experts.length === 0) return null
  return (
    <List>
      {experts.slice(0, MAX_SUGGESTED).map((expert) => (
        <ExpertRow key={expert.id} expert={expert} onPress={() => onPick({ expert })} />
      ))}
      {networks.slice(0, MAX_SUGGESTED).map((network) => (
        <NetworkRow key={network.id} network={network} onPress={() => onPick({ network })} />
      ))}
    </List>
  )
}

function Results({ q, networks: own, onPick }: OfferProps & { q: string }): ReactElement {
  const texts = useDirectoryTexts()
  const experts = usePages(client.directory.search, { q, experts: true })
  const lines = usePages(client.networks.adviceLines, { q })
  const networks = [...own, ...(lines.value ?? [])]
  return (
    <>
      {networks.length > 0 && (
        <PagedList pages={{ ...lines, value: networks }} empty={null}>
          {(network) => <NetworkRow key={network.id} network={network} onPress={() => onPick({ network })} />}
        </PagedList>
      )}
      <PagedList
        pages={experts}
        empty={
          networks.length === 0 && (
            <Text role="status" size="small" color="muted">
              {texts.noExpert}
            </Text>
          )
        }
      >
        {(expert) => <ExpertRow key={expert.id} expert={expert} onPress={() => onPick({ expert })} />}
      </PagedList>
    </>
  )
}
