import type { Failure, Result } from '@telemed/client/result'
import { sendFile } from '@telemed/client/upload'
import type { DocumentView } from '@telemed/contract/documents'
import { client, credentials, doubtSession } from '@/data/client'
import { refresh } from '@/data/query-client'
import { warnBeforeClosing } from '@/platform/navigation/closing'
import { createStore, type Store } from '@/platform/store'
import type { CheckedFile } from './check-file'

export interface Destination {
  /** Names whoever shows this upload. */
  holder: string
  patientId: string | null
  /** The step that follows, such as attaching. Its failure is the upload's failure. */
  onStored(document: DocumentView): Promise<Result<unknown>> | undefined
}

export interface Upload extends CheckedFile, Destination {
  /** From 0 to 1, or null while it waits for its turn. */
  sent: number | null
  failure: Failure | null
  /** Once set, a retry repeats `onStored` alone. */
  stored: DocumentView | null
  cancelling: AbortController
}

/** The uploads that are under way or have failed. They outlive the screen that started them. */
export const uploads: Store<Upload[]> = createStore<Upload[]>([])

/** One at a time keeps the pages of a scan in order, and leaves the link to the rest of the app. */
let queue = Promise.resolve()

export function startUpload(file: CheckedFile, destination: Destination): void {
  const state = { sent: null, failure: null, stored: null, cancelling: new AbortController() }
  uploads.set([...uploads.get(), { ...file, ...destination, ...state }])
  retryUpload(file)
}

export function retryUpload({ id }: { id: string }): void {
  update(id, { sent: null, failure: null })
  queue = queue.then(() => run(id))
}

export function cancelUpload(upload: Upload): void {
  forget(upload)
  // It may have been stored, with only the answer lost or the next step refused.
  if (upload.sent) void client.documents.remove({ documentId: upload.id })
}

async function run(id: string): Promise<void> {
  const upload = uploads.get().find((one) => one.id === id)
  if (!upload || upload.failure) return

  let result: Result<unknown> | undefined
  const stored = await store(upload)
  if (upload.cancelling.signal.aborted) return
  if (stored.ok) {
    update(id, { sent: 1, stored: stored.value })
    result = await upload.onStored(stored.value)
  } else {
    result = stored
    if (stored.status === 401 || stored.status === 403) doubtSession()
  }

  if (result && !result.ok) update(id, { failure: result })
  else forget(upload)
  if (stored.ok) void refresh()
}

async function store({
  id,
  patientId,
  name,
  file,
  stored,
  cancelling,
}: Upload): Promise<Result<DocumentView>> {
  if (stored) return { ok: true, value: stored }
  update(id, { sent: 0 })
  const request = client.documents.upload.request({ documentId: id, patientId, name })
  return sendFile(new XMLHttpRequest(), request, file.body, {
    signal: cancelling.signal,
    onProgress: (sent) => update(id, { sent }),
  })
}

function update(id: string, changes: Partial<Upload>): void {
  uploads.set(uploads.get().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)))
}

function forget({ id, cancelling, file }: Upload): void {
  cancelling.abort()
  file.release()
  uploads.set(uploads.get().filter((upload) => upload.id !== id))
}

warnBeforeClosing(() => uploads.get().length > 0)

// One person's files never leave under the next person's name.
let accountId = credentials.get().accountId
credentials.subscribe(() => {
  if (credentials.get().accountId !== accountId) uploads.get().forEach(forget)
  accountId = credentials.get().accountId
})
