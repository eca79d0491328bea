import FileUp from 'lucide-react-native/icons/file-up'
import { type ReactElement, useState } from 'react'
import { CAN_DROP } from '@/platform/files/drop'
import { type LocalFile, pickList } from '@/platform/files/picker'
import { Button } from '@/ui/button'
import { DropArea } from '@/ui/drop-area'
import { useDroppedFiles } from '@/ui/dropped-files'
import { Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useImportTexts } from './texts'

export function ListChooser({ onFile }: { onFile(file: LocalFile): void }): ReactElement {
  const texts = useImportTexts()

  const [problem, setProblem] = useState<'oneFile' | 'notProvided' | null>(null)

  const isHovering = useDroppedFiles(([file, second]) =>
    file && !second ? onFile(file) : setProblem('oneFile'),
  )

  const pick = (): Promise<void> =>
    pickList().then(
      (file) => (file ? onFile(file) : undefined),
      () => setProblem('notProvided'),
    )
  const button = <Button look="filled" icon={FileUp} label={texts.chooseFile} onPress={pick} />
  return (
    <Stack>
      <Text>{texts.intro}</Text>
      {CAN_DROP ? (
        <DropArea isActive={isHovering}>
          {button}
          <Text size="small">{texts.drop}</Text>
        </DropArea>
      ) : (
        <Inline>{button}</Inline>
      )}
      {problem && <Notice tone="warning" text={texts[problem]} />}
      <Text size="small" color="muted">
        {texts.needs}
      </Text>
    </Stack>
  )
}
