import type { LocationFix } from './location'

const MAX_FIX_AGE_MS = 30_000

/** @param fix A result of `acceptFix`. */
export function isFixFresh(fix: LocationFix, nowMs: number): boolean {
    // A negative age means that the device clock was set back.
    return Math.abs(nowMs - fix.receivedAtMs) <= MAX_FIX_AGE_MS
}

/**
 * Returns `fix` with `receivedAtMs` set to the time from which it ages. The first fix of a watch may
 * come from a cache, so it ages from its own timestamp. A repeated timestamp keeps its earlier age.
 *
 * @param previousFix The previous result for the same watch.
 */
export function acceptFix(
    previousFix: LocationFix | null,
    fix: LocationFix,
): LocationFix {
    if (!previousFix) {
        return {
            ...fix,
            receivedAtMs: Math.min(fix.timestampMs, fix.receivedAtMs),
        }
    }
    return fix.timestampMs === previousFix.timestampMs
        ? { ...fix, receivedAtMs: previousFix.receivedAtMs }
        : fix
}
