import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../../../components/HeaderAction'
import { SelectionHeader } from '../../../components/photoGrid/SelectionHeader'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import type { Photo } from '../../../domain/photo'
import { addDraftPhotoIds } from '../../../workflows/reports/editReportDraft'

interface BuilderSelectionHeaderProps {
    readonly selectedPhotos: readonly Photo[]
    readonly onEndSelection: () => void
    readonly onToggleAll: () => void
}

export function BuilderSelectionHeader({
    selectedPhotos,
    onEndSelection,
    onToggleAll,
}: BuilderSelectionHeaderProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()

    function excludePhotos(): void {
        const photoIds = selectedPhotos.map((photo) => photo.id)
        addDraftPhotoIds(dependencies, 'excludedPhotoIds', photoIds).then(
            onEndSelection,
            reportError,
        )
    }

    return (
        <SelectionHeader
            selectedCount={selectedPhotos.length}
            onClose={onEndSelection}
        >
            <HeaderAction
                icon="select-all"
                label={t('reportBuilder.selectAll')}
                onPress={onToggleAll}
            />
            <HeaderAction
                icon="minus-circle-outline"
                label={t('reportBuilder.remove')}
                disabled={selectedPhotos.length === 0}
                onPress={excludePhotos}
            />
        </SelectionHeader>
    )
}
