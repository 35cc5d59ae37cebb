import type { ReactNode } from 'react'
import { LicensesScreen } from '../screens/about/LicensesScreen'

export default function LicensesRoute(): ReactNode {
    return <LicensesScreen />
}
