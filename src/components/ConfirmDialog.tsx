import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './ActionButton'
import { AppDialog } from './AppDialog'

interface ConfirmCallbacks {
    readonly onConfirm: () => void
    readonly onCancel: () => void
}

interface ConfirmDialogProps extends ConfirmCallbacks {
    readonly title: string
    readonly message: string
    readonly confirmLabel: string
}

/** Confirms an irreversible action. */
export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    onConfirm,
    onCancel,
}: ConfirmDialogProps): ReactNode {
    const { t } = useTranslation()

    return (
        <AppDialog
            title={title}
            message={message}
            onDismiss={onCancel}
            actions={
                <>
                    <ActionButton
                        mode="text"
                        label={t('common.cancel')}
                        onPress={onCancel}
                    />
                    <ActionButton
                        mode="destructive"
                        label={confirmLabel}
                        onPress={onConfirm}
                    />
                </>
            }
        />
    )
}

export function DiscardChangesDialog(props: ConfirmCallbacks): ReactNode {
    const { t } = useTranslation()

    return (
        <ConfirmDialog
            {...props}
            title={t('common.discardTitle')}
            message={t('common.discardMessage')}
            confirmLabel={t('common.discard')}
        />
    )
}
