import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { satisfies } from 'semver'
import sharp from 'sharp'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { readSettings } from '../../apps/app/app.config'
import { ROOT } from '../root'
import { APP, androidLibraries, fromApp, prebuild } from './expo'

const { XML } = fromApp('expo/config-plugins')
const plist = fromApp('@expo/plist').default

const SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://Care.example.org/',
  EXPO_PUBLIC_LAN_DEMO: '1',
  TELEMED_APP_NAME: 'Care',
  TELEMED_APP_ID: 'org.example.care',
  TELEMED_BUILD_NUMBER: '12',
  TELEMED_APPLE_TEAM: 'ABCDE12345',
}

let folder: string
let libraries: Awaited<ReturnType<typeof androidLibraries>>
let printed: string[]
const plain = (path: string) => join(folder, 'plain/app', path)
const named = (path: string) => join(folder, 'named/app', path)
const read = (path: string) => readFileSync(path, 'utf8')

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'telemed-'))
  printed = await Promise.all([prebuild(plain('.'), {}), prebuild(named('.'), SETTINGS)])
  libraries = await androidLibraries()
}, 300_000)
afterAll(() => rm(folder, { recursive: true, force: true }))

test('prebuild has nothing to warn of, and no package to change', () => {
  expect(printed.join('\n')).not.toMatch(/»|warn/i)
  expect(read(plain('package.json'))).toBe(read(join(APP, 'package.json')))
})

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
  const manifestAt = async (path: string) => (await XML.readXMLAsync({ path })).manifest
  const attributesOf = (elements = []) => elements.map(({ $ }) => $)
  const nameOf = (attributes) => attributes['android:name'].replace('android.permission.', '')

  async function linksOf(path: string) {
    const [activity] = (await manifestAt(path)).application[0].activity
    return activity['intent-filter']
      .filter(({ data }) => data)
      .map(({ $, data }) => ({ ...data[0].$, verified: $?.['android:autoVerify'] }))
  }

  // Gradle adds what Maven's packages ask for, which cannot be read here: docs/phones.md says how to see it.
  test('asks for these permissions alone, with those of every linked library merged in', async () => {
    const inLibraries = libraries
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
    const manifests = await Promise.all([plain(MANIFEST), ...inLibraries].map(manifestAt))
    const asked = manifests.flatMap((one) =>
      attributesOf([...(one['uses-permission'] ?? []), ...(one['uses-permission-sdk-23'] ?? [])]),
    )
    const removed = asked.filter((one) => one['tools:node'] === 'remove').map(nameOf)

    expect([...new Set(asked.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      // expo-screen-capture cannot start without it.
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ])
  })

  test('has no backup and no clear text, an encrypted database, and one way in', async () => {
    const [application] = (await manifestAt(plain(MANIFEST))).application

    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      // These rules also keep the app's files out of a transfer to a new phone, which `allowBackup` does not.
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
      'android:enableOnBackInvokedCallback': 'false',
    })
    expect(attributesOf(application.activity)).toMatchObject([
      { 'android:launchMode': 'singleTask', 'android:windowSoftInputMode': 'adjustResize' },
    ])
    expect(await linksOf(plain(MANIFEST))).toEqual([{ 'android:scheme': 'telemed' }])
    expect(read(plain('android/gradle.properties')).split('\n')).toEqual(
      expect.arrayContaining([
        'expo.sqlite.useSQLCipher=true',
        'android.minSdkVersion=29',
        'hermesEnabled=true',
      ]),
    )
  })

  test('gives the library’s own service the microphone, and has the icon and the sound that calls name', async () => {
    const { sourceDir } = libraries.find(({ name }) => name === 'react-native-background-actions')
    const library = await manifestAt(join(sourceDir, 'src/main/AndroidManifest.xml'))

    expect(attributesOf((await manifestAt(plain(MANIFEST))).application[0].service)).toEqual([
      {
        'android:name': library.$.package + library.application[0].service[0].$['android:name'],
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone',
        'android:stopWithTask': 'true',
      },
    ])
    expect(readdirSync(plain('android/app/src/main/res'), { recursive: true })).toEqual(
      expect.arrayContaining([
        join('raw', 'incallmanager_ringback.mp3'),
        join('drawable-xxhdpi', 'notification_icon.png'),
        join('drawable-night-xxhdpi', 'splashscreen_logo.png'),
        join('mipmap-xxhdpi', 'ic_launcher_monochrome.webp'),
      ]),
    )
  })

  test('takes its identifiers, links and clear text from the settings', async () => {
    expect(read(named('android/app/build.gradle'))).toMatch(
      /applicationId 'org\.example\.care'.+versionCode 12\n/s,
    )
    expect((await manifestAt(named(MANIFEST))).application[0].$['android:usesCleartextTraffic']).toBe('true')
    expect(await linksOf(named(MANIFEST))).toEqual([
      { 'android:scheme': 'telemed' },
      { 'android:scheme': 'https', 'android:host': 'care.example.org', verified: 'true' },
    ])
  })
})

describe('iOS', () => {
  const plistAt = (path: string) => plist.parse(read(path))
  function textsIn(language: string) {
    const lines = read(plain(`ios/Telemed/Supporting/${language}.lproj/InfoPlist.strings`)).split('\n')
    return Object.fromEntries(lines.map((line) => /^(\w+) = "([^"]+)";$/.exec(line).slice(1)))
  }

  test('asks for these permissions alone, in English and in French', () => {
    const info = plistAt(plain('ios/Telemed/Info.plist'))
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
    const [english, french] = [textsIn('en'), textsIn('fr')]

    expect(asked.map((key) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
      'Camera',
      'FaceID',
      'LocalNetwork',
      'Microphone',
      'PhotoLibrary',
    ])
    expect(english).toEqual(Object.fromEntries(asked.map((key) => [key, info[key]])))
    expect(Object.keys(french)).toEqual(Object.keys(english))
    for (const key of asked) expect(french[key]).not.toBe(english[key])
    expect(info.CFBundleLocalizations).toEqual(['en', 'fr'])
    expect(read(plain('ios/Telemed.xcodeproj/project.pbxproj'))).toContain('fr.lproj/InfoPlist.strings')
  })

  test('keeps sound in the background, TLS outside the local network, and an encrypted database', () => {
    const info = plistAt(plain('ios/Telemed/Info.plist'))

    expect(info.UIBackgroundModes).toEqual(['audio'])
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    })
    expect(info.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['telemed', 'org.telemed.app'] }])
    expect(info.UIFileSharingEnabled).toBeUndefined()
    expect(plistAt(plain('ios/Telemed/Telemed.entitlements'))).toEqual({ 'aps-environment': 'development' })
    expect(JSON.parse(read(plain('ios/Podfile.properties.json')))['expo.sqlite.useSQLCipher']).toBe('true')
    expect(read(plain('ios/Telemed.xcodeproj/project.pbxproj'))).toContain(
      'incallmanager_ringback.mp3 in Resources',
    )
  })

  test('starts through a scene, as Xcode 27 requires', () => {
    expect(plistAt(plain('ios/Telemed/Info.plist')).UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
    })
    expect(read(plain('ios/Telemed/AppDelegate.swift'))).toContain('ExpoReactNativeFactoryProvider')
  })

  test('compiles SQLite itself, since a ready-made one would lack SQLCipher and ignore its key', () => {
    expect(readdirSync(dirname(fromApp.resolve('expo-sqlite/package.json')))).not.toContain('prebuilds')
  })

  test('has an icon that the App Store takes', async () => {
    const icon = plain('ios/Telemed/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')
    expect(await sharp(icon).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
  })

  test('takes its identifiers and links from the settings', () => {
    const project = read(named('ios/Care.xcodeproj/project.pbxproj'))

    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.care"?;/)
    expect(project).toContain('DEVELOPMENT_TEAM = ABCDE12345;')
    expect(plistAt(named('ios/Care/Info.plist'))).toMatchObject({
      CFBundleDisplayName: 'Care',
      CFBundleVersion: '12',
    })
    expect(plistAt(named('ios/Care/Care.entitlements'))).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': [
        'applinks:care.example.org',
        'webcredentials:care.example.org',
      ],
    })
  })
})

test('each native package is installed once, in the version that the Expo SDK was tried with', () => {
  const wanted = fromApp('expo/bundledNativeModules.json')
  const installed = Object.entries(JSON.parse(read(join(ROOT, 'package-lock.json'))).packages)
  const names = new Set(['react', 'react-native', ...libraries.map(({ name }) => name)])
  const faults = [...names].flatMap((name) => {
    const versions = installed
      .filter(([path]) => path.endsWith(`node_modules/${name}`))
      .map(([, { version }]) => version)
    const agrees = versions.length === 1 && satisfies(versions[0], wanted[name] ?? '*')
    return agrees ? [] : [`${name} ${versions.join(' and ')}, where Expo wants ${wanted[name]}`]
  })

  expect([...names]).toEqual(
    expect.arrayContaining(['expo-sqlite', 'react-native-screens', 'react-native-webrtc']),
  )
  expect(faults).toEqual([])
})

test.each([
  ['EXPO_PUBLIC_SERVER_URL', 'http://care.example.org'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://care.example.org/telemed'],
  ['TELEMED_APP_ID', 'org.my-clinic.care'],
  ['TELEMED_LINK_HOST', 'https://care.example.org'],
  ['TELEMED_BUILD_NUMBER', '1.2'],
  ['EXPO_PUBLIC_LAN_DEMO', 'true'],
])('%s=%s stops the build', (name, value) => expect(() => readSettings({ [name]: value })).toThrow(name))

test.each(['https://care.example.org:8443', 'https://192.168.1.20', 'http://localhost:4400'])(
  'the links of %s are not claimed, since no store could verify them',
  (server) => expect(readSettings({ EXPO_PUBLIC_SERVER_URL: server }).linkHost).toBeUndefined(),
)
