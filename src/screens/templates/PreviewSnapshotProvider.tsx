import { createContext, useDeferredValue, type ReactNode } from 'react'
import { useLiveSnapshot } from '../../context/useLiveSnapshot'
import type { CaptureSnapshot } from '../../domain/captureSnapshot'

export const PreviewSnapshotContext = createContext<CaptureSnapshot | null>(
    null,
)

interface PreviewSnapshotProviderProps {
    readonly children: ReactNode
}

/** Shares one live snapshot among the previews. It is deferred, so that redrawing them never delays a touch. */
export function PreviewSnapshotProvider({
    children,
}: PreviewSnapshotProviderProps): ReactNode {
    const snapshot = useDeferredValue(useLiveSnapshot())

    return (
        <PreviewSnapshotContext value={snapshot}>
            {children}
        </PreviewSnapshotContext>
    )
}
