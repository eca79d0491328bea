/** In a closed tree of its own, so that a search of the page does not find each message twice. */
const region = document.createElement('div')
region.setAttribute('aria-live', 'polite')
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'
document.body.appendChild(document.createElement('div')).attachShadow({ mode: 'closed' }).append(region)

/** Browsers read an alert, and a status that changes, but not a status that appears with its text. */
export function announce(words: string, isNewStatus: boolean): void {
  if (!isNewStatus) return
  const line = region.appendChild(document.createElement('p'))
  line.textContent = words
  setTimeout(() => line.remove(), 5000)
}

const product = document.title

export function nameWindow(place: string): void {
  document.title = `${place} · ${product}`
}
