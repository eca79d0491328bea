import type { ActView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import type { ReactElement } from 'react'
import { useDraft } from '@/data/drafts'
import { useReportTexts } from '@/features/acts/texts'
import { blankWriting } from '@/features/acts/writing/composer'
import { DraftStatus } from '@/features/acts/writing/draft-status'
import { TextField, type TextFieldProps } from '@/ui/field'
import { defineTexts } from '@/ui/language'
import { Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'

const useTexts = defineTexts({
  isPrivate: [
    'Saved as you type. Only you can read it until it is signed.',
    'Enregistré au fil de la saisie. Personne d’autre ne le lit avant sa signature.',
  ],
})

/** The report before it is signed. Wherever it is shown, it is the same text. */
export function ReportDraft({
  act,
  ...field
}: { act: ActView } & Pick<TextFieldProps, 'problem' | 'ref'>): ReactElement {
  const texts = useTexts()
  const { report } = useReportTexts()
  return (
    <Loaded reading={useDraft(draftKeys.report(act.id), blankWriting)}>
      {(draft) => (
        <Stack gap={4}>
          <TextField
            {...field}
            label={report}
            value={draft.content.body}
            onChange={(body) => draft.change({ body, isOpinion: true })}
            multiline
            style={{ minHeight: 192 }}
          />
          {draft.content.body ? (
            <DraftStatus status={draft.status} />
          ) : (
            <Text size="small" color="muted">
              {texts.isPrivate}
            </Text>
          )}
        </Stack>
      )}
    </Loaded>
  )
}
