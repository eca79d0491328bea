import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist'
import { type ReactElement, type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import { loadLibrary } from './library'

/** The largest canvas that iOS draws. An A4 page gets some 400 dots an inch from it. */
const MAX_PIXELS = 4096 * 4096
/** While a zoom goes on, the last drawing is stretched. */
const SETTLE_MS = 120

export interface Size {
  width: number
  height: number
}

interface PageProps {
  pdf: PDFDocumentProxy
  number: number
  label: string
  width: number
  turns: number
  /** Stands in until the page has been read. */
  likelySize: Size
  scroller: RefObject<HTMLElement | null>
  onError(): void
}

/** Holds a page's place, and pixels only while it is within a screen of the view. */
export function Page({
  pdf,
  number,
  label,
  width,
  turns,
  likelySize,
  scroller,
  onError,
}: PageProps): ReactElement {
  const frame = useRef<HTMLElement>(null)
  const [isNear, setNear] = useState(false)
  const [page, setPage] = useState<PDFPageProxy | null>(null)
  const fail = useEffectEvent(onError)

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setNear(entries.at(-1)?.isIntersecting ?? false), {
      root: scroller.current,
      rootMargin: '100% 0px',
    })
    if (frame.current) observer.observe(frame.current)
    return () => observer.disconnect()
  }, [scroller])

  useEffect(() => {
    if (isNear) pdf.getPage(number).then(setPage, () => pdf.loadingTask.destroyed || fail())
  }, [isNear, pdf, number])

  const size = page?.getViewport({ scale: 1 }) ?? likelySize
  const height = width * (turns % 2 === 0 ? size.height / size.width : size.width / size.height)
  return (
    <section
      ref={frame}
      aria-label={label}
      style={{ position: 'relative', width, height, background: 'white' }}
    >
      {isNear && page && <Drawing key={turns} page={page} width={width} turns={turns} onError={onError} />}
    </section>
  )
}

type DrawingProps = Pick<PageProps, 'width' | 'turns' | 'onError'> & { page: PDFPageProxy }

function Drawing({ page, width, turns, onError }: DrawingProps): ReactElement {
  const picture = useRef<HTMLDivElement>(null)
  const text = useRef<HTMLDivElement>(null)
  const fail = useEffectEvent(onError)
  const rotation = (page.rotate + turns * 90) % 360
  const natural = page.getViewport({ scale: 1, rotation })
  const scale = width / natural.width
  const pixelScale = Math.min(
    scale * devicePixelRatio,
    Math.sqrt(MAX_PIXELS / (natural.width * natural.height)),
  )

  useEffect(() => {
    let task: ReturnType<PDFPageProxy['render']> | undefined
    const draw = (): void => {
      const viewport = page.getViewport({ scale: pixelScale, rotation })
      const canvas = document.createElement('canvas')
      canvas.width = Math.floor(viewport.width)
      canvas.height = Math.floor(viewport.height)
      task = page.render({ canvas, viewport })
      task.promise.then(
        () => show(picture.current, canvas),
        (error: Error) => {
          canvas.width = 0
          if (error.name !== 'RenderingCancelledException') fail()
        },
      )
    }
    const timer = setTimeout(draw, picture.current?.firstChild ? SETTLE_MS : 0)
    return () => {
      clearTimeout(timer)
      task?.cancel()
    }
  }, [page, pixelScale, rotation])

  useEffect(() => {
    const [holder, container] = [picture.current, text.current]
    if (!container) return undefined
    // Unseen text over the picture, to select, search and read aloud. The page is whole without it.
    const viewport = page.getViewport({ scale: 1, rotation })
    loadLibrary()
      .then(({ TextLayer }) =>
        new TextLayer({ textContentSource: page.streamTextContent(), container, viewport }).render(),
      )
      .catch(() => {})
    return () => {
      show(holder)
      page.cleanup()
    }
  }, [page, rotation])

  return (
    <div className="pdf-page" style={{ '--total-scale-factor': scale * page.userUnit } as object}>
      <div ref={picture} />
      <div ref={text} className="pdf-text" />
    </div>
  )
}

function show(holder: HTMLElement | null, ...canvas: HTMLCanvasElement[]): void {
  // Safari frees a canvas's memory only once it has no size.
  for (const old of holder?.querySelectorAll('canvas') ?? []) old.width = 0
  holder?.replaceChildren(...canvas)
}
