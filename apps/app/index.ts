import { registerRootComponent } from 'expo'
// First, so that it hears of an error in the start-up of the rest.
import './src/platform/monitor/monitor'
import { App } from './src/shell/app'

registerRootComponent(App)
