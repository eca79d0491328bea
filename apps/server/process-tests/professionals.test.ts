import { existsSync } from 'node:fs'
import { copyFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { SECOND } from '@telemed/domain/time'
import { handOver, newFolder, telemed } from '#testing/processes/process'
import { deadSmtp } from '#testing/stand-ins/dead-smtp'
import { expect, test } from '#testing/test'

async function professionals(clinic, ...args) {
  const { code, stdout, stderr } = await telemed(clinic.storage, ['professionals', ...args])
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' })
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'))
}

test.for(['running', 'stopped'])(
  'list, verify, suspend and reinstate work with the server %s',
  async (state, { clinic }) => {
    const zoe = await clinic.professional('zoe', { status: 'pending', firstName: 'Zoé' })
    const row = (status) => expect.arrayContaining([status, zoe.email, 'Zoé Test', 'physician'])

    await handOver(clinic, async (start) => {
      if (state === 'running') await start()

      expect(await professionals(clinic, 'list', 'waiting')).toEqual([row('pending')])
      expect(await professionals(clinic, 'verify', ` ${zoe.email.toUpperCase()}`)).toEqual([row('verified')])
      expect(await professionals(clinic, 'suspend', zoe.email)).toEqual([row('suspended')])
      expect(await professionals(clinic, 'reinstate', zoe.email)).toEqual([row('verified')])
    })

    const { items } = await must((await clinic.operator()).operator.search({ q: zoe.email }))
    expect(items[0].history.map(({ action }) => action).sort()).toEqual([
      'reinstated',
      'suspended',
      'verified',
    ])
    expect((await zoe.patients.search()).ok).toBe(true)
    expect((await clinic.mailTo(zoe.email))[0].subject).toBe('Your Telemed account is verified')
  },
)

test("a suspension closes the person's socket within 5 seconds, and nobody else's", async ({ clinic }) => {
  const [ana, ben] = await clinic.verified('ana', 'ben')

  await handOver(clinic, async (start) => {
    await start()
    const [anaHears, benHears] = await Promise.all([clinic.listen(ana), clinic.listen(ben)])

    await professionals(clinic, 'suspend', ana.email)

    await expect.poll(() => anaHears.revoked, { timeout: 5 * SECOND }).toBe(true)
    expect(await ana.patients.search()).toMatchObject({ code: 'suspended' })
    expect(benHears.revoked).toBe(false)
  })
})

test('commands work side by side after the server was killed, and a list runs past one page', async ({
  clinic,
}) => {
  const people = await clinic.verified(...Array.from({ length: 25 }, (_, n) => `doctor${n}`))

  await handOver(clinic, async (start) => {
    await (await start()).stop('SIGKILL')

    const [list, ...suspended] = await Promise.all([
      professionals(clinic, 'list'),
      ...people.slice(0, 2).map(({ email }) => professionals(clinic, 'suspend', email)),
    ])

    expect(list.map(([, email]) => email)).toEqual(expect.arrayContaining(people.map(({ email }) => email)))
    expect(suspended.map(([[status]]) => status)).toEqual(['suspended', 'suspended'])
  })
})

test('an unknown address or folder is refused in one line, and no instance is made', async ({ clinic }) => {
  const dataDir = join(clinic.storage.dataDir, 'mistyped')
  expect(await telemed({ dataDir }, ['professionals', 'list'])).toMatchObject({
    code: 1,
    stderr: `There is no Telemed instance in ${dataDir}. Name its folder with --data.\n`,
  })
  expect(existsSync(dataDir)).toBe(false)

  await handOver(clinic, async () => {
    expect(await telemed(clinic.storage, ['professionals', 'verify', 'nobody@example.test'])).toMatchObject({
      code: 1,
      stderr: 'No professional has the e-mail address nobody@example.test.\n',
    })
  })
})

test('mail that a command causes links to the address at which the server last ran', async ({ clinic }) => {
  const eve = await clinic.professional('eve', { status: 'pending' })

  await handOver(clinic, async (start) => {
    const [inside, outside] = [join(clinic.storage.dataDir, 'document.key'), join(await newFolder(), 'key')]
    await copyFile(inside, outside)
    await rm(inside)
    const env = { TELEMED_PUBLIC_URL: 'https://telemed.example.test', TELEMED_DOCUMENT_KEY_FILE: outside }
    await (await start({ env: { ...env, SMTP_URL: await deadSmtp() } })).stop()
    await copyFile(outside, inside)
    await professionals(clinic, 'verify', eve.email)
  })

  expect((await clinic.mailTo(eve.email))[0].text).toContain('https://telemed.example.test')
})
