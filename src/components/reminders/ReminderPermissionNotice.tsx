import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useExactAlarmPermission } from '../../context/useReminderPermissions'
import { requestPermission } from '../../workflows/settings/permissions'
import { Notice } from '../Notice'

interface ReminderPermissionNoticeProps {
    readonly style?: StyleProp<ViewStyle>
}

/** Explains a missing notification or exact-alarm permission. Renders nothing when both are granted. */
export function ReminderPermissionNotice({
    style,
}: ReminderPermissionNoticeProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const status = useStore(
        dependencies.permissionStore,
        ({ notifications }) => notifications,
    )
    const exactAlarms = useExactAlarmPermission()

    if (status === 'granted' && exactAlarms.isGranted !== false) {
        return null
    }

    return (
        <View style={style}>
            {status === 'granted' ? (
                <Notice
                    icon="alarm"
                    tone="warning"
                    text={t('reminders.exactAlarmsOff')}
                    action={{
                        label: t('common.allow'),
                        onPress: () => {
                            exactAlarms.requestPermission().catch(reportError)
                        },
                    }}
                />
            ) : (
                <Notice
                    icon="bell-off-outline"
                    tone="warning"
                    text={t('reminders.notificationsOff')}
                    action={{
                        label:
                            status === 'blocked'
                                ? t('common.openSettings')
                                : t('common.allow'),
                        onPress: () => {
                            requestPermission(
                                dependencies,
                                'notifications',
                            ).catch(reportError)
                        },
                    }}
                />
            )}
        </View>
    )
}
