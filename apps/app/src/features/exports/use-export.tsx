import type { Result } from '@telemed/client/result'
import { type ReactElement, useState } from 'react'
import { useIsOffline } from '@/data/offline'
import { useWrite } from '@/data/write'
import { type ExportOutcome, exportAnswer } from '@/platform/files/export-file'
import { confirm } from '@/ui/dialog'
import { FailureNotice, Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { useExportTexts } from './texts'

export interface Export {
  /** Of the question that comes first. */
  title: string
  file: { name: string; mimeType: string }
  request(unreadable?: 'omit'): Promise<Result<Response>>
}

interface Exporting {
  start(asked: Export): Promise<void>
  isOffline: boolean
  /** How it is going, or else `hint`. */
  status: ReactElement
}

/** Asks, fetches and hands over a file. */
export function useExport(hint: string): Exporting {
  const texts = useExportTexts()
  const isOffline = useIsOffline()
  const write = useWrite()
  const [outcome, setOutcome] = useState<ExportOutcome>('done')

  async function start({ title, file, request }: Export): Promise<void> {
    const question = { title, text: texts.leaves, confirmLabel: texts.export }
    if (write.isBusy || !(await confirm(question))) return
    await write.run(async () => {
      setOutcome('done')
      let result = await request()
      const without = { title: texts.lostTitle, text: texts.lostText, confirmLabel: texts.exportWithout }
      if (!result.ok && result.code === 'document_unreadable' && (await confirm(without)))
        result = await request('omit')
      if (result.ok) setOutcome(await exportAnswer(file, result.value))
      return result
    })
  }

  const status = (
    <>
      <Text size="small" color="muted">
        {isOffline ? texts.offline : hint}
      </Text>
      {write.isBusy && <Notice tone="info" text={texts.exporting} />}
      {outcome !== 'done' && <Notice tone="danger" title={texts.notExported} text={texts[outcome]} />}
      <FailureNotice {...write} title={texts.notExported} />
    </>
  )
  return { start, isOffline, status }
}
