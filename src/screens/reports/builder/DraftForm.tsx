import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { LoadingState } from '../../../components/EmptyState'
import { Notice } from '../../../components/Notice'
import { TextField } from '../../../components/TextField'
import { useIsLibraryLoaded } from '../../../context/usePhotos'
import {
    MAX_NAME_GRAPHEMES,
    MAX_REPORT_PHOTO_COUNT,
    MAX_SUMMARY_GRAPHEMES,
} from '../../../domain/limits'
import type { ReportDraft } from '../../../domain/report'
import type { DraftError } from '../../../domain/reportDraft'
import { useDraftUpdater } from '../useReportDraft'
import { FilterControls } from './FilterControls'

function NoMatchNotice(): ReactNode {
    const { t } = useTranslation()
    const isFullyLoaded = useIsLibraryLoaded()

    return isFullyLoaded ? (
        <Notice
            icon="image-search-outline"
            title={t('reportBuilder.noMatchTitle')}
            text={t('reportBuilder.noMatchMessage')}
        />
    ) : (
        <LoadingState />
    )
}

interface DraftFormProps {
    readonly draft: ReportDraft
    readonly errors: readonly DraftError[]
    readonly excludedCount: number
}

/** The fields, filters and messages above the preview. */
export function DraftForm({
    draft,
    errors,
    excludedCount,
}: DraftFormProps): ReactNode {
    const { t } = useTranslation()
    const updateDraft = useDraftUpdater()

    // The counter is hidden below the limit, which leaves the space to the preview.
    const getVisibleLimit = (error: DraftError): number | undefined =>
        errors.includes(error) ? MAX_NAME_GRAPHEMES : undefined

    return (
        <View style={styles.form}>
            <TextField
                label={t('reportBuilder.title')}
                value={draft.title}
                returnKeyType="done"
                selectTextOnFocus={draft.title === t('pdf.defaultTitle')}
                maxGraphemeCount={getVisibleLimit('titleTooLong')}
                errorText={
                    errors.includes('missingTitle')
                        ? t('reportBuilder.errors.missingTitle')
                        : null
                }
                onChangeText={(title) => {
                    updateDraft({ title })
                }}
            />
            <TextField
                label={t('reportBuilder.project')}
                value={draft.projectName}
                returnKeyType="done"
                maxGraphemeCount={getVisibleLimit('projectNameTooLong')}
                onChangeText={(projectName) => {
                    updateDraft({ projectName })
                }}
            />
            <FilterControls draft={draft} />
            {errors.includes('invalidRange') && (
                <Notice
                    tone="error"
                    icon="calendar-alert-outline"
                    text={t('reportBuilder.errors.invalidRange')}
                />
            )}
            {errors.includes('tooManyPhotos') && (
                <Notice
                    tone="error"
                    icon="alert-circle-outline"
                    text={t('reportBuilder.errors.tooManyPhotos', {
                        limit: MAX_REPORT_PHOTO_COUNT,
                    })}
                />
            )}
            {errors.includes('summaryTooLong') && (
                <Notice
                    tone="error"
                    icon="alert-circle-outline"
                    text={t('reportBuilder.errors.summaryTooLong', {
                        limit: MAX_SUMMARY_GRAPHEMES,
                    })}
                    action={{
                        label: t('common.edit'),
                        onPress: () => {
                            router.navigate('/report-builder/options')
                        },
                    }}
                />
            )}
            {excludedCount > 0 && (
                <Notice
                    icon="minus-circle-outline"
                    text={t('reportBuilder.removed', { count: excludedCount })}
                    action={{
                        label: t('reportBuilder.putBack'),
                        onPress: () => {
                            updateDraft({ excludedPhotoIds: [] })
                        },
                    }}
                />
            )}
            {errors.includes('noPhotos') &&
                excludedCount === 0 &&
                draft.filter.type !== 'manual' && <NoMatchNotice />}
        </View>
    )
}

const styles = StyleSheet.create({
    form: { gap: 12, paddingVertical: 4 },
})
