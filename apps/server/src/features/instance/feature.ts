import { instance } from '@telemed/contract/api'
import type { Feature } from '#core/feature'
import { query } from '#core/route'
import { VERSION } from '#platform/installation'

const getInstance = query(instance.get, async ({ services }) => ({
  demo: services.config.demo,
  demoOnNetwork: services.config.demo && services.config.publicUrl !== null,
  version: VERSION,
  hasRelay: services.config.turn !== null,
  monitoring: services.config.monitoring,
}))

export const instanceFeature: Feature = { routes: [getInstance] }
