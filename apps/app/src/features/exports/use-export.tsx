import type { Result } from '@telemed/client/result'
import type { PatientNames } from '@telemed/domain/patients/naming'
import { RECORD_TYPES, type RecordType, recordName } from '@telemed/domain/records'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useIsOffline } from '@/data/offline'
import { useWrite } from '@/data/write'
import { deviceTimeZone } from '@/features/consultations/wall-time'
import { type ExportOutcome, exportAnswer } from '@/platform/export-file'
import { confirm } from '@/ui/dialog'
import { useLanguage } from '@/ui/language'
import { FailureNotice, Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { useExportTexts } from './texts'

interface Exporting {
  start(type: RecordType): Promise<void>
  isOffline: boolean
  /** How it is going, or else `hint`. */
  status: ReactElement
}

/** Asks, fetches and hands over a record. `id` is the act's, or the patient's for an archive. */
export function useExport(patient: PatientNames, id: string, hint: string): Exporting {
  const texts = useExportTexts()
  const language = useLanguage()
  const isOffline = useIsOffline()
  const write = useWrite()
  const [outcome, setOutcome] = useState<ExportOutcome>('done')

  function request(type: RecordType): Promise<Result<Response>> {
    const timeZone = deviceTimeZone()
    if (type === 'archive') return client.records.archive({ patientId: id, language, timeZone })
    if (type === 'pdf') return client.records.pdf({ actId: id, language, timeZone })
    return client.records.fhir({ actId: id, language })
  }

  async function start(type: RecordType): Promise<void> {
    const question = { title: texts[`${type}Title`], text: texts.leaves, confirmLabel: texts.export }
    if (write.isBusy || !(await confirm(question))) return
    await write.run(async () => {
      setOutcome('done')
      const result = await request(type)
      const file = { name: recordName(type, patient, id), mimeType: RECORD_TYPES[type].mimeType }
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
