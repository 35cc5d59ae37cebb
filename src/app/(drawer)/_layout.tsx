import type { ReactNode } from 'react'
import { DrawerNavigator } from '../../screens/navigation/DrawerNavigator'

export default function DrawerLayout(): ReactNode {
    return <DrawerNavigator />
}
