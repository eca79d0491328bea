import { useEffect, useRef } from 'react'
import { confirm, type Question } from '@/ui/dialog'
import { useFailureTexts } from '@/ui/failure-texts'
import { defineTexts } from '@/ui/language'
import { useCommonTexts } from '@/ui/texts'
import { cancelUpload, retryUpload, type Upload, uploads } from './uploads'

const useTexts = defineTexts({
  title: ['Upload failed', 'Échec de l’envoi'],
  discard: ['Discard', 'Abandonner'],
})

/** The holders whose screen is gone while they still have uploads. */
const left = new Map<string, (failed: Upload[]) => Question>()
let askedAbout = ''

/** Once the screen is left its uploads go on, and one that fails is put to the person wherever they are. */
export function useAskWhenLeft(holder: string): void {
  const texts = useTexts()
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const toQuestion = (failed: Upload[]): Question => ({
    title: texts.title,
    text: failed.map(({ name, failure }) => `${name}\n${failure && failures[failure.code]}`).join('\n\n'),
    confirmLabel: common.retry,
    cancelLabel: texts.discard,
  })
  const latest = useRef(toQuestion)
  latest.current = toQuestion

  useEffect(() => {
    left.delete(holder)
    return () => {
      left.set(holder, latest.current)
      void ask()
    }
  }, [holder])
}

async function ask(): Promise<void> {
  for (const holder of left.keys())
    if (!uploads.get().some((one) => one.holder === holder)) left.delete(holder)
  const failed = uploads.get().filter(({ holder, failure }) => failure && left.has(holder))
  const ids = failed.map(({ id }) => id).join()
  const toQuestion = failed[0] && left.get(failed[0].holder)
  // A further failure replaces the question by a longer one. Answering, which shortens the list, asks nothing.
  const isNew = failed.some(({ id }) => !askedAbout.includes(id))
  askedAbout = ids
  if (!toQuestion || !isNew) return

  const shouldRetry = await confirm(toQuestion(failed))
  if (askedAbout === ids) failed.forEach(shouldRetry ? retryUpload : cancelUpload)
}

uploads.subscribe(ask)
