import { convertDigitsToAscii } from './digits'
import type { Language } from './languages'
import type { HourCycle } from './stampSettings'

export const MS_PER_MINUTE = 60_000
export const MS_PER_DAY = 86_400_000

const DATE_STYLES = {
    /** 8 Jan */
    short: { day: 'numeric', month: 'short' },
    /** Fri, 8 Jan */
    shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
    /** 8 Jan 2027 */
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    /** Fri, 8 Jan 2027 */
    mediumWithWeekday: {
        weekday: 'short',
        day: 'numeric',
        month: 'short',
        year: 'numeric',
    },
    /** 8 January 2027 */
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    /** Friday, 8 January 2027 */
    longWithWeekday: {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
    },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const TWELVE_HOUR_STYLES = {
    minutes: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    seconds: {
        hour: 'numeric',
        minute: '2-digit',
        second: '2-digit',
        hourCycle: 'h12',
    },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const FORMAT_STYLES = { ...DATE_STYLES, ...TWELVE_HOUR_STYLES }

export type DateStyle = keyof typeof DATE_STYLES
export type TimePrecision = keyof typeof TWELVE_HOUR_STYLES

/** Constructing a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>()

function formatUtcInstant(
    timeMs: number,
    language: Language,
    style: DateStyle | TimePrecision,
): string {
    const key = `${language}:${style}`
    let formatter = formatters.get(key)
    if (!formatter) {
        const locale = language === 'en' ? 'en-GB' : language
        formatter = new Intl.DateTimeFormat(`${locale}-u-ca-gregory-nu-latn`, {
            ...FORMAT_STYLES[style],
            timeZone: 'UTC',
        })
        formatters.set(key, formatter)
    }
    // Hermes on iOS ignores the `nu` extension.
    return convertDigitsToAscii(formatter.format(timeMs))
}

/** The device's offset at `date`, in minutes east of UTC. */
export function getUtcOffsetMinutes(date: Date): number {
    // Subtracting from 0 avoids -0.
    return 0 - date.getTimezoneOffset()
}

export interface LocalDateTime {
    /** `YYYY-MM-DD` */
    readonly date: string
    /** `HH:mm:ss` */
    readonly time: string
}

/** The wall-clock reading of `timestamp` at a fixed offset, independent of the device's time zone. */
export function getLocalDateTime(
    timestamp: string,
    utcOffsetMinutes: number,
): LocalDateTime {
    const localIsoText = new Date(
        Date.parse(timestamp) + utcOffsetMinutes * MS_PER_MINUTE,
    ).toISOString()
    return { date: localIsoText.slice(0, 10), time: localIsoText.slice(11, 19) }
}

/** The wall-clock reading of `date` in the device's time zone. */
export function getDeviceDateTime(date: Date): LocalDateTime {
    return getLocalDateTime(date.toISOString(), getUtcOffsetMinutes(date))
}

/** @param calendarDate `YYYY-MM-DD` */
export function formatDate(
    calendarDate: string,
    language: Language,
    style: DateStyle,
): string {
    return formatUtcInstant(Date.parse(calendarDate), language, style)
}

/** @param time `HH:mm:ss` */
export function formatTime(
    time: string,
    locale: { readonly language: Language; readonly hourCycle: HourCycle },
    precision: TimePrecision,
): string {
    if (locale.hourCycle === 'h12') {
        return formatUtcInstant(
            Date.parse(`1970-01-01T${time}Z`),
            locale.language,
            precision,
        )
    }
    return precision === 'seconds' ? time : time.slice(0, 5)
}

/** `+05:30` */
export function formatIsoOffset(utcOffsetMinutes: number): string {
    const sign = utcOffsetMinutes < 0 ? '-' : '+'
    return (
        sign +
        new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE)
            .toISOString()
            .slice(11, 16)
    )
}

/** `UTC+5:30`, `UTC-3`, `UTC+0` */
export function formatUtcOffset(utcOffsetMinutes: number): string {
    const shortOffset = formatIsoOffset(utcOffsetMinutes)
        .replace(/^([+-])0/, '$1')
        .replace(':00', '')
    return `UTC${shortOffset}`
}

/** The number of days from 1970-01-01 to `calendarDate`. */
export function getEpochDay(calendarDate: string): number {
    return Date.parse(calendarDate) / MS_PER_DAY
}
