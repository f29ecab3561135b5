import '@shopify/flash-list/jestSetup'
import { configure } from '@testing-library/react-native'
import { format } from 'node:util'
import 'react-native-gesture-handler/jestSetup'

// Libraries with native code are replaced by the mocks that they ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}))

// A console error, such as a crash caught by the error boundary, fails its test. Tests run on real
// timers, so an update from a library's own timer may land outside act() at any moment.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    const message = format(...values)
    if (!message.includes('not wrapped in act')) throw new Error(message)
  })
})

// Generous, so that a slow machine does not fail a test that is only waiting for a render.
configure({ asyncUtilTimeout: 15_000 })
