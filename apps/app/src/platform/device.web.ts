export const IS_PERSONAL_DEVICE: boolean = false

export const FONT_FAMILY: string | undefined =
  'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif'

export function newId(): string {
  return crypto.randomUUID()
}

export function deviceLanguages(): readonly string[] {
  return navigator.languages
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language
}

export function onWake(listener: () => void): () => void {
  return listen(['online', 'visibilitychange'], () => document.hidden || listener())
}

export function onUserInput(listener: () => void): () => void {
  return listen(['pointerdown', 'keydown', 'wheel', 'input'], listener)
}

function listen(events: string[], listener: () => void): () => void {
  const listening = new AbortController()
  for (const event of events) {
    window.addEventListener(event, listener, { capture: true, passive: true, signal: listening.signal })
  }
  return () => listening.abort()
}
