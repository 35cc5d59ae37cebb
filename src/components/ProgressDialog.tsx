import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './ActionButton'
import { AppDialog } from './AppDialog'
import { ProgressIndicator } from './ProgressIndicator'
import type { RunningTask } from './useCancelableTask'
import { useScreenWakeLock } from './useScreenWakeLock'

interface ProgressDialogProps {
    readonly title: string
    readonly task: RunningTask
}

export function ProgressDialog({
    title,
    task,
}: ProgressDialogProps): ReactNode {
    const { t } = useTranslation()
    useScreenWakeLock()

    return (
        <AppDialog
            title={title}
            actions={
                <ActionButton
                    mode="text"
                    label={t('common.cancel')}
                    onPress={task.cancelTask}
                />
            }
        >
            <ProgressIndicator progress={task.progress} />
        </AppDialog>
    )
}
