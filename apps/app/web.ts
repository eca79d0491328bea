import { AppRegistry } from 'react-native'
// First, so that it hears of an error in the start-up of the rest.
import './src/platform/monitor/monitor'
import { App } from './src/shell/app'

AppRegistry.registerComponent('app', () => App)
AppRegistry.runApplication('app', { rootTag: document.getElementById('root') })
