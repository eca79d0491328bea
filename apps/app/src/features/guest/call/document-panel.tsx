import type { CallMessageView } from '@telemed/contract/call-views'
import { exportName } from '@telemed/domain/documents/file-rules'
import { type ReactElement, useEffect, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { exportFile } from '@/platform/files/export-file'
import { GuardedImage } from '@/platform/files/guarded-image'
import { PdfView } from '@/platform/files/pdf-view'
import { PinchArea } from '@/platform/input/pinch-area'
import { LargeButton } from '@/ui/large/button'
import { LargeNote, LargeText } from '@/ui/large/text'
import { Inline, Stack } from '@/ui/stack'
import { RADIUS, useColors } from '@/ui/tokens'
import { download } from '../../documents/download'
import type { Journey } from '../journey'
import { useGuestTexts } from '../texts'
import { useBusy } from '../use-busy'
import { useGuestCallTexts } from './texts'

export type SharedDocument = NonNullable<CallMessageView['document']>
type Problem = 'locked' | 'damaged' | 'unreachable'

const ZOOM = { min: 1, max: 4 }
const HALF = { flexGrow: 1, flexBasis: '45%' } as const

interface Shown {
  client: Journey['client']
  document: SharedDocument
}

interface ViewerProps extends Shown {
  zoom: number
  onZoom(factor: number): void
  onOpened(): void
  onProblem(problem: Problem): void
}

export function DocumentPanel({ client, document, onClose }: Shown & { onClose(): void }): ReactElement {
  const texts = useGuestCallTexts()
  const { tryAgain } = useGuestTexts()
  const backgroundColor = useColors().sunken
  const [zoom, setZoom] = useState(1)
  const [state, setState] = useState<'opening' | 'open' | Problem>('opening')
  const problem = state !== 'opening' && state !== 'open' && state
  const Viewer = document.mimeType === 'application/pdf' ? Pdf : Photo
  const zoomBy = (factor: number): void =>
    setZoom((before) => Math.min(ZOOM.max, Math.max(ZOOM.min, before * factor)))

  const [isSaving, save] = useBusy(async () => {
    const { id, name, mimeType } = document
    const content = await download(client.content({ documentId: id }))
    if (content.ok) await exportFile({ name: exportName(name, mimeType), mimeType, bytes: content.value })
    else setState('unreachable')
  })

  return (
    <>
      <View style={{ flex: 1, borderRadius: RADIUS.control, overflow: 'hidden', backgroundColor }}>
        {problem ? (
          <Stack padding={8}>
            <LargeNote tone="danger" text={texts[problem]} />
            {problem === 'unreachable' && (
              <LargeButton look="filled" label={tryAgain} onPress={() => setState('opening')} />
            )}
          </Stack>
        ) : (
          <Viewer
            client={client}
            document={document}
            zoom={zoom}
            onZoom={zoomBy}
            onOpened={() => setState('open')}
            onProblem={setState}
          />
        )}
        {state === 'opening' && (
          <LargeText role="status" style={{ position: 'absolute', top: 16, left: 16 }}>
            {texts.opening}
          </LargeText>
        )}
      </View>
      <Inline wrap align="stretch">
        <LargeButton style={HALF} label={texts.smaller} onPress={() => zoomBy(1 / 1.6)} />
        <LargeButton style={HALF} label={texts.larger} onPress={() => zoomBy(1.6)} />
        <LargeButton style={HALF} label={texts.keep} isBusy={isSaving} onPress={save} />
        <LargeButton style={HALF} label={texts.close} onPress={onClose} />
      </Inline>
    </>
  )
}

function Photo({ client, document, zoom, onZoom, onOpened, onProblem }: ViewerProps): ReactElement {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 })
  const [aspect, setAspect] = useState(1)
  const drawnWidth = Math.floor(Math.min(width, height * aspect) * zoom)
  const centred = { flexGrow: 1, justifyContent: 'center' } as const
  return (
    <PinchArea onZoom={onZoom}>
      <ScrollView onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} contentContainerStyle={centred}>
        <ScrollView horizontal style={{ flexGrow: 0 }} contentContainerStyle={centred}>
          <View style={{ width: drawnWidth, height: Math.floor(drawnWidth / aspect) }}>
            <GuardedImage
              request={client.preview.request({ documentId: document.id })}
              label={document.name}
              fit="contain"
              onLoad={(size) => {
                setAspect(size.width / size.height)
                onOpened()
              }}
              onError={() => onProblem('unreachable')}
            />
          </View>
        </ScrollView>
      </ScrollView>
    </PinchArea>
  )
}

function Pdf({ client, document, zoom, onZoom, onOpened, onProblem }: ViewerProps): ReactElement | null {
  const { page } = useGuestCallTexts()
  const [bytes, setBytes] = useState<Uint8Array<ArrayBuffer> | null>(null)
  useEffect(() => {
    void download(client.content({ documentId: document.id })).then((content) =>
      content.ok ? setBytes(content.value) : onProblem('unreachable'),
    )
  }, [client, document.id, onProblem])

  return (
    bytes && (
      <PdfView
        bytes={bytes}
        password=""
        label={document.name}
        pageLabel={page}
        zoom={zoom}
        zoomRange={ZOOM}
        turns={0}
        onZoom={onZoom}
        onPage={onOpened}
        onProblem={onProblem}
      />
    )
  )
}
