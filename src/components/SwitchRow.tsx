import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '../theme/theme'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<
    ListRowProps,
    'title' | 'description' | 'icon' | 'disabled'
> {
    readonly value: boolean
    readonly onValueChange: (value: boolean) => void
}

/** The whole row is the switch. It draws the Material 3 track, which Paper's `Switch` lacks. */
export function SwitchRow({
    value,
    onValueChange,
    ...rowProps
}: SwitchRowProps): ReactNode {
    const { colors } = useAppTheme()

    const track = value ? (
        <View
            style={[
                styles.track,
                styles.trackOn,
                {
                    backgroundColor: colors.primary,
                    borderColor: colors.primary,
                },
            ]}
        >
            <View
                style={[styles.thumbOn, { backgroundColor: colors.onPrimary }]}
            />
        </View>
    ) : (
        <View
            style={[
                styles.track,
                {
                    backgroundColor: colors.surfaceContainerHighest,
                    borderColor: colors.outline,
                },
            ]}
        >
            <View
                style={[styles.thumbOff, { backgroundColor: colors.outline }]}
            />
        </View>
    )

    return (
        <ListRow
            {...rowProps}
            role="switch"
            isChecked={value}
            trailing={track}
            onPress={() => {
                onValueChange(!value)
            }}
        />
    )
}

const styles = StyleSheet.create({
    track: {
        width: 52,
        height: 32,
        justifyContent: 'center',
        borderRadius: 16,
        borderWidth: 2,
    },
    trackOn: { alignItems: 'flex-end' },
    thumbOn: { width: 24, height: 24, borderRadius: 12, margin: 2 },
    thumbOff: { width: 16, height: 16, borderRadius: 8, margin: 6 },
})
