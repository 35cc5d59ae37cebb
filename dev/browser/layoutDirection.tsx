import { LocaleProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'
import type { TextDirection } from '../../src/domain/languages'
import type { LayoutDirectionManager } from '../../src/services/layoutDirectionManager'
import { setI18nManagerDirection } from './polyfills'

export interface BrowserLayoutDirectionManager extends LayoutDirectionManager {
    readonly directionStore: StoreApi<TextDirection>
}

/** Applies a direction at once, because a browser needs no reload to mirror its layout. */
export function createBrowserLayoutDirectionManager(): BrowserLayoutDirectionManager {
    const directionStore = createStore<TextDirection>(() => 'ltr')

    return {
        directionStore,
        getDirection: directionStore.getState,
        setDirection: (direction) => {
            setI18nManagerDirection(direction)
            directionStore.setState(direction)
        },
        reloadApp: () => {
            window.location.reload()
            return Promise.resolve()
        },
    }
}

interface DirectionProviderProps {
    readonly directionStore: StoreApi<TextDirection>
    readonly children: ReactNode
}

export function DirectionProvider({
    directionStore,
    children,
}: DirectionProviderProps): ReactNode {
    const direction = useStore(directionStore)
    // react-native-web resolves start and end styles from this prop, which React Native's types lack.
    const webProps = { dir: direction }

    return (
        <View {...webProps} style={styles.fill}>
            <LocaleProvider direction={direction}>{children}</LocaleProvider>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
