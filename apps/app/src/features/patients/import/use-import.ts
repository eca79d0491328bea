import { watchImport } from '@telemed/client/import-progress'
import type { Failure, Result } from '@telemed/client/result'
import { sendFile } from '@telemed/client/upload'
import type { Input } from '@telemed/contract/endpoint'
import { ERRORS } from '@telemed/contract/errors'
import type { ImportView, patientImports } from '@telemed/contract/patient-imports'
import { MAX_DOCUMENT_BYTES } from '@telemed/domain/documents/file-rules'
import type { DateOrder, ListField } from '@telemed/domain/patients/import/terms'
import { useEffect, useRef, useState } from 'react'
import { client } from '@/data/client'
import { refresh } from '@/data/query-client'
import { newId } from '@/platform/device'
import type { LocalFile } from '@/platform/files/picker'

/** Nobody reads more rows of one kind than this, and a phone need not hold them. */
const LISTED = '1000'

export interface Choices {
  sheet?: number
  /** A column's letter, or a dash for none. */
  columns?: Partial<Record<ListField, string>>
  dateOrder?: DateOrder
  unknownSex?: 'other' | undefined
}

export type Work =
  { step: 'sending' | 'reading'; share: number } | { step: 'saving'; done: number; total: number }

export interface Importing {
  choices: Choices
  /** The latest preview or, once `dryRun` is false, the result. */
  view: ImportView | null
  work: Work | null
  failure: (Failure & { wasSaving: boolean }) | null
  choose(choices: Choices): void
  start(): void
  retry(): void
}

type Query = Input<typeof patientImports.run>

async function send(
  file: LocalFile,
  query: Query,
  signal: AbortSignal,
  onSent: (share: number) => void,
): Promise<Result<ImportView>> {
  const size = await file.inspect(0).then(
    ({ sizeBytes }) => sizeBytes,
    () => null,
  )
  if (size === null || size > MAX_DOCUMENT_BYTES) {
    const code = size === null ? 'file_damaged' : 'file_too_large'
    return { ok: false, code, status: ERRORS[code][0], message: ERRORS[code][1] }
  }
  return sendFile(new XMLHttpRequest(), client.patientImports.run.request(query), file.body, {
    signal,
    onProgress: onSent,
  })
}

/** The server keeps nothing of a preview, so the file is sent again with each choice. */
export function useImport(file: LocalFile): Importing {
  const [asked, ask] = useState({ choices: {} as Choices, dryRun: true })
  const [view, setView] = useState<ImportView | null>(null)
  const [work, setWork] = useState<Work | null>({ step: 'sending', share: 0 })
  const [failure, setFailure] = useState<Importing['failure']>(null)
  const sending = useRef<Promise<unknown>>(Promise.resolve())

  useEffect(() => {
    const { choices, dryRun } = asked
    const { sheet, columns = {}, ...rest } = choices
    const importId = newId()
    const query: Query = {
      ...rest,
      importId,
      dryRun: dryRun ? 'true' : 'false',
      limit: LISTED,
      sheet: sheet?.toString(),
      columns:
        Object.entries(columns)
          .map((pair) => pair.join(':'))
          .join() || undefined,
    }
    const cancelling = new AbortController()
    const stopWatching = dryRun
      ? () => {}
      : watchImport(client.patientImports.progress, { importId }, (saved) =>
          setWork({ step: 'saving', ...saved }),
        )
    let isCurrent = true
    setFailure(null)
    setWork({ step: 'sending', share: 0 })
    sending.current = send(file, query, cancelling.signal, (share) => {
      if (isCurrent) setWork({ step: share < 1 ? 'sending' : 'reading', share })
    }).then((result) => {
      stopWatching()
      if (!dryRun) void refresh()
      if (!isCurrent) return
      setWork(null)
      if (result.ok) setView(result.value)
      else setFailure({ ...result, wasSaving: !dryRun })
    })
    return () => {
      isCurrent = false
      stopWatching()
      // An import goes on when its page is left.
      if (dryRun) cancelling.abort()
    }
  }, [file, asked])
  useEffect(() => () => void sending.current.then(file.release), [file])

  return {
    choices: asked.choices,
    view,
    work,
    failure,
    choose: (choices) => ask({ choices, dryRun: true }),
    start: () => ask({ ...asked, dryRun: false }),
    retry: () => ask({ ...asked }),
  }
}
