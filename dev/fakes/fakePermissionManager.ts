import { createStore } from 'zustand/vanilla'
import type {
    PermissionStatus,
    PermissionStatuses,
} from '../../src/domain/permissions'
import type { PermissionManager } from '../../src/services/permissionManager'
import type { Controllable } from './watchState'

export interface FakePermissionState extends PermissionStatuses {
    /** The simulated user's answer to a system prompt. */
    readonly promptResult: PermissionStatus
    readonly settingsOpenCount: number
}

export function createFakePermissionManager(
    initialStatus: PermissionStatus,
): PermissionManager & Controllable<FakePermissionState> {
    const stateStore = createStore<FakePermissionState>(() => ({
        camera: initialStatus,
        location: initialStatus,
        notifications: initialStatus,
        mediaLibrary: initialStatus,
        promptResult: 'granted',
        settingsOpenCount: 0,
    }))

    function openSettings(): Promise<void> {
        stateStore.setState((state) => ({
            settingsOpenCount: state.settingsOpenCount + 1,
        }))
        return Promise.resolve()
    }

    return {
        stateStore,
        getStatus: (name) => Promise.resolve(stateStore.getState()[name]),
        requestPermission: (name) => {
            const state = stateStore.getState()
            if (state[name] === 'undetermined' || state[name] === 'denied') {
                stateStore.setState({ [name]: state.promptResult })
            }
            return Promise.resolve(stateStore.getState()[name])
        },
        openAppSettings: openSettings,
        openLocationSettings: openSettings,
    }
}
