import type { Measurements } from '@telemed/domain/consultations/measurements'
import { type Reading, writeReading } from '@telemed/domain/consultations/readings'
import { defineTexts, useLanguage } from '@/ui/language'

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

export function useReadingText(): (reading: Reading, values: Measurements) => string | null {
  const language = useLanguage()
  return (reading, values) => writeReading(reading, values, language)
}
