import {
    restartPipeline,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { buildPhoto } from '../../../test/builders/photos'
import type { Dependencies } from '../dependencies'
import {
    advanceSequenceCounters,
    archiveSequenceCounters,
    getNextSequenceNumber,
} from './sequenceNumbers'

function advanceCounter(
    dependencies: Dependencies,
    directoryName: string,
    sequenceNumber: number,
) {
    return advanceSequenceCounters(dependencies, [
        buildPhoto({ directoryName, sequenceNumber }),
    ])
}

it('rewrites only the counters that changed since the last start', async () => {
    const firstRun = await startPipeline()
    await advanceCounter(firstRun.dependencies, 'Bridge', 7)
    const { dependencies, services } = await restartPipeline(firstRun)
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem')

    await advanceCounter(dependencies, 'Tunnel', 1)

    expect(setItem.mock.calls).toEqual([
        [
            'sequences',
            '{"version":1,"data":{"lastNumbers":{"photos/tunnel":1}}}',
        ],
    ])
})

it('keeps a counter that advances while the archive is being written', async () => {
    const { dependencies } = await startPipeline()
    await advanceCounter(dependencies, 'Bridge', 7)

    await Promise.all([
        archiveSequenceCounters(dependencies),
        advanceCounter(dependencies, 'Bridge', 8),
    ])

    expect(getNextSequenceNumber(dependencies, 'Bridge')).toBe(9)
})

it('keeps a counter if the archive cannot be written', async () => {
    const { dependencies, services } = await startPipeline()
    await advanceCounter(dependencies, 'Bridge', 7)
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(
        new Error('Simulated write failure'),
    )

    await archiveSequenceCounters(dependencies).catch(() => null)

    expect(getNextSequenceNumber(dependencies, 'Bridge')).toBe(8)
})

it('does not lower an archived counter for a restored older photo', async () => {
    const { dependencies } = await startPipeline()
    await advanceCounter(dependencies, 'Bridge', 7)
    await archiveSequenceCounters(dependencies)

    await advanceCounter(dependencies, 'Bridge', 2)
    await archiveSequenceCounters(dependencies)

    expect(getNextSequenceNumber(dependencies, 'Bridge')).toBe(8)
})
