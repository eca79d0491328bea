export function onNetworkChange(listener: (hasNetwork: boolean) => void): void {
  const tell = (): void => listener(navigator.onLine)
  window.addEventListener('online', tell)
  window.addEventListener('offline', tell)
  tell()
}

/** The name of each script carries a hash of its content. */
export const BUILD: string =
  document.querySelector<HTMLScriptElement>('script[src*="/assets/app/"]')?.src ?? ''

export function keepAppFiles(): void {
  // A private window may have no service workers, and then only reloading offline is lost.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {})
}
