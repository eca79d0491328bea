import { MINUTE } from '@telemed/domain/time'
import type { Sweep } from '#core/sweeps'

/** The database forgets a server's announcement when it restarts. */
export const keySweep: Sweep = {
  name: 'document-keys',
  everyMs: MINUTE,
  run: ({ files }) => files.announceKeys(),
}
