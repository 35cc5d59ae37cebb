import type { ReactNode } from 'react'
import { PhotoDetailScreen } from '../../screens/photoDetail/PhotoDetailScreen'

export default function PhotoDetailRoute(): ReactNode {
    return <PhotoDetailScreen />
}
