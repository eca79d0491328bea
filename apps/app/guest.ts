import { AppRegistry } from 'react-native'
import GuestScreen from './src/screens/guest-screen'

AppRegistry.registerComponent('guest', () => GuestScreen)
AppRegistry.runApplication('guest', { rootTag: document.getElementById('root') })
