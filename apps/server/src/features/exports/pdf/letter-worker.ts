import { buffer } from 'node:stream/consumers'
import Pdf from 'pdfkit'
import type { Block, Letter } from './letter'
import { breakLines, drawLine, type Line, type Style } from './lines'
import { PAGE, Sheet, WIDTH } from './sheet'

const COLORS = { ink: '#14262B', muted: '#4A5E64', primary: '#0A6468', rule: '#CBD6D7', tint: '#EFF5F5' }

const BODY: Style = { size: 10.5, color: COLORS.ink }
const VALUE: Style = { size: 9.5, color: COLORS.ink }
const LABEL: Style = { size: 9, color: COLORS.muted }
const SMALL: Style = { size: 7.5, color: COLORS.muted }
const NAME: Style = { ...BODY, isBold: true }
const LEADING = { body: 16, fact: 14, small: 11 }
const LABEL_WIDTH = 150
const EDGE = 36

export default async function typeset(letter: Letter): Promise<Uint8Array> {
  const pdf = new Pdf({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    pdfVersion: '1.7',
    tagged: true,
    displayTitle: true,
    lang: letter.language,
    info: {
      Title: letter.title,
      Author: letter.author,
      Creator: 'Telemed',
      CreationDate: new Date(letter.createdAt),
    },
  })
  const header = breakLines(pdf, letter.header, { ...LABEL, size: 8.5 }, WIDTH)
  const footer = breakLines(pdf, letter.footer, SMALL, WIDTH - 80)
  const headerEnd = EDGE + header.length * LEADING.small + 6
  const footerStart = PAGE.height - EDGE - footer.length * LEADING.small - 4

  const sheet = new Sheet(pdf, headerEnd + 20, footerStart - 14)
  for (const block of letter.blocks) drawBlock(sheet, block)

  const { count } = pdf.bufferedPageRange()
  const [page, of] = letter.pageWords
  const stack = (lines: Line[], top: number): void => {
    for (const [index, line] of lines.entries())
      drawLine(pdf, line, PAGE.margin, top + (index + 1) * LEADING.small)
  }
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index)
    pdf.markContent('Artifact', { type: 'Pagination' })
    for (const y of [headerEnd, footerStart]) pdf.rect(PAGE.margin, y, WIDTH, 0.5).fill(COLORS.rule)
    stack(header, EDGE)
    stack(footer, footerStart + 2)
    stack(
      breakLines(pdf, `${page} ${index + 1} ${of} ${count}`, { ...SMALL, align: 'right' }, WIDTH),
      footerStart + 2,
    )
    pdf.endMarkedContent()
  }
  pdf.end()
  return buffer(pdf)
}

function drawBlock(sheet: Sheet, block: Block): void {
  switch (block.kind) {
    case 'title':
      sheet.row([sheet.column(block.text, { size: 20, color: COLORS.primary, isBold: true })], {
        leading: 28,
        tag: 'H1',
      })
      sheet.row([sheet.column(block.subtitle, { ...BODY, color: COLORS.muted })], { leading: LEADING.body })
      sheet.space(14)
      break
    case 'people': {
      const width = WIDTH / Math.max(2, block.people.length)
      const columns = block.people.map(({ role, name, detail }, index) => {
        const lines = (text: string, style: Style): Line[] => sheet.column(text, style, 0, width - 12).lines
        return {
          x: index * width,
          lines: [...lines(role, LABEL), ...lines(name, NAME), ...lines(detail, LABEL)],
        }
      })
      sheet.row(columns, { leading: LEADING.fact })
      sheet.space(14)
      break
    }
    case 'panel':
      sheet.band(8, COLORS.tint)
      for (const [label, value] of block.facts) {
        const [first = '', ...rest] = value.split('\n')
        const lines = (text: string, style: Style): Line[] =>
          sheet.column(text, style, 0, WIDTH - LABEL_WIDTH - 12).lines
        const values = {
          x: LABEL_WIDTH,
          lines: [...lines(first, NAME), ...rest.flatMap((text) => lines(text, VALUE))],
        }
        sheet.row([sheet.column(label, LABEL, 12, LABEL_WIDTH - 20), values], {
          leading: LEADING.body,
          tint: COLORS.tint,
        })
      }
      sheet.band(8, COLORS.tint)
      sheet.space(6)
      break
    case 'facts':
    case 'log': {
      const size = block.kind === 'log' ? { size: 8 } : {}
      for (const [label, value] of block.facts) {
        const labels = sheet.column(label, { ...LABEL, ...size }, 0, LABEL_WIDTH - 4)
        sheet.row([labels, sheet.column(value, { ...VALUE, ...size }, LABEL_WIDTH)], {
          leading: LEADING.fact,
        })
      }
      sheet.space(4)
      break
    }
    case 'heading':
      sheet.space(12)
      sheet.row([sheet.column(block.text, { size: 11.5, color: COLORS.primary, isBold: true })], {
        leading: 20,
        tag: 'H2',
        keep: 6 * LEADING.body,
      })
      break
    case 'caption':
      sheet.space(2)
      sheet.row([sheet.column(block.text, LABEL)], { leading: LEADING.fact, keep: 2 * LEADING.body })
      break
    case 'item':
      sheet.row([sheet.column(block.text, VALUE)], { leading: LEADING.fact, keep: 2 * LEADING.small })
      sheet.row([sheet.column(block.detail, { ...SMALL, size: 8 })], { leading: LEADING.small })
      sheet.space(4)
      break
    case 'text':
      drawText(sheet, block.text, block.signature)
  }
}

/** A signature never stands on a page without the end of what it signs. */
function drawText(sheet: Sheet, text: string, signature: string[] = []): void {
  const signed = signature.flatMap(
    (part, index) => sheet.column(part, { ...(index === 0 ? NAME : LABEL), align: 'right' }).lines,
  )
  const keep = signed.length * LEADING.fact + 6
  sheet.row([sheet.column(text, { ...BODY, isFree: true })], { leading: LEADING.body, keep })
  sheet.space(4)
  if (signed.length > 0) sheet.row([{ x: 0, lines: signed }], { leading: LEADING.fact })
}
