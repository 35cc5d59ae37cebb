import { createMapboxImageSource } from './mapboxImageSource'

const REQUEST = {
    lat: 51.5007,
    lon: -0.1246,
    mapStyle: 'streets',
    width: 300,
    height: 200,
} as const

const mockFetch = jest.fn<Promise<Response>, Parameters<typeof fetch>>()

function fetchImage(signal = new AbortController().signal) {
    return createMapboxImageSource('pk.test').fetchMapImage(REQUEST, signal)
}

function mockResponse(status: number, contentType: string) {
    mockFetch.mockResolvedValue(
        new Response(Uint8Array.of(137, 80), {
            status,
            headers: { 'content-type': contentType },
        }),
    )
}

beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(mockFetch)
    mockResponse(200, 'image/png')
})

it('requests a static image with the longitude first', async () => {
    const { signal } = new AbortController()

    await fetchImage(signal)

    expect(mockFetch).toHaveBeenLastCalledWith(
        'https://api.mapbox.com/styles/v1/mapbox/streets-v12/static/pin-s+e53935(-0.124600,51.500700)/-0.124600,51.500700,15/300x200@2x?attribution=false&access_token=pk.test',
        { signal },
    )
})

it('resolves with the image bytes', async () => {
    expect([...(await fetchImage())]).toEqual([137, 80])
})

it.each([
    [401, 'unauthorized'],
    [403, 'unauthorized'],
    [429, 'rate_limited'],
    [500, 'failed'],
])('classifies status %i as %s', async (status, code) => {
    mockResponse(status, 'application/json')

    await expect(fetchImage()).rejects.toMatchObject({ code })
})

it('rejects a successful response that is not an image', async () => {
    mockResponse(200, 'text/html')

    await expect(fetchImage()).rejects.toMatchObject({ code: 'failed' })
})

it('classifies an aborted request as a timeout', async () => {
    const controller = new AbortController()
    controller.abort()
    mockFetch.mockRejectedValue(new Error('aborted'))

    await expect(fetchImage(controller.signal)).rejects.toMatchObject({
        code: 'timeout',
    })
})

it('reports a network error without its URL', async () => {
    mockFetch.mockRejectedValue(
        new Error('failed to load ?access_token=pk.test'),
    )

    await expect(fetchImage()).rejects.toMatchObject({
        code: 'unreachable',
        message: 'The Mapbox request ended without a complete response',
    })
})
