import type { ReactNode } from 'react'
import { RemindersScreen } from '../screens/reminders/RemindersScreen'

export default function RemindersRoute(): ReactNode {
    return <RemindersScreen />
}
