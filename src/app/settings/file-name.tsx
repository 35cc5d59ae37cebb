import type { ReactNode } from 'react'
import { FileNameScreen } from '../../screens/settings/FileNameScreen'

export default function FileNameRoute(): ReactNode {
    return <FileNameScreen />
}
