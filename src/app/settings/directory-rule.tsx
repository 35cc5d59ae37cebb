import type { ReactNode } from 'react'
import { DirectoryRuleScreen } from '../../screens/settings/DirectoryRuleScreen'

export default function DirectoryRuleRoute(): ReactNode {
    return <DirectoryRuleScreen />
}
