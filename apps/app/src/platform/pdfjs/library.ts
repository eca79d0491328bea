import type { PDFDocumentLoadingTask } from 'pdfjs-dist'
import { version } from 'pdfjs-dist/package.json'

type Library = typeof import('pdfjs-dist')

/** The web build copies pdf.js here as it is, with its worker, decoders and fonts. */
const HOME = `${location.origin}/assets/pdfjs-${version}`

/** A browser remembers a failed import, so each new try needs another address. */
let failures = 0

export async function loadLibrary(): Promise<Library> {
  try {
    const library: Library = await import(/* @metro-ignore */ `${HOME}/pdf.min.mjs?try=${failures}`)
    library.GlobalWorkerOptions.workerSrc = `${HOME}/pdf.worker.min.mjs`
    return library
  } catch (error) {
    failures++
    throw error
  }
}

/** A document's own scripts never run: that takes pdf.js's sandbox, which is not served. */
export function openPdf(library: Library, bytes: Uint8Array, password: string): PDFDocumentLoadingTask {
  return library.getDocument({
    // The worker takes the buffer for itself, and a password may have to be tried again.
    data: bytes.slice(),
    password,
    isEvalSupported: false,
    wasmUrl: `${HOME}/wasm/`,
    iccUrl: `${HOME}/iccs/`,
    cMapUrl: `${HOME}/cmaps/`,
    standardFontDataUrl: `${HOME}/standard_fonts/`,
  })
}
