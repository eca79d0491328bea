import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import jsQR from 'jsqr'
import { URI } from 'otpauth'
import sharp from 'sharp'
import { openClinic, PASSWORD } from '../../apps/server/testing/clinic'
import { codeOf, enrol, wrongCode } from '../../apps/server/testing/features/second-factor'
import { button, dialog, field, signIn, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

/** Reads the QR code from the screen's pixels, as an authenticator app would. */
async function scan(page: Page) {
  const picture = await page.getByRole('img', { name: 'QR code of the key' }).screenshot()
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' }).data
}

async function givePassword(page: Page, goAhead: string, password = PASSWORD) {
  await field(page, 'Current password').fill(password)
  await button(page, goAhead).last().click()
}

async function keepCodes(page: Page) {
  await button(page, 'Done').click()
  await expect(text(page, 'Tick this to go on.')).toBeVisible()
  await page.getByRole('checkbox', { name: 'I have kept these codes' }).click()
  await button(page, 'Done').click()
}

test('a second factor is set up from its QR code, signs in with a code or a recovery code, and is turned off', async ({
  clinic,
  visit,
}) => {
  const [ana] = await clinic.verified('ana')
  const page = await visit(ana, '/profile', { colorScheme: 'dark' })
  await button(page, 'Set up two-step verification').click()
  await givePassword(page, 'Continue', 'wrong')
  await expect(text(page, 'This is not your current password.')).toBeVisible()
  await givePassword(page, 'Continue')

  const key = URI.parse(await scan(page))
  const secret = key.secret.base32
  expect(key).toMatchObject({ issuer: 'Telemed localhost', label: ana.email })
  await expect(text(page, secret.match(/.{4}/g).join(' '))).toBeVisible()
  await field(page, '6-digit code').fill(wrongCode(clinic, secret))
  await button(page, 'Turn on').click()
  await expect(text(page, 'This code is wrong.')).toBeVisible()
  await field(page, '6-digit code').fill(codeOf(clinic, secret))
  await button(page, 'Turn on').click()

  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Save as a file').click()])
  const codes = await dialog(page).getByRole('listitem').allInnerTexts()
  expect(codes).toHaveLength(10)
  expect(await readFile(await file.path(), 'utf8')).toContain(codes.join('\n'))
  await keepCodes(page)
  await expect(text(page, '10 recovery codes left')).toBeVisible()
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))
  for (const kept of [secret, codes[0]]) expect(stored).not.toContain(kept)

  const other = await visit(null)
  await signIn(other, ana.email)
  await expect(field(other, '6-digit code')).toBeFocused()
  await expect(other.getByRole('alert')).toHaveCount(0)
  await other.keyboard.press('Enter')
  await expect(text(other, 'This is required.')).toBeVisible()
  await field(other, '6-digit code').fill(wrongCode(clinic, secret))
  await button(other, 'Sign in').click()
  await expect(text(other, 'This code is wrong or was already used.')).toBeVisible()
  await field(other, '6-digit code').fill(codeOf(clinic, secret, 1).replace(/.../, '$& '))
  await other.keyboard.press('Enter')
  await expect(title(other, 'Today')).toBeVisible()

  await other.goto('/profile')
  await button(other, 'Sign out').click()
  await signIn(other, ana.email)
  await button(other, 'Use a recovery code').click()
  await field(other, 'Recovery code').fill(codes[3].toLowerCase())
  await button(other, 'Sign in').click()
  await expect(title(other, 'Today')).toBeVisible()
  await expect(text(page, '9 recovery codes left')).toBeVisible()

  await button(page, 'Get new recovery codes').click()
  await givePassword(page, 'Get new recovery codes')
  await expect(dialog(page).getByRole('listitem')).toHaveCount(10)
  await expect(text(page, codes[0])).toHaveCount(0)
  await keepCodes(page)
  await button(page, 'Turn off').click()
  await givePassword(page, 'Turn off')
  await expect(button(page, 'Set up two-step verification')).toBeVisible()
})

test('other devices are listed by kind, and signed out one by one or together', async ({ clinic, visit }) => {
  const [ana] = await clinic.verified('ana')
  await clinic.stranger.sessions.create({ email: ana.email, password: PASSWORD, bearer: true, app: 'ios' })
  const userAgent = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0'
  const ward = await visit(null, '/', { userAgent })
  await signIn(ward, ana.email)
  await expect(title(ward, 'Today')).toBeVisible()

  const page = await visit(ana, '/profile')
  const devices = page.getByRole('listitem').filter({ hasText: 'Signed in:' })
  await expect(devices).toHaveText([
    /Firefox on WindowsLast active/,
    /Telemed on iOSLast active/,
    /This device/,
  ])
  await button(page, 'Sign out Firefox on Windows').click()
  await button(page, 'Sign out now').click()
  await expect(text(ward, 'You were signed out.')).toBeVisible({ timeout: 5000 })
  await expect(devices).toHaveCount(2)

  await button(page, 'Sign out all other devices').click()
  await button(page, 'Sign out now').click()
  await expect(devices).toHaveText([/This device/])
})

const required = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  clinic: async ({}, use) => {
    const engine = process.env.TELEMED_TEST_POSTGRES ? 'postgres' : 'embedded'
    const clinic = await openClinic(engine, { TELEMED_SECOND_FACTOR: 'required' })
    await use(clinic)
    await clinic.close()
  },
})

required(
  'where it is required, set-up comes before anything else, and again after a reset',
  async ({ clinic, visit }) => {
    const [ana] = await clinic.verified('ana')
    const page = await visit(ana, '/patients', PHONE)
    await expect(title(page, 'Set up two-step verification')).toBeVisible()
    await expect(page.getByRole('navigation')).toHaveCount(0)
    await givePassword(page, 'Continue')

    const uri = await scan(page)
    await page.evaluate(() => {
      window.open = (address) => void Object.assign(window, { opened: address })
    })
    await button(page, 'Open the authenticator app').click()
    expect(await page.evaluate(() => window.opened)).toBe(uri)
    await field(page, '6-digit code').fill(codeOf(clinic, URI.parse(uri).secret.base32))
    await button(page, 'Turn on').click()
    await keepCodes(page)
    await expect(title(page, 'Patients')).toBeVisible()
    await page.goto('/profile')
    await expect(button(page, 'Change phone or app')).toBeVisible()
    await expect(button(page, 'Turn off')).toHaveCount(0)

    const operator = await clinic.operator()
    await enrol(clinic, operator)
    const desk = await visit(operator)
    await field(desk, 'Search by name, ID or e-mail').fill(ana.email)
    await button(desk, 'Reset two-step verification').click()
    await button(desk, 'Reset').click()
    await expect(text(desk, 'They are signed out')).toBeVisible()
    await button(desk, 'Close').click()
    await expect(text(desk, /Two-step verification reset · /)).toBeVisible()
    await expect(button(desk, 'Reset two-step verification')).toHaveCount(0)

    await expect(text(page, 'You were signed out.')).toBeVisible()
    await signIn(page, ana.email)
    await expect(title(page, 'Set up two-step verification')).toBeVisible()
    await button(page, 'Sign out').click()
    await expect(title(page, 'Sign in')).toBeVisible()
  },
)
