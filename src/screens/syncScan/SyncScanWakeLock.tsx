import type { ReactNode } from 'react'
import { useScreenWakeLock } from '../../components/useScreenWakeLock'
import { useIsScanRunning } from '../../context/useIsScanRunning'

function WakeLock(): ReactNode {
    useScreenWakeLock()
    return null
}

/** Mounted at the root, because a scan continues after the user leaves its screen. */
export function SyncScanWakeLock(): ReactNode {
    const isRunning = useIsScanRunning()

    return <>{isRunning && <WakeLock />}</>
}
