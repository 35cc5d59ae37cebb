import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton, ButtonPair } from '../../../components/ActionButton'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import { useSnackbar } from '../../../context/SnackbarProvider'
import { useCurrentDate } from '../../../context/useCurrentDate'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { useLanguage } from '../../../context/useLanguage'
import { formatDate } from '../../../domain/dateTime'
import type { Photo } from '../../../domain/photo'
import { suggestAssignedDate } from '../../../domain/reportDraft'
import { assignPhotoDate } from '../../../workflows/reports/editReportDraft'
import { CalendarDatePicker } from './CalendarDatePicker'

interface DateAssignmentFooterProps {
    readonly selectedPhotos: readonly Photo[]
    readonly onEndSelection: () => void
}

export function DateAssignmentFooter({
    selectedPhotos,
    onEndSelection,
}: DateAssignmentFooterProps): ReactNode {
    const { t } = useTranslation()
    const language = useLanguage()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const showSnackbar = useSnackbar()
    const currentDate = useCurrentDate()
    const picker = useDisclosure()

    function assignDate(date: string | null): void {
        const photoIds = selectedPhotos.map((photo) => photo.id)
        const text =
            date === null
                ? t('reportBuilder.dateCleared')
                : t('reportBuilder.dateAssigned', {
                      date: formatDate(date, language, 'long'),
                  })
        assignPhotoDate(dependencies, photoIds, date).then(() => {
            onEndSelection()
            showSnackbar({ text })
        }, reportError)
    }

    const assignButton = (
        <ActionButton
            icon="calendar-edit"
            label={t('reportBuilder.assignDate')}
            disabled={selectedPhotos.length === 0}
            onPress={picker.onOpen}
        />
    )

    return (
        <>
            {selectedPhotos.some((photo) => photo.assignedDate !== null) ? (
                <ButtonPair
                    secondary={
                        <ActionButton
                            mode="outlined"
                            label={t('reportBuilder.clearDate')}
                            onPress={() => {
                                assignDate(null)
                            }}
                        />
                    }
                    primary={assignButton}
                />
            ) : (
                assignButton
            )}
            {picker.isOpen && (
                <CalendarDatePicker
                    initialDate={
                        suggestAssignedDate(selectedPhotos) ?? currentDate
                    }
                    onConfirm={assignDate}
                    onClose={picker.onClose}
                />
            )}
        </>
    )
}
