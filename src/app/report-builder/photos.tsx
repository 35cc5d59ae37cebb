import type { ReactNode } from 'react'
import { ManualSelectionScreen } from '../../screens/reports/builder/ManualSelectionScreen'

export default function ManualSelectionRoute(): ReactNode {
    return <ManualSelectionScreen />
}
