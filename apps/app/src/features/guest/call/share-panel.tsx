import { type FailureCode, isPassing } from '@telemed/client/result'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { SOURCES } from '@/platform/files/picker'
import { LargeButton } from '@/ui/large/button'
import { LargeBar, LargeNote, LargeText } from '@/ui/large/text'
import { Stack } from '@/ui/stack'
import { useGuestTexts } from '../texts'
import { useGuestCallTexts, useUploadRefusals } from './texts'
import type { Upload, Uploads } from './use-uploads'

export function SharePanel({ uploads }: { uploads: Uploads }): ReactElement {
  const texts = useGuestCallTexts()
  return (
    <ScrollView style={{ flex: 1 }} contentContainerStyle={{ gap: 12, paddingVertical: 8 }}>
      <LargeText strong level={2}>
        {texts.shareTitle}
      </LargeText>
      {uploads.items.length === 0 && <LargeText>{texts.shareWhere}</LargeText>}
      {uploads.problem && <LargeNote tone="danger" text={texts[uploads.problem]} />}
      {uploads.items.map((upload) => (
        <UploadState key={upload.id} upload={upload} onRetry={() => uploads.send(upload)} />
      ))}
      {SOURCES.map((source, index) => (
        <LargeButton
          key={source}
          look={index === 0 && uploads.items.length === 0 ? 'filled' : 'outline'}
          label={texts[source]}
          onPress={() => uploads.pick(source)}
        />
      ))}
    </ScrollView>
  )
}

export function UploadState({ upload, onRetry }: { upload: Upload; onRetry(): void }): ReactElement {
  const texts = useGuestCallTexts()
  const { tryAgain } = useGuestTexts()
  const refusals: Partial<Record<FailureCode, string>> & { other: string } = useUploadRefusals()
  const named = (words: string): string => [upload.file.name, words].filter(Boolean).join('\n')
  const { state } = upload

  if (state === 'sent') return <LargeNote tone="success" text={named(texts.sent)} />
  if (typeof state === 'number') {
    return (
      <Stack gap={8}>
        <LargeText>{named(texts.sending)}</LargeText>
        <LargeBar role="progressbar" label={texts.sending} value={state} />
      </Stack>
    )
  }
  return (
    <Stack gap={8}>
      <LargeNote tone="danger" text={named(refusals[state] ?? refusals.other)} />
      {isPassing({ code: state }) && <LargeButton look="filled" label={tryAgain} onPress={onRetry} />}
    </Stack>
  )
}
