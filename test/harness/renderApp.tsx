import './appTestSetup'
import { act, screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import type { ReactNode } from 'react'
import { AppState, type AppStateStatus } from 'react-native'
import { AppProviders } from '../../src/AppProviders'
import {
    createDependencies,
    type Dependencies,
} from '../../src/workflows/dependencies'
import { TEST_TIMESTAMP } from '../builders/photos'
import { createFakeDateTimePicker } from '../fakes/fakeDateTimePicker'
import {
    createFakeViewCapturer,
    dispatchRenderHostEvents,
} from '../fakes/fakeViewCapturer'
import {
    createTestDependencies,
    type TestOptions,
} from './createTestDependencies'

export interface RenderAppOptions extends TestOptions {
    readonly route?: string
    /** Defaults to `TEST_TIMESTAMP`. */
    readonly now?: string
    readonly isFirstLaunch?: boolean
    /** Stores data before the app starts. */
    readonly seedData?: (dependencies: Dependencies) => Promise<unknown>
}

const TIME_STEP_MS = 50
const SETTLE_DURATION_MS = 500

/** Advances the fake clock in steps, dispatching the native events that `StampRenderHost` awaits. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
        await act(async () => {
            dispatchRenderHostEvents()
            await jest.advanceTimersByTimeAsync(TIME_STEP_MS)
        })
    }
}

function installFakeAppState() {
    const listeners = new Set<(status: AppStateStatus) => void>()
    AppState.currentState = 'active'
    jest.spyOn(AppState, 'addEventListener').mockImplementation(
        (_type, listener) => {
            listeners.add(listener)
            return { remove: () => listeners.delete(listener) }
        },
    )

    return async function setAppState(status: AppStateStatus) {
        AppState.currentState = status
        await act(async () => {
            for (const listener of [...listeners]) {
                listener(status)
            }
            await jest.advanceTimersByTimeAsync(0)
        })
    }
}

/** Starts the whole app on in-memory fakes and fake timers. To restart it, unmount it and pass its `services`. */
export async function renderApp({
    route = '/',
    now = TEST_TIMESTAMP,
    isFirstLaunch = false,
    seedData,
    overrides,
    ...options
}: RenderAppOptions = {}) {
    jest.useRealTimers()
    const { services, dependencies: seedDependencies } =
        await createTestDependencies(options)
    if (!isFirstLaunch) {
        await seedDependencies.installationStore.updateState({
            hasCompletedOnboarding: true,
        })
    }
    await seedData?.(seedDependencies)

    jest.useFakeTimers({ now: new Date(now) })
    const setAppState = installFakeAppState()
    const { viewCapturer, capturedStamps } = createFakeViewCapturer(
        services.fileSystem,
    )
    const { DateTimePicker, pickDateTime } = createFakeDateTimePicker()
    const dependencies = createDependencies({
        ...services,
        viewCapturer,
        DateTimePicker,
        ...overrides,
    })

    const view = await renderRouter('src/app', {
        initialUrl: route,
        wrapper: ({ children }: { children: ReactNode }) => (
            <AppProviders dependencies={dependencies}>{children}</AppProviders>
        ),
    })
    await advanceTime(2 * TIME_STEP_MS)

    return {
        services,
        dependencies,
        capturedStamps,
        pickDateTime,
        setAppState,
        user: userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync }),
        getPathname: () => view.getPathname(),
        unmountApp: () => screen.unmount(),
    }
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>
