import type { View } from 'react-native'

/** The focused element and each of its ancestors, with what came before each, as they stood then. */
type Trail = { node: HTMLElement; before: Element | null }[]

const STOPS = 'a[href], button:enabled, input, textarea, [tabindex="0"]'
const DIALOG = '[aria-modal]'

/** The latest focus on a page, and the one in a dialog if it came later. */
const trails: { page: Trail; dialog: Trail } = { page: [], dialog: [] }
const lastFocusWithin = new WeakMap<Element, HTMLElement>()
let hasTabbedAway = false

function isShown(element: Element): boolean {
  return element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible'
}

function canHoldFocus(element: Element): boolean {
  return isShown(element) && !element.matches(':disabled')
}

/** What is not a control holds the focus for this once, and is no keyboard stop. */
function focusOn(element: HTMLElement): void {
  if (!element.matches(`${STOPS}, [tabindex]`)) {
    element.tabIndex = -1
    element.dataset.ring = 'none'
    const restore = (): void => {
      element.removeAttribute('tabindex')
      element.removeAttribute('data-ring')
    }
    element.addEventListener('blur', restore, { once: true })
  }
  element.focus({ preventScroll: true })
}

/** What stands where the focused element stood. Never another control, which a held key would press. */
function heirOf(trail: Trail): HTMLElement | undefined {
  const index = trail.findIndex(({ node }) => canHoldFocus(node))
  const [gone, survivor] = [trail[index - 1], trail[index]?.node]
  if (!gone || !survivor) return survivor
  const next = gone.before ? gone.before.nextElementSibling : survivor.firstElementChild
  return next instanceof HTMLElement && isShown(next) && !next.matches(`button, ${STOPS}`) ? next : survivor
}

/** A browser drops the focus when its element goes, and a screen reader then starts again from the top. */
function rescue(): void {
  const last = trails.dialog[0] ?? trails.page[0]
  if (document.activeElement !== document.body || !last || canHoldFocus(last.node)) return
  const heir = heirOf(trails.dialog) ?? heirOf(trails.page)
  if (heir) focusOn(heir)
}

/** After the page that arrives, or the dialog that closes, has had its turn. */
function rescueSoon(): void {
  if (document.activeElement === document.body) setTimeout(rescue)
}

addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return
  const trail: Trail = []
  for (let node: HTMLElement | null = target; node && node !== document.body; node = node.parentElement) {
    trail.push({ node, before: node.previousElementSibling })
    lastFocusWithin.set(node, target)
  }
  Object.assign(trails, target.closest(DIALOG) ? { dialog: trail } : { page: trail, dialog: [] })
})
addEventListener('focusout', rescueSoon)
new MutationObserver(rescueSoon).observe(document.body, { childList: true, subtree: true })
for (const type of ['keydown', 'pointerdown', 'popstate']) {
  const note = (event: Event): void => {
    hasTabbedAway = event instanceof KeyboardEvent && event.key === 'Tab'
  }
  addEventListener(type, note, true)
}

export function arriveAt(heading: View | null, page: View | null): void {
  const [title, within] = [heading, page] as unknown as (HTMLElement | null)[]
  const active = document.activeElement
  // On the first page, the focus stays where the browser puts it.
  if (!title || !within || !active || trails.page.length === 0) return
  // A page may come late, when the person has moved on.
  const isAtWork =
    hasTabbedAway || within.contains(active) || active.closest(`input, textarea, ${DIALOG}`) !== null
  if (isAtWork && active !== document.body && isShown(active)) return
  const left = lastFocusWithin.get(within)
  // A field would bring up a phone's keyboard.
  focusOn(left && canHoldFocus(left) && !left.matches('input, textarea') ? left : title)
}

export const skipToContent: (() => void) | null = () => {
  const titles = ['main h1', 'h1'].flatMap((where) => [...document.querySelectorAll<HTMLElement>(where)])
  const title = titles.find(isShown)
  if (title) focusOn(title)
}

export function groupStop(isStop: boolean): { tabIndex?: 0 | -1 } {
  return { tabIndex: isStop ? 0 : -1 }
}

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 }

export function moveByArrow(event: unknown, chooses: boolean): void {
  const press = event as KeyboardEvent
  const items = [
    ...(press.currentTarget as Element).querySelectorAll<HTMLElement>('[role="radio"], [role="tab"]'),
  ]
  const step = STEPS[press.key]
  const index = step
    ? (items.indexOf(press.target as HTMLElement) + step) % items.length
    : { Home: 0, End: -1 }[press.key]
  if (index === undefined || press.altKey || press.metaKey || press.ctrlKey) return
  press.preventDefault()
  items.at(index)?.focus()
  if (chooses) items.at(index)?.click()
}

export function offerScrollKeys(scroller: unknown): void {
  if (!(scroller instanceof HTMLElement) || scroller === document.activeElement) return
  if (scroller.scrollHeight > scroller.clientHeight && !scroller.querySelector(STOPS)) scroller.tabIndex = 0
  else scroller.removeAttribute('tabindex')
}
