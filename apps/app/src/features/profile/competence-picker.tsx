import { competenceLabel, searchCompetences } from '@telemed/domain/competences/search'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { Chip } from '@/ui/badge'
import { SearchField } from '@/ui/field'
import { useLanguage } from '@/ui/language'
import { List, Row } from '@/ui/list'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useProfileTexts } from './texts'

const MAX_RESULTS = 8

export function CompetencePicker({
  value,
  onChange,
}: {
  value: string[]
  onChange(ids: string[]): void
}): ReactElement {
  const texts = useProfileTexts()
  const language = useLanguage()
  const field = useRef<TextInput>(null)
  const [typed, setTyped] = useState('')
  const results = searchCompetences(typed, language, value).slice(0, MAX_RESULTS)

  function add(id: string): void {
    onChange([...value, id])
    setTyped('')
    field.current?.focus()
  }

  return (
    <Stack gap={8}>
      <Inline wrap>
        {value.length === 0 && (
          <Text size="small" color="muted">
            {texts.noCompetences}
          </Text>
        )}
        {value.map((id) => (
          <Chip
            key={id}
            label={competenceLabel(id, language)}
            onRemove={() => onChange(value.filter((other) => other !== id))}
          />
        ))}
      </Inline>
      <SearchField
        ref={field}
        label={texts.searchCompetences}
        value={typed}
        onChange={setTyped}
        blurOnSubmit={false}
        onSubmitEditing={() => results[0] && add(results[0].id)}
      />
      {results.length > 0 && (
        <List>
          {results.map((competence) => (
            <Row
              key={competence.id}
              icon={Plus}
              title={competence[language]}
              subtitle={texts[competence.kind]}
              onPress={() => add(competence.id)}
            />
          ))}
        </List>
      )}
      {typed.trim() !== '' && results.length === 0 && (
        <Text role="status" size="small" color="muted">
          {texts.noMatch}
        </Text>
      )}
    </Stack>
  )
}
