import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useDependencies } from '../context/DependenciesContext'
import { useHasAdRemovalEntitlement } from '../context/useHasAdRemovalEntitlement'
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, useAppTheme } from '../theme/theme'

/** Keeps the banner from covering the screen at a large text size. */
const MAX_FONT_SCALE = 1.3

/** The app's own banner for the ad removal purchase. Only the Gallery and Reports tabs render it. */
export function AdSlot(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { billing } = useDependencies()
    const hasEntitlement = useHasAdRemovalEntitlement()

    if (billing === null || hasEntitlement) {
        return null
    }

    return (
        <TouchableRipple
            role="button"
            style={{ backgroundColor: colors.surfaceContainerLow }}
            onPress={() => {
                router.push('/settings/remove-ads')
            }}
        >
            <View
                style={[styles.banner, { borderColor: colors.outlineVariant }]}
            >
                <Text
                    variant="labelSmall"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={[
                        styles.badge,
                        {
                            borderColor: colors.outline,
                            color: colors.onSurfaceVariant,
                        },
                    ]}
                >
                    {t('ads.label')}
                </Text>
                <View style={styles.message}>
                    <Text
                        variant="titleSmall"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={{ color: colors.primary }}
                    >
                        {t('ads.remove')}
                    </Text>
                    <Text
                        variant="bodySmall"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={{ color: colors.onSurfaceVariant }}
                    >
                        {t('ads.banner')}
                    </Text>
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: 4,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    badge: { paddingHorizontal: 6, borderRadius: 4, borderWidth: 1 },
    message: { flex: 1 },
})
