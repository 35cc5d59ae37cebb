import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'
import type { Progress } from '../domain/progress'
import { joinParts } from '../domain/text'
import { useAppTheme } from '../theme/theme'

interface ProgressIndicatorProps {
    readonly progress: Progress
    readonly label?: string
}

const ANNOUNCEMENT_COUNT = 4

/** A bar with a count. It is indeterminate while `totalCount` is 0, and is announced at each quarter. */
export function ProgressIndicator({
    progress,
    label,
}: ProgressIndicatorProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { completedCount, totalCount } = progress
    const fraction = totalCount > 0 ? completedCount / totalCount : 0
    const text = joinParts([
        label,
        totalCount > 0 &&
            t('common.progress', {
                completed: completedCount,
                total: totalCount,
            }),
    ])

    const announceProgress = useEffectEvent(() => {
        AccessibilityInfo.announceForAccessibility(text)
    })
    const announcementIndex = Math.floor(fraction * ANNOUNCEMENT_COUNT)
    useEffect(() => {
        announceProgress()
    }, [announcementIndex])

    return (
        <View style={styles.indicator}>
            <View style={styles.bar}>
                <ProgressBar
                    progress={fraction}
                    indeterminate={totalCount === 0}
                    aria-label={text}
                    style={[
                        styles.bar,
                        { backgroundColor: colors.outlineVariant },
                    ]}
                />
            </View>
            <Text
                variant="bodySmall"
                style={{ color: colors.onSurfaceVariant }}
            >
                {text}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    indicator: { gap: 8 },
    bar: { height: 6, borderRadius: 3 },
})
