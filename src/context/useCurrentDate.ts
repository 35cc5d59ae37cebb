import { startOfTomorrow } from 'date-fns/startOfTomorrow'
import { useEffect, useState } from 'react'
import { getDeviceDateTime } from '../domain/dateTime'
import { useForegroundEffect } from './useForegroundEffect'

/** The device's calendar date as `YYYY-MM-DD`, updated at midnight and on foreground. */
export function useCurrentDate(): string {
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

    return getDeviceDateTime(now).date
}
