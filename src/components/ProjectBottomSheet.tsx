import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { useStore } from 'zustand'
import { useDependencies } from '../context/DependenciesContext'
import {
    includeReferencedProjects,
    sortProjectsByName,
} from '../domain/projects'
import { createProject } from '../workflows/projects/saveProject'
import { AppBottomSheet } from './AppBottomSheet'
import { ListRow, RadioRow } from './ListRow'
import { ProjectNameDialog } from './ProjectNameDialog'
import { useDisclosure } from './useDisclosure'

interface ProjectBottomSheetProps {
    readonly title: string
    /** `null` checks "No project"; `undefined` checks no row. */
    readonly selectedName: string | null | undefined
    readonly onSelect: (name: string | null) => void
    /** Also called after `onSelect`. */
    readonly onClose: () => void
}

/** Selects an unarchived project or none, or creates a project and selects it. */
export function ProjectBottomSheet({
    title,
    selectedName,
    onSelect,
    onClose,
}: ProjectBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const { projects } = useStore(dependencies.projectStore)
    const nameDialog = useDisclosure()

    if (nameDialog.isOpen) {
        return (
            <ProjectNameDialog
                title={t('projects.create')}
                conflictingProjects={[]}
                onSave={(name) =>
                    createProject(dependencies, name).then(onSelect)
                }
                onClose={onClose}
            />
        )
    }

    const selectableProjects = includeReferencedProjects(
        projects.filter((project) => !project.isArchived),
        selectedName ? [selectedName] : [],
    )
    const names = sortProjectsByName(selectableProjects).map(({ name }) => name)

    return (
        <AppBottomSheet title={title} onDismiss={onClose}>
            <ListRow
                icon="plus"
                title={t('projects.create')}
                onPress={nameDialog.onOpen}
            />
            <Divider horizontalInset />
            {[null, ...names].map((name) => (
                <RadioRow
                    key={name ?? ''}
                    title={name ?? t('projects.none')}
                    isChecked={name === selectedName}
                    onPress={() => {
                        onSelect(name)
                        onClose()
                    }}
                />
            ))}
        </AppBottomSheet>
    )
}
