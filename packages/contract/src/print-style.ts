/**
 * The style of what the app prints. A browser prints it from a frame that inherits the page's content security
 * policy, so the server allows this very text by its hash.
 */
export const PRINT_STYLE = `
  @page { margin: 16mm }
  body { margin: 0; font: 20pt/1.3 system-ui, sans-serif; color: #000; background: #fff }
  h1 { margin: 0; font-size: 30pt }
  p, li { margin: 0 0 16pt }
  strong { display: block; font-size: 24pt; overflow-wrap: anywhere }
  ol { padding: 16pt 0 0 28pt; border-top: 1pt solid }
  .code { font: bold 48pt/1.2 ui-monospace, monospace }
  figure { display: flex; gap: 16pt; align-items: center; margin: 0 0 16pt; break-inside: avoid }
  svg { flex: none; width: 48mm; height: 48mm }`
