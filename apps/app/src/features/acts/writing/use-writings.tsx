import type { ActView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import { addAddendum } from '@telemed/domain/acts/add-addendum'
import { answerExpertise } from '@telemed/domain/acts/answer-expertise'
import { isProgress } from '@telemed/domain/decision'
import PenLine from 'lucide-react-native/icons/pen-line'
import { type ReactElement, useEffect, useState } from 'react'
import { useNow } from '@/data/clock'
import { useDraft } from '@/data/drafts'
import { Button } from '@/ui/button'
import { Inline } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { useReportTexts } from '../texts'
import { useActor } from '../use-actor'
import { blankWriting, Composer } from './composer'
import { Report } from './report'

interface Writings {
  /** What was signed, then the opinion or the addendum that is being written. */
  writings: ReactElement
  /** Null while something is being written. */
  startWriting: (() => void) | null
}

export function useWritings(act: ActView): Writings {
  const reportTexts = useReportTexts()
  const now = useNow()
  const actor = useActor(act)
  const writing = useDraft(draftKeys.report(act.id), blankWriting)
  const [isAsked, setAsked] = useState(false)

  // The text was signed, and its answer lost on the way back.
  const draft = writing.value
  const isSigned =
    !!draft &&
    ((draft.content.isOpinion && draft.content.body.trim() === act.report) ||
      act.addenda.some(({ id }) => id === draft.content.id))
  useEffect(() => {
    if (!isSigned) return
    draft.discard()
    setAsked(false)
  })

  const mayAnswer = act.type === 'expertise' && isProgress(answerExpertise(act, actor, '', now))
  const mayAdd = addAddendum(act, actor, now).ok
  const isWriting = (mayAnswer || mayAdd) && !isSigned && (isAsked || !!draft?.content.body)

  const writings = (
    <>
      <Report act={act} />
      {mayAdd && !isWriting && (
        <Inline>
          <Button icon={PenLine} label={reportTexts.addAddendum} onPress={() => setAsked(true)} />
        </Inline>
      )}
      {isWriting && (
        <Loaded reading={writing}>
          {(loaded) => (
            <Composer
              act={act}
              kind={mayAnswer ? 'answer' : 'addendum'}
              draft={{
                ...loaded,
                change: (changes) => {
                  setAsked(true)
                  loaded.change(changes)
                },
              }}
              autoFocus={isAsked}
              onClose={() => setAsked(false)}
            />
          )}
        </Loaded>
      )}
    </>
  )
  return { writings, startWriting: isWriting ? null : () => setAsked(true) }
}
