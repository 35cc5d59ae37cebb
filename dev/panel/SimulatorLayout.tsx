import { useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import {
    KeyboardAvoidingView,
    StyleSheet,
    useColorScheme,
    useWindowDimensions,
    View,
} from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { ActionButton } from '../../src/components/ActionButton'
import { ScreenScrollView } from '../../src/components/Screen'
import { createI18n } from '../../src/i18n/i18n'
import { createTheme } from '../../src/theme/theme'

const MIN_WIDE_WINDOW_WIDTH = 880

interface SimulatorLayoutProps {
    readonly panel: ReactNode
    /** The app. It stays mounted when the layout changes. */
    readonly children: ReactNode
}

/** Puts the panel beside the app in a wide window, and in a collapsible pane below it in a narrow one. */
export function SimulatorLayout({
    panel,
    children,
}: SimulatorLayoutProps): ReactNode {
    const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH
    const theme = createTheme(
        useColorScheme() === 'dark' ? 'dark' : 'light',
        true,
    )
    const [i18n] = useState(createI18n)
    const [isExpanded, setIsExpanded] = useState(false)

    return (
        <SafeAreaProvider>
            <KeyboardAvoidingView
                behavior="padding"
                enabled={isExpanded}
                style={[
                    styles.fill,
                    isWide && styles.row,
                    { backgroundColor: theme.colors.background },
                ]}
            >
                <View style={isWide ? styles.phone : styles.fill}>
                    {children}
                </View>
                <SafeAreaView
                    edges={['bottom']}
                    style={
                        isWide
                            ? styles.sidePane
                            : isExpanded && styles.bottomPane
                    }
                >
                    <I18nextProvider i18n={i18n}>
                        <ThemeProvider theme={theme}>
                            {!isWide && (
                                <ActionButton
                                    mode="text"
                                    label="Simulator"
                                    icon={
                                        isExpanded
                                            ? 'chevron-down'
                                            : 'chevron-up'
                                    }
                                    onPress={() => {
                                        setIsExpanded(!isExpanded)
                                    }}
                                />
                            )}
                            <View
                                style={
                                    isWide || isExpanded
                                        ? styles.fill
                                        : styles.hidden
                                }
                            >
                                <ScreenScrollView>{panel}</ScreenScrollView>
                            </View>
                        </ThemeProvider>
                    </I18nextProvider>
                </SafeAreaView>
            </KeyboardAvoidingView>
        </SafeAreaProvider>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: { display: 'none' },
    row: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
    phone: {
        alignSelf: 'center',
        boxSizing: 'content-box',
        width: 390,
        height: 844,
        maxHeight: '94%',
        borderWidth: 10,
        borderRadius: 34,
        borderColor: '#2B3231',
        overflow: 'hidden',
    },
    sidePane: { flexShrink: 1, width: 460 },
    bottomPane: { height: '40%' },
})
