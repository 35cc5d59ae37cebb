import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'

/** Keeps the screen on while the calling component is mounted. */
export function useScreenWakeLock(): void {
    const tag = useId()

    useEffect(() => {
        // A refused wake lock only lets the screen turn off, which is no reason to fail the task.
        const activation = Promise.allSettled([activateKeepAwakeAsync(tag)])
        return () => {
            void activation.then(() =>
                Promise.allSettled([deactivateKeepAwake(tag)]),
            )
        }
    }, [tag])
}
