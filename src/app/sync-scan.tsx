import type { ReactNode } from 'react'
import { SyncScanScreen } from '../screens/syncScan/SyncScanScreen'

export default function SyncScanRoute(): ReactNode {
    return <SyncScanScreen />
}
