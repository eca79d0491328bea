import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import Pdf from 'react-native-pdf'
import { discard, scratchFile } from './scratch'

export interface PdfViewProps {
  bytes: Uint8Array<ArrayBuffer>
  password: string
  label: string
  pageLabel(page: number): string
  /** 1 fits the width. */
  zoom: number
  zoomRange: { min: number; max: number }
  /** Quarter turns, clockwise. */
  turns: number
  onZoom(factor: number): void
  /** First called when the document has opened. */
  onPage(page: number, pages: number): void
  onProblem(problem: 'locked' | 'damaged' | 'unreachable'): void
}

/** Every page of a PDF, one below the other. */
export function PdfView(props: PdfViewProps): ReactElement {
  const { bytes, password, label, zoom, zoomRange, turns, onPage, onProblem } = props
  const [uri, setUri] = useState<string | null>(null)
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })

  const fail = useEffectEvent(() => onProblem('unreachable'))
  useEffect(() => {
    const file = scratchFile('document.pdf')
    try {
      file.write(bytes)
      setUri(file.uri)
    } catch {
      fail()
    }
    return () => discard(file.parentDirectory)
  }, [bytes])

  return (
    <View
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
    >
      {uri && width > 0 && (
        <Pdf
          source={{ uri }}
          password={password}
          trustAllCerts={false}
          fitPolicy={0}
          scale={zoom}
          minScale={zoomRange.min}
          maxScale={zoomRange.max}
          onLoadComplete={(pages) => onPage(1, pages)}
          onPageChanged={onPage}
          // The library tells a lock from damage by its message alone.
          onError={({ message }) => onProblem(/password/i.test(message) ? 'locked' : 'damaged')}
          style={{
            ...(turns % 2 === 0 ? { width, height } : { width: height, height: width }),
            transform: [{ rotate: `${turns * 90}deg` }],
            backgroundColor: 'transparent',
          }}
        />
      )}
    </View>
  )
}
