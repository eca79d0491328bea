/** Has the browser ask before the tab is closed or reloaded. A phone gives an app no say. */
export function warnBeforeClosing(_isUnsafe: () => boolean): () => void {
  return () => {}
}
