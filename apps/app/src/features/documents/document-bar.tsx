import type { DocumentView } from '@telemed/contract/documents'
import { exportName } from '@telemed/domain/documents/file-rules'
import Download from 'lucide-react-native/icons/download'
import Info from 'lucide-react-native/icons/info'
import Share from 'lucide-react-native/icons/share-2'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { useMe } from '@/data/session'
import { useWrite } from '@/data/write'
import { newId } from '@/platform/device'
import { exportFile } from '@/platform/files/export-file'
import { IconButton } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { dotted, useFormat } from '@/ui/format'
import { HeaderButton } from '@/ui/header-button'
import { defineTexts } from '@/ui/language'
import { FailureNotice, Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useExportTexts } from '../exports/texts'
import { DetailsDialog } from './details-dialog'
import { download } from './download'
import { useSender } from './sender'
import { ShareDialog } from './share-dialog'

const useTexts = defineTexts({
  share: ['Share to an act or chat', 'Partager dans un acte ou une conversation'],
  details: ['Details', 'Détails'],

  exportTitle: [(name: string) => `Export ${name}?`, (name: string) => `Exporter ${name} ?`],

  delete: ['Delete', 'Supprimer'],
  deleteTitle: [(name: string) => `Delete ${name}?`, (name: string) => `Supprimer ${name} ?`],
  deleteText: ['It cannot be recovered.', 'Il ne pourra pas être récupéré.'],
  notDeleted: ['Not deleted', 'Non supprimé'],
})

/** A document's name, and what can be done with it. */
export function DocumentBar({
  document,
  onDeleted,
}: {
  document: DocumentView
  onDeleted(): void
}): ReactElement {
  const texts = useTexts()
  const exportTexts = useExportTexts()
  const format = useFormat()
  const now = useNow()
  const isOwn = useMe().id === document.ownerId
  const sender = useSender(document)
  const exporting = useWrite()
  const deleting = useWrite()
  const [dialog, setDialog] = useState<'share' | 'details' | null>(null)
  const [hasDeviceRefused, setDeviceRefused] = useState(false)
  const { id: documentId, name, mimeType } = document

  async function exportIt(): Promise<void> {
    const question = {
      title: texts.exportTitle(name),
      text: exportTexts.leaves,
      confirmLabel: exportTexts.export,
    }
    if (!(await confirm(question))) return
    setDeviceRefused(false)
    const opening = newId()
    await exporting.run(
      () => download(client.documents.export({ documentId, opening })),
      (bytes) =>
        exportFile({ name: exportName(name, mimeType), mimeType, bytes }).catch(() => setDeviceRefused(true)),
    )
  }

  async function deleteIt(): Promise<void> {
    const question = { title: texts.deleteTitle(name), text: texts.deleteText, confirmLabel: texts.delete }
    if (await confirm({ ...question, isDestructive: true })) {
      await deleting.run(() => client.documents.remove({ documentId }), onDeleted)
    }
  }

  return (
    <Stack gap={8}>
      <Inline wrap gap={4}>
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
          <Text strong level={2}>
            {name}
          </Text>
          <Text size="small" color="muted">
            {dotted(sender, format.moment(document.uploadedAt, now))}
          </Text>
        </Stack>
        <Inline gap={0} style={{ marginRight: -12 }}>
          {isOwn && <HeaderButton icon={Share} label={texts.share} onPress={() => setDialog('share')} />}
          <HeaderButton icon={Download} label={exportTexts.export} onPress={exportIt} />
          <IconButton icon={Info} label={texts.details} onPress={() => setDialog('details')} />
          {isOwn && !document.shared && <IconButton icon={Trash} label={texts.delete} onPress={deleteIt} />}
        </Inline>
      </Inline>
      {exporting.isBusy && <Notice tone="info" text={exportTexts.exporting} />}
      {hasDeviceRefused && (
        <Notice tone="danger" title={exportTexts.notExported} text={exportTexts.refused} />
      )}
      <FailureNotice {...exporting} title={exportTexts.notExported} />
      <FailureNotice {...deleting} title={texts.notDeleted} />
      {dialog === 'share' && <ShareDialog document={document} onClose={() => setDialog(null)} />}
      {dialog === 'details' && <DetailsDialog document={document} onClose={() => setDialog(null)} />}
    </Stack>
  )
}
