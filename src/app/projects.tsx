import type { ReactNode } from 'react'
import { ProjectsScreen } from '../screens/projects/ProjectsScreen'

export default function ProjectsRoute(): ReactNode {
    return <ProjectsScreen />
}
