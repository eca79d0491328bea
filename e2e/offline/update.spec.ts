import { once } from 'node:events'
import { createServer } from 'node:http'
import { button, signIn } from '../support/steps'
import { storesHolding } from '../support/stores'
import { expect, test } from '../support/test'

test.use({ serviceWorkers: 'allow' })

test('a new build is used at once, and replaces the stored one only when it is whole', async ({
  clinic,
  page,
}) => {
  // Serves the real build under another name each time, as deployments would.
  const deployed = { name: 'one', isBroken: false, isDown: false }
  const proxy = createServer(async (request, response) => {
    if (deployed.isDown || (deployed.isBroken && request.url.includes('/later-')))
      return response.writeHead(502).end()
    const answer = await fetch(clinic.url + request.url)
    const body = (await answer.text())
      .replace('<title>Telemed', `<title>${deployed.name}`)
      .replaceAll(/"telemed-[0-9a-f]{16}"/g, `"${deployed.name}"`)
    response.writeHead(answer.status, { 'content-type': answer.headers.get('content-type') }).end(body)
  }).listen(0, '127.0.0.1')
  await once(proxy, 'listening')

  async function deploy(name: string, isBroken = false) {
    Object.assign(deployed, { name, isBroken })
    await page.goto(`http://127.0.0.1:${proxy.address().port}/patients`)
    await expect(page).toHaveTitle(new RegExp(`${name}$`))
    await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.register('/service-worker.js')
      await registration.update()
      while (registration.installing || registration.waiting || registration.active.state !== 'activated')
        await new Promise((resolve) => setTimeout(resolve, 50))
    })
  }
  async function storedBuild() {
    deployed.isDown = true
    await page.reload()
    await expect(button(page, 'Sign in')).toBeVisible()
    deployed.isDown = false
    return (await page.title()).split(' · ').at(-1)
  }

  try {
    await deploy('one')
    await deploy('two', true)
    expect(await storedBuild()).toBe('one')
    await deploy('three')
    await deploy('four')
    expect(await storedBuild()).toBe('four')
    expect(await page.evaluate(() => caches.keys())).toEqual(['three', 'four'])

    // A tab that stayed open still gets the scripts of the build before, also where 0.1.0 kept them.
    for (const path of ['/assets/app/later-gone.js', '/_expo/static/js/web/gone.js']) {
      const served = await page.evaluate(async (path) => {
        await (await caches.open('three')).put(path, new Response('kept'))
        return (await fetch(path)).text()
      }, path)
      expect(served).toBe('kept')
    }
  } finally {
    proxy.close().closeAllConnections()
  }
})

test('what the device stores names the build that read it, so that another build reads it again', async ({
  clinic,
  visit,
}) => {
  const [paul] = await clinic.verified('paul')
  const page = await visit(null, '/')
  await signIn(page, paul.email)

  const [script] = (await (await fetch(clinic.url)).text()).match(/first-\w+\.js/)
  await expect.poll(() => storesHolding(page, script)).toContain('sessionStorage')
})
