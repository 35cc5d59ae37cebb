import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { set } from 'date-fns/set'
import { startOfMinute } from 'date-fns/startOfMinute'

export const REMINDER_PRESETS = [
    'in30Minutes',
    'in1Hour',
    'in3Hours',
    'tomorrowMorning',
] as const

type ReminderPreset = (typeof REMINDER_PRESETS)[number]

export interface ReminderTime {
    /** A whole minute in the device's time zone. */
    readonly fireAt: Date
    /** `null` once a picker has changed `fireAt`. */
    readonly preset: ReminderPreset | null
}

const PRESET_FUNCTIONS: Record<ReminderPreset, (now: Date) => Date> = {
    in30Minutes: (now) => addMinutes(now, 30),
    in1Hour: (now) => addMinutes(now, 60),
    in3Hours: (now) => addMinutes(now, 180),
    tomorrowMorning: (now) => set(addDays(now, 1), { hours: 9, minutes: 0 }),
}

export function getPresetTime(preset: ReminderPreset, now: Date): ReminderTime {
    return { preset, fireAt: startOfMinute(PRESET_FUNCTIONS[preset](now)) }
}

/** The calendar date of `date` at the time of day of `time`. */
export function combineDateAndTime(date: Date, time: Date): ReminderTime {
    const fireAt = set(date, {
        hours: time.getHours(),
        minutes: time.getMinutes(),
    })
    return { preset: null, fireAt: startOfMinute(fireAt) }
}
