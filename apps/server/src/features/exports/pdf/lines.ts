import { joined, leftToRight, paragraphsOf, type Run } from './runs'

export interface Style {
  size: number
  color: string
  isBold?: boolean
  align?: 'right'
  /** Text that a person wrote: a paragraph in Arabic or Hebrew starts on the right. */
  isFree?: boolean
}

/** Runs from left to right, each at its distance from the left of the column. */
export interface Line {
  runs: (Run & { x: number })[]
  style: Style
}

const TAB_STOP = 28

/** With a list of features, the library shapes a run whole. Without, word by word from the left, and caches them. */
function useFace(pdf: PDFKit.PDFDocument, { face, level }: Run, size: number): PDFKit.Mixins.TextOptions {
  pdf.font((level % 2 === 1 ? face.rtl : face.ltr) as unknown as Buffer).fontSize(size)
  return level % 2 === 1 ? { features: [] } : {}
}

/** Fills lines word by word. A word that is longer than a line is broken between its characters. */
export function breakLines(pdf: PDFKit.PDFDocument, text: string, style: Style, width: number): Line[] {
  const advance = (x: number, run: Run): number =>
    run.text === '\t'
      ? (Math.floor(x / TAB_STOP) + 1) * TAB_STOP
      : x + pdf.widthOfString(run.text, useFace(pdf, run, style.size))
  const endOf = (runs: Run[], x: number): number => joined(runs).reduce(advance, x)

  function place(runs: Run[], level: number): Line {
    let end = 0
    const measured = joined(withoutLastSpaces(runs)).map((run) => {
      const start = end
      end = advance(start, run)
      return { ...run, width: end - start }
    })
    let x = style.align === 'right' || level % 2 === 1 ? width - end : 0
    const placed = leftToRight(measured).map((run) => {
      x += run.width
      return { ...run, x: x - run.width }
    })
    return { runs: placed.filter((run) => run.text !== '\t'), style }
  }

  return paragraphsOf(text, style.isBold ?? false, style.isFree ? 'auto' : 'ltr').flatMap(
    ({ words, level }) => {
      const lines: Run[][] = [[]]
      let x = 0
      for (const word of words) {
        const isTooLong = endOf(withoutLastSpaces(word), 0) > width
        for (const piece of isTooLong ? word.map((run) => [run]) : [word]) {
          const ink = withoutLastSpaces(piece)
          if (x > 0 && ink.length > 0 && endOf(ink, x) > width) {
            lines.push([])
            x = 0
          }
          lines.at(-1)?.push(...piece)
          x = endOf(piece, x)
        }
      }
      return lines.map((runs) => place(runs, level))
    },
  )
}

function withoutLastSpaces(runs: Run[]): Run[] {
  return runs.slice(0, runs.findLastIndex(({ text }) => text !== ' ' && text !== '\t') + 1)
}

export function drawLine(
  pdf: PDFKit.PDFDocument,
  { runs, style }: Line,
  left: number,
  baseline: number,
): void {
  pdf.fillColor(style.color)
  for (const run of runs) {
    const options = useFace(pdf, run, style.size)
    pdf.text(run.text, left + run.x, baseline, { ...options, lineBreak: false, baseline: 'alphabetic' })
  }
}
