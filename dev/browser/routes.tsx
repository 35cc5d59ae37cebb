import { LocaleProvider, type ExpoRoot } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore, type StoreApi } from 'zustand'
import AppLayout from '../../src/app/_layout'
import type { TextDirection } from '../../src/domain/languages'

const ROOT_LAYOUT_KEY = './_layout.tsx'

type RouteContext = ComponentProps<typeof ExpoRoot>['context']

interface BrowserLayoutProps {
    readonly directionStore: StoreApi<TextDirection>
}

/** In a browser, `ExpoRoot` resets the safe-area insets and the direction, so both are provided again below it. */
function BrowserLayout({ directionStore }: BrowserLayoutProps): ReactNode {
    const direction = useStore(directionStore)

    return (
        <SafeAreaProvider>
            <LocaleProvider direction={direction}>
                <AppLayout />
            </LocaleProvider>
        </SafeAreaProvider>
    )
}

/** The app's routes, with the root layout wrapped in `BrowserLayout`. */
export function createBrowserRoutes(
    directionStore: StoreApi<TextDirection>,
): RouteContext {
    const routes = require.context('../../src/app')
    const rootLayout = {
        ...routes<object>(ROOT_LAYOUT_KEY),
        default: (): ReactNode => (
            <BrowserLayout directionStore={directionStore} />
        ),
    }
    const loadRoute = (key: string): unknown =>
        key === ROOT_LAYOUT_KEY ? rootLayout : routes(key)

    return Object.assign(loadRoute, {
        keys: () => routes.keys(),
    }) as RouteContext
}
