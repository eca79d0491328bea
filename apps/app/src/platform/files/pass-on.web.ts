export const HAS_SHARE_SHEET: boolean = 'share' in navigator

export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text)
}

export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error
  })
}

export async function writeSms(phone: string, message: string): Promise<void> {
  // iOS reads the body after "&" and Android after "?".
  window.open(`sms:${phone}?&body=${encodeURIComponent(message)}`, '_blank', 'noopener')
}

let printed: HTMLIFrameElement | undefined

/** Prints from a frame, so that nothing of the page around it reaches the paper. */
export async function printPage(html: string): Promise<void> {
  printed?.remove()
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  })
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
  printed = frame
  await new Promise((resolve) => {
    frame.onload = resolve
    document.body.append(frame)
  })
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()))
  frame.contentWindow?.print()
}
