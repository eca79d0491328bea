import { must } from '@telemed/client/result'
import { BILLING_CODES, type BillingCode, type Tariff } from '@telemed/domain/billing/tariffs'
import { parseCalendarDate } from '@telemed/domain/calendar-date'
import { Command, InvalidArgumentError } from 'commander'
import type { Flags } from '#platform/config'
import { asOperator } from './console'
import { dataOption } from './data-option'

function toCents(typed: string): number {
  const [, euros, cents = ''] = typed.match(/^\s*€?\s*(\d+)(?:[.,](\d\d?))?\s*€?\s*$/) ?? []
  if (!euros) throw new InvalidArgumentError('Write it in euros, such as 23 or 23,50.')
  return Number(euros) * 100 + Number(cents.padEnd(2, '0'))
}

function toDate(typed: string): string {
  const date = parseCalendarDate(typed)
  if (!date) throw new InvalidArgumentError('Write it as 2027-01-31 or 31/01/2027.')
  return date
}

function toCap(typed: string): number | 'none' {
  if (!/^(\d+|none)$/i.test(typed)) throw new InvalidArgumentError('Write a whole number, or none.')
  return /^\d/.test(typed) ? Number(typed) : 'none'
}

function print({ items }: { items: Tariff[] }): void {
  for (const { code, validFrom, cents, yearlyCap } of items) {
    console.log(
      [
        code,
        `from ${validFrom}`,
        `€${(cents / 100).toFixed(2)}`,
        yearlyCap ? `${yearlyCap} a year` : 'no cap',
      ].join('\t'),
    )
  }
}

export function tariffsCommand(): Command {
  const tariffs = new Command('tariffs').description('list and set the amounts that activity pages show')
  const subcommand = (name: string, description: string): Command =>
    tariffs.command(name).description(description).addOption(dataOption())

  subcommand('list', 'list the tariffs, with their dates').action((flags: Flags) =>
    asOperator(flags, async (client) => print(await must(client.billing.tariffs()))),
  )
  subcommand('set', 'set an amount from a date on')
    .argument('<code>', BILLING_CODES.join(', '))
    .argument('<amount>', 'in euros', toCents)
    .requiredOption('--from <date>', 'its first day', toDate)
    .option('--cap <n>', 'how many a year for one patient, or none (default: as before)', toCap)
    .action(
      (
        code: BillingCode,
        cents: number,
        { from, cap, ...flags }: Flags & { from: string; cap?: number | 'none' },
      ) =>
        asOperator(flags, async (client) =>
          print(
            await must(
              client.billing.setTariff({
                code,
                cents,
                validFrom: from,
                yearlyCap: cap === 'none' ? null : cap,
              }),
            ),
          ),
        ),
    )
  return tariffs
}
