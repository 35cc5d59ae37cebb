import * as v from 'valibot'

/** Tests the `code` that Expo derives from the class name of a native exception. */
export function hasErrorCode(
    error: unknown,
    codes: readonly string[],
): boolean {
    return v.is(v.object({ code: v.picklist(codes) }), error)
}
