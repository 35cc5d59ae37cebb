import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { ProjectNameDialog } from '../../components/ProjectNameDialog'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section } from '../../components/Section'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { usePhotoLibrary } from '../../context/usePhotos'
import { useSettings } from '../../context/useSettings'
import { selectProjectSummaries } from '../../domain/photoSummaries'
import {
    includeReferencedProjects,
    sortProjectsByName,
    type Project,
} from '../../domain/projects'
import { createProject } from '../../workflows/projects/saveProject'
import { ProjectMenu } from './ProjectMenu'
import { ProjectRow } from './ProjectRow'

export function ProjectsScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const { projectName: activeName } = useSettings()
    const { projects: storedProjects } = useStore(dependencies.projectStore)
    const summaries = usePhotoLibrary(selectProjectSummaries)
    const createDialog = useDisclosure()
    const [menuProject, setMenuProject] = useState<Project | null>(null)
    const projects = sortProjectsByName(
        includeReferencedProjects(storedProjects, summaries.keys()),
    )

    function renderSection(isArchived: boolean): ReactNode {
        const sectionProjects = projects.filter(
            (project) => project.isArchived === isArchived,
        )
        if (sectionProjects.length === 0) {
            return null
        }
        return (
            <Section title={isArchived ? t('projects.archived') : undefined}>
                <View style={styles.rows}>
                    {sectionProjects.map((project) => (
                        <ProjectRow
                            key={project.name}
                            name={project.name}
                            summary={summaries.get(project.name)}
                            isActive={project.name === activeName}
                            onMenuPress={() => {
                                setMenuProject(project)
                            }}
                        />
                    ))}
                </View>
            </Section>
        )
    }

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.projects')} />}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('projects.create')}
                    onPress={createDialog.onOpen}
                />
            }
        >
            {projects.length === 0 ? (
                <EmptyState
                    icon="briefcase-outline"
                    title={t('projects.emptyTitle')}
                    message={t('projects.emptyMessage')}
                />
            ) : (
                <ScreenScrollView>
                    {renderSection(false)}
                    {renderSection(true)}
                </ScreenScrollView>
            )}
            {createDialog.isOpen && (
                <ProjectNameDialog
                    title={t('projects.create')}
                    conflictingProjects={projects}
                    onSave={(name) => createProject(dependencies, name)}
                    onClose={createDialog.onClose}
                />
            )}
            {menuProject && (
                <ProjectMenu
                    project={menuProject}
                    otherProjects={storedProjects.filter(
                        ({ name }) => name !== menuProject.name,
                    )}
                    onClose={() => {
                        setMenuProject(null)
                    }}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    rows: { paddingVertical: 8 },
})
