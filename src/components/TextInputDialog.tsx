import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInputProps } from 'react-native-paper'
import { useDependencies } from '../context/DependenciesContext'
import { exceedsGraphemeLimit } from '../domain/text'
import { ActionButton } from './ActionButton'
import { AppDialog } from './AppDialog'
import { DiscardChangesDialog } from './ConfirmDialog'
import { TextField } from './TextField'

interface TextInputDialogProps extends Readonly<
    Pick<TextInputProps, 'multiline' | 'keyboardType'>
> {
    readonly title: string
    readonly message?: string
    readonly label: string
    readonly initialText: string
    readonly maxGraphemeCount?: number
    /** Returns the error to show for the trimmed text, or `null` if it is valid. */
    readonly validateText?: (text: string) => string | null
    readonly helperText?: string
    /** Receives the trimmed text. The dialog closes when it resolves and keeps the text if it rejects. */
    readonly onSave: (text: string) => Promise<unknown>
    readonly onClose: () => void
}

export function TextInputDialog({
    title,
    message,
    initialText,
    maxGraphemeCount,
    validateText,
    onSave,
    onClose,
    ...fieldProps
}: TextInputDialogProps): ReactNode {
    const { t } = useTranslation()
    const { logger } = useDependencies()
    const [text, setText] = useState(initialText)
    const [status, setStatus] = useState<
        'editing' | 'invalid' | 'saving' | 'failed'
    >('editing')
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
    const isTooLong = exceedsGraphemeLimit(text, maxGraphemeCount ?? Infinity)
    const isSaving = status === 'saving'
    const validationError = validateText?.(text.trim()) ?? null
    const errorText = {
        editing: null,
        invalid: validationError,
        saving: null,
        failed: t('common.actionFailed'),
    }[status]

    function saveText(): void {
        if (validationError !== null || isTooLong) {
            setStatus('invalid')
            return
        }
        setStatus('saving')
        onSave(text.trim()).then(onClose, (error: unknown) => {
            logger.logError(error)
            setStatus('failed')
        })
    }

    function dismissDialog(): void {
        if (text === initialText) {
            onClose()
        } else {
            setIsConfirmingDiscard(true)
        }
    }

    if (isConfirmingDiscard) {
        return (
            <DiscardChangesDialog
                onConfirm={onClose}
                onCancel={() => {
                    setIsConfirmingDiscard(false)
                }}
            />
        )
    }

    return (
        <AppDialog
            title={title}
            message={message}
            onDismiss={isSaving ? undefined : dismissDialog}
            actions={
                <>
                    <ActionButton
                        mode="text"
                        label={t('common.cancel')}
                        disabled={isSaving}
                        onPress={onClose}
                    />
                    <ActionButton
                        mode="text"
                        label={t('common.save')}
                        disabled={isTooLong}
                        isBusy={isSaving}
                        onPress={saveText}
                    />
                </>
            }
        >
            <TextField
                {...fieldProps}
                autoFocus
                surface="dialog"
                value={text}
                maxGraphemeCount={maxGraphemeCount}
                errorText={errorText}
                onChangeText={(nextText) => {
                    setText(nextText)
                    setStatus((current) =>
                        current === 'saving' ? current : 'editing',
                    )
                }}
                onSubmitEditing={fieldProps.multiline ? undefined : saveText}
            />
        </AppDialog>
    )
}
