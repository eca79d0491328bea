import { isPassing } from '@telemed/client/result'
import { de } from '@telemed/domain/french'
import FileUp from 'lucide-react-native/icons/file-up'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { Button, IconButton } from '@/ui/button'
import { useFailureTexts } from '@/ui/failure-texts'
import { dotted, useFormat } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { defineTexts } from '@/ui/language'
import { Progress } from '@/ui/progress'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { Tile } from '@/ui/tile'
import type { RefusedFile } from './check-file'
import { cancelUpload, type Upload } from './uploads'

const useTexts = defineTexts({
  waiting: ['Waiting', 'En attente'],
  sending: [(percent: number) => `Uploading ${percent}%`, (percent: number) => `Envoi ${percent} %`],
  saving: ['Saving…', 'Enregistrement…'],
  failed: ['Failed', 'Échec'],
  refused: ['Not added', 'Non ajouté'],
  cancel: [(name: string) => `Cancel ${name}`, (name: string) => `Annuler l’envoi ${de(name)}`],
})

export function UploadRow({ upload, onRetry }: { upload: Upload; onRetry(): void }): ReactElement {
  const texts = useTexts()
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const format = useFormat()
  const { name, sent, failure } = upload
  const cancel = (): void => cancelUpload(upload)

  if (failure) {
    return (
      <ProblemRow name={name} state={texts.failed} reason={failures[failure.code]} onRemove={cancel}>
        {(isPassing(failure) || upload.stored) && (
          <Button icon={RotateCw} label={common.retry} onPress={onRetry} />
        )}
      </ProblemRow>
    )
  }
  const state =
    sent === null ? texts.waiting : sent < 1 ? texts.sending(Math.floor(sent * 100)) : texts.saving
  return (
    <Inline gap={12} style={PADDING}>
      <Tile tone="primary">
        <Icon glyph={FileUp} color="primary" />
      </Tile>
      <Stack fill gap={4}>
        <Text strong>{name}</Text>
        <Progress label={name} value={sent ?? 0} />
        <Text size="small" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
          {dotted(format.size(upload.sizeBytes), state)}
        </Text>
      </Stack>
      {/* Once every byte has left, the server stores the file whatever we do. */}
      <IconButton icon={X} label={texts.cancel(name)} onPress={cancel} disabled={sent === 1} />
    </Inline>
  )
}

export function RefusedRow({ file, onRemove }: { file: RefusedFile; onRemove(): void }): ReactElement {
  const reason = useFailureTexts()[file.code]
  return <ProblemRow name={file.name} state={useTexts().refused} reason={reason} onRemove={onRemove} />
}

const PADDING = { paddingLeft: 16, paddingRight: 8, paddingVertical: 10 }

interface ProblemRowProps {
  name: string
  state: string
  reason: string
  onRemove(): void
  children?: ReactNode
}

function ProblemRow({ name, state, reason, onRemove, children }: ProblemRowProps): ReactElement {
  return (
    <Inline gap={12} align="flex-start" style={PADDING}>
      <Tile tone="danger">
        <Icon glyph={TriangleAlert} color="danger" />
      </Tile>
      <Inline fill wrap>
        <Stack role="alert" gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
          <Text strong>{name}</Text>
          <Text size="small" color="danger">
            <Text size="small" color="danger" strong>
              {state}
            </Text>
            {` · ${reason}`}
          </Text>
        </Stack>
        {children}
      </Inline>
      <IconButton icon={X} label={useCommonTexts().remove(name)} onPress={onRemove} />
    </Inline>
  )
}
