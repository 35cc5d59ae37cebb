import '@expo/metro-runtime'
// Must be evaluated before any module calls StyleSheet.create.
import './browser/polyfills'
import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { Platform } from 'react-native'
import { BrowserRoot } from './browser/BrowserRoot'
import { PhoneRoot } from './PhoneRoot'

void preventAutoHideAsync()
registerRootComponent(Platform.OS === 'web' ? BrowserRoot : PhoneRoot)
