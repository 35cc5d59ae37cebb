import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceBottomSheet } from '../../../components/ChoiceBottomSheet'
import { HeaderAction } from '../../../components/HeaderAction'
import { useDisclosure } from '../../../components/useDisclosure'
import { useSettings, useSettingsUpdater } from '../../../context/useSettings'

const MODES = ['auto', 'on', 'off', 'torch'] as const

const MODE_ICONS = {
    auto: 'flash-auto',
    on: 'flash',
    off: 'flash-off',
    torch: 'flashlight',
} as const

interface FlashActionProps {
    readonly hasTorch: boolean
    readonly isTorchOn: boolean
    readonly onTorchChange: (isTorchOn: boolean) => void
}

/** Selects the flash mode, which is stored, or the torch, which is off at each start. */
export function FlashAction({
    hasTorch,
    isTorchOn,
    onTorchChange,
}: FlashActionProps): ReactNode {
    const { t } = useTranslation()
    const { flashMode } = useSettings()
    const updateSettings = useSettingsUpdater()
    const sheet = useDisclosure()
    const selectedMode = isTorchOn ? 'torch' : flashMode
    const modes = MODES.filter((mode) => hasTorch || mode !== 'torch')

    return (
        <>
            <HeaderAction
                icon={MODE_ICONS[selectedMode]}
                label={t(`camera.flashModes.${selectedMode}`)}
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <ChoiceBottomSheet
                    title={t('camera.flash')}
                    choices={modes.map((value) => ({
                        value,
                        title: t(`camera.flashModes.${value}`),
                    }))}
                    selectedValue={selectedMode}
                    onSelect={(mode) => {
                        onTorchChange(mode === 'torch')
                        if (mode !== 'torch') {
                            updateSettings({ flashMode: mode })
                        }
                    }}
                    onClose={sheet.onClose}
                />
            )}
        </>
    )
}
