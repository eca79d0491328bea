import { CODE_ALPHABET } from '@telemed/domain/consultations/invitation'
import type { Instant } from '@telemed/domain/time'
import { Secret, TOTP } from 'otpauth'
import { randomText, sha256 } from '#platform/secrets'

const RECOVERY_CODES = 10

/** 160 bits, with SHA-1, six digits and 30 seconds: what every authenticator app takes. */
export function newKey(email: string, origin: string): { secret: string; uri: string } {
  // The host tells two instances apart in one authenticator. A colon would end the issuer's name.
  const issuer = `Telemed ${new URL(origin).hostname.replaceAll(':', '.')}`
  const totp = new TOTP({ issuer, label: email, secret: new Secret({ size: 20 }) })
  return { secret: totp.secret.base32, uri: totp.toString() }
}

/** The 30-second step that a code belongs to, or null. One step either way allows for slow clocks and fingers. */
export function stepOf(secret: string, code: string, now: Instant): number | null {
  const totp = new TOTP({ secret })
  const timestamp = Date.parse(now)
  const drift = totp.validate({ token: code, timestamp, window: 1 })
  return drift === null ? null : totp.counter({ timestamp }) + drift
}

export function newRecoveryCodes(): { recoveryCodes: string[]; recoveryHashes: string[] } {
  const codes = Array.from({ length: RECOVERY_CODES }, () => randomText(CODE_ALPHABET, 16))
  return {
    recoveryCodes: codes.map((code) => code.replace(/.{4}(?=.)/g, '$&-')),
    recoveryHashes: codes.map(hashRecoveryCode),
  }
}

/** A code holds 79 random bits, so a fast hash is enough. */
export function hashRecoveryCode(code: string): string {
  return sha256(code)
}
