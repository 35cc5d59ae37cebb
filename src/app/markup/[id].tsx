import type { ReactNode } from 'react'
import { MarkupScreen } from '../../screens/markup/MarkupScreen'

export default function MarkupRoute(): ReactNode {
    return <MarkupScreen />
}
