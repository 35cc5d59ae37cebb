import '@shopify/flash-list/jestSetup'
import 'expo-router/testing-library'
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock'

// The bottom sheet needs the real Reanimated, which the router's testing library replaces.
jest.dontMock('react-native-reanimated')

jest.doMock('react-native-safe-area-context', () => mockSafeAreaContext)
