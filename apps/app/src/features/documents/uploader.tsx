import { type ReactElement, useEffect, useEffectEvent, useId, useRef, useState } from 'react'
import type { LocalFile } from '@/platform/files/picker'
import { useStore } from '@/platform/store'
import { List } from '@/ui/list'
import { Stack } from '@/ui/stack'
import { type CheckedFile, checkFile, type RefusedFile } from './check-file'
import { FileChooser } from './file-chooser'
import { useAskWhenLeft } from './left-uploads'
import { RefusedRow, UploadRow } from './upload-rows'
import { type Destination, retryUpload, startUpload, type Upload, uploads } from './uploads'

interface UploaderProps {
  patientId: string | null
  /** How many more documents there is room for. */
  room?: number | undefined
  onStored?: Destination['onStored'] | undefined
  /** Hears how many files are still uploading or have failed. */
  onUnsettledChange?: ((count: number) => void) | undefined
}

export function Uploader(props: UploaderProps): ReactElement {
  // Given another patient, it starts afresh, and what is under way keeps its own destination.
  return <PatientUploader key={props.patientId} {...props} />
}

function PatientUploader(props: UploaderProps): ReactElement {
  const holder = useId()
  const latest = useRef(props)
  latest.current = props
  const [refused, setRefused] = useState<RefusedFile[]>([])
  const own = useStore(uploads).filter((upload) => upload.holder === holder)
  useAskWhenLeft(holder)

  const report = useEffectEvent((count: number) => props.onUnsettledChange?.(count))
  useEffect(() => report(own.length), [own.length])

  /** A failed upload holds no slot. */
  function hasRoom(): boolean {
    const underWay = uploads.get().filter((upload) => upload.holder === holder && !upload.failure)
    return underWay.length < (latest.current.room ?? Number.POSITIVE_INFINITY)
  }

  async function add(files: LocalFile[]): Promise<void> {
    const refusals: RefusedFile[] = []
    for (const checked of await Promise.all(files.map(checkFile))) {
      if (!checked.ok) refusals.push(checked)
      else if (hasRoom()) {
        const { patientId } = props
        startUpload(checked, {
          holder,
          patientId,
          onStored: (document) => latest.current.onStored?.(document),
        })
      } else {
        checked.file.release()
        refusals.push(oneTooMany(checked))
      }
    }
    setRefused((earlier) => [
      ...earlier.filter(({ name }) => !files.some((file) => file.name === name)),
      ...refusals,
    ])
  }

  function retry(upload: Upload): void {
    // What is stored may already be counted, if only the answer to attaching it was lost.
    const mayRetry = upload.stored !== null || hasRoom()
    setRefused([...refused.filter(({ id }) => id !== upload.id), ...(mayRetry ? [] : [oneTooMany(upload)])])
    if (mayRetry) retryUpload(upload)
  }

  return (
    <Stack gap={8}>
      {own.length + refused.length > 0 && (
        <List>
          {own.map((upload) => (
            <UploadRow key={upload.id} upload={upload} onRetry={() => retry(upload)} />
          ))}
          {refused.map((file) => (
            <RefusedRow
              key={`refused-${file.id}`}
              file={file}
              onRemove={() => setRefused(refused.filter((other) => other !== file))}
            />
          ))}
        </List>
      )}
      <FileChooser onFiles={add} />
    </Stack>
  )
}

function oneTooMany({ id, name }: CheckedFile): RefusedFile {
  return { ok: false, id, name, code: 'too_many_documents' }
}
