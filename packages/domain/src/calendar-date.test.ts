import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isCalendarDate, parseCalendarDate, yearsBetween } from './calendar-date'

test('any date is read back from each way of writing it', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('1890-01-01'), max: new Date('2099-12-31'), noInvalidDate: true }),
      (moment) => {
        const date = moment.toISOString().slice(0, 10)
        const [year, month, day] = date.split('-')
        const worded = ['fr-FR', 'en-GB', 'en-US'].flatMap((locale) =>
          ['long', 'medium'].map((dateStyle) =>
            moment.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' }),
          ),
        )
        for (const typed of [
          date,
          `${day}/${month}/${year}`,
          `${+day}.${+month}.${year}`,
          ` ${day}${month}${year} `,
          ...worded,
        ]) {
          expect(parseCalendarDate(typed), typed).toBe(date)
        }
      },
    ),
    { seed: 1 },
  )
})

test.for(['', '4/4/70', '31/04/1970', '29/02/1900', '04/13/1970', '4 jui 1970', '4/4', '1/2/3/1970'])(
  '"%s" is not read as a date',
  (typed) => {
    expect(parseCalendarDate(typed)).toBeNull()
  },
)

test('ordinals and leap days are understood', () => {
  expect(['1er avril 1970', 'April 1st, 1970'].map(parseCalendarDate)).toEqual(['1970-04-01', '1970-04-01'])
  expect(['2000-02-29', '2001-02-29'].map(isCalendarDate)).toEqual([true, false])
})

test('age rises on the birthday', () => {
  expect(['2020-04-03', '2020-04-04'].map((today) => yearsBetween('1970-04-04', today))).toEqual([49, 50])
  expect(['2001-02-28', '2001-03-01'].map((today) => yearsBetween('2000-02-29', today))).toEqual([0, 1])
})
