import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { type ReactElement, useState } from 'react'
import { CAN_DROP } from '@/platform/files/drop'
import { type LocalFile, pickFiles, SOURCES, type Source } from '@/platform/files/picker'
import { Button } from '@/ui/button'
import { DropArea } from '@/ui/drop-area'
import { useDroppedFiles } from '@/ui/dropped-files'
import { defineTexts } from '@/ui/language'
import { Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'

const useTexts = defineTexts({
  camera: ['Take a photo', 'Prendre une photo'],
  gallery: ['Gallery', 'Galerie'],
  files: ['Add files', 'Ajouter des fichiers'],
  drop: ['or drop or paste them here', 'ou déposez-les ou collez-les ici'],
  release: ['Drop to add', 'Déposez pour ajouter'],
  limits: ['JPEG, PNG, HEIC or PDF, up to 20 MB each', 'JPEG, PNG, HEIC ou PDF, 20 Mo au plus par fichier'],
  denied: [
    'Telemed may not use the camera. Allow it in the phone’s settings, under Telemed.',
    'Telemed n’a pas accès à l’appareil photo. Autorisez-le dans les réglages du téléphone, sous Telemed.',
  ],
  broken: [
    'The phone could not provide the file. Try again, or choose it another way.',
    'Le téléphone n’a pas pu fournir le fichier. Réessayez, ou choisissez-le autrement.',
  ],
})

const GLYPHS = { camera: Camera, gallery: Images, files: Paperclip }

/** Every way of choosing files that this device has. */
export function FileChooser({ onFiles }: { onFiles(files: LocalFile[]): void }): ReactElement {
  const texts = useTexts()
  const isHovering = useDroppedFiles(onFiles)
  const [problem, setProblem] = useState<'denied' | 'broken' | null>(null)

  async function pick(source: Source): Promise<void> {
    setProblem(null)
    const picked = await pickFiles(source).catch(() => 'broken' as const)
    if (typeof picked === 'string') setProblem(picked)
    else if (picked.length > 0) onFiles(picked)
  }

  const buttons = SOURCES.map((source) => (
    <Stack key={source} style={{ flexGrow: CAN_DROP ? 0 : 1, maxWidth: '100%' }}>
      <Button icon={GLYPHS[source]} label={texts[source]} onPress={() => pick(source)} />
    </Stack>
  ))
  const limits = (
    <Text size="caption" color="muted">
      {texts.limits}
    </Text>
  )
  return (
    <Stack gap={8}>
      {CAN_DROP ? (
        <DropArea isActive={isHovering}>
          {buttons}
          <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
            <Text size="small">{isHovering ? texts.release : texts.drop}</Text>
            {limits}
          </Stack>
        </DropArea>
      ) : (
        <>
          <Inline wrap>{buttons}</Inline>
          {limits}
        </>
      )}
      {problem && <Notice tone="warning" text={texts[problem]} />}
    </Stack>
  )
}
