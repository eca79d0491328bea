import { expect, PHONE, test } from '../support/test'

test('no search field cuts its French placeholder on a phone', async ({ clinic, visit }) => {
  const gp = await visit(await clinic.professional('paul'), 'about:blank', { ...PHONE, locale: 'fr-FR' })
  const operator = await visit(await clinic.operator(), 'about:blank', { ...PHONE, locale: 'fr-FR' })
  const paths = ['/patients', '/messages', '/new-act', '/networks/new', '/profile']

  for (const [page, path] of [[operator, '/'], ...paths.map((one) => [gp, one])]) {
    await page.goto(path)
    const spare = await page.getByRole('searchbox').evaluate((box: HTMLInputElement) => {
      const { font, paddingLeft, paddingRight } = getComputedStyle(box)
      const ruler = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font })
      const room = box.clientWidth - Number.parseFloat(paddingLeft) - Number.parseFloat(paddingRight)
      return room - ruler.measureText(box.placeholder).width
    })
    expect.soft(spare, path).toBeGreaterThan(0)
  }
})
