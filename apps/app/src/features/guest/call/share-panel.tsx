import { type FailureCode, isPassing, type Result } from '@telemed/client/result'
import { sendFile } from '@telemed/client/upload'
import { HEAD_BYTES, judgeFile } from '@telemed/domain/documents/file-rules'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { newId } from '@/platform/device'
import { type LocalFile, pickFiles, SOURCES, type Source } from '@/platform/files/picker'
import { LargeButton } from '@/ui/large/button'
import { LargeBar, LargeNote, LargeText } from '@/ui/large/text'
import { Stack } from '@/ui/stack'
import type { Journey } from '../journey'
import { useGuestTexts } from '../texts'
import { useCallTexts, useUploadRefusals } from './texts'

interface Upload {
  id: string
  file: LocalFile
  /** The share that has left, while it is under way. */
  state: number | 'sent' | FailureCode
}

export interface Uploads {
  items: Upload[]
  hasFailed: boolean
  isCameraDenied: boolean
  pick(source: Source): Promise<void>
  send(upload: Upload): Promise<void>
}

const failureOf = ({ state }: Upload): FailureCode | null =>
  typeof state === 'number' || state === 'sent' ? null : state

/** A photo keeps going while they look at the call, or once it has ended. None passes to the visit of another code. */
export function useUploads({ client, stay }: Journey, code: string): Uploads {
  const [items, setItems] = useState<Upload[]>([])
  const [isCameraDenied, setCameraDenied] = useState(false)
  const leaving = useRef(new AbortController())
  useEffect(() => {
    if (!code) return undefined
    leaving.current = new AbortController()
    return () => {
      leaving.current.abort()
      setItems([])
    }
  }, [code])

  function update(id: string, state: Upload['state']): void {
    setItems((before) => before.map((upload) => (upload.id === id ? { ...upload, state } : upload)))
  }

  async function transfer({ id, file }: Upload): Promise<Result<unknown> | { ok: false; code: FailureCode }> {
    const content = await file.inspect(HEAD_BYTES).catch(() => null)
    if (!content) return { ok: false, code: 'file_damaged' }
    const verdict = judgeFile(content.head, content.sizeBytes)
    if (!verdict.ok) return verdict
    return sendFile(
      new XMLHttpRequest(),
      client.upload.request({ documentId: id, name: file.name }),
      file.body,
      {
        signal: leaving.current.signal,
        onProgress: (sent) => update(id, sent),
      },
    )
  }

  async function send(upload: Upload): Promise<void> {
    update(upload.id, 0)
    const result = await transfer(upload)
    if (result.ok || !isPassing(result)) upload.file.release()
    update(upload.id, result.ok ? 'sent' : result.code)
  }

  async function pick(source: Source): Promise<void> {
    const { signal } = leaving.current
    const files = await pickFiles(source)
    // A phone's camera app takes the camera from the call.
    if (source === 'camera' && stay.get().phase !== 'ended') void stay.media.open()
    setCameraDenied(files === 'denied')
    if (files === 'denied') return
    // A file that waits for a retry goes with the visit.
    signal.addEventListener('abort', () => {
      for (const file of files) file.release()
    })
    const added = files.map((file) => ({ id: newId(), file, state: 0 }))
    setItems((before) => [...added, ...before.filter(isUnfinished)])
    for (const upload of added) if (!signal.aborted) await send(upload)
  }

  const hasFailed = items.some((upload) => isUnfinished(upload) && failureOf(upload))
  return { items, hasFailed, isCameraDenied, pick, send }
}

export function isUnfinished(upload: Upload): boolean {
  const code = failureOf(upload)
  return code ? isPassing({ code }) : upload.state !== 'sent'
}

export function SharePanel({ uploads }: { uploads: Uploads }): ReactElement {
  const texts = useCallTexts()
  return (
    <ScrollView style={{ flex: 1 }} contentContainerStyle={{ gap: 12, paddingVertical: 8 }}>
      <LargeText strong level={2}>
        {texts.shareTitle}
      </LargeText>
      {uploads.items.length === 0 && <LargeText>{texts.shareWhere}</LargeText>}
      {uploads.isCameraDenied && <LargeNote tone="danger" text={texts.cameraDenied} />}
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
  const texts = useCallTexts()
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
