import { breakLines, drawLine, type Line, type Style } from './lines'

export const PAGE = { width: 595.28, height: 841.89, margin: 56 }
export const WIDTH = PAGE.width - 2 * PAGE.margin

export interface Column {
  /** From the left margin. */
  x: number
  lines: Line[]
}

export interface RowOptions {
  leading: number
  tag?: 'H1' | 'H2' | 'P'
  /** The room that must remain under the row's last line, for what belongs with it. */
  keep?: number
  tint?: string
}

/** Pages that are filled from the top, between `top` and `bottom`, and tagged for screen readers. */
export class Sheet {
  private y: number
  private page = 0
  private readonly root: PDFKit.PDFStructureElement

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly top: number,
    private readonly bottom: number,
  ) {
    this.y = top
    this.root = pdf.struct('Document')
    pdf.addStructure(this.root).addPage()
  }

  column(text: string, style: Style, x = 0, width = WIDTH - x): Column {
    return { x, lines: breakLines(this.pdf, text, style, width) }
  }

  /** A page starts with no space. */
  space(height: number): void {
    if (this.y > this.top) this.y += height
  }

  /** Turns the page unless it has this much room. */
  need(height: number): void {
    this.pdf.switchToPage(this.page)
    if (this.y + height <= this.bottom || this.y === this.top) return
    this.pdf.addPage()
    this.page += 1
    this.y = this.top
  }

  /** A stripe of colour across the page. */
  band(height: number, color: string): void {
    this.need(0)
    this.paint(height, color)
    this.y += height
  }

  /** Columns side by side, over as many pages as they take. No line is left alone at the foot or head of one. */
  row(columns: Column[], { leading, tag = 'P', keep = 0, tint }: RowOptions): void {
    const count = Math.max(...columns.map(({ lines }) => lines.length))
    const places = Array.from({ length: count }, (_, index) => {
      const left = count - index
      this.need(left <= 2 ? left * leading + keep : (index === 0 ? 2 : 1) * leading)
      // Stripes overlap, or a viewer would show their seams.
      if (tint) this.paint(leading + 1, tint)
      this.y += leading
      return { page: this.page, baseline: this.y - leading * 0.28 }
    })

    for (const { x, lines } of columns) {
      const element = this.pdf.struct(tag)
      this.root.add(element)
      for (const [index, { page, baseline }] of places.slice(0, lines.length).entries()) {
        this.pdf.switchToPage(page)
        element.add(this.pdf.markStructureContent(tag))
        drawLine(this.pdf, lines[index] as Line, PAGE.margin + x, baseline)
        this.pdf.endMarkedContent()
      }
      element.end()
    }
  }

  private paint(height: number, color: string): void {
    this.pdf.markContent('Artifact').rect(PAGE.margin, this.y, WIDTH, height).fill(color).endMarkedContent()
  }
}
