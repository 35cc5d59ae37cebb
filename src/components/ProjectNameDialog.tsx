import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_NAME_GRAPHEMES } from '../domain/limits'
import { findProject, type Project } from '../domain/projects'
import { TextInputDialog } from './TextInputDialog'

interface ProjectNameDialogProps {
    readonly title: string
    readonly message?: string
    readonly initialText?: string
    /** Projects whose names are refused. */
    readonly conflictingProjects: readonly Project[]
    readonly onSave: (name: string) => Promise<unknown>
    readonly onClose: () => void
}

export function ProjectNameDialog({
    initialText = '',
    conflictingProjects,
    ...dialogProps
}: ProjectNameDialogProps): ReactNode {
    const { t } = useTranslation()

    function validateName(name: string): string | null {
        if (name === '') {
            return t('projects.nameRequired')
        }
        return findProject(conflictingProjects, name)
            ? t('projects.nameConflict')
            : null
    }

    return (
        <TextInputDialog
            {...dialogProps}
            label={t('projects.name')}
            initialText={initialText}
            maxGraphemeCount={MAX_NAME_GRAPHEMES}
            validateText={validateName}
        />
    )
}
