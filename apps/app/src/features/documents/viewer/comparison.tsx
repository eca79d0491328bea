import type { DocumentSummary } from '@telemed/contract/documents'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useState } from 'react'
import { Dialog } from '@/ui/dialog'
import { useFormat } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { defineTexts } from '@/ui/language'
import { List, Row } from '@/ui/list'
import { Stack } from '@/ui/stack'
import { DocumentRow } from '../document-row'
import { ImageViewer } from './image-viewer'

const useTexts = defineTexts({
  first: ['First image', 'Première image'],
  second: ['Second image', 'Seconde image'],
})

/** Narrower than this, two panes with their controls do not fit beside each other. */
const SIDE_BY_SIDE_WIDTH = 600

/** Two of at least two images, each with its own zoom. On an upright phone, one is above the other. */
export function Comparison({ images }: { images: DocumentSummary[] }): ReactElement {
  const texts = useTexts()
  const [isWide, setWide] = useState(true)
  return (
    <Stack
      fill
      gap={4}
      style={{ flexDirection: isWide ? 'row' : 'column' }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWide(layout.width >= SIDE_BY_SIDE_WIDTH)
      }
    >
      <Pane label={texts.first} images={images} startAt={0} />
      <Pane label={texts.second} images={images} startAt={1} />
    </Stack>
  )
}

function Pane({
  label,
  images,
  startAt,
}: {
  label: string
  images: DocumentSummary[]
  startAt: number
}): ReactElement | null {
  const format = useFormat()
  const [chosenId, setChosenId] = useState<string>()
  const [isChoosing, setChoosing] = useState(false)
  const image = images.find(({ id }) => id === chosenId) ?? images[startAt]
  if (!image) return null

  function choose({ id }: DocumentSummary): void {
    setChosenId(id)
    setChoosing(false)
  }
  return (
    <Stack fill gap={0} role="group" aria-label={label}>
      <Row
        title={image.name}
        isTitleCut
        subtitle={format.dateTime(image.uploadedAt)}
        trailing={<Icon glyph={ChevronDown} />}
        onPress={() => setChoosing(true)}
      />
      <ImageViewer key={image.id} document={image} />
      {isChoosing && (
        <Dialog title={label} onClose={() => setChoosing(false)}>
          <List>
            {images.map((one) => (
              <DocumentRow key={one.id} document={one} onPress={() => choose(one)} />
            ))}
          </List>
        </Dialog>
      )}
    </Stack>
  )
}
