import type { ReactElement } from 'react'
import type { DraftStatus as Status } from '@/data/drafts'
import { Text } from '@/ui/text'
import { useReportTexts } from '../texts'

export function DraftStatus({ status }: { status: Status }): ReactElement {
  return (
    <Text size="small" color={status === 'onDeviceOnly' ? 'warning' : 'muted'}>
      {useReportTexts()[status]}
    </Text>
  )
}
