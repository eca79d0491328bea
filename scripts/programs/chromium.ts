import { chromium } from '@playwright/test'
import { findOnPath, isProgram } from './find'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const ON_MACOS = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'

/** Without these, Chromium calls Google's hosts at every start. */
const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
]

/** The CHROMIUM setting, else one that is installed, else Playwright's own. */
export function findChromium(): string | undefined {
  const setting = process.env.CHROMIUM
  if (!setting) {
    return [...NAMES.map(findOnPath), ON_MACOS, chromium.executablePath()].find(
      (path) => path && isProgram(path),
    )
  }
  const path = isProgram(setting) ? setting : findOnPath(setting)
  if (!path) throw new Error(`CHROMIUM names no program: ${setting}`)
  return path
}

/** For `chromium.launch()`, and for `launchOptions` in Playwright Test. */
export function chromiumOptions(): { executablePath: string | undefined; args: string[] } {
  return { executablePath: findChromium(), args: [...QUIET] }
}
