import type { ReactNode } from 'react'
import { AboutScreen } from '../screens/about/AboutScreen'

export default function AboutRoute(): ReactNode {
    return <AboutScreen />
}
