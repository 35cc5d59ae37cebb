import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useScreenWakeLock } from '../../components/useScreenWakeLock'
import { useDependencies } from '../../context/DependenciesContext'

function WakeLock(): ReactNode {
    useScreenWakeLock()
    return null
}

/** Mounted at the root, because a scan continues after the user leaves its screen. */
export function SyncScanWakeLock(): ReactNode {
    const isRunning = useStore(
        useDependencies().syncScanStore,
        ({ status }) => status === 'running',
    )

    return <>{isRunning && <WakeLock />}</>
}
