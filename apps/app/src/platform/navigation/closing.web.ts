export function warnBeforeClosing(isUnsafe: () => boolean): () => void {
  const warn = (event: Event) => isUnsafe() && event.preventDefault()
  window.addEventListener('beforeunload', warn)
  return () => window.removeEventListener('beforeunload', warn)
}
