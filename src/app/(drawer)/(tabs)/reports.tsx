import type { ReactNode } from 'react'
import { ReportsScreen } from '../../../screens/reports/history/ReportsScreen'

export default function ReportsRoute(): ReactNode {
    return <ReportsScreen />
}
