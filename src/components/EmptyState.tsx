import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ActivityIndicator, Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import type { IconName } from './iconName'

interface EmptyStateProps {
    readonly icon: IconName
    readonly title: string
    readonly message?: string
    /** Buttons for the next step. */
    readonly children?: ReactNode
}

export function EmptyState({
    icon,
    title,
    message,
    children,
}: EmptyStateProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.centered}
        >
            <View
                style={[
                    styles.illustration,
                    { backgroundColor: colors.secondaryContainer },
                ]}
            >
                <Icon source={icon} size={48} color={colors.primary} />
            </View>
            <Text role="heading" variant="titleLarge" style={styles.text}>
                {title}
            </Text>
            {message !== undefined && (
                <Text
                    variant="bodyMedium"
                    style={[styles.text, { color: colors.onSurfaceVariant }]}
                >
                    {message}
                </Text>
            )}
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    )
}

export function LoadingState(): ReactNode {
    const { t } = useTranslation()

    return (
        <View style={styles.centered}>
            <ActivityIndicator
                size="large"
                accessibilityLabel={t('common.loading')}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    centered: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 32,
        paddingVertical: 24,
    },
    illustration: { padding: 24, borderRadius: 48, marginBottom: 12 },
    text: { textAlign: 'center' },
    actions: { maxWidth: '100%', gap: 8, marginTop: 12 },
})
