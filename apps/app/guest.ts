import { AppRegistry } from 'react-native'
// First, so that it hears of an error in the start-up of the rest.
import './src/platform/monitor/monitor'
import GuestScreen from './src/screens/guest-screen'

AppRegistry.registerComponent('guest', () => GuestScreen)
AppRegistry.runApplication('guest', { rootTag: document.getElementById('root') })
