import type { ReactNode } from 'react'
import { CameraScreen } from '../../../screens/camera/CameraScreen'

export default function CameraRoute(): ReactNode {
    return <CameraScreen />
}
