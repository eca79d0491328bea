import type { Environment } from './config'
import { StartupError } from './startup-error'

/** The builds of the phone app that may open this server's links. */
export interface PhoneApps {
  /** A team ID, a dot, and the bundle identifier. */
  ios: string | null
  android: { package: string; fingerprints: string[] } | null
}

export function readPhoneApps({ TELEMED_IOS_APP, ...env }: Environment): PhoneApps {
  if (TELEMED_IOS_APP && !/^[A-Z\d]{10}(\.[A-Za-z\d-]+){2,}$/.test(TELEMED_IOS_APP)) {
    throw new StartupError(
      'TELEMED_IOS_APP must be the team ID and the app’s ID, as in ABCDE12345.org.example.care.',
    )
  }
  return { ios: TELEMED_IOS_APP || null, android: android(env) }
}

function android({
  TELEMED_ANDROID_APP: name,
  TELEMED_ANDROID_CERTS: certs,
}: Environment): PhoneApps['android'] {
  if (!name && !certs) return null
  if (!name || !/^[a-z]\w*(\.[a-z]\w*)+$/i.test(name)) {
    throw new StartupError('TELEMED_ANDROID_APP must be the app’s ID, as in org.example.care.')
  }
  // keytool and the Play Console print them with colons, and apksigner without.
  const digests =
    certs
      ?.replace(/SHA-?256:?|:/gi, '')
      .split(/[\s,]+/)
      .filter(Boolean) ?? []
  if (digests.length === 0 || digests.some((digest) => !/^[\da-f]{64}$/i.test(digest))) {
    throw new StartupError(
      'TELEMED_ANDROID_CERTS must list the SHA-256 fingerprints of the app’s signing certificates.',
    )
  }
  return {
    package: name,
    fingerprints: digests.map((digest) => digest.toUpperCase().replace(/..(?!$)/g, '$&:')),
  }
}
