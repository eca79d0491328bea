import { HOUR, MINUTE } from '@telemed/domain/time'
import type { RateLimit } from '#core/rate-limit'

/** Limits by address are loose, since a whole hospital shares one. */
export const SIGN_INS_BY_ADDRESS: RateLimit = { name: 'sign-in', most: 1000, perMs: 15 * MINUTE }
export const FORMS_BY_ADDRESS: RateLimit = { name: 'account-form', most: 300, perMs: HOUR }
export const MAILS_BY_ACCOUNT: RateLimit = { name: 'account-mail', most: 5, perMs: HOUR }
