import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { cp, symlink } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { ROOT } from '../root'
import { SHORT_LIFE_FLAGS } from '../testing/economy'

export const APP = join(ROOT, 'apps/app')
const NOT_COPIED = /\/apps\/app\/(node_modules|src|testing|dist|android|ios|\.expo|\.env.*)$/
const SETTING = /^(TELEMED_|EXPO_|EAS_|GOOGLE_SERVICES_JSON)/

export const fromApp = createRequire(join(APP, 'package.json'))

/** Runs one of Expo's programs offline, with these settings and none of the caller's own. */
async function run(program: string, args: string[], cwd: string, settings: object = {}): Promise<string> {
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !SETTING.test(name)))
  const env = {
    ...inherited,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  }
  const script = fromApp.resolve(`expo/bin/${program}`)
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    [...SHORT_LIFE_FLAGS, script, ...args],
    { cwd, env },
  )
  return program === 'cli' ? stdout + stderr : stdout
}

/** Generates both native projects in a copy of the app, since prebuild also rewrites package.json. Returns its output. */
export async function prebuild(folder: string, settings: object): Promise<string> {
  await cp(APP, folder, { recursive: true, filter: (path) => !NOT_COPIED.test(path.replaceAll('\\', '/')) })
  await symlink(join(ROOT, 'node_modules'), join(folder, '../node_modules'), 'junction')
  const own = join(APP, 'node_modules')
  if (existsSync(own)) await symlink(own, join(folder, 'node_modules'), 'junction')
  return run('cli', ['prebuild', '--no-install'], folder, settings)
}

/** Hermes's compiler has no build for Linux on Arm. */
export const HAS_HERMES: boolean = process.platform !== 'linux' || process.arch === 'x64'

export function exportBundles(folder: string): Promise<string> {
  const flags = [
    '-p',
    'ios',
    '-p',
    'android',
    // Each further worker would load and warm Babel again.
    '--max-workers=1',
    '--output-dir',
    folder,
    ...(HAS_HERMES ? [] : ['--no-bytecode']),
  ]
  return run('cli', ['export', ...flags], APP)
}

export interface Library {
  name: string
  sourceDir: string
}

/** The libraries that Gradle would be given, by Expo's and by React Native's way of linking. */
export async function androidLibraries(): Promise<Library[]> {
  const ask = async (command: string): Promise<string> =>
    run('autolinking', [command, '--platform', 'android', '--json'], APP)
  const expo: { modules: { packageName: string; projects: { sourceDir: string }[] }[] } = JSON.parse(
    await ask('resolve'),
  )
  const others: { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> } =
    JSON.parse(await ask('react-native-config'))
  return [
    ...expo.modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, sourceDir })),
    ),
    ...Object.entries(others.dependencies).map(([name, { platforms }]) => ({
      name,
      sourceDir: platforms.android.sourceDir,
    })),
  ]
}
