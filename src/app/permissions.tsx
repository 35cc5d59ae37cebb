import type { ReactNode } from 'react'
import { PermissionsScreen } from '../screens/permissions/PermissionsScreen'

export default function PermissionsRoute(): ReactNode {
    return <PermissionsScreen />
}
