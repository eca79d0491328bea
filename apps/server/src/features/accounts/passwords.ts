import { hash, verify } from '@node-rs/argon2'
import type { ZxcvbnFactory } from '@zxcvbn-ts/core'
import { invalid } from '#core/refusal'
import { newToken } from '#platform/secrets'

const LOCAL_WORDS = [
  'telemed',
  'motdepasse',
  'mot de passe',
  'azertyuiop',
  'bonjour',
  'docteur',
  'medecin',
  'administrateur',
]
/** The estimator's time grows fast with length, and a common password shows in its beginning. */
const JUDGED_LENGTH = 32

let estimator: Promise<ZxcvbnFactory> | undefined
let decoyHash: Promise<string> | undefined

/** Loaded on first use: its dictionary is large, and most requests never need it. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [{ ZxcvbnFactory }, common] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ])
  return new ZxcvbnFactory({
    dictionary: common.dictionary,
    graphs: common.adjacencyGraphs,
    l33tMaxSubstitutions: 8,
  })
}

/** Refuses a password that under 100 million guesses would find, as they would "Password2026!". */
export async function hashNewPassword(password: string, email: string): Promise<string> {
  estimator ??= loadEstimator()
  const { score } = (await estimator).check(password.slice(0, JUDGED_LENGTH), [...LOCAL_WORDS, email])
  if (score < 3) throw invalid({ password: { code: 'common_password' } })
  return hashPassword(password)
}

/** Argon2id with the library's defaults. Keyboards compose accents differently, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'))
}

/** Takes as long without an account as with one. */
export async function isRightPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(newToken())
  return verify(passwordHash ?? (await decoyHash), password.normalize('NFKC'))
}
