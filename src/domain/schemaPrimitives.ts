import * as v from 'valibot'

/** An instant as written by `Date.prototype.toISOString`. Sorts lexicographically. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp())

/** A calendar date `YYYY-MM-DD` without a time zone. */
export const CalendarDateSchema = v.pipe(v.string(), v.isoDate())

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0))

export const FractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1))

/** An id that is also safe as a file or directory name. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/))
