import type { Feature } from '#core/feature'
import { clearAbsence, ownCard, setAbsence, setGuidance } from './own-card'
import { listTemplates, removeTemplate, saveTemplate } from './templates'

export const expertsFeature: Feature = {
  routes: [ownCard, setGuidance, setAbsence, clearAbsence, listTemplates, saveTemplate, removeTemplate],
}
