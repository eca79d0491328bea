import { expect, type Locator, type Page } from '@playwright/test'
import { button, dialog, field } from './steps'

/** The focus is never dropped to the page as a whole, from where a screen reader starts again. */
export async function expectFocusKept(page: Page) {
  await expect.poll(() => page.evaluate(() => document.activeElement !== document.body)).toBe(true)
}

/** Once there, the control has a ring, and nothing lies over it. */
export async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible()
  for (let stop = 0; stop < 60 && !(await control.evaluate((it) => it === document.activeElement)); stop++)
    await page.keyboard.press('Tab')
  await expect(control).toBeFocused()
  const look = () =>
    control.evaluate((it) => {
      const { x, y, width, height } = it.getBoundingClientRect()
      const isOnTop = [0.1, 0.5, 0.9].some((part) =>
        it.contains(document.elementFromPoint(x + width / 2, y + height * part)),
      )
      return { isOnTop, ring: getComputedStyle(it).outlineStyle }
    })
  await expect.poll(look).toEqual({ isOnTop: true, ring: 'solid' })
}

export async function type(page: Page, label: string, typed: string) {
  await tabTo(page, field(page, label))
  await page.keyboard.type(typed)
}

export async function press(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control)
  await page.keyboard.press(key)
  await expectFocusKept(page)
}

/** Opens a dialog, sees that it holds the focus and that Escape gives it back, then opens it again and goes ahead. */
export async function throughDialog(page: Page, opener: string, goAhead: string, inside = async () => {}) {
  await press(page, button(page, opener))
  await expect(button(dialog(page), goAhead)).toBeInViewport({ ratio: 1 })
  for (let stop = 0; stop < 4; stop++) {
    await expect.poll(() => dialog(page).evaluate((it) => it.contains(document.activeElement))).toBe(true)
    await page.keyboard.press('Tab')
  }
  await page.keyboard.press('Escape')
  await expect(dialog(page)).toHaveCount(0)
  await expect(button(page, opener)).toBeFocused()

  await page.keyboard.press('Space')
  await inside()
  await press(page, button(dialog(page), goAhead))
  await expect(dialog(page)).toHaveCount(0)
  await expectFocusKept(page)
}

export async function pickFile(page: Page, opener: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button(page, opener))])
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' })
}
