import type { Feature } from '#core/feature'
import { searchDirectory } from './search-directory'

export const directoryFeature: Feature = { routes: [searchDirectory] }
