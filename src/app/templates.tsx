import type { ReactNode } from 'react'
import { TemplatesScreen } from '../screens/templates/TemplatesScreen'

export default function TemplatesRoute(): ReactNode {
    return <TemplatesScreen />
}
