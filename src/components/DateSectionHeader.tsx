import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useCurrentDate } from '../context/useCurrentDate'
import { useLanguage } from '../context/useLanguage'
import { formatDate, getEpochDay } from '../domain/dateTime'
import type { Language } from '../domain/languages'
import { joinParts } from '../domain/text'
import type { DateSectionColors } from '../theme/palette'
import { useAppTheme, type AppTheme } from '../theme/theme'

/** The header is sticky, so a larger one would cover the photos. */
const MAX_FONT_SCALE = 1.3

interface DateSectionHeaderProps {
    /** `YYYY-MM-DD`, or `null` for the undated section. */
    readonly date: string | null
    readonly photoCount: number
    /** Turns the header into a checkbox for its whole section. */
    readonly checkbox?: {
        readonly isChecked: boolean
        readonly onToggle: () => void
    }
}

/** The colors depend on `date` alone, so a day keeps them under every filter. */
function getSectionColors(
    { colors, dateSectionColors }: AppTheme,
    date: string | null,
): DateSectionColors {
    const dateColors =
        date === null
            ? undefined
            : dateSectionColors.at(getEpochDay(date) % dateSectionColors.length)
    return (
        dateColors ?? {
            accent: colors.outline,
            container: colors.surfaceContainerHigh,
            onContainer: colors.onSurface,
        }
    )
}

function formatSectionDate(
    date: string,
    currentDate: string,
    language: Language,
    t: TFunction,
): string {
    const ageInDays = getEpochDay(currentDate) - getEpochDay(date)
    const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4)
    return joinParts([
        ageInDays === 0 && t('common.today'),
        ageInDays === 1 && t('common.yesterday'),
        formatDate(
            date,
            language,
            isCurrentYear ? 'shortWithWeekday' : 'mediumWithWeekday',
        ),
    ])
}

/** Includes 6 dp of vertical margin, which completes the checkbox's 48 dp touch target. */
export function DateSectionHeader({
    date,
    photoCount,
    checkbox,
}: DateSectionHeaderProps): ReactNode {
    const { t } = useTranslation()
    const language = useLanguage()
    const currentDate = useCurrentDate()
    const { accent, container, onContainer } = getSectionColors(
        useAppTheme(),
        date,
    )
    const title =
        date === null
            ? t('common.undated')
            : formatSectionDate(date, currentDate, language, t)

    const content = (
        <View style={[styles.content, { backgroundColor: container }]}>
            {checkbox ? (
                <Icon
                    source={
                        checkbox.isChecked ? 'check-circle' : 'circle-outline'
                    }
                    size={20}
                    color={accent}
                />
            ) : (
                <View style={[styles.dot, { backgroundColor: accent }]} />
            )}
            <Text
                role="heading"
                variant="titleSmall"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.title, { color: onContainer }]}
            >
                {title}
            </Text>
            <Text
                variant="bodySmall"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.count, { color: onContainer }]}
            >
                {t('common.photoCount', { count: photoCount })}
            </Text>
        </View>
    )

    if (!checkbox) {
        return content
    }
    return (
        <TouchableRipple
            borderless
            role="checkbox"
            aria-label={title}
            aria-checked={checkbox.isChecked}
            style={styles.checkbox}
            onPress={checkbox.onToggle}
        >
            {content}
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 36,
        marginVertical: 6,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: 12,
    },
    checkbox: { borderRadius: 12 },
    dot: { width: 10, height: 10, borderRadius: 5 },
    title: { flex: 1 },
    count: { maxWidth: '40%' },
})
