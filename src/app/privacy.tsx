import type { ReactNode } from 'react'
import { PrivacyScreen } from '../screens/about/PrivacyScreen'

export default function PrivacyRoute(): ReactNode {
    return <PrivacyScreen />
}
