import { BOTH_SIDES, OPERATOR, type Rows, VERIFIED } from '../answers'
import { answered, type Scene } from '../scene'

const thisMonth = async (scene: Scene) =>
  (await answered(scene)) && { month: scene.clinic.clock.now().slice(0, 7), timeZone: 'UTC' }

export const rows: Rows = {
  'billing.month': [VERIFIED, thisMonth],
  'billing.csv': [VERIFIED, thisMonth],
  'billing.note': [BOTH_SIDES, async (scene) => ({ ...(await answered(scene)), code: null, billed: true })],
  'billing.tariffs': [OPERATOR],
  'billing.setTariff': [OPERATOR, () => ({ code: 'TCG', validFrom: '2040-01-01', cents: 3000 })],
}
