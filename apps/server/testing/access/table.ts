/**
 * For each endpoint, a valid call and what every kind of caller gets for it. The access test and the test of
 * bad input both run from this table. A new endpoint adds a row in `rows/`; a new role adds a caller to the scene
 * and its answer to the presets.
 */
import type { Rows } from './answers'

export const ACCESS: Rows = Object.assign(
  {},
  ...Object.values(import.meta.glob('./rows/*.ts', { eager: true, import: 'rows' })),
)
