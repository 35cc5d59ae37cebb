import type { ReactNode } from 'react'
import { CompanyScreen } from '../screens/company/CompanyScreen'

export default function CompanyRoute(): ReactNode {
    return <CompanyScreen />
}
