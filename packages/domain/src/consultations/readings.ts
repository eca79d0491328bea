import type { Language } from '../language'
import { MEASURES, type Measure, type Measurements, SCALES } from './measurements'

/** A pressure is typed and shown as one reading, which goes by its first figure's name. */
export type Reading = Exclude<Measure, 'diastolic'>
export const READINGS: Reading[] = MEASURES.filter((measure) => measure !== 'diastolic')

export function measuresOf(reading: Reading): Measure[] {
  return reading === 'systolic' ? ['systolic', 'diastolic'] : [reading]
}

/** One reading with its unit, such as "130/80 mmHg". Null if it was not taken. */
export function writeReading(reading: Reading, values: Measurements, language: Language): string | null {
  const figures = measuresOf(reading).map((measure) => values[measure])
  if (!figures.every(Number.isFinite)) return null
  const { unit } = SCALES[reading]
  const written = figures.map((figure) => figure?.toLocaleString(language, { maximumFractionDigits: 20 }))
  return `${written.join('/')}${unit.startsWith('/') ? '' : ' '}${unit}`
}
