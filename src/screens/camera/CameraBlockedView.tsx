import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { MenuAction } from '../../components/HeaderAction'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { cameraStyles } from './cameraStyles'

export function CameraBlockedView(): ReactNode {
    const { t } = useTranslation()
    const { permissionManager } = useDependencies()
    const reportError = useErrorReporter()

    return (
        <>
            <View style={cameraStyles.toolbar}>
                <MenuAction />
            </View>
            <EmptyState
                icon="camera-off-outline"
                title={t('camera.blockedTitle')}
                message={t('camera.blockedMessage')}
            >
                <ActionButton
                    label={t('common.openSettings')}
                    onPress={() => {
                        permissionManager.openAppSettings().catch(reportError)
                    }}
                />
                <ActionButton
                    mode="text"
                    label={t('permissions.review')}
                    onPress={() => {
                        router.push('/permissions')
                    }}
                />
                {/* A short window has no tab bar on this tab. */}
                <ActionButton
                    mode="text"
                    label={t('camera.openGallery')}
                    onPress={() => {
                        router.navigate('/gallery')
                    }}
                />
            </EmptyState>
        </>
    )
}
