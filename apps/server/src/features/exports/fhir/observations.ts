import type { Observation, Quantity } from '@medplum/fhirtypes'
import type { MeasurementView } from '@telemed/contract/acts'
import { type Measure, SCALES } from '@telemed/domain/consultations/measurements'
import { READINGS } from '@telemed/domain/consultations/readings'
import type { Reader } from '../letters/reader'
import type { SignedAct } from '../signed-act'
import { coded, hl7, LOINC, partId, refer, referToPerson } from './elements'

/** Those with a `profile` are the vital signs of FHIR itself. */
const CODES: Record<Measure, { loinc: string; ucum: string; profile?: string; category?: string }> = {
  systolic: { loinc: '8480-6', ucum: 'mm[Hg]', profile: 'vitalsigns' },
  diastolic: { loinc: '8462-4', ucum: 'mm[Hg]' },
  pulse: { loinc: '8867-4', ucum: '/min', profile: 'heartrate' },
  temperature: { loinc: '8310-5', ucum: 'Cel', profile: 'bodytemp' },
  oxygen: { loinc: '2708-6', ucum: '%', profile: 'oxygensat' },
  weight: { loinc: '29463-7', ucum: 'kg', profile: 'bodyweight' },
  pain: { loinc: '38208-5', ucum: '{score}', category: 'survey' },
  glucose: { loinc: '2345-7', ucum: 'g/L', category: 'laboratory' },
}
const BLOOD_PRESSURE = '85354-9'

function quantity(taken: MeasurementView, measure: Measure): Quantity {
  const value = taken[measure] ?? undefined
  return { value, unit: SCALES[measure].unit, system: 'http://unitsofmeasure.org', code: CODES[measure].ucum }
}

export function observations(act: SignedAct, { words }: Reader): Observation[] {
  return act.measurements.flatMap((taken) =>
    READINGS.filter((reading) => taken[reading] !== null).map((reading): Observation => {
      const { loinc, profile, category = 'vital-signs' } = CODES[reading]
      const isPressure = reading === 'systolic'
      return {
        resourceType: 'Observation',
        id: partId(taken.id, reading),
        meta: profile ? { profile: [`http://hl7.org/fhir/StructureDefinition/${profile}`] } : undefined,
        status: 'final',
        category: [hl7('observation-category', category)],
        code: coded(LOINC, isPressure ? BLOOD_PRESSURE : loinc, words.readings[reading]),
        subject: refer('Patient', act.signature.patient.id),
        encounter: refer('Encounter', act.id),
        effectiveDateTime: taken.takenAt,
        performer: [referToPerson(taken.author)],
        ...(isPressure
          ? {
              component: (['systolic', 'diastolic'] as const).map((measure) => ({
                code: coded(LOINC, CODES[measure].loinc),
                valueQuantity: quantity(taken, measure),
              })),
            }
          : { valueQuantity: quantity(taken, reading) }),
      }
    }),
  )
}
