import type { BillingCode, Tariff } from '@telemed/domain/billing/tariffs'

export interface BillingTables {
  tariffs: Tariff
  /** `billedCents` is the amount when it was ticked, which a later tariff does not change. */
  billings: {
    professionalId: string
    actId: string
    code: BillingCode | null
    billed: boolean
    billedCents: number | null
  }
}
