import { UNREACHABLE } from '@telemed/client/result'
import type { DocumentSummary } from '@telemed/contract/documents'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useOpening } from '@/data/read'
import { RemoteImage } from '@/platform/files/remote-image'
import { GestureArea } from '@/ui/gesture-area'
import { Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { type Change, Controls } from './controls'
import { FITTED, fitted, IMAGE_ZOOM, moved, place, type Size, zoomed } from './framing'

const KEY_STEP = 60
const ARROWS: Record<string, Change> = {
  ArrowLeft: (framing) => moved(framing, { x: KEY_STEP, y: 0 }),
  ArrowRight: (framing) => moved(framing, { x: -KEY_STEP, y: 0 }),
  ArrowUp: (framing) => moved(framing, { x: 0, y: KEY_STEP }),
  ArrowDown: (framing) => moved(framing, { x: 0, y: -KEY_STEP }),
}
const UNKNOWN: Size = { width: 1, height: 1 }

/** Shows the server's preview, which is upright and a JPEG whatever the original is. */
export function ImageViewer({ document }: { document: DocumentSummary }): ReactElement {
  const opening = useOpening(document.id)
  const [framing, setFraming] = useState(FITTED)
  const [stage, setStage] = useState(UNKNOWN)
  const [image, setImage] = useState(UNKNOWN)
  const [hasFailed, setFailed] = useState(false)

  function apply(change: Change): void {
    setFraming((current) => {
      const next = change(current)
      const { x, y } = place(next, image, stage)
      return { ...next, x, y }
    })
  }

  const { width, height, x, y } = place(framing, image, stage)
  const loading = { value: undefined, failure: hasFailed ? UNREACHABLE : null, retry: () => setFailed(false) }
  return (
    <Controls
      zoom={framing.zoom}
      range={IMAGE_ZOOM}
      onChange={apply}
      keys={ARROWS}
      message={(image === UNKNOWN || hasFailed) && <Loaded reading={loading} />}
    >
      <GestureArea
        label={document.name}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout)}
        onMove={(by) => apply((current) => moved(current, by))}
        onZoom={(factor, at) => apply((current) => zoomed(current, IMAGE_ZOOM, factor, at))}
        onDoubleTap={(at) =>
          apply((current) => (current.zoom > 1 ? fitted(current) : zoomed(current, IMAGE_ZOOM, 3, at)))
        }
      >
        {/* Laid out at the fitted size and scaled from there, so that a pinch costs no layout. */}
        <Stack
          style={{
            // Under the focus ring.
            zIndex: -1,
            width: width / framing.zoom,
            height: height / framing.zoom,
            transform: [
              { translateX: x },
              { translateY: y },
              { rotate: `${framing.turns * 90}deg` },
              { scale: framing.zoom },
            ],
          }}
        >
          {!hasFailed && (
            <RemoteImage
              request={client.documents.preview.request({ documentId: document.id, opening })}
              label={document.name}
              fit="contain"
              onLoad={setImage}
              onError={() => setFailed(true)}
            />
          )}
        </Stack>
      </GestureArea>
    </Controls>
  )
}
