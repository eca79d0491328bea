import type { ColleagueView } from '@telemed/contract/directory'
import { type ReactElement, type ReactNode, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { type InputProps, SearchField } from '@/ui/field'
import { Stack } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { ColleagueRow } from './colleague-row'
import { useDirectoryTexts } from './texts'

interface ExpertSearchProps extends Pick<InputProps, 'ref'> {
  onPick(colleague: ColleagueView): void
  /** What else there is to choose from, shown above the results. */
  children?(q: string): ReactNode
}

/** Searches for nobody until something is typed, so that the rest of a form stays in view. */
export function ExpertSearch({ onPick, ref, children }: ExpertSearchProps): ReactElement {
  const texts = useDirectoryTexts()
  const [typed, setTyped] = useState('')
  const q = typed.trim()
  return (
    <Stack gap={8}>
      <SearchField ref={ref} label={texts.search} value={typed} onChange={setTyped} />
      {children?.(q)}
      {q !== '' && <Results q={q} onPick={onPick} />}
    </Stack>
  )
}

function Results({ q, onPick }: { q: string; onPick(colleague: ColleagueView): void }): ReactElement {
  const texts = useDirectoryTexts()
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
