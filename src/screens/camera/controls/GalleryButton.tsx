import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, Icon, TouchableRipple } from 'react-native-paper'
import {
    PhotoThumbnail,
    THUMBNAIL_RADIUS,
} from '../../../components/PhotoThumbnail'
import { usePhotoLibrary } from '../../../context/usePhotos'
import type { Photo } from '../../../domain/photo'
import type { PhotoLibrary } from '../../../domain/photoLibrary'
import { MIN_TOUCH_SIZE, useAppTheme } from '../../../theme/theme'

const BORDER_WIDTH = 2

function selectLatestPhoto({ days }: PhotoLibrary): Photo | undefined {
    for (const { photos } of days) {
        const photo = photos.find(({ deletedAt }) => deletedAt === null)
        if (photo) {
            return photo
        }
    }
    return undefined
}

interface GalleryButtonProps {
    readonly isSaving: boolean
}

export function GalleryButton({ isSaving }: GalleryButtonProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const photo = usePhotoLibrary(selectLatestPhoto)
    const borderColor = photo ? colors.onSurface : colors.outline

    const thumbnail = photo ? (
        <PhotoThumbnail
            photo={photo}
            size={MIN_TOUCH_SIZE - 2 * BORDER_WIDTH}
        />
    ) : (
        <Icon
            source="image-multiple-outline"
            size={24}
            color={colors.onSurface}
        />
    )

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={t('camera.openGallery')}
            aria-busy={isSaving}
            style={[styles.button, { borderColor }]}
            onPress={() => {
                router.navigate('/gallery')
            }}
        >
            <View>
                {isSaving ? (
                    <ActivityIndicator
                        accessibilityLabel={t('camera.saving')}
                    />
                ) : (
                    thumbnail
                )}
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: BORDER_WIDTH,
        borderRadius: THUMBNAIL_RADIUS + BORDER_WIDTH,
    },
})
