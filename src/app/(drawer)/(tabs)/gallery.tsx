import type { ReactNode } from 'react'
import { GalleryScreen } from '../../../screens/gallery/GalleryScreen'

export default function GalleryRoute(): ReactNode {
    return <GalleryScreen />
}
