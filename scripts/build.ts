import buildWeb from './build-web'
import { bundleServer } from './bundle-server'

await Promise.all([bundleServer(), buildWeb()])
