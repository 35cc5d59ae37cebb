import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { App } from './src/App'
import { createDeviceServices } from './src/services/device/createDeviceServices'

const services = createDeviceServices()

function Root(): ReactNode {
    return <App services={services} />
}

void preventAutoHideAsync()
registerRootComponent(Root)
