import type { Feature } from '#core/feature'
import { listAccesses } from './access-log'
import { exportFhir, exportPdf } from './export-act'
import { exportArchive } from './export-archive'

export const exportsFeature: Feature = { routes: [exportPdf, exportFhir, exportArchive, listAccesses] }
