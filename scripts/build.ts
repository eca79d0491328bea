import buildWeb from './bundling/build-web'
import { bundleServer } from './bundling/bundle-server'

await Promise.all([bundleServer(), buildWeb()])
