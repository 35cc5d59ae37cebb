import type { ReactNode } from 'react'
import { NotesScreen } from '../screens/notes/NotesScreen'

export default function NotesRoute(): ReactNode {
    return <NotesScreen />
}
