import type { ReactNode } from 'react'
import { I18nManager, StyleSheet, View } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'
import type { TextDirection } from '../../src/domain/languages'
import type { LayoutDirectionManager } from '../../src/services/layoutDirectionManager'

export interface BrowserLayoutDirectionManager extends LayoutDirectionManager {
    readonly directionStore: StoreApi<TextDirection>
}

/** Paper reads the direction from `I18nManager`, which is a constant in react-native-web. */
function setI18nManagerDirection(direction: TextDirection): void {
    const constants = { isRTL: direction === 'rtl' }
    Object.assign(I18nManager, constants, { getConstants: () => constants })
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

/**
 * Paper's chip labels and FlashList's columns use `left` and `right`, which only a phone swaps.
 * Paper's progress bar reads the direction once, at import.
 */
const RIGHT_TO_LEFT_CSS = `
    [data-testid='chip'] > div > div + [dir] { margin-right: 8px !important; margin-left: 16px !important }
    [data-testid='progress-bar'],
    [data-testid='template-grid'] div:has(> [style*='absolute'] > [role='radio']),
    [data-testid='template-grid'] [style*='absolute'] > [role='radio'] { transform: scaleX(-1) }`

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
        <View {...webProps} style={styles.root}>
            {direction === 'rtl' && <style>{RIGHT_TO_LEFT_CSS}</style>}
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    // A closed drawer on the right would otherwise widen the page.
    root: { flex: 1, overflow: 'hidden' },
})
