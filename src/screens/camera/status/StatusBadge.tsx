import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { AppDialog } from '../../../components/AppDialog'
import { useDisclosure } from '../../../components/useDisclosure'
import { CameraChip, type CameraChipProps } from '../CameraChip'

interface StatusBadgeProps extends Omit<CameraChipProps, 'onPress'> {
    readonly message: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

/** A chip that opens a dialog with the explanation of a status and its remedy. */
export function StatusBadge({
    message,
    action,
    ...chipProps
}: StatusBadgeProps): ReactNode {
    const { t } = useTranslation()
    const dialog = useDisclosure()

    const dialogActions = (
        <>
            <ActionButton
                mode="text"
                label={t('common.close')}
                onPress={dialog.onClose}
            />
            {action && (
                <ActionButton
                    mode="text"
                    label={action.label}
                    onPress={() => {
                        dialog.onClose()
                        action.onPress()
                    }}
                />
            )}
        </>
    )

    return (
        <>
            <CameraChip {...chipProps} onPress={dialog.onOpen} />
            {dialog.isOpen && (
                <AppDialog
                    title={chipProps.accessibilityLabel ?? chipProps.label}
                    message={message}
                    actions={dialogActions}
                    onDismiss={dialog.onClose}
                />
            )}
        </>
    )
}
