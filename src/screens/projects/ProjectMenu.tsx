import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppBottomSheet } from '../../components/AppBottomSheet'
import { ListRow } from '../../components/ListRow'
import { ProjectNameDialog } from '../../components/ProjectNameDialog'
import { SwitchRow } from '../../components/SwitchRow'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import type { Project } from '../../domain/projects'
import { renameProject } from '../../workflows/projects/renameProject'
import {
    archiveProject,
    saveProject,
} from '../../workflows/projects/saveProject'

interface ProjectMenuProps {
    readonly project: Project
    readonly otherProjects: readonly Project[]
    readonly onClose: () => void
}

export function ProjectMenu({
    project: { name, isArchived },
    otherProjects,
    onClose,
}: ProjectMenuProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { projectName: activeName } = useSettings()
    const updateSettings = useSettingsUpdater()
    const renameDialog = useDisclosure()

    function toggleArchived(): void {
        const update = isArchived
            ? saveProject(dependencies, { name, isArchived: false })
            : archiveProject(dependencies, name)
        update.catch(reportError)
        onClose()
    }

    if (renameDialog.isOpen) {
        return (
            <ProjectNameDialog
                title={t('projects.rename')}
                message={t('projects.renameMessage')}
                initialText={name}
                conflictingProjects={otherProjects}
                onSave={(text) => renameProject(dependencies, name, text)}
                onClose={onClose}
            />
        )
    }

    return (
        <AppBottomSheet title={name} onDismiss={onClose}>
            {!isArchived && (
                <SwitchRow
                    icon="camera-outline"
                    title={t('projects.activate')}
                    value={name === activeName}
                    onValueChange={(isActive) => {
                        updateSettings({ projectName: isActive ? name : null })
                    }}
                />
            )}
            <ListRow
                icon="pencil-outline"
                title={t('projects.rename')}
                onPress={renameDialog.onOpen}
            />
            <ListRow
                icon={
                    isArchived
                        ? 'archive-arrow-up-outline'
                        : 'archive-arrow-down-outline'
                }
                title={
                    isArchived ? t('projects.unarchive') : t('projects.archive')
                }
                description={!isArchived && t('projects.archiveDescription')}
                onPress={toggleArchived}
            />
        </AppBottomSheet>
    )
}
