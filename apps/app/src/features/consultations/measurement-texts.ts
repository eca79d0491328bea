import { type Measure, type Measurements, SCALES } from '@telemed/domain/consultations/measurements'
import { defineTexts, useLanguage } from '@/ui/language'

/** A pressure is typed and shown as one reading, which goes by its first figure's name. */
export type Reading = Exclude<Measure, 'diastolic'>
export const READINGS: Reading[] = ['systolic', 'pulse', 'temperature', 'oxygen', 'weight', 'pain', 'glucose']

export const useReadingNames = defineTexts<Record<Reading, string>>({
  systolic: ['Blood pressure', 'Tension'],
  pulse: ['Pulse', 'Pouls'],
  temperature: ['Temperature', 'Température'],
  oxygen: ['Oxygen saturation', 'Saturation'],
  weight: ['Weight', 'Poids'],
  pain: ['Pain', 'Douleur'],
  glucose: ['Glucose', 'Glycémie'],
})

export const useMeasurementTexts = defineTexts({
  title: ['Measurements', 'Constantes'],
  record: ['Record measurements', 'Saisir des constantes'],
  save: ['Save measurements', 'Enregistrer les constantes'],
  pressureHint: ['130/80 or 13/8', '130/80 ou 13/8'],
  readAs: [(value: string) => `Read as ${value}`, (value: string) => `Lu : ${value}`],
  unusual: ['Unusual', 'Inhabituel'],
  noneTyped: ['Enter at least one measurement.', 'Saisissez au moins une constante.'],
  unusualTitle: ['Is this right?', 'Est-ce exact ?'],
  unusualText: [
    (values: string) => `Outside the usual range:\n${values}`,
    (values: string) => `Hors des valeurs habituelles :\n${values}`,
  ],
  saveAnyway: ['Save as it is', 'Enregistrer tel quel'],
  correct: ['Correct it', 'Corriger'],
})

export function measuresOf(reading: Reading): Measure[] {
  return reading === 'systolic' ? ['systolic', 'diastolic'] : [reading]
}

/** Writes one reading with its unit, such as "130/80 mmHg". Null if it was not taken. */
export function useReadingText(): (reading: Reading, values: Measurements) => string | null {
  const language = useLanguage()
  return (reading, values) => {
    const figures = measuresOf(reading).map((measure) => values[measure])
    if (!figures.every(Number.isFinite)) return null
    const { unit } = SCALES[reading]
    const written = figures.map((figure) => figure?.toLocaleString(language)).join('/')
    return unit.startsWith('/') ? `${written}${unit}` : `${written} ${unit}`
  }
}
