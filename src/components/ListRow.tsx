import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import type { IconName } from './iconName'

export interface ListRowProps {
    readonly title: ReactNode
    readonly description?: ReactNode
    readonly icon?: IconName
    /** Takes the position of `icon`, for a thumbnail. */
    readonly leading?: ReactNode
    /** Part of the row's touch target. */
    readonly trailing?: ReactNode
    /** A separate control after the row's touch target. */
    readonly action?: ReactNode
    readonly role?: 'button' | 'link' | 'switch' | 'radio' | 'checkbox'
    readonly isChecked?: boolean
    readonly disabled?: boolean
    readonly onPress?: () => void
}

/** A row whose text wraps and is never truncated. */
export function ListRow({
    title,
    description,
    icon,
    leading,
    trailing,
    action,
    role = 'button',
    isChecked,
    disabled,
    onPress,
}: ListRowProps): ReactNode {
    const { colors } = useAppTheme()

    const content = (
        <View
            style={[
                styles.content,
                action ? styles.beforeAction : null,
                disabled && styles.disabled,
            ]}
        >
            {icon ? (
                <View aria-hidden>
                    <Icon
                        source={icon}
                        size={24}
                        color={colors.onSurfaceVariant}
                    />
                </View>
            ) : (
                leading
            )}
            <View style={styles.fill}>
                <Text variant="bodyLarge" style={styles.title}>
                    {title}
                </Text>
                {description ? (
                    <Text
                        variant="bodySmall"
                        style={{ color: colors.onSurfaceVariant }}
                    >
                        {description}
                    </Text>
                ) : null}
            </View>
            {trailing}
        </View>
    )

    return (
        <View style={styles.row}>
            {onPress ? (
                <TouchableRipple
                    role={role}
                    aria-checked={isChecked}
                    disabled={disabled}
                    style={styles.body}
                    onPress={() => {
                        onPress()
                    }}
                >
                    {content}
                </TouchableRipple>
            ) : (
                <View accessible style={styles.body}>
                    {content}
                </View>
            )}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    )
}

/** A row that opens another screen or a sheet. */
export function NavigationRow(
    props: Omit<ListRowProps, 'trailing'>,
): ReactNode {
    const { colors } = useAppTheme()

    return (
        <ListRow
            {...props}
            trailing={
                <View aria-hidden>
                    <Icon
                        source={{ source: 'chevron-right', direction: 'auto' }}
                        size={22}
                        color={colors.onSurfaceVariant}
                    />
                </View>
            }
        />
    )
}

export function RadioRow(
    props: Omit<ListRowProps, 'icon' | 'leading' | 'role'>,
): ReactNode {
    const { colors } = useAppTheme()

    return (
        <ListRow
            {...props}
            role="radio"
            leading={
                <View aria-hidden>
                    <Icon
                        source={
                            props.isChecked
                                ? 'radiobox-marked'
                                : 'radiobox-blank'
                        }
                        size={24}
                        color={
                            props.isChecked
                                ? colors.primary
                                : colors.onSurfaceVariant
                        }
                    />
                </View>
            }
        />
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
    },
    // An action that needs more than the remaining width moves below the text.
    body: { flexGrow: 1, flexBasis: '62%' },
    fill: { flex: 1 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        minHeight: 56,
        paddingHorizontal: 16,
        paddingVertical: 8,
    },
    // A note or a name can have another direction than the interface.
    title: { writingDirection: 'auto' },
    beforeAction: { paddingEnd: 8 },
    action: { maxWidth: '100%', paddingEnd: 8, paddingVertical: 4 },
    disabled: { opacity: 0.45 },
})
