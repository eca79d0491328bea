import { createRequire } from 'node:module'
import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
import { must } from '@telemed/client/result'
import yauzl from 'yauzl'

export const bytesOf = async (call) => Buffer.from(await (await must<Response>(call)).arrayBuffer())

/** A PDF as the app's own viewer reads it: each page's pieces of text with their places, and the metadata. */
export async function readPdf(bytes: Uint8Array) {
  const { getDocument } = await import(
    createRequire(new URL('../../../app/', import.meta.url)).resolve('pdfjs-dist/legacy/build/pdf.mjs')
  )
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0, stopAtErrors: true }).promise
  const pieces: { text: string; x: number; y: number; width: number; endsLine: boolean }[][] = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent({ disableNormalization: true })
    pieces.push(
      items.map(({ str, transform, width, hasEOL }) => ({
        text: str,
        x: transform[4],
        y: transform[5],
        width,
        endsLine: hasEOL,
      })),
    )
  }
  const { info } = await pdf.getMetadata()
  await pdf.destroy()
  const pages = pieces.map((page) =>
    page
      .map(({ text, endsLine }) => (endsLine ? `${text} ` : text))
      .join('')
      .replace(/\s+/g, ' '),
  )
  return { pieces, pages, text: pages.join(' '), info }
}

/** Each file of an archive, by its path, in order. */
export async function readZip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { strictFileNames: true })
  const entries = []
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  )
  const files = {}
  for (const entry of entries) {
    if (entry.fileName in files) throw new Error(`${entry.fileName} is there twice`)
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream.bind(zip))(entry))
  }
  return files
}
