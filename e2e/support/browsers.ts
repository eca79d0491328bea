import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { type Browser, test as base, chromium } from '@playwright/test'
import { chromiumOptions, findHeadlessShell } from '../../scripts/programs/chromium'
import { launchWithDevices, type Signature } from '../../scripts/programs/fake-devices'

/**
 * What a test needs of its browser beyond pages: a camera and a microphone that others can recognise, or flags.
 * With any, even `{}`, it gets the whole of Chromium, which has permissions, devices and notifications.
 */
export type Equipment = { signature?: Signature; flags?: string[] } | null

/** These tests' pages live for seconds, which is too short for any but the hottest code to be worth optimising. */
const SHORT_LIVED = '--js-flags=--invocation-count-for-maglev=10000 --invocation-count-for-turbofan=30000'

function launch(equipment: Equipment, headless: boolean, folder: string): Promise<Browser> {
  if (equipment?.signature) return launchWithDevices(equipment.signature, folder)
  const { executablePath, args } = chromiumOptions()
  return chromium.launch({
    executablePath: (!equipment && headless && findHeadlessShell()) || executablePath,
    args: [...args, SHORT_LIVED, ...(equipment?.flags ?? [])],
  })
}

/** A worker keeps a browser of each kind. Playwright would start a new worker for each, and load the server again. */
export const test = base.extend<
  { equipment: Equipment },
  { browserWith(equipment: Equipment): Promise<Browser> }
>({
  equipment: [null, { option: true }],
  browserWith: [
    async ({ headless }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'telemed-devices-'))
      const browsers: Record<string, Promise<Browser>> = {}
      await use((equipment) => (browsers[JSON.stringify(equipment)] ??= launch(equipment, headless, folder)))
      for (const browser of Object.values(browsers)) await (await browser).close()
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker' },
  ],
})
