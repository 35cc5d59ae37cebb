import { startOfTomorrow } from 'date-fns/startOfTomorrow'
import { useEffect, useState } from 'react'
import { getDeviceDateTime } from '../domain/dateTime'
import { useForegroundEffect } from './useForegroundEffect'

/** The current time, updated only at midnight and on foreground. */
export function useCoarseClock(): Date {
    const [now, setNow] = useState(() => new Date())

    useForegroundEffect(() => {
        setNow(new Date())
    })
    useEffect(() => {
        const timer = setTimeout(() => {
            setNow(new Date())
        }, startOfTomorrow().getTime() - Date.now())
        return () => {
            clearTimeout(timer)
        }
    }, [now])

    return now
}

/** The device's calendar date as `YYYY-MM-DD`. */
export function useCurrentDate(): string {
    return getDeviceDateTime(useCoarseClock()).date
}
