import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HeaderAction, MenuAction } from '../../../components/HeaderAction'
import { useSettings, useSettingsUpdater } from '../../../context/useSettings'
import { cameraStyles } from '../cameraStyles'
import type { CameraOptions } from '../useCameraOptions'
import { FlashAction } from './FlashAction'
import { ProjectChip } from './ProjectChip'

interface CameraHeaderProps {
    readonly cameraOptions: CameraOptions
}

export function CameraHeader({ cameraOptions }: CameraHeaderProps): ReactNode {
    const { t } = useTranslation()
    const { showGrid } = useSettings()
    const updateSettings = useSettingsUpdater()

    return (
        <View style={cameraStyles.toolbar}>
            <MenuAction />
            <ProjectChip />
            <FlashAction
                hasTorch={cameraOptions.facing === 'back'}
                isTorchOn={cameraOptions.isTorchOn}
                onTorchChange={cameraOptions.setIsTorchOn}
            />
            <HeaderAction
                icon="grid"
                isActive={showGrid}
                label={t(showGrid ? 'camera.hideGrid' : 'camera.showGrid')}
                onPress={() => {
                    updateSettings({ showGrid: !showGrid })
                }}
            />
            <HeaderAction
                icon="cog-outline"
                label={t('navigation.settings')}
                onPress={() => {
                    router.push('/settings')
                }}
            />
        </View>
    )
}
