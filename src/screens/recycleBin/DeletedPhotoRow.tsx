import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { ListRow } from '../../components/ListRow'
import { PhotoThumbnail } from '../../components/PhotoThumbnail'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import type { Photo } from '../../domain/photo'
import { getDaysRemaining } from '../../domain/recycleBin'
import { useAppTheme } from '../../theme/theme'

const EXPIRY_WARNING_DAYS = 3

interface DeletedPhotoRowProps {
    readonly photo: Photo
    readonly nowMs: number
    readonly isSelected: boolean
    readonly onToggle: (photo: Photo) => void
}

export function DeletedPhotoRow({
    photo,
    nowMs,
    isSelected,
    onToggle,
}: DeletedPhotoRowProps): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const { colors } = useAppTheme()
    const daysRemaining = getDaysRemaining(photo, nowMs)

    return (
        <ListRow
            role="checkbox"
            isChecked={isSelected}
            leading={<PhotoThumbnail photo={photo} size={56} />}
            title={isolateText(photo.fileName)}
            description={
                <>
                    <Text
                        style={
                            daysRemaining <= EXPIRY_WARNING_DAYS && {
                                color: colors.error,
                            }
                        }
                    >
                        {t('recycleBin.daysRemaining', {
                            count: daysRemaining,
                        })}
                    </Text>
                    {'\n'}
                    {t('recycleBin.directory', {
                        name: isolateText(photo.directoryName),
                    })}
                </>
            }
            trailing={
                <View aria-hidden>
                    <Icon
                        source={isSelected ? 'check-circle' : 'circle-outline'}
                        size={24}
                        color={isSelected ? colors.primary : colors.outline}
                    />
                </View>
            }
            onPress={() => {
                onToggle(photo)
            }}
        />
    )
}
