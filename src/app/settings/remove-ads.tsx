import type { ReactNode } from 'react'
import { RemoveAdsScreen } from '../../screens/settings/RemoveAdsScreen'

export default function RemoveAdsRoute(): ReactNode {
    return <RemoveAdsScreen />
}
