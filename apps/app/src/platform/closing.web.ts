export function warnBeforeClosing(isUnsafe: () => boolean): void {
  window.addEventListener('beforeunload', (event) => isUnsafe() && event.preventDefault())
}
