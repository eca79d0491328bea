import type { Feature } from '#core/feature'
import { exportMonth } from './csv'
import { getMonth } from './month'
import { note } from './note'
import { listTariffs, setTariff } from './tariffs'

export const billingFeature: Feature = { routes: [getMonth, exportMonth, note, listTariffs, setTariff] }
