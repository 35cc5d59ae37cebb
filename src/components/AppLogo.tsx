import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import appIcon from '../../assets/icon.png'

interface AppLogoProps {
    readonly size: number
}

export function AppLogo({ size }: AppLogoProps): ReactNode {
    return (
        <Image
            source={appIcon}
            accessibilityLabel=""
            style={{ width: size, height: size, borderRadius: size / 4 }}
        />
    )
}
