import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useAppTheme } from '../../theme/theme'
import { requestPermission } from '../../workflows/settings/permissions'

const PERMISSION_ICONS = {
    camera: 'camera-outline',
    location: 'map-marker-outline',
    notifications: 'bell-outline',
} as const

interface PermissionRowProps {
    readonly name: keyof typeof PERMISSION_ICONS
}

export function PermissionRow({ name }: PermissionRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const status = useStore(dependencies.permissionStore)[name]
    const permission = t(`permissions.${name}.title`)
    const isGranted = status === 'granted'
    const isBlocked = status === 'blocked'

    const grantedIcon = (
        <View role="img" aria-label={t('permissions.granted')}>
            <Icon source="check-circle" size={26} color={colors.primary} />
        </View>
    )
    const requestButton = (
        <ActionButton
            mode="tonal"
            label={t(isBlocked ? 'common.openSettings' : 'common.allow')}
            accessibilityLabel={t(
                isBlocked
                    ? 'permissions.openPermissionSettings'
                    : 'permissions.allowPermission',
                { permission },
            )}
            onPress={() => {
                requestPermission(dependencies, name).catch(reportError)
            }}
        />
    )

    return (
        <Section>
            <ListRow
                icon={PERMISSION_ICONS[name]}
                title={permission}
                description={
                    isBlocked
                        ? t('permissions.blocked')
                        : t(`permissions.${name}.purpose`)
                }
                trailing={isGranted && grantedIcon}
                action={
                    !isGranted && (
                        <View style={styles.action}>{requestButton}</View>
                    )
                }
            />
        </Section>
    )
}

const styles = StyleSheet.create({
    action: { paddingVertical: 4 },
})
