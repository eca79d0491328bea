import { expect, test } from '../support/test'

test('pages run under a strict policy, their files may be cached, and data may not', async ({
  browser,
  clinic,
}) => {
  const headersOf = async (path: string) => Object.fromEntries((await fetch(clinic.url + path)).headers)

  for (const path of ['/', '/patients', '/join']) {
    const headers = await headersOf(path)
    expect(headers, path).toMatchObject({
      'cache-control': 'no-cache',
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-resource-policy': 'same-origin',
      'permissions-policy': expect.stringMatching(/camera=\(self\).*geolocation=\(\)/),
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    })
    expect(headers['content-security-policy']).not.toMatch(/'unsafe-|\*/)
    const [, script] = (await (await fetch(clinic.url + path)).text()).match(/<script[^>]* src="([^"]+)"/)
    // A worker, such as that of pdf.js, runs under the policy of its own file.
    expect(await headersOf(script)).toMatchObject({
      'cache-control': 'max-age=31536000, immutable',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    })

    // Not through `visit`, which fails a test at the first breach.
    const page = await browser.newPage()
    await page.goto(clinic.url + path)
    await page.evaluate((elsewhere) => {
      window.blocked = []
      addEventListener('securitypolicyviolation', (event) => window.blocked.push(event.effectiveDirective))
      document.head.append(
        Object.assign(document.createElement('script'), { text: 'window.hasRun = true' }),
        Object.assign(document.createElement('style'), { textContent: 'body { display: none }' }),
      )
      // The test's own server, under its other name.
      fetch(`${elsewhere}/healthz`).catch(() => {})
    }, clinic.server.services.origin())
    await expect
      .poll(() => page.evaluate(() => [...new Set(window.blocked)].sort()))
      .toEqual(['connect-src', 'script-src-elem', 'style-src-elem'])
    expect(await page.evaluate(() => window.hasRun)).toBeUndefined()
    await page.close()
  }

  for (const path of ['/api/instance', '/api/session', '/api/unknown', '/assets/unknown.js'])
    expect((await headersOf(path))['cache-control'], path).toBe('no-store')
})
