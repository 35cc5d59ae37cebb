import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { ChipGroup, ToggleChip } from '../../../components/ToggleChip'
import { useCurrentDate } from '../../../context/useCurrentDate'
import type { ReportDraft, ReportFilter } from '../../../domain/report'
import {
    createReportFilter,
    hasInvalidRange,
    REPORT_FILTER_TYPES,
} from '../../../domain/reportFilter'
import { useDraftUpdater } from '../useReportDraft'
import { DateField } from './DateField'
import { ProjectFilterChip } from './ProjectFilterChip'

const RANGE_BOUNDS = ['from', 'to'] as const

interface FilterControlsProps {
    readonly draft: ReportDraft
}

export function FilterControls({ draft }: FilterControlsProps): ReactNode {
    const { t } = useTranslation()
    const updateDraft = useDraftUpdater()
    const currentDate = useCurrentDate()
    // Returning to a type restores its range or selection.
    const [previousFilters, setPreviousFilters] = useState<
        Partial<Record<ReportFilter['type'], ReportFilter>>
    >({})
    const { filter } = draft

    function changeFilter(nextFilter: ReportFilter): void {
        updateDraft({ filter: nextFilter, pinnedPhotoIds: [] })
    }

    function selectType(type: ReportFilter['type']): void {
        Keyboard.dismiss()
        if (type !== filter.type) {
            setPreviousFilters({ ...previousFilters, [filter.type]: filter })
            changeFilter(
                previousFilters[type] ?? createReportFilter(type, currentDate),
            )
        }
    }

    return (
        <>
            <ChipGroup>
                {REPORT_FILTER_TYPES.map((type) => (
                    <ToggleChip
                        key={type}
                        label={t(`reportBuilder.filters.${type}`)}
                        isSelected={type === filter.type}
                        onPress={() => {
                            selectType(type)
                        }}
                    />
                ))}
                {filter.type !== 'manual' && (
                    <ProjectFilterChip draft={draft} />
                )}
            </ChipGroup>
            {filter.type === 'range' && (
                <View style={styles.range}>
                    {RANGE_BOUNDS.map((bound) => (
                        <DateField
                            key={bound}
                            label={t(`reportBuilder.${bound}`)}
                            date={filter[bound]}
                            hasError={hasInvalidRange(filter)}
                            onChange={(date) => {
                                changeFilter({ ...filter, [bound]: date })
                            }}
                        />
                    ))}
                </View>
            )}
            {filter.type === 'manual' && (
                <ActionButton
                    mode="tonal"
                    icon="image-multiple-outline"
                    label={t('reportBuilder.choosePhotos')}
                    onPress={() => {
                        router.navigate('/report-builder/photos')
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    range: { flexDirection: 'row', gap: 8 },
})
