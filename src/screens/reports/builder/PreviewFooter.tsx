import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Footnote } from '../../../components/Section'
import type { Photo } from '../../../domain/photo'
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
        </View>
    )
}

const styles = StyleSheet.create({
    footer: { gap: 12, paddingTop: 8 },
})
