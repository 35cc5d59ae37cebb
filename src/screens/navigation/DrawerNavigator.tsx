import { Drawer } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { DrawerMenu } from './DrawerMenu'

export function DrawerNavigator(): ReactNode {
    const { t } = useTranslation()

    return (
        <Drawer
            drawerContent={({ navigation }) => (
                <DrawerMenu
                    onClose={() => {
                        navigation.closeDrawer()
                    }}
                />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                drawerStyle: { width: 304 },
                overlayAccessibilityLabel: t('common.closeMenu'),
            }}
        >
            <Drawer.Screen name="(tabs)" />
        </Drawer>
    )
}
