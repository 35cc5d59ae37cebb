import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'
import { MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme'
import type { IconName } from './iconName'
import { navigateBack } from './navigateBack'

interface HeaderActionProps {
    readonly icon: IconName
    readonly label: string
    /** Flips the icon in a right-to-left layout. */
    readonly isDirectional?: boolean
    /** Tints the icon of a toggle that is on. */
    readonly isActive?: boolean
    readonly disabled?: boolean
    readonly onPress: () => void
}

/** An icon button with a full-size touch target. */
export function HeaderAction({
    icon,
    label,
    isDirectional,
    isActive,
    disabled,
    onPress,
}: HeaderActionProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <IconButton
            icon={isDirectional ? { source: icon, direction: 'auto' } : icon}
            iconColor={isActive ? colors.primary : colors.onSurface}
            accessibilityLabel={label}
            disabled={disabled}
            style={styles.button}
            onPress={onPress}
        />
    )
}

export function BackAction(): ReactNode {
    const { t } = useTranslation()

    return (
        <HeaderAction
            icon="arrow-left"
            label={t('common.back')}
            isDirectional
            onPress={navigateBack}
        />
    )
}

export function MenuAction(): ReactNode {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <HeaderAction
            icon="menu"
            label={t('common.openMenu')}
            onPress={() => {
                navigation.dispatch(DrawerActions.openDrawer())
            }}
        />
    )
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: MIN_TOUCH_SIZE / 2,
        margin: 0,
    },
})
