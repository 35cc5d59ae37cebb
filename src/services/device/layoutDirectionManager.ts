// Its native module resets the direction flags at the first launch, so it must load before they are set.
import 'expo-localization'
import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'
import type { LayoutDirectionManager } from '../layoutDirectionManager'

export function createDeviceLayoutDirectionManager(): LayoutDirectionManager {
    return {
        getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
        setDirection: (direction) => {
            // Without allowRTL(false), a phone whose system language is Arabic stays right to left.
            I18nManager.allowRTL(direction === 'rtl')
            I18nManager.forceRTL(direction === 'rtl')
        },
        reloadApp: () => reloadAppAsync('Layout direction changed'),
    }
}
