import type { ExpoRoot } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import * as rootLayout from '../../src/app/_layout'

type RouteContext = ComponentProps<typeof ExpoRoot>['context']

/** In a browser, expo-router resets the safe-area insets to zero. This layout measures them again. */
function RootLayoutWithInsets(): ReactNode {
    return (
        <SafeAreaProvider>
            <rootLayout.default />
        </SafeAreaProvider>
    )
}

/** The app's routes, with the root layout wrapped. */
export function createBrowserRoutes(): RouteContext {
    const routes = require.context('../../src/app')
    const loadRoute = (key: string): unknown =>
        key === './_layout.tsx'
            ? { ...rootLayout, default: RootLayoutWithInsets }
            : routes(key)

    return Object.assign(loadRoute, {
        keys: () => routes.keys(),
    }) as RouteContext
}
