/** Calls back as the page goes away. An app that is closed gets no such moment. */
export function onPageExit(_listener: () => void): () => void {
  return () => {}
}
