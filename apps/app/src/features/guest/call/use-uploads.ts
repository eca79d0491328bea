import { type FailureCode, isPassing, type Result } from '@telemed/client/result'
import { sendFile } from '@telemed/client/upload'
import { HEAD_BYTES, judgeFile } from '@telemed/domain/documents/file-rules'
import { useEffect, useRef, useState } from 'react'
import { newId } from '@/platform/device'
import { type LocalFile, pickFiles, type Source } from '@/platform/files/picker'
import type { Journey } from '../journey'

export interface Upload {
  id: string
  file: LocalFile
  /** The share that has left, while it is under way. */
  state: number | 'sent' | FailureCode
}

export interface Uploads {
  items: Upload[]
  hasFailed: boolean
  /** Why the last choice gave no file. */
  problem: 'cameraDenied' | 'notProvided' | null
  pick(source: Source): Promise<void>
  send(upload: Upload): Promise<void>
}

const failureOf = ({ state }: Upload): FailureCode | null =>
  typeof state === 'number' || state === 'sent' ? null : state

/** A photo keeps going while they look at the call, or once it has ended. None passes to the visit of another code. */
export function useUploads({ client, stay }: Journey, code: string): Uploads {
  const [items, setItems] = useState<Upload[]>([])
  const [problem, setProblem] = useState<Uploads['problem']>(null)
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
    const files = await pickFiles(source).catch(() => null)
    // A phone's camera app takes the camera from the call.
    if (source === 'camera' && stay.get().phase !== 'ended') void stay.media.open()
    if (!Array.isArray(files)) return setProblem(files === 'denied' ? 'cameraDenied' : 'notProvided')
    setProblem(null)
    // A file that waits for a retry goes with the visit.
    signal.addEventListener('abort', () => {
      for (const file of files) file.release()
    })
    const added = files.map((file) => ({ id: newId(), file, state: 0 }))
    setItems((before) => [...added, ...before.filter(isUnfinished)])
    for (const upload of added) if (!signal.aborted) await send(upload)
  }

  const hasFailed = items.some((upload) => isUnfinished(upload) && failureOf(upload))
  return { items, hasFailed, problem, pick, send }
}

export function isUnfinished(upload: Upload): boolean {
  const code = failureOf(upload)
  return code ? isPassing({ code }) : upload.state !== 'sent'
}
