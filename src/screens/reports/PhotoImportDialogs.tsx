import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import { MonospaceText } from '../../components/MonospaceText'
import { Notice } from '../../components/Notice'
import { ProgressDialog } from '../../components/ProgressDialog'
import { formatImportFailureCause } from '../../i18n/formatImportFailureCause'
import { useAppTheme } from '../../theme/theme'
import type { PhotoImport } from './usePhotoImport'

interface PhotoImportDialogsProps {
    readonly photoImport: PhotoImport
}

export function PhotoImportDialogs({
    photoImport,
}: PhotoImportDialogsProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { runningTask, failedResult, dismissResult } = photoImport

    if (runningTask) {
        return (
            <ProgressDialog
                title={t('photoImport.importing')}
                task={runningTask}
            />
        )
    }
    if (!failedResult) {
        return null
    }

    const { importedCount, failures } = failedResult
    return (
        <AppDialog
            title={t('photoImport.failedTitle', { count: failures.length })}
            actions={
                <ActionButton
                    mode="text"
                    label={t('common.ok')}
                    onPress={dismissResult}
                />
            }
            onDismiss={dismissResult}
        >
            {failures.map(({ fileName, cause }, index) => (
                <View key={index} accessible>
                    <Text variant="bodyMedium">
                        <MonospaceText>{fileName}</MonospaceText>
                    </Text>
                    <Text variant="bodySmall" style={{ color: colors.error }}>
                        {formatImportFailureCause(cause, t)}
                    </Text>
                </View>
            ))}
            {importedCount > 0 && (
                <Notice
                    tone="success"
                    icon="check-circle-outline"
                    text={t('photoImport.imported', { count: importedCount })}
                />
            )}
        </AppDialog>
    )
}
