import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row, TextColumn } from '../primitives/flexContainers'
import { StoredImage } from '../primitives/StoredImage'
import { useStamp } from '../StampContext'

/** The company logo, uncropped, on white so that it is legible on any surface. */
export function LogoSlot(): ReactNode {
    const { snapshot, unit, onImageLoad, onImageError } = useStamp()

    if (snapshot.logoPath === null) {
        return null
    }
    return (
        <View
            testID="stamp-logo"
            style={[styles.logo, { padding: 0.7 * unit, borderRadius: unit }]}
        >
            <StoredImage
                path={snapshot.logoPath}
                width={11 * unit}
                height={7 * unit}
                resizeMode="contain"
                onLoad={onImageLoad}
                onError={onImageError}
            />
        </View>
    )
}

interface LogoRowProps {
    readonly children: ReactNode
}

/** A column of slots with the logo at its end. */
export function LogoRow({ children }: LogoRowProps): ReactNode {
    return (
        <Row isSpread gap={1.6} verticalAlignment="flex-start">
            <TextColumn>{children}</TextColumn>
            <LogoSlot />
        </Row>
    )
}

const styles = StyleSheet.create({
    logo: { backgroundColor: '#FFFFFF' },
})
