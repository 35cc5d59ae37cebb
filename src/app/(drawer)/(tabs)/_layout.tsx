import type { ReactNode } from 'react'
import { TabNavigator } from '../../../screens/navigation/TabNavigator'

export default function TabLayout(): ReactNode {
    return <TabNavigator />
}
