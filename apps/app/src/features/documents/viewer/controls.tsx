import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Scan from 'lucide-react-native/icons/scan'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import type { ReactElement, ReactNode } from 'react'
import { IconButton } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { Stack } from '@/ui/stack'
import { Stage, StageBar } from '@/ui/stage'
import { Text } from '@/ui/text'
import { type Framing, fitted, turned, type ZoomRange, zoomed } from './framing'

const useTexts = defineTexts({
  zoomIn: ['Zoom in', 'Agrandir'],
  zoomOut: ['Zoom out', 'Réduire'],
  fit: ['Fit to screen', 'Ajuster à l’écran'],
  rotate: ['Rotate', 'Pivoter'],
  percent: [(percent: number) => `${percent}%`, (percent: number) => `${percent} %`],
})

const ZOOM_STEP = 1.5

export type Change = (framing: Framing) => Framing

interface ControlsProps {
  zoom: number
  range: ZoomRange
  onChange(change: Change): void
  /** What further keys do. */
  keys?: Record<string, Change>
  /** Such as the page number. */
  position?: string | undefined
  /** Shown in place of the document, whose controls then rest. */
  message: ReactNode
  children: ReactNode
}

/** A stage with the buttons and keys that zoom and turn what is on it. */
export function Controls({
  zoom,
  range,
  onChange,
  keys,
  position,
  message,
  children,
}: ControlsProps): ReactElement {
  const texts = useTexts()
  const zoomIn: Change = (framing) => zoomed(framing, range, ZOOM_STEP)
  const zoomOut: Change = (framing) => zoomed(framing, range, 1 / ZOOM_STEP)
  const byKey: Record<string, Change> = {
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    0: fitted,
    r: turned,
    ...keys,
  }
  const disabled = Boolean(message)

  const webOnly = {
    onKeyDown(event: KeyboardEvent): void {
      const change = byKey[event.key]
      if (!change || disabled || event.ctrlKey || event.metaKey || event.altKey) return
      event.preventDefault()
      onChange(change)
    },
  }
  return (
    <Stack fill gap={0} {...(webOnly as object)}>
      <Stage message={message}>{children}</Stage>
      <StageBar>
        {position && !disabled ? (
          <Text size="small" color="muted" style={{ ...FIGURES, paddingHorizontal: 8 }}>
            {position}
          </Text>
        ) : null}
        <IconButton
          icon={ZoomOut}
          label={texts.zoomOut}
          disabled={disabled}
          onPress={() => onChange(zoomOut)}
        />
        <Text size="small" color="muted" centered style={{ ...FIGURES, minWidth: 48 }}>
          {texts.percent(Math.round(zoom * 100))}
        </Text>
        <IconButton icon={ZoomIn} label={texts.zoomIn} disabled={disabled} onPress={() => onChange(zoomIn)} />
        <IconButton icon={Scan} label={texts.fit} disabled={disabled} onPress={() => onChange(fitted)} />
        <IconButton
          icon={RotateCw}
          label={texts.rotate}
          disabled={disabled}
          onPress={() => onChange(turned)}
        />
      </StageBar>
    </Stack>
  )
}

const FIGURES = { fontVariant: ['tabular-nums' as const] }
