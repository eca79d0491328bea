import { jest } from '@jest/globals'

// react-native-screens asks whether its native views are linked. The preset draws any of them as a plain element.
jest.doMock('react-native/Libraries/ReactNative/UIManager', () => {
  const preset = jest.requireActual<{ default: object }>('@react-native/jest-preset/jest/mocks/UIManager')
  return { __esModule: true, default: { ...preset.default, getViewManagerConfig: () => ({ Commands: {} }) } }
})
