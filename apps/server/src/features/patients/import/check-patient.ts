import { patientInput } from '@telemed/contract/patients'
import { validate } from '@telemed/contract/validate'
import type { Check } from '@telemed/domain/patients/import/read-row'
import type { Schema } from 'yup'

/** Of one field. Names and dates recur; numbers and addresses do not, and would only fill the memory. */
const MOST_REMEMBERED = 5000

/**
 * `validate(patientInput, …)` for a long list: each value goes to its own field's schema, once. A row with
 * a fault goes through the whole validation, which names it.
 */
export function patientChecker(): Check {
  const fields = Object.entries(patientInput.fields).map(([name, schema]) => ({
    name,
    schema: schema as Schema,
    cleanOf: new Map<unknown, unknown>(),
  }))
  return (typed) => {
    const value: Record<string, unknown> = {}
    for (const { name, schema, cleanOf } of fields) {
      const written = Reflect.get(typed, name)
      let clean = cleanOf.get(written)
      try {
        if (!cleanOf.has(written)) clean = schema.validateSync(written, { disableStackTrace: true })
      } catch {
        return validate(patientInput, typed)
      }
      if (cleanOf.size < MOST_REMEMBERED) cleanOf.set(written, clean)
      if (clean !== undefined) value[name] = clean
    }
    return { ok: true, value }
  }
}
