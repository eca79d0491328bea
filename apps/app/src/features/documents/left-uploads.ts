import { useEffect } from 'react'
import { confirm, type Question } from '@/ui/dialog'
import { useFailureTexts } from '@/ui/failure-texts'
import { useIsInFront } from '@/ui/in-front'
import { defineTexts } from '@/ui/language'
import { useCommonTexts } from '@/ui/texts'
import { cancelUpload, retryUpload, type Upload, uploads } from './uploads'

const useTexts = defineTexts({
  title: ['Upload failed', 'Échec de l’envoi'],
  discard: ['Discard', 'Abandonner'],
})

/** A holder whose screen is gone is not listed. */
const holders = new Map<string, 'inFront' | 'behind'>()
/** Failures that happened before the person's eyes. */
const seen = new WeakSet<Upload>()
let askedAbout: Upload[] = []
let toQuestion: (failed: Upload[]) => Question

/**
 * Uploads go on once their screen is left. A failure that happens out of sight, or would go with the screen,
 * is put to the person wherever they are.
 */
export function useAskWhenLeft(holder: string): void {
  const texts = useTexts()
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const isInFront = useIsInFront()

  useEffect(() => {
    holders.set(holder, isInFront ? 'inFront' : 'behind')
    toQuestion = (failed) => ({
      title: texts.title,
      text: failed.map(({ name, failure }) => `${name}\n${failure && failures[failure.code]}`).join('\n\n'),
      confirmLabel: common.retry,
      cancelLabel: texts.discard,
    })
  })
  useEffect(
    () => () => {
      holders.delete(holder)
      void ask()
    },
    [holder],
  )
}

async function ask(): Promise<void> {
  const failed = uploads.get().filter(({ failure }) => failure)
  for (const upload of failed) if (holders.get(upload.holder) === 'inFront') seen.add(upload)
  const untold = failed.filter((upload) => !holders.has(upload.holder) || !seen.has(upload))
  if (!toQuestion || untold.every((upload) => askedAbout.includes(upload))) return

  askedAbout = untold
  const shouldRetry = await confirm(toQuestion(untold))
  // A further failure replaces the question by a longer one, which then decides.
  if (askedAbout !== untold) return
  for (const upload of untold)
    if (uploads.get().includes(upload)) (shouldRetry ? retryUpload : cancelUpload)(upload)
}

uploads.subscribe(ask)
