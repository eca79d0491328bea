export const MEASURES = [
  'systolic',
  'diastolic',
  'pulse',
  'temperature',
  'oxygen',
  'weight',
  'pain',
  'glucose',
] as const
export type Measure = (typeof MEASURES)[number]
export type Measurements = Partial<Record<Measure, number | null | undefined>>

type Range = [least: number, most: number]

/** A value outside `possible` is refused. One outside `usual` is questioned, since it is often a slip and sometimes the point. */
export const SCALES: Record<Measure, { unit: string; possible: Range; usual: Range }> = {
  systolic: { unit: 'mmHg', possible: [40, 320], usual: [80, 220] },
  diastolic: { unit: 'mmHg', possible: [10, 220], usual: [40, 130] },
  pulse: { unit: '/min', possible: [10, 320], usual: [40, 180] },
  temperature: { unit: '°C', possible: [24, 45], usual: [35, 41] },
  oxygen: { unit: '%', possible: [30, 100], usual: [85, 100] },
  weight: { unit: 'kg', possible: [0.3, 500], usual: [2, 200] },
  pain: { unit: '/10', possible: [0, 10], usual: [0, 10] },
  glucose: { unit: 'g/L', possible: [0.1, 15], usual: [0.5, 4] },
}

export function isWithin(value: number, [least, most]: Range): boolean {
  return value >= least && value <= most
}

export function unusualMeasures(values: Measurements): Measure[] {
  return MEASURES.filter(
    (measure) => typeof values[measure] === 'number' && !isWithin(values[measure], SCALES[measure].usual),
  )
}

const NUMBER = String.raw`(\d+(?:\.\d+)?)`
const tidy = (typed: string): string => typed.trim().toLowerCase().replaceAll(',', '.')
const rounded = (value: number): number => Math.round(value * 100) / 100

/** The units that people write after a value, each with its factor to our own. */
const WRITTEN_UNITS: Partial<Record<Measure, Record<string, number>>> = {
  pulse: { bpm: 1 },
  temperature: { '°': 1, c: 1 },
  glucose: { g: 1, 'mg/dl': 0.01, 'mmol/l': 0.18016 },
}

/** Reads `37,5`, `37°5`, `72 kg`, `4/10` or `126 mg/dL`. NaN for anything else: an unknown unit is never dropped. */
export function readMeasure(measure: Measure, typed: string): number {
  const text = measure === 'temperature' ? tidy(typed).replace(/^(\d+)°(\d)$/, '$1.$2') : tidy(typed)
  const [, figures, unit = ''] = text.match(new RegExp(`^${NUMBER}\\s*(\\D.*)?$`)) ?? []
  const factors = new Map(
    Object.entries({ '': 1, [SCALES[measure].unit.toLowerCase()]: 1, ...WRITTEN_UNITS[measure] }),
  )
  return rounded(Number(figures) * (factors.get(unit.replaceAll(' ', '')) ?? Number.NaN))
}

/** Reads `130/80`, or `13/8` and `13,5/8` in cmHg as French staff write it. Null for anything else, mixed units included. */
export function readPressure(typed: string): { systolic: number; diastolic: number } | null {
  const [, high, low] = (
    tidy(typed).match(new RegExp(`^${NUMBER}\\s*[/\\s-]\\s*${NUMBER}\\s*(?:[mc]m ?hg)?$`)) ?? []
  ).map(Number)
  if (!high || !low || high <= low) return null
  if (high < SCALES.systolic.possible[0])
    return { systolic: rounded(high * 10), diastolic: rounded(low * 10) }
  return low < 20 ? null : { systolic: high, diastolic: low }
}
