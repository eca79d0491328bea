import type { Page } from '@playwright/test'

/** The content of every store that the page's origin can write, as text. */
export async function browserStores(page: Page) {
  const inPage = await page.evaluate(async () => {
    const cached: string[] = []
    for (const name of await caches.keys()) {
      const cache = await caches.open(name)
      for (const request of await cache.keys())
        cached.push(request.url, await (await cache.match(request)).text())
    }
    return {
      localStorage: JSON.stringify({ ...localStorage }),
      sessionStorage: JSON.stringify({ ...sessionStorage }),
      cacheStorage: cached.join('\n'),
      historyState: JSON.stringify([history.state, location.href, document.title, window.name]),
    }
  })
  const { cookies, origins } = await page.context().storageState({ indexedDB: true })
  const history = await (await page.context().newCDPSession(page)).send('Page.getNavigationHistory')
  return {
    ...inPage,
    cookies: JSON.stringify(cookies),
    indexedDB: JSON.stringify(origins.map((origin) => origin.indexedDB ?? [])),
    history: JSON.stringify(history),
  }
}

/** The names of the stores that hold this word, in any case. */
export async function storesHolding(page: Page, word: string) {
  const stores = Object.entries(await browserStores(page))
  return stores.flatMap(([name, content]) =>
    content.toLowerCase().includes(word.toLowerCase()) ? [name] : [],
  )
}
