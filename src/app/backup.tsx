import type { ReactNode } from 'react'
import { BackupScreen } from '../screens/backup/BackupScreen'

export default function BackupRoute(): ReactNode {
    return <BackupScreen />
}
