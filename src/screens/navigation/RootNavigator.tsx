import { DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useHasOpenModal } from '../../components/ModalPortal'
import { useAppTheme } from '../../theme/theme'
import { usePermissionsRequired } from '../permissions/usePermissionsRequired'
import { useReminderLifecycle } from '../reminders/useReminderLifecycle'
import { UnreadableDataDialog } from '../startup/UnreadableDataDialog'
import { useAppLifecycle } from '../startup/useAppLifecycle'
import { SyncScanWakeLock } from '../syncScan/SyncScanWakeLock'

export function RootNavigator(): ReactNode {
    const { colors, dark } = useAppTheme()
    const animation = useReducedMotion() ? 'none' : 'default'
    const arePermissionsRequired = usePermissionsRequired()
    // `aria-modal` confines the screen reader only on iOS.
    const isCovered = useHasOpenModal() && Platform.OS === 'android'
    useAppLifecycle()
    useReminderLifecycle()

    const navigationTheme = {
        ...DefaultTheme,
        dark,
        colors: {
            ...DefaultTheme.colors,
            background: colors.background,
            card: colors.surfaceContainerLow,
        },
    }

    return (
        <ThemeProvider value={navigationTheme}>
            <View
                aria-hidden={isCovered}
                collapsable={false}
                style={[styles.fill, { backgroundColor: colors.background }]}
            >
                <Stack screenOptions={{ headerShown: false, animation }}>
                    <Stack.Protected
                        guard={!arePermissionsRequired}
                        redirectTo="permissions"
                    >
                        <Stack.Screen name="(drawer)" />
                    </Stack.Protected>
                    <Stack.Screen name="permissions" />
                </Stack>
            </View>
            <UnreadableDataDialog />
            <SyncScanWakeLock />
        </ThemeProvider>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
