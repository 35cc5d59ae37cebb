import type { ReactNode } from 'react'
import { VerifyPhotoScreen } from '../screens/verifyPhoto/VerifyPhotoScreen'

export default function VerifyPhotoRoute(): ReactNode {
    return <VerifyPhotoScreen />
}
