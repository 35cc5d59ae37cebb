import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
    useCancelableTask,
    type RunningTask,
} from '../../components/useCancelableTask'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import type { TaskControls } from '../../domain/progress'
import type { ExternalDirectory } from '../../services/directoryPicker'
import { runBackup } from '../../workflows/backup/runBackup'
import { runRestore } from '../../workflows/backup/runRestore'
import { applyLanguage } from '../../workflows/settings/language'
import type { TransferSummary } from './TransferResultDialog'

interface BackupTransfers {
    readonly runningTask: RunningTask | null
    readonly progressTitle: string
    readonly summary: TransferSummary | null
    readonly startBackup: () => void
    readonly startRestore: () => void
    readonly closeSummary: () => void
}

type Transfer = (
    directory: ExternalDirectory,
    controls: TaskControls,
) => Promise<TransferSummary>

export function useBackupTransfers(): BackupTransfers {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { runningTask, startTask } = useCancelableTask()
    const [progressTitle, setProgressTitle] = useState('')
    const [summary, setSummary] = useState<TransferSummary | null>(null)

    const backUpLibrary: Transfer = async (directory, controls) => {
        const { photoCount, failedNames } = await runBackup(
            dependencies,
            directory,
            controls,
        )
        return {
            titleKey: 'backup.backupDone',
            messageKey: 'backup.backupCount',
            photoCount,
            failureTitleKey: 'backup.notBackedUp',
            failedNames,
        }
    }

    const restoreLibrary: Transfer = async (directory, controls) => {
        const result = await runRestore(dependencies, directory, controls)
        if (!result) {
            return { titleKey: 'backup.restore', messageKey: 'backup.notFound' }
        }
        const { photoCount, failedNames } = result
        return {
            titleKey: 'backup.restoreDone',
            messageKey:
                photoCount > 0
                    ? 'backup.restoreCount'
                    : 'backup.nothingToRestore',
            photoCount,
            failureTitleKey: 'backup.notRestored',
            failedNames,
        }
    }

    async function startTransfer(
        runTransfer: Transfer,
        title: string,
        failureMessageKey: TransferSummary['messageKey'],
    ): Promise<void> {
        const directory = await dependencies.directoryPicker.pickDirectory()
        if (!directory) {
            return
        }
        setProgressTitle(title)
        startTask(
            (controls) => runTransfer(directory, controls).then(setSummary),
            (error) => {
                dependencies.logger.logError(error)
                setSummary({
                    titleKey: 'startup.errorTitle',
                    messageKey: failureMessageKey,
                })
            },
        )
    }

    return {
        runningTask,
        progressTitle,
        summary,
        startBackup: () => {
            startTransfer(
                backUpLibrary,
                t('backup.backingUp'),
                'backup.backupFailed',
            ).catch(reportError)
        },
        startRestore: () => {
            startTransfer(
                restoreLibrary,
                t('backup.restoring'),
                'backup.restoreFailed',
            ).catch(reportError)
        },
        closeSummary: () => {
            setSummary(null)
            // A restored language can reload the app, so it is applied after the user has read the result.
            applyLanguage(dependencies).catch(reportError)
        },
    }
}
