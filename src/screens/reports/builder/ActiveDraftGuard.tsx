import { Redirect } from 'expo-router'
import type { ComponentType, ReactNode } from 'react'
import { useStore } from 'zustand'
import { useDependencies } from '../../../context/DependenciesContext'
import type { ReportDraft } from '../../../domain/report'

export interface DraftProps {
    readonly draft: ReportDraft
}

interface ActiveDraftGuardProps {
    readonly Content: ComponentType<DraftProps>
}

/** Renders `Content` with the active draft. A link that arrives without one opens the Reports tab. */
export function ActiveDraftGuard({
    Content,
}: ActiveDraftGuardProps): ReactNode {
    const draft = useStore(
        useDependencies().reportDraftStore,
        (state) => state.draft,
    )

    return draft ? (
        <Content key={draft.id} draft={draft} />
    ) : (
        <Redirect href="/reports" />
    )
}
