import { setBackgroundColorAsync } from 'expo-system-ui'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider, ThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { requiresSystemFont } from '../domain/languages'
import { getSystemColorRoles } from '../theme/dynamicColors'
import { createTheme, type AppTheme } from '../theme/theme'
import { useDependencies } from './DependenciesContext'
import { useLanguage } from './useLanguage'

interface ThemeProviderProps {
    readonly children: ReactNode
}

export function AppThemeProvider({ children }: ThemeProviderProps): ReactNode {
    const { logger } = useDependencies()
    const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const animation = { scale: useReducedMotion() ? 0 : 1 }
    const theme = createTheme(
        colorScheme,
        requiresSystemFont(useLanguage()),
        getSystemColorRoles(colorScheme),
    )
    const backgroundColor = theme.colors.background

    useEffect(() => {
        setBackgroundColorAsync(backgroundColor).catch(logger.logError)
    }, [backgroundColor, logger])

    return (
        <PaperProvider theme={{ ...theme, animation }}>
            <StatusBar style="auto" />
            {children}
        </PaperProvider>
    )
}

export function useDarkTheme(): AppTheme {
    return createTheme('dark', requiresSystemFont(useLanguage()))
}

/** Applies the dark palette regardless of the system setting, for screens that show a photo or the preview. */
export function DarkThemeProvider({ children }: ThemeProviderProps): ReactNode {
    const theme = useDarkTheme()

    return <ThemeProvider theme={theme}>{children}</ThemeProvider>
}
