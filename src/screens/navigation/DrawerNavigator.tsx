import { Drawer } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { DrawerMenu } from './DrawerMenu'

export function DrawerNavigator(): ReactNode {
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
            }}
        >
            <Drawer.Screen name="(tabs)" />
        </Drawer>
    )
}
