import type { ColleagueView } from '@telemed/contract/directory'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { type InputProps, SearchField } from '@/ui/field'
import { Stack } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { ColleagueRow } from './colleague-row'
import { useDirectoryTexts } from './texts'

interface ColleaguePickerProps extends Pick<InputProps, 'ref'> {
  onPick(colleague: ColleagueView): void
  exceptIds?: string[]
  /** Any profession may take any role, but the fitting one is listed first. */
  professionFirst?: ColleagueView['profession']
  /** For a form that goes on below: only a few contacts are suggested. */
  isBrief?: boolean
}

const BRIEF = 4

/** One's contacts until something is typed, and then every verified colleague who matches. */
export function ColleaguePicker({
  onPick,
  exceptIds = [],
  professionFirst,
  isBrief,
  ref,
}: ColleaguePickerProps): ReactElement {
  const texts = useDirectoryTexts()
  const [typed, setTyped] = useState('')
  const q = typed.trim()
  const pages = usePages(client.directory.search, q ? { q } : { q, contacts: true })
  const rank = ({ profession }: ColleagueView): number => (profession === professionFirst ? 0 : 1)
  const value = pages.value?.filter(({ id }) => !exceptIds.includes(id)).sort((a, b) => rank(a) - rank(b))

  return (
    <Stack gap={8}>
      <SearchField ref={ref} label={texts.search} value={typed} onChange={setTyped} />
      <PagedList
        pages={isBrief && !q ? { ...pages, value: value?.slice(0, BRIEF), more: null } : { ...pages, value }}
        empty={
          <Text role="status" size="small" color="muted">
            {q ? texts.nobody : texts.searchAnyone}
          </Text>
        }
      >
        {(colleague) => (
          <ColleagueRow
            key={colleague.id}
            colleague={colleague}
            onPress={() => {
              setTyped('')
              onPick(colleague)
            }}
          />
        )}
      </PagedList>
    </Stack>
  )
}
