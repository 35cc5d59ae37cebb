import { useEffect, useState, type ReactNode } from 'react'
import { App } from '../src/App'
import { useDependencies } from '../src/context/DependenciesContext'
import { memoizeByIdentity } from '../src/domain/memoize'
import { createDeviceServices } from '../src/services/device/createDeviceServices'
import type { Services } from '../src/services/services'
import { ProvidersSection } from './panel/ProvidersSection'
import { SimulatorLayout } from './panel/SimulatorLayout'
import { StorageSection } from './panel/StorageSection'
import { addLinkedSampleFiles } from './samples/linkedSampleFiles'
import { applySimulator } from './simulator/applySimulator'
import { createDevControls, type DevControls } from './simulator/devControls'
import { loadSimulator } from './simulator/loadSimulator'
import type { Simulator } from './simulator/simulator'
import { useAsyncValue } from './useAsyncValue'

const getPhoneServices = memoizeByIdentity((simulator: Simulator): Services => {
    const services = createDeviceServices()
    const fileSystem = addLinkedSampleFiles(services.fileSystem)
    return applySimulator({ ...services, fileSystem }, simulator)
})

interface ControlsConnectorProps {
    readonly simulator: Simulator
    readonly onConnect: (controls: DevControls) => void
}

/** Passes the app's dependencies to the panel, which is outside the app's providers. */
function ControlsConnector({
    simulator,
    onConnect,
}: ControlsConnectorProps): ReactNode {
    const dependencies = useDependencies()

    useEffect(() => {
        onConnect(createDevControls(dependencies, simulator))
    }, [dependencies, simulator, onConnect])

    return null
}

export function PhoneRoot(): ReactNode {
    const simulator = useAsyncValue(loadSimulator)
    const [controls, setControls] = useState<DevControls | null>(null)

    const panel = controls && (
        <>
            <StorageSection controls={controls} />
            <ProvidersSection controls={controls} />
        </>
    )

    return (
        <SimulatorLayout panel={panel}>
            {simulator && (
                <App services={getPhoneServices(simulator)}>
                    <ControlsConnector
                        simulator={simulator}
                        onConnect={setControls}
                    />
                </App>
            )}
        </SimulatorLayout>
    )
}
