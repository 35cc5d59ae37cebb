import { createStore } from 'zustand/vanilla'
import type { SoundId } from '../../src/domain/reminder'
import type {
    NotificationText,
    ReminderScheduler,
} from '../../src/services/reminderScheduler'
import type { Controllable } from './watchState'

interface FakeNotification extends NotificationText {
    readonly id: string
    readonly photoId: string
    readonly fireAt: string
    readonly soundId: SoundId
}

interface FakeReminderState {
    readonly scheduled: readonly FakeNotification[]
    readonly delivered: readonly FakeNotification[]
    readonly canScheduleExactAlarms: boolean
    readonly soundSettingsOpenCount: number
}

export interface FakeReminderScheduler
    extends ReminderScheduler, Controllable<FakeReminderState> {
    /** Delivers and returns the notifications that are due at `nowMs`. */
    readonly deliverNotifications: (nowMs: number) => FakeNotification[]
    /** Without a listener, the tap is retained as the one that launched the app. */
    readonly tapNotification: (photoId: string) => void
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
    const stateStore = createStore<FakeReminderState>(() => ({
        scheduled: [],
        delivered: [],
        canScheduleExactAlarms: true,
        soundSettingsOpenCount: 0,
    }))
    const { getState, setState } = stateStore
    let notificationCount = 0
    let tapListener: ((photoId: string) => void) | null = null
    let launchPhotoId: string | null = null

    return {
        stateStore,
        schedule: (photoId, fireAt, soundId, text) => {
            if (fireAt.getTime() <= Date.now()) {
                return Promise.reject(
                    new RangeError(
                        `fireAt must be in the future, received ${fireAt.toISOString()}`,
                    ),
                )
            }
            notificationCount += 1
            const id = `notification-${Date.now()}-${notificationCount}`
            const notification = {
                ...text,
                id,
                photoId,
                soundId,
                fireAt: fireAt.toISOString(),
            }
            setState({ scheduled: [...getState().scheduled, notification] })
            return Promise.resolve(id)
        },
        cancel: (notificationId) => {
            setState({
                scheduled: getState().scheduled.filter(
                    ({ id }) => id !== notificationId,
                ),
            })
            return Promise.resolve()
        },
        getScheduledIds: () =>
            Promise.resolve(getState().scheduled.map(({ id }) => id)),
        watchTaps: (onTap) => {
            tapListener = onTap
            if (launchPhotoId !== null) {
                onTap(launchPhotoId)
                launchPhotoId = null
            }
            return () => {
                tapListener = null
            }
        },
        canScheduleExactAlarms: () =>
            Promise.resolve(getState().canScheduleExactAlarms),
        requestExactAlarms: () => {
            setState({ canScheduleExactAlarms: true })
            return Promise.resolve(true)
        },
        openSystemSoundSettings: () => {
            setState({
                soundSettingsOpenCount: getState().soundSettingsOpenCount + 1,
            })
            return Promise.resolve()
        },
        deliverNotifications: (nowMs) => {
            const { scheduled, delivered } = getState()
            const due = scheduled.filter(
                ({ fireAt }) => Date.parse(fireAt) <= nowMs,
            )
            setState({
                scheduled: scheduled.filter(
                    (notification) => !due.includes(notification),
                ),
                delivered: [...delivered, ...due],
            })
            return due
        },
        tapNotification: (photoId) => {
            if (tapListener) {
                tapListener(photoId)
            } else {
                launchPhotoId = photoId
            }
        },
    }
}
