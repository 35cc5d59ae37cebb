import { createStore, type StoreApi } from 'zustand/vanilla'
import { createFakeBilling } from '../../test/fakes/fakeBilling'
import { createFakeCompassSource } from '../fakes/fakeCompassSource'
import { createFakeLocationSource } from '../fakes/fakeLocationSource'
import { createFakeNetworkMonitor } from '../fakes/fakeNetworkMonitor'
import { createFakePermissionManager } from '../fakes/fakePermissionManager'
import {
    createFakeAddressLookup,
    createFakeMapImageSource,
    createFakeWeatherSource,
} from '../fakes/fakeProviders'
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler'
import type { Controllable } from '../fakes/watchState'
import { loadMapImage } from '../maps/mapImages'
import type { SceneId } from '../scenes/scenes'

export interface CameraState {
    readonly sceneId: SceneId
    /** Replaces the scene until the next reload. */
    readonly imageUri: string | null
    /** How the phone is held. `auto` follows the image's aspect ratio. */
    readonly orientation: 'auto' | 'portrait' | 'landscape'
    readonly status: 'ready' | 'starting' | 'mount_error' | 'capture_error'
}

interface StorageState {
    /** Caps the free space that the file system reports. */
    readonly availableMegabytes: number
    readonly isWriteFailing: boolean
}

/** The fakes of the dev entry. Each is controlled through its `stateStore`. */
export interface Simulator {
    readonly permissions: ReturnType<typeof createFakePermissionManager>
    readonly location: ReturnType<typeof createFakeLocationSource>
    readonly compass: ReturnType<typeof createFakeCompassSource>
    readonly network: ReturnType<typeof createFakeNetworkMonitor>
    readonly map: ReturnType<typeof createFakeMapImageSource>
    readonly address: ReturnType<typeof createFakeAddressLookup>
    readonly weather: ReturnType<typeof createFakeWeatherSource>
    readonly billing: ReturnType<typeof createFakeBilling>
    readonly reminders: ReturnType<typeof createFakeReminderScheduler>
    readonly camera: Controllable<CameraState>
    readonly storage: Controllable<StorageState>
    /** Read at start. `map_only` and `none` are the production build with and without a Mapbox token. */
    readonly providers: Controllable<{
        readonly configured: 'all' | 'map_only' | 'none'
    }>
}

export type SimulatorChanges = {
    readonly [Name in keyof Simulator]?: Partial<
        ReturnType<Simulator[Name]['stateStore']['getState']>
    >
}

function createControllable<State>(initialState: State): Controllable<State> {
    return { stateStore: createStore(() => initialState) }
}

export function createSimulator(): Simulator {
    const network = createFakeNetworkMonitor()
    const compass = createFakeCompassSource()
    compass.stateStore.setState({ bearingDegrees: 72 })

    return {
        network,
        compass,
        permissions: createFakePermissionManager('undetermined'),
        location: createFakeLocationSource(),
        map: createFakeMapImageSource(network, loadMapImage),
        address: createFakeAddressLookup(network),
        weather: createFakeWeatherSource(network),
        billing: createFakeBilling(),
        reminders: createFakeReminderScheduler(),
        camera: createControllable<CameraState>({
            sceneId: 'valve',
            imageUri: null,
            orientation: 'auto',
            status: 'ready',
        }),
        storage: createControllable<StorageState>({
            availableMegabytes: 24_000,
            isWriteFailing: false,
        }),
        providers: createControllable({ configured: 'all' }),
    }
}

type AnyStateStore = Pick<StoreApi<object>, 'getState' | 'subscribe'> & {
    readonly setState: (changes: object) => void
}

export function listStateStores(
    simulator: Simulator,
): (readonly [keyof Simulator, AnyStateStore])[] {
    const names = Object.keys(simulator) as (keyof Simulator)[]
    return names.map((name) => [name, simulator[name].stateStore])
}

export function updateSimulator(
    simulator: Simulator,
    changes: SimulatorChanges,
): void {
    for (const [name, stateStore] of listStateStores(simulator)) {
        if (changes[name]) {
            stateStore.setState(changes[name])
        }
    }
}
