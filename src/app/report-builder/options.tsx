import type { ReactNode } from 'react'
import { ReportOptionsScreen } from '../../screens/reports/builder/ReportOptionsScreen'

export default function ReportOptionsRoute(): ReactNode {
    return <ReportOptionsScreen />
}
