import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { SwitchRow } from '../../components/SwitchRow'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import { requestPermission } from '../../workflows/settings/permissions'

export function MediaLibraryCopyRow(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { mediaLibraryCopyOn } = useSettings()
    const updateSettings = useSettingsUpdater()
    const status = useStore(
        dependencies.permissionStore,
        (statuses) => statuses.mediaLibrary,
    )

    function requestAccess(): void {
        requestPermission(dependencies, 'mediaLibrary').catch(reportError)
    }

    return (
        <>
            <SwitchRow
                icon="image-plus-outline"
                title={t('backup.mediaLibraryCopy')}
                description={t('backup.mediaLibraryCopyHint')}
                value={mediaLibraryCopyOn}
                onValueChange={(isOn) => {
                    updateSettings({ mediaLibraryCopyOn: isOn })
                    if (isOn && status !== 'blocked') {
                        requestAccess()
                    }
                }}
            />
            {mediaLibraryCopyOn && status !== 'granted' && (
                <View style={styles.notice}>
                    <Notice
                        tone="warning"
                        icon="alert-outline"
                        text={t('backup.mediaLibraryDenied')}
                        action={{
                            label: t(
                                status === 'blocked'
                                    ? 'common.openSettings'
                                    : 'common.allow',
                            ),
                            onPress: requestAccess,
                        }}
                    />
                </View>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    notice: { padding: 8 },
})
