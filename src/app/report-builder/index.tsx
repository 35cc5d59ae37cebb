import type { ReactNode } from 'react'
import { ReportBuilderScreen } from '../../screens/reports/builder/ReportBuilderScreen'

export default function ReportBuilderRoute(): ReactNode {
    return <ReportBuilderScreen />
}
