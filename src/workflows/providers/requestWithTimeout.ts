import pTimeout from 'p-timeout'
import { ProviderError } from '../../services/providerError'

const PROVIDER_TIMEOUT_MS = 5000

/** Rejects with a `timeout` `ProviderError` after 5 s, even if `sendRequest` ignores its signal. */
export function requestWithTimeout<Value>(
    sendRequest: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
    const controller = new AbortController()
    return pTimeout(sendRequest(controller.signal), {
        milliseconds: PROVIDER_TIMEOUT_MS,
        fallback: () => {
            controller.abort()
            throw new ProviderError(
                'timeout',
                `The provider did not respond within ${PROVIDER_TIMEOUT_MS} ms`,
            )
        },
    })
}
