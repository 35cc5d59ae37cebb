import { isFixFresh } from '../../domain/fixFreshness'
import {
    isOutOfRange,
    isRefetchDue,
    type PreviewRequest,
} from '../../domain/previewRequest'
import {
    combineSubscriptions,
    type Unsubscribe,
} from '../../services/subscription'
import type { Dependencies } from '../dependencies'
import { fetchLivePreviewData } from '../providers/fetchLivePreviewData'
import { getWeather } from '../providers/getWeather'
import { startPolling } from '../timers'

/** Detects an expired fix or weather snapshot, neither of which raises an event. */
const EXPIRY_POLL_INTERVAL_MS = 15_000
const EMPTY_PROVIDER_DATA = { address: null, mapImagePath: null, weather: null }

/** `null` while offline, without a fresh fix, or with the location hidden. */
function createPreviewRequest({
    liveReadingsStore,
    networkStore,
    settingsStore,
}: Dependencies): PreviewRequest | null {
    const nowMs = Date.now()
    const { fix } = liveReadingsStore.getState()
    const { isOnline } = networkStore.getState()
    const { showLocation, showMap, showWeather, templateId, language } =
        settingsStore.getState()
    if (!fix || !isFixFresh(fix, nowMs) || !isOnline || !showLocation) {
        return null
    }
    return {
        coordinates: { lat: fix.lat, lon: fix.lon },
        requestedAtMs: nowMs,
        settingsKey: [showMap, showWeather, templateId, language].join(),
    }
}

async function updateAddressAndMap(
    dependencies: Dependencies,
    request: PreviewRequest,
): Promise<void> {
    const { liveReadingsStore } = dependencies
    const data = await fetchLivePreviewData(dependencies, request.coordinates)
    if (isRequestCurrent(dependencies, request)) {
        liveReadingsStore.setState(data)
    }
}

async function updateWeather(
    dependencies: Dependencies,
    request: PreviewRequest,
): Promise<void> {
    const { liveReadingsStore } = dependencies
    const weather = await getWeather(dependencies, request.coordinates)
    if (isRequestCurrent(dependencies, request)) {
        liveReadingsStore.setState({ weather })
    }
}

function isRequestCurrent(
    { liveReadingsStore }: Dependencies,
    request: PreviewRequest,
): boolean {
    const { fix, previewRequest } = liveReadingsStore.getState()
    return (
        previewRequest === request &&
        fix !== null &&
        !isOutOfRange(request, fix)
    )
}

function updateProviderData(dependencies: Dependencies): void {
    const { liveReadingsStore, logger } = dependencies
    const previous = liveReadingsStore.getState().previewRequest
    const next = createPreviewRequest(dependencies)

    if (previous && (!next || isOutOfRange(previous, next.coordinates))) {
        liveReadingsStore.setState({
            ...EMPTY_PROVIDER_DATA,
            previewRequest: next ? previous : null,
        })
    }
    if (next && (!previous || isRefetchDue(previous, next))) {
        liveReadingsStore.setState({ previewRequest: next })
        updateAddressAndMap(dependencies, next).catch(logger.logError)
        updateWeather(dependencies, next).catch(logger.logError)
    }
}

/** Publishes the address, map and weather for the latest fix, and clears them when they no longer apply. */
export function watchProviderData(dependencies: Dependencies): Unsubscribe {
    const { liveReadingsStore, networkStore, settingsStore, logger } =
        dependencies

    function handleChange(): void {
        updateProviderData(dependencies)
    }

    function checkExpiry(): void {
        updateProviderData(dependencies)
        const { previewRequest } = liveReadingsStore.getState()
        if (previewRequest) {
            // `getWeather` returns its cached value until the snapshot expires.
            updateWeather(dependencies, previewRequest).catch(logger.logError)
        }
    }

    return combineSubscriptions([
        liveReadingsStore.subscribe((readings, previousReadings) => {
            if (readings.fix !== previousReadings.fix) {
                handleChange()
            }
        }),
        networkStore.subscribe(handleChange),
        settingsStore.subscribe(handleChange),
        startPolling(checkExpiry, EXPIRY_POLL_INTERVAL_MS),
    ])
}
