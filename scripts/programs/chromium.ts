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

/**
 * Each new window would start a process that draws the address bar's suggestions, and a spare one for the next site.
 * Together they cost nearly as much as opening the app.
 */
const COSTLY_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'SpareRendererForSitePerProcess',
]

/** Chromium reads only the last `--disable-features`, so ours has to repeat Playwright's, which it does not export. */
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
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

/** Chromium without its windows, where a page costs a quarter less. The CHROMIUM setting rules it out. */
export function findHeadlessShell(): string | undefined {
  return process.env.CHROMIUM ? undefined : findOnPath('chromium-headless-shell')
}

/** For `chromium.launch()`, and for `launchOptions` in Playwright Test. */
export function chromiumOptions(): { executablePath: string | undefined; args: string[] } {
  const features = `--disable-features=${[...OFF_IN_PLAYWRIGHT, ...COSTLY_FEATURES].join(',')}`
  return { executablePath: findChromium(), args: [...QUIET, features] }
}
