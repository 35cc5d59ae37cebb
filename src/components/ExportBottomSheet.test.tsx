import { screen } from '@testing-library/react-native'
import { pressButton } from '../../test/actions/userActions'
import { buildPhoto } from '../../test/builders/photos'
import { advanceTime, renderApp } from '../../test/harness/renderApp'
import type { Photo } from '../domain/photo'

const ZIP_BUTTON_NAME = /Photos \(ZIP\)/

async function openExportSheet(overrides?: Partial<Photo>) {
    const photo = buildPhoto({
        directoryName: 'Bridge',
        fileName: 'Bridge_1',
        ...overrides,
    })
    const { user, services } = await renderApp({
        route: '/gallery',
        photos: [photo],
    })
    await pressButton(user, 'Select photos')
    await user.press(screen.getByRole('checkbox', { name: /Bridge_1/ }))
    await pressButton(user, 'Export')
    return {
        ...services,
        pressButtonAndAdvanceTime: async (name: string | RegExp) => {
            await pressButton(user, name)
            await advanceTime()
        },
    }
}

describe('ExportBottomSheet', () => {
    it.each([
        [ZIP_BUTTON_NAME, 'application/zip'],
        [/CSV/, 'text/csv'],
        [/KMZ/, 'application/vnd.google-earth.kmz'],
        [/GeoJSON/, 'application/geo+json'],
    ])('shares %s as %s and closes', async (name, mimeType) => {
        const { fileSharer, pressButtonAndAdvanceTime } =
            await openExportSheet()

        await pressButtonAndAdvanceTime(name)

        expect(fileSharer.sharedFiles).toMatchObject([{ mimeType }])
        expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen()
    })

    it('disables the map formats when no photo has a position', async () => {
        await openExportSheet({ location: null })

        expect(screen.getByRole('button', { name: /KMZ/ })).toBeDisabled()
        expect(screen.getByRole('button', { name: /GeoJSON/ })).toBeDisabled()
    })

    it('names a missing picture before it shares', async () => {
        const { fileSharer, fileSystem, pressButtonAndAdvanceTime } =
            await openExportSheet()
        fileSystem.deleteFile('Photos/Bridge/Bridge_1.jpg')

        await pressButtonAndAdvanceTime(ZIP_BUTTON_NAME)
        expect(
            screen.getByText(/only the details are listed: Bridge_1$/),
        ).toBeOnTheScreen()
        await pressButtonAndAdvanceTime('Share')

        expect(fileSharer.sharedFiles).toHaveLength(1)
    })

    it('states the space that a refused export needs', async () => {
        const { fileSystem, pressButtonAndAdvanceTime } =
            await openExportSheet()
        fileSystem.disk.availableBytes = 1_000_000

        await pressButtonAndAdvanceTime(ZIP_BUTTON_NAME)

        expect(
            screen.getByText(/^This needs 50 MB of free space/),
        ).toBeOnTheScreen()
    })

    it('returns to the formats after Cancel', async () => {
        const { fileSharer, fileSystem, pressButtonAndAdvanceTime } =
            await openExportSheet()
        jest.spyOn(fileSystem, 'readBytes').mockReturnValue(
            new Promise(() => undefined),
        )
        await pressButtonAndAdvanceTime(ZIP_BUTTON_NAME)

        await pressButtonAndAdvanceTime('Cancel')

        expect(
            screen.getByRole('button', { name: ZIP_BUTTON_NAME }),
        ).toBeOnTheScreen()
        expect(fileSharer.sharedFiles).toEqual([])
    })
})
