import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Notice } from '../../../components/Notice'
import { Footnote } from '../../../components/Section'
import { hasStampedFile, needsSync, type Photo } from '../../../domain/photo'
import { getReportDate } from '../../../domain/reportGroups'

interface PreviewFooterProps {
    readonly photos: readonly Photo[]
    readonly onImport: () => void
}

export function PreviewFooter({
    photos,
    onImport,
}: PreviewFooterProps): ReactNode {
    const { t } = useTranslation()
    const hasUndatedPhoto = photos.some(
        (photo) => getReportDate(photo) === null,
    )
    const pendingCount = photos.filter(
        (photo) => needsSync(photo) && hasStampedFile(photo),
    ).length

    return (
        <View style={styles.footer}>
            {hasUndatedPhoto && (
                <Footnote>{t('reportBuilder.undatedHint')}</Footnote>
            )}
            <ActionButton
                mode="outlined"
                icon="image-plus-outline"
                label={t('photoImport.action')}
                onPress={onImport}
            />
            {pendingCount > 0 && (
                <Notice
                    icon="cloud-sync-outline"
                    text={t('reportBuilder.pendingSync', {
                        count: pendingCount,
                    })}
                    action={{
                        label: t('navigation.syncScan'),
                        onPress: () => {
                            router.navigate('/sync-scan')
                        },
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    footer: { gap: 12, paddingTop: 8 },
})
