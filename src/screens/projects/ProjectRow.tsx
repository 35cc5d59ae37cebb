import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { HeaderAction } from '../../components/HeaderAction'
import { ListRow } from '../../components/ListRow'
import {
    PhotoThumbnail,
    THUMBNAIL_RADIUS,
} from '../../components/PhotoThumbnail'
import { serializePhotoFilter } from '../../components/photoFilterParams'
import { useLanguage } from '../../context/useLanguage'
import { formatDate } from '../../domain/dateTime'
import type { PhotoSummary } from '../../domain/photoSummaries'
import { joinParts } from '../../domain/text'
import { useAppTheme } from '../../theme/theme'

const COVER_SIZE = 56
const NO_BREAK_SPACE = '\u00a0'

interface ProjectRowProps {
    readonly name: string
    /** `undefined` for a project without photos. */
    readonly summary: PhotoSummary | undefined
    readonly isActive: boolean
    readonly onMenuPress: () => void
}

export function ProjectRow({
    name,
    summary,
    isActive,
    onMenuPress,
}: ProjectRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const language = useLanguage()

    const cover = summary ? (
        <PhotoThumbnail photo={summary.latestPhoto} size={COVER_SIZE} />
    ) : (
        <View
            aria-hidden
            style={[
                styles.emptyCover,
                { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <Icon
                source="briefcase-outline"
                size={24}
                color={colors.onSecondaryContainer}
            />
        </View>
    )

    return (
        <ListRow
            leading={cover}
            title={name}
            description={
                <>
                    {joinParts([
                        t('common.photoCount', {
                            count: summary?.photoCount ?? 0,
                        }),
                        summary &&
                            formatDate(
                                summary.latestPhoto.localDate,
                                language,
                                'medium',
                            ).replaceAll(' ', NO_BREAK_SPACE),
                    ])}
                    {isActive && (
                        <Text
                            style={{ color: colors.primary }}
                        >{`\n${t('projects.active')}`}</Text>
                    )}
                </>
            }
            action={
                <HeaderAction
                    icon="dots-vertical"
                    label={t('projects.options', { name })}
                    onPress={onMenuPress}
                />
            }
            onPress={() => {
                router.dismissTo({
                    pathname: '/gallery',
                    params: serializePhotoFilter({ projectName: name }),
                })
            }}
        />
    )
}

const styles = StyleSheet.create({
    emptyCover: {
        width: COVER_SIZE,
        height: COVER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: THUMBNAIL_RADIUS,
    },
})
