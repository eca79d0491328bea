import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist'
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react'
import type { PdfViewProps } from './pdf-view'
import { forgetLibrary, loadLibrary, openPdf } from './pdfjs/library'
import { Page, type Size } from './pdfjs/page'
import { useAnchoredZoom } from './pdfjs/use-anchored-zoom'

const MARGIN = 12
const READABLE_WIDTH = 900

export function PdfView(props: PdfViewProps): ReactElement {
  const { bytes, password, label, pageLabel, zoom, turns, onZoom, onPage, onProblem } = props
  const scroller = useRef<HTMLElement>(null)
  const [opened, setOpened] = useState<{ pdf: PDFDocumentProxy; firstSize: Size } | null>(null)
  const [room, setRoom] = useState(0)
  const width = Math.floor(Math.min(room - 2 * MARGIN, READABLE_WIDTH) * zoom)
  useAnchoredZoom(scroller, `${width} ${turns}`, onZoom)

  const fail = useEffectEvent(onProblem)
  const announce = useEffectEvent(onPage)
  useEffect(() => {
    let isWanted = true
    let task: PDFDocumentLoadingTask | undefined
    async function open(): Promise<void> {
      const library = await loadLibrary()
      if (!isWanted) return
      task = openPdf(library, bytes, password)
      const pdf = await task.promise
      setOpened({ pdf, firstSize: (await pdf.getPage(1)).getViewport({ scale: 1 }) })
      announce(1, pdf.numPages)
      scroller.current?.focus()
    }
    open().catch(({ name }: Error) => {
      if (!isWanted) return
      // What pdf.js finds wrong with a document is an "…Exception". Anything else is its own failure to load.
      if (name.endsWith('Exception')) return fail(name === 'PasswordException' ? 'locked' : 'damaged')
      forgetLibrary()
      fail('unreachable')
    })
    return () => {
      isWanted = false
      void task?.destroy()
    }
  }, [bytes, password])

  useEffect(() => {
    // A screen behind another has no width, and keeps its layout for the way back.
    const observer = new ResizeObserver(
      ([entry]) => entry?.contentRect.width && setRoom(entry.contentRect.width),
    )
    if (scroller.current) observer.observe(scroller.current)
    return () => observer.disconnect()
  }, [])

  function reportPage({ scrollTop, clientHeight, scrollHeight }: HTMLElement): void {
    // The reading line moves down the view as it scrolls, so that the first and last pages both get their turn.
    const line = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight)
    const pages = [...(scroller.current?.querySelectorAll('section') ?? [])]
    onPage(Math.max(1, pages.findLastIndex(({ offsetTop }) => offsetTop <= line) + 1), pages.length)
  }

  return (
    <section
      ref={scroller}
      aria-label={label}
      // biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard scrolls only what it can focus
      tabIndex={0}
      data-ring="inside"
      onScroll={({ currentTarget }) => reportPage(currentTarget)}
      style={{
        position: 'absolute',
        inset: 0,
        isolation: 'isolate',
        overflow: 'auto',
        scrollbarGutter: 'stable',
        touchAction: 'pan-x pan-y',
      }}
    >
      <link rel="stylesheet" href="/pdf-page.css" />
      {opened && room > 0 && (
        <div
          style={{
            position: 'relative',
            zIndex: -1,
            display: 'grid',
            gap: MARGIN * zoom,
            padding: MARGIN,
            width,
            margin: '0 auto',
          }}
        >
          {Array.from({ length: opened.pdf.numPages }, (_, index) => index + 1).map((number) => (
            <Page
              key={number}
              pdf={opened.pdf}
              number={number}
              label={pageLabel(number)}
              width={width}
              turns={turns}
              likelySize={opened.firstSize}
              scroller={scroller}
              onError={() => onProblem('damaged')}
            />
          ))}
        </div>
      )}
    </section>
  )
}
