import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../../components/HeaderAction'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'

export function ResetLayoutAction(): ReactNode {
    const { t } = useTranslation()
    const { templateLayout } = useSettings()
    const updateSettings = useSettingsUpdater()
    const showSnackbar = useSnackbar()

    function resetLayout(): void {
        updateSettings({ templateLayout: null })
        showSnackbar({
            text: t('templatePicker.layoutWasReset'),
            action: {
                label: t('common.undo'),
                onPress: () => {
                    updateSettings({ templateLayout })
                },
            },
        })
    }

    return (
        <HeaderAction
            icon="restore"
            label={t('templatePicker.resetLayout')}
            disabled={templateLayout === null}
            onPress={resetLayout}
        />
    )
}
