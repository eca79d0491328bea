import { type CalendarDate, isCalendarDate, parseCalendarDate, yearsBetween } from '../../calendar-date'
import { DAY, type Instant } from '../../time'
import { isInTheFuture } from '../patient'
import type { Presumption } from './columns'
import { type Cell, textOf } from './sheet'
import type { DateBasis, DateOrder, ProblemCode, Reading } from './terms'

/** With a year of two figures, nobody is taken to be older. */
const OLDEST = 110
/** Fewer dates than this may be slips of the hand, or chance. */
const ENOUGH = 3
const MAX_DATE_LENGTH = 60

const TIME =
  /(?:T|,? (?:à |at )?)(\d{1,2})[:h]\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(Z|UTC|[+-]\d\d:?(?:\d\d)?)?$/i
const WEEKDAY = /^(?:(?:lun|mar|mercre|jeu|vendre|same)di|dimanche|[a-z]{3,6}day),? /i

/** What a cell could mean: the same day in either order, or one for each. */
interface Meanings extends Partial<Record<DateOrder, CalendarDate | null>> {
  form: 'cell' | 'serial' | 'figures' | 'plain'
  problem?: ProblemCode | undefined
}

interface Circumstances {
  chosen: DateOrder | null
  presumed: Presumption | null
  countsFrom1904?: boolean | undefined
  now: Instant
}

export interface BirthDates {
  order: DateOrder | null
  basis: DateBasis
  hasSerials: boolean
  readings: Reading<CalendarDate>[]
}

/** Reads a whole column, since the order of day and month belongs to the file and not to a row. */
export function readBirthDates(
  cells: Cell[],
  { chosen, presumed, countsFrom1904, now }: Circumstances,
): BirthDates {
  // Where 120352 is a date, 40570 is one that lost its zero.
  const allowsSerials = !cells.some((cell) => /^\d{6}$/.test(String(cell)))
  const dayZero = countsFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30)
  const meanings = cells.map((cell) => meaningsOf(cell, now, allowsSerials ? dayZero : null))
  const figures = meanings.filter(({ form, dmy, mdy }) => form === 'figures' && dmy !== mdy)
  const onlyAs = {
    dmy: figures.filter(({ mdy }) => !mdy).length,
    mdy: figures.filter(({ dmy }) => !dmy).length,
  }
  const settled = settle(onlyAs, figures.length, chosen, presumed)
  // While the order is open, the dates that show the commoner one are still beyond doubt.
  const commoner = onlyAs.dmy === onlyAs.mdy ? presumed?.order : onlyAs.dmy > onlyAs.mdy ? 'dmy' : 'mdy'

  // A spreadsheet that expects the other order converts the dates that it can, swapped, and leaves the rest as text.
  const converted = meanings.flatMap(({ form, dmy }) => (form === 'cell' && dmy ? [dmy] : []))
  const isHalfConverted =
    figures.length > 0 &&
    figures.length === onlyAs.dmy + onlyAs.mdy &&
    converted.every((date) => Number(date.slice(8)) <= 12)

  function read({ form, dmy, mdy, problem }: Meanings): Reading<CalendarDate> {
    if (problem || !(dmy || mdy)) return { problem: problem ?? 'not_a_date' }
    if (dmy && mdy && dmy !== mdy && !settled.order) return { problem: 'day_or_month' }

    const order = settled.order ?? commoner
    const value = dmy === mdy ? dmy : order && { dmy, mdy }[order]
    if (!value) return { problem: 'other_order' }
    if (isInTheFuture(value, now)) return { problem: 'in_the_future' }
    if (form === 'cell' && isHalfConverted && value.slice(5, 7) !== value.slice(8)) {
      return { problem: 'maybe_swapped', ...(converted.length < ENOUGH && { value }) }
    }
    return { value }
  }
  return {
    ...settled,
    hasSerials: meanings.some(({ form }) => form === 'serial'),
    readings: meanings.map(read),
  }
}

function settle(
  onlyAs: Record<DateOrder, number>,
  ordered: number,
  chosen: DateOrder | null,
  presumed: Presumption | null,
): Pick<BirthDates, 'order' | 'basis'> {
  if (ordered === 0) return { order: null, basis: 'plain' }
  if (chosen) return { order: chosen, basis: 'chosen' }
  if (onlyAs.dmy > 0 && onlyAs.mdy > 0) return { order: null, basis: 'mixed' }
  if (onlyAs.dmy + onlyAs.mdy === 0) return presumed ?? { order: null, basis: 'unknown' }

  const order = onlyAs.dmy > 0 ? 'dmy' : 'mdy'
  const isDisputed = presumed && presumed.order !== order && onlyAs[order] < ENOUGH
  return isDisputed ? { order: null, basis: 'mixed' } : { order, basis: 'dates' }
}

const real = (date: string | null): CalendarDate | null => (date && isCalendarDate(date) ? date : null)

function meaningsOf(cell: Cell, now: Instant, dayZero: number | null): Meanings {
  const only = (form: Meanings['form'], date: string | null): Meanings => {
    const day = real(date)
    return { form, dmy: day, mdy: day }
  }
  const whole = textOf(cell)
  if (!whole) return { form: 'plain', problem: 'missing' }
  if (whole.length > MAX_DATE_LENGTH) return only('plain', null)
  if (cell instanceof Date) return only('cell', whole)

  // Midnight in Paris is written as the evening before in UTC.
  const [, hour, zone = ''] = whole.match(TIME) ?? []
  if (Number(hour) >= 20 && /^(z|utc|[+-]00:?0*)$/i.test(zone)) return { form: 'plain', problem: 'time_zone' }
  const text = whole.replace(TIME, '').replace(WEEKDAY, '')

  if (dayZero !== null && /^[1-9]\d{4}([.,]\d+)?$/.test(text)) {
    return only('serial', textOf(new Date(dayZero + Number.parseInt(text, 10) * DAY)))
  }
  const compact = text.replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
  const spaced = compact
    .replace(/^(\d\d?)(\d\d)(\d{4})$/, '$1 $2 $3')
    .replace(/^(\d\d?)([a-z]{3})(\d+)$/i, '$1 $2 $3')
  const [, start = '', year = ''] = spaced.match(/^(?!\d{4})(.*\D)(\d\d|\d{4})$/) ?? []
  if (!year) return only('plain', parseCalendarDate(spaced))

  const [, first, second] = start.match(/^(\d\d?)[ /.-]+(\d\d?)[ /.-]+$/) ?? []
  const inYear = (dateIn: (fullYear: string) => CalendarDate | null): CalendarDate | null => {
    if (year.length === 4) return dateIn(year)
    const recent = dateIn(`20${year}`)
    return recent && !isInTheFuture(recent, now) ? recent : dateIn(`19${year}`)
  }
  const inOrder = (day: string, month: string): CalendarDate | null =>
    inYear((fullYear) => real(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`))
  const meanings: Meanings =
    first && second
      ? { form: 'figures', dmy: inOrder(first, second), mdy: inOrder(second, first) }
      : only(
          'plain',
          inYear((fullYear) => parseCalendarDate(`${start} ${fullYear}`)),
        )
  const couldBeOlder = (date: CalendarDate | null | undefined): boolean =>
    !!date?.startsWith('20') && yearsBetween(`19${date.slice(2)}`, now.slice(0, 10)) <= OLDEST
  const isOpen = year.length === 2 && (couldBeOlder(meanings.dmy) || couldBeOlder(meanings.mdy))
  return isOpen ? { ...meanings, problem: 'century' } : meanings
}
