import type { ExpoConfig } from 'expo/config'
import { ios as english } from './locales/en.json'
import { version } from './package.json'

// Expo compiles this file alone, so it can import no other TypeScript.
interface BuildSettings {
  name: string
  /** The bundle identifier on iOS, and the package on Android. */
  id: string
  build: number
  isLanDemo: boolean
  /** The host whose links open the app. */
  linkHost: string | undefined
  appleTeam: string | undefined
  slug: string
  owner: string | undefined
  projectId: string | undefined
  googleServices: string | undefined
}

/** Stops the build at a wrong setting, which a phone would only show as an app that does not work. */
export function readSettings(env: Record<string, string | undefined>): BuildSettings {
  function read(name: string, form = /./, example = ''): string | undefined {
    const value = env[name]?.trim()
    if (value && !form.test(value)) throw new Error(`${name} must look like ${example}, not "${value}".`)
    return value || undefined
  }

  const server = read(
    'EXPO_PUBLIC_SERVER_URL',
    /^((https:\/\/)?[a-z\d-]+(\.[a-z\d-]+)*|http:\/\/(localhost|127\.0\.0\.1))(:\d{1,5})?\/?$/i,
    'https://care.example.org',
  )
  // Apple and Google only verify a domain, on the standard port.
  const serverHost = /^(?:https:\/\/)?([a-z\d.-]+\.[a-z][a-z\d-]+)(?::443)?\/?$/i.exec(server ?? '')?.[1]
  const linkHost =
    read('TELEMED_LINK_HOST', /^(\*\.)?[a-z\d-]+(\.[a-z\d-]+)+$/i, 'care.example.org') ?? serverHost

  return {
    name: read('TELEMED_APP_NAME') ?? 'Telemed',
    // iOS takes no underscore, and Android no hyphen.
    id: read('TELEMED_APP_ID', /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'org.example.care') ?? 'org.telemed.app',
    build: Number(read('TELEMED_BUILD_NUMBER', /^[1-9]\d{0,8}$/, '12') ?? 1),
    isLanDemo: read('EXPO_PUBLIC_LAN_DEMO', /^[01]$/, '1') === '1',
    linkHost: linkHost?.toLowerCase(),
    appleTeam: read('TELEMED_APPLE_TEAM', /^[A-Z\d]{10}$/, 'ABCDE12345'),
    slug: read('EAS_SLUG') ?? 'telemed',
    owner: read('EAS_OWNER'),
    projectId: read('EAS_PROJECT_ID', /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'a UUID'),
    googleServices: read('GOOGLE_SERVICES_JSON'),
  }
}

const settings = readSettings(process.env)

const PRIMARY = '#0A6468'

const config: ExpoConfig = {
  name: settings.name,
  slug: settings.slug,
  scheme: 'telemed',
  version,
  ...(settings.owner && { owner: settings.owner }),
  ...(settings.projectId && { extra: { eas: { projectId: settings.projectId } } }),
  icon: './assets/icon.png',
  primaryColor: PRIMARY,
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },

  ios: {
    bundleIdentifier: settings.id,
    buildNumber: String(settings.build),
    supportsTablet: true,
    ...(settings.appleTeam && { appleTeamId: settings.appleTeam }),
    ...(settings.linkHost && {
      associatedDomains: [`applinks:${settings.linkHost}`, `webcredentials:${settings.linkHost}`],
    }),
    // The libraries' plugins keep the texts that they find here.
    infoPlist: { ...english, CFBundleAllowMixedLocalizations: true, UIBackgroundModes: ['audio'] },
  },

  android: {
    package: settings.id,
    versionCode: settings.build,
    allowBackup: false,
    ...(settings.googleServices && { googleServicesFile: settings.googleServices }),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY,
    },
    permissions: ['BLUETOOTH_CONNECT', 'FOREGROUND_SERVICE_MICROPHONE'].map(androidPermission),
    // Libraries ask for these, for features that the app does not use. The system's pickers need none.
    blockedPermissions: [
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map(androidPermission),
    ...(settings.linkHost && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: settings.linkHost }],
        },
      ],
    }),
  },

  web: { bundler: 'metro', output: 'single' },

  plugins: [
    [
      'expo-build-properties',
      {
        // Before Android 10, taking a photo needs the permission to write to shared storage.
        android: { minSdkVersion: 29, usesCleartextTraffic: settings.isLanDemo },
        // Without it, an app built by Xcode 27 stops as it starts.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    'expo-secure-store',
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-local-authentication',
    'expo-image-picker',
    '@config-plugins/react-native-webrtc',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PRIMARY,
        // This puts the test sound among the resources of both apps, where the call library looks for it.
        sounds: ['./assets/incallmanager_ringback.mp3'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F5F7F7',
        dark: { image: './assets/splash.png', backgroundColor: '#0D1618' },
      },
    ],
    './plugins/with-call-service.ts',
  ],
}

function androidPermission(name: string): string {
  return `android.permission.${name}`
}

export default config
