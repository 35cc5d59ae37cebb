import type { ReactNode } from 'react'
import { RecycleBinScreen } from '../screens/recycleBin/RecycleBinScreen'

export default function RecycleBinRoute(): ReactNode {
    return <RecycleBinScreen />
}
