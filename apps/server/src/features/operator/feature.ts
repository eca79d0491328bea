import type { Feature } from '#core/feature'
import { listDeliveries, retryDeliveries } from './deliveries'
import { getActivity } from './get-activity'
import { getOverview } from './get-overview'
import { addDirectoryPart, finishDirectoryImport } from './import-directory'
import { listUnanswered } from './list-unanswered'
import { oldDirectorySweep } from './old-directory-sweep'
import { previewSuspension } from './preview-suspension'
import { approve, reinstate, reject, suspend, verify } from './review-professional'
import { searchRegistrants } from './search-registrants'
import { setUpOperator } from './set-up-operator'
import { suspensionSweep } from './suspension-sweep'

export const operatorFeature: Feature = {
  routes: [
    setUpOperator,
    getOverview,
    searchRegistrants,
    verify,
    previewSuspension,
    suspend,
    reinstate,
    approve,
    reject,
    addDirectoryPart,
    finishDirectoryImport,
    listUnanswered,
    listDeliveries,
    retryDeliveries,
    getActivity,
  ],
  sweeps: [suspensionSweep, oldDirectorySweep],
}
