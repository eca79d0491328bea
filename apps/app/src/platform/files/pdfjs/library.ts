import type { PDFDocumentLoadingTask } from 'pdfjs-dist'
import { version } from 'pdfjs-dist/package.json'

type Library = typeof import('pdfjs-dist')

/** The web build copies pdf.js here as it is, with its worker, decoders and fonts. */
const HOME = `${location.origin}/assets/pdfjs-${version}`

let attempt = 0

export async function loadLibrary(): Promise<Library> {
  const library: Library = await import(`${HOME}/pdf.min.mjs?attempt=${attempt}`)
  library.GlobalWorkerOptions.workerSrc = `${HOME}/pdf.worker.min.mjs?attempt=${attempt}`
  return library
}

/** A browser remembers a failed import, and pdf.js a failed worker, so the next try needs other addresses. */
export function forgetLibrary(): void {
  attempt++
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
