/** Runs in the page. Lists what scrolls sideways, is clipped or is covered, in the dialog in front if there is one. */
export function layoutFaults(): string[] {
  const CONTROLS =
    'button, a[href], input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]'
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body
  const isSeen = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
  const all = [...root.querySelectorAll('*')].filter(isSeen)
  const scrolled = all.map((element) => [element, element.scrollLeft, element.scrollTop] as const)
  const faults = new Set<string>()
  const report = (fault: string, element: Element) =>
    faults.add(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`)
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll'
  const hasText = (element: Element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.textContent.trim())

  function boxOf(element: Element) {
    if (element.matches(CONTROLS)) return element.getBoundingClientRect()
    const range = new Range()
    range.selectNodeContents(element)
    const words = range.getBoundingClientRect()
    const own = element.getBoundingClientRect()
    // Letters stand out of their line a little, and a space may hang at its end.
    const right =
      element.scrollWidth > element.clientWidth + 1 ? words.right : Math.min(words.right, own.right)
    const bottom = Math.max(own.bottom, words.bottom - 8)
    return new DOMRect(words.left, own.top, right - words.left, bottom - own.top)
  }

  /** Cut on purpose: a preview in a row that opens the whole of it, or the name that lies over a picture. */
  function isPreview(element: Element) {
    const { webkitLineClamp, textOverflow } = getComputedStyle(element)
    return (
      (webkitLineClamp !== 'none' || textOverflow === 'ellipsis') &&
      (element.closest('button') !== null ||
        element.closest('[role=group]')?.ariaLabel === element.textContent)
    )
  }

  function isClipped(element: Element) {
    let { left, right, top, bottom } = boxOf(element)
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame)
      const edge = frame.getBoundingClientRect()
      // What scrolls can be brought anywhere in its frame, which must then be in view itself.
      if (scrolls(overflowX) && frame.scrollWidth > frame.clientWidth) ({ left, right } = edge)
      if (scrolls(overflowY) && frame.scrollHeight > frame.clientHeight) {
        if (edge.height < 44) return true
        ;({ top, bottom } = edge)
      }
      const isOutSideways = left < edge.left - 1.5 || right > edge.right + 1.5
      const isOutUpright = top < edge.top - 1.5 || bottom > edge.bottom + 1.5
      if (isOutSideways && (overflowX !== 'visible' || frame.matches(`${CONTROLS}, body`))) return true
      if (isOutUpright && (overflowY !== 'visible' || frame.matches('body'))) return true
    }
    return false
  }

  function isOnTop(element: Element) {
    const { x, y, width, height } = element.getClientRects()[0]
    const found = document.elementFromPoint(x + width / 2, y + height / 2)
    const whole = element.closest(CONTROLS) ?? element
    return whole.contains(found) || found?.contains(whole)
  }

  for (const element of all) {
    const style = getComputedStyle(element)
    // WCAG lets a table and a page of a document scroll both ways.
    const mayScroll = element.matches('input, textarea') || element.querySelector('[role=table], canvas')
    if (scrolls(style.overflowX) && element.scrollWidth > element.clientWidth + 1 && !mayScroll)
      report('Scrolls sideways', element)

    const isForReadersAlone = element.getBoundingClientRect().width <= 1
    if (!(hasText(element) || element.matches(CONTROLS)) || isForReadersAlone) continue
    if (element.closest('.textLayer') || isPreview(element) || isPreview(element.parentElement)) continue
    if (isClipped(element)) report('Clipped', element)
    else if (style.pointerEvents !== 'none' && !isOnTop(element)) {
      element.scrollIntoView({ block: 'center', inline: 'center' })
      if (!isOnTop(element)) report('Covered', element)
    }
  }
  for (const [element, left, top] of scrolled) Object.assign(element, { scrollLeft: left, scrollTop: top })
  return [...faults]
}

/** Runs in the page. Doubles the letters alone, as a phone's text size does. The app sets its sizes inline. */
export function doubleText(isDoubled: boolean): void {
  const sheet = new CSSStyleSheet()
  for (let size = 8; size <= 64; size++)
    for (const property of ['font-size', 'line-height'])
      sheet.insertRule(`[style*="${property}: ${size}px"] { ${property}: ${2 * size}px !important }`)
  document.adoptedStyleSheets = isDoubled ? [sheet] : []
}
