import { useEffect, useState } from 'react'

/** `null` until `loadValue` resolves. A rejection is left unhandled, so that the error overlay shows it. */
export function useAsyncValue<Value extends object>(
    loadValue: () => Promise<Value>,
): Value | null {
    const [value, setValue] = useState<Value | null>(null)

    useEffect(() => {
        void loadValue().then(setValue)
    }, [loadValue])

    return value
}
