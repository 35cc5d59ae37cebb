import type { ParseKeys } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import { MonospaceText } from '../../components/MonospaceText'
import { useAppTheme } from '../../theme/theme'

export interface TransferSummary {
    readonly titleKey: ParseKeys
    readonly messageKey: ParseKeys
    readonly photoCount?: number
    readonly failureTitleKey?: ParseKeys
    readonly failedNames?: readonly string[]
}

interface TransferResultDialogProps {
    readonly summary: TransferSummary
    readonly onClose: () => void
}

const MAX_LISTED_NAME_COUNT = 200

export function TransferResultDialog({
    summary,
    onClose,
}: TransferResultDialogProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const failedNames = [...new Set(summary.failedNames)]
    const unlistedCount = failedNames.length - MAX_LISTED_NAME_COUNT

    return (
        <AppDialog
            title={t(
                failedNames.length > 0 ? 'backup.incomplete' : summary.titleKey,
            )}
            message={t(summary.messageKey, { count: summary.photoCount })}
            actions={
                <ActionButton
                    mode="text"
                    label={t('common.ok')}
                    onPress={onClose}
                />
            }
            onDismiss={onClose}
        >
            {failedNames.length > 0 && (
                <View style={styles.names}>
                    <Text variant="titleSmall" style={{ color: colors.error }}>
                        {summary.failureTitleKey && t(summary.failureTitleKey)}
                    </Text>
                    {failedNames.slice(0, MAX_LISTED_NAME_COUNT).map((name) => (
                        <Text key={name} variant="bodySmall">
                            <MonospaceText>{name}</MonospaceText>
                        </Text>
                    ))}
                    {unlistedCount > 0 && (
                        <Text variant="bodySmall">
                            {t('backup.moreFiles', { total: unlistedCount })}
                        </Text>
                    )}
                </View>
            )}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    names: { gap: 4 },
})
