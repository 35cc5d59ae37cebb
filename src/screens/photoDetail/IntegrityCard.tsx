import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import type { IconName } from '../../components/iconName'
import { useDisclosure } from '../../components/useDisclosure'
import { formatShortHash, getCurrentSha256 } from '../../domain/integrity'
import type { Photo } from '../../domain/photo'
import { isolateLeftToRight, joinParts } from '../../domain/text'
import { CARD_RADIUS, useAppTheme, type AppTheme } from '../../theme/theme'
import { HistoryBottomSheet } from './HistoryBottomSheet'
import { useFileCheck, type FileCheckState } from './useFileCheck'

interface IntegrityCardProps {
    readonly photo: Photo
}

const STATE_ICONS: Record<FileCheckState, IconName> = {
    checking: 'shield-search',
    unchanged: 'shield-check',
    changed: 'shield-alert',
    missing: 'shield-off-outline',
    unrecorded: 'shield-outline',
    failed: 'shield-alert-outline',
}

function getStateColors(
    { colors }: AppTheme,
    state: FileCheckState,
): [backgroundColor: string, color: string] {
    switch (state) {
        case 'unchanged':
            return [colors.secondaryContainer, colors.onSecondaryContainer]
        case 'changed':
            return [colors.errorContainer, colors.onErrorContainer]
        default:
            return [colors.surfaceContainer, colors.onSurfaceVariant]
    }
}

export function IntegrityCard({ photo }: IntegrityCardProps): ReactNode {
    const { t } = useTranslation()
    const state = useFileCheck(photo)
    const [backgroundColor, color] = getStateColors(useAppTheme(), state)
    const history = useDisclosure()
    const sha256 = state === 'unchanged' ? getCurrentSha256(photo) : null

    return (
        <>
            <TouchableRipple
                borderless
                role="button"
                accessibilityHint={t('integrity.historyHint')}
                style={[styles.card, { backgroundColor }]}
                onPress={history.onOpen}
            >
                <View style={styles.content}>
                    <View aria-hidden>
                        <Icon
                            source={STATE_ICONS[state]}
                            size={24}
                            color={color}
                        />
                    </View>
                    <View style={styles.text}>
                        <Text variant="titleSmall" style={{ color }}>
                            {t(`integrity.${state}.title`)}
                        </Text>
                        <Text variant="bodySmall" style={{ color }}>
                            {joinParts([
                                t(`integrity.${state}.description`),
                                sha256 &&
                                    isolateLeftToRight(formatShortHash(sha256)),
                            ])}
                        </Text>
                    </View>
                    <View aria-hidden>
                        <Icon
                            source={{
                                source: 'chevron-right',
                                direction: 'auto',
                            }}
                            size={22}
                            color={color}
                        />
                    </View>
                </View>
            </TouchableRipple>
            {history.isOpen && (
                <HistoryBottomSheet photo={photo} onClose={history.onClose} />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: CARD_RADIUS },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: 56,
        paddingStart: 16,
        paddingEnd: 8,
        paddingVertical: 8,
    },
    text: { flex: 1 },
})
