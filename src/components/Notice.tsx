import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { CARD_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme'
import type { IconName } from './iconName'

interface NoticeProps {
    readonly icon: IconName
    readonly text: string
    readonly title?: string
    readonly tone?: 'neutral' | 'success' | 'warning' | 'error'
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

/** An inline status message with an optional remedy. */
export function Notice({
    icon,
    text,
    title,
    tone = 'neutral',
    action,
}: NoticeProps): ReactNode {
    const { colors } = useAppTheme()
    const { backgroundColor, color } = {
        neutral: {
            backgroundColor: colors.surfaceContainer,
            color: colors.onSurface,
        },
        success: {
            backgroundColor: colors.secondaryContainer,
            color: colors.onSecondaryContainer,
        },
        warning: {
            backgroundColor: colors.warningContainer,
            color: colors.onWarningContainer,
        },
        error: {
            backgroundColor: colors.errorContainer,
            color: colors.onErrorContainer,
        },
    }[tone]

    return (
        <View style={[styles.notice, { backgroundColor }]}>
            <Icon source={icon} size={24} color={color} />
            <View accessible aria-live="polite" style={styles.text}>
                {title !== undefined && (
                    <Text
                        variant="titleSmall"
                        style={[styles.title, { color }]}
                    >
                        {title}
                    </Text>
                )}
                <Text variant="bodyMedium" style={{ color }}>
                    {text}
                </Text>
            </View>
            {action && (
                <TouchableRipple
                    borderless
                    role="button"
                    style={styles.action}
                    onPress={() => {
                        action.onPress()
                    }}
                >
                    <Text
                        variant="titleSmall"
                        style={[
                            styles.actionLabel,
                            {
                                color:
                                    tone === 'neutral' ? colors.primary : color,
                            },
                        ]}
                    >
                        {action.label}
                    </Text>
                </TouchableRipple>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        minHeight: 56,
        paddingStart: 16,
        paddingEnd: 4,
        borderRadius: CARD_RADIUS,
    },
    text: {
        flexGrow: 1,
        flexBasis: '50%',
        paddingStart: 16,
        paddingEnd: 8,
        paddingVertical: 10,
    },
    title: { writingDirection: 'auto' },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderRadius: MIN_TOUCH_SIZE / 2,
    },
    actionLabel: { textAlign: 'center' },
})
