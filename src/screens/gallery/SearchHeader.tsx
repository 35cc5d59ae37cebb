import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Searchbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HeaderAction } from '../../components/HeaderAction'
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, useAppTheme } from '../../theme/theme'

interface SearchHeaderProps {
    readonly query: string
    readonly onQueryChange: (query: string) => void
    readonly onClose: () => void
}

export function SearchHeader({
    query,
    onQueryChange,
    onClose,
}: SearchHeaderProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()

    return (
        <View style={[styles.bar, { marginTop: insets.top }]}>
            <HeaderAction
                icon="arrow-left"
                isDirectional
                label={t('gallery.closeSearch')}
                onPress={onClose}
            />
            <Searchbar
                autoFocus={query === ''}
                autoCapitalize="none"
                autoCorrect={false}
                value={query}
                placeholder={t('gallery.search')}
                placeholderTextColor={colors.onSurfaceVariant}
                accessibilityLabel={t('gallery.search')}
                searchAccessibilityLabel={t('gallery.search')}
                clearAccessibilityLabel={t('gallery.clearSearch')}
                maxFontSizeMultiplier={1.5}
                style={styles.field}
                inputStyle={styles.input}
                onChangeText={onQueryChange}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        minHeight: 56,
        paddingStart: 4,
        paddingEnd: SCREEN_MARGIN,
    },
    field: { flex: 1, height: MIN_TOUCH_SIZE },
    input: { minHeight: MIN_TOUCH_SIZE },
})
