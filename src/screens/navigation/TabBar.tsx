import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomNavigation } from 'react-native-paper'
import { useIsCameraTabBarHidden } from '../../components/useIsCameraTabBarHidden'
import { useDarkTheme } from '../../context/AppThemeProvider'
import { useAppTheme } from '../../theme/theme'

const TABS = [
    {
        name: 'index',
        titleKey: 'navigation.camera',
        focusedIcon: 'camera',
        unfocusedIcon: 'camera-outline',
    },
    {
        name: 'gallery',
        titleKey: 'navigation.gallery',
        focusedIcon: 'image-multiple',
        unfocusedIcon: 'image-multiple-outline',
    },
    {
        name: 'reports',
        titleKey: 'navigation.reports',
        focusedIcon: 'file-document',
        unfocusedIcon: 'file-document-outline',
    },
] as const

/** The part of the bar's own bottom padding that may lie inside the safe-area inset. */
const INSET_OVERLAP = 12

export function TabBar({
    state,
    insets,
    navigateToTab,
}: Readonly<BottomTabBarProps>): ReactNode {
    const { t } = useTranslation()
    const appTheme = useAppTheme()
    const darkTheme = useDarkTheme()
    const isHiddenOnCamera = useIsCameraTabBarHidden()
    const isCameraFocused = state.routes[state.index]?.name === 'index'

    if (isCameraFocused && isHiddenOnCamera) {
        return null
    }

    const routes = state.routes.map(({ key, name }) => {
        const tab = TABS.find((candidate) => candidate.name === name) ?? TABS[0]
        return {
            ...tab,
            key,
            title: t(tab.titleKey),
            accessibilityLabel: t(tab.titleKey),
        }
    })

    return (
        <BottomNavigation.Bar
            theme={isCameraFocused ? darkTheme : appTheme}
            navigationState={{ index: state.index, routes }}
            safeAreaInsets={{
                ...insets,
                bottom: Math.max(0, insets.bottom - INSET_OVERLAP),
            }}
            labelMaxFontSizeMultiplier={1.3}
            onTabPress={({ route }) => {
                navigateToTab(route.key)
            }}
        />
    )
}
