import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ChoiceBottomSheet } from '../../../components/ChoiceBottomSheet'
import { ToggleChip } from '../../../components/ToggleChip'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import { sortProjectsByName } from '../../../domain/projects'
import type { ReportDraft } from '../../../domain/report'
import { applyProjectFilter } from '../../../domain/reportDraft'
import { useDraftUpdater } from '../useReportDraft'

interface ProjectFilterChipProps {
    readonly draft: ReportDraft
}

/** Renders nothing while there is no project to filter by. */
export function ProjectFilterChip({
    draft,
}: ProjectFilterChipProps): ReactNode {
    const { t } = useTranslation()
    const { projects } = useStore(useDependencies().projectStore)
    const updateDraft = useDraftUpdater()
    const sheet = useDisclosure()
    const { projectFilter } = draft

    if (projects.length === 0 && projectFilter === null) {
        return null
    }

    const choices = [
        { value: null, title: t('reportBuilder.allProjects') },
        ...sortProjectsByName(projects).map(({ name }) => ({
            value: name,
            title: name,
        })),
    ]
    return (
        <>
            <ToggleChip
                icon="briefcase-outline"
                label={projectFilter ?? t('reportBuilder.allProjects')}
                isSelected={projectFilter !== null}
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <ChoiceBottomSheet
                    title={t('reportBuilder.projectFilter')}
                    choices={choices}
                    selectedValue={projectFilter}
                    onSelect={(name) => {
                        updateDraft(applyProjectFilter(draft, name))
                    }}
                    onClose={sheet.onClose}
                />
            )}
        </>
    )
}
