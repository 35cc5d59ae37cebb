import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { pressButton } from '../../../test/actions/userActions'
import {
    buildLocation,
    buildPhoto,
    buildStampSettings,
    TEST_TIMESTAMP,
} from '../../../test/builders/photos'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'
import type { Photo } from '../../domain/photo'

const STAMPED_PATH = 'Photos/Bridge/Pier_1.jpg'

function renderDetail(fields: Partial<Photo> = {}) {
    return renderApp({
        route: '/photo/pier',
        photos: [
            buildPhoto({
                id: 'pier',
                directoryName: 'Bridge',
                fileName: 'Pier_1',
                ...fields,
            }),
        ],
    })
}

async function renderMissingFile() {
    const app = await renderDetail()
    app.services.fileSystem.deleteFile(STAMPED_PATH)
    await app.setAppState('active')
    return app
}

describe('metadata', () => {
    it('shows the directory and the file name', async () => {
        await renderDetail()

        expect(screen.getByText('Bridge')).toBeOnTheScreen()
        expect(screen.getByText('Pier_1.jpg')).toBeOnTheScreen()
    })

    it.each<[string | RegExp, Partial<Photo>]>([
        ['Location unavailable', { location: null }],
        ['Simulated location', { location: buildLocation({ isMocked: true }) }],
        [
            '51.500700, -0.124600',
            { stampSettings: buildStampSettings({ showLocation: false }) },
        ],
        [
            'Time taken unknown',
            { source: 'imported', captureTimeKind: 'unknown' },
        ],
        ['Original not kept', { originalPath: null }],
        ['Pending sync', { status: 'pending_sync' }],
        [
            'The map service is busy',
            {
                status: 'sync_failed',
                syncFailure: { step: 'map', cause: 'rate_limited' },
            },
        ],
    ])('shows "%s" for the matching record', async (expectedText, fields) => {
        await renderDetail(fields)

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it('opens the position in the maps app', async () => {
        const openURL = jest
            .spyOn(Linking, 'openURL')
            .mockResolvedValue(undefined)
        const { user } = await renderDetail()

        await user.press(screen.getByRole('link', { name: /Open in maps/ }))

        expect(openURL).toHaveBeenCalledWith(
            'https://maps.apple.com/?ll=51.500700,-0.124600&q=Pier_1',
        )
    })
})

describe('sharing', () => {
    it('shares the stamped file', async () => {
        const { user, services } = await renderDetail()

        await pressButton(user, 'Share')

        expect(services.fileSharer.sharedFiles).toMatchObject([
            { path: STAMPED_PATH, mimeType: 'image/jpeg' },
        ])
    })

    it('shares the original from the menu', async () => {
        const { user, services } = await renderDetail()

        await pressButton(user, 'More options')
        await pressButton(user, /Share original/)

        expect(services.fileSharer.sharedFiles[0]?.path).toMatch(
            /Pier_1_original\.jpg$/,
        )
    })

    it('is disabled while the stamped file is stale', async () => {
        const { dependencies } = await renderDetail()

        await act(() =>
            dependencies.photoStore.updatePhotos(['pier'], (photo) => ({
                ...photo,
                revision: 2,
            })),
        )

        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()
    })

    it('is disabled while the stamped file is missing', async () => {
        await renderMissingFile()

        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()
    })
})

describe('re-stamping', () => {
    it('stamps an edited note', async () => {
        const { user, capturedStamps } = await renderDetail()

        await pressButton(user, 'Edit note')
        await user.paste(screen.getByLabelText('Note'), 'Seal replaced')
        await pressButton(user, 'Save')
        await advanceTime()

        expect(capturedStamps[0]?.text).toContain('Seal replaced')
    })

    it('warns in the note editor when the original is not kept', async () => {
        const { user } = await renderDetail({ originalPath: null })

        await pressButton(user, 'Edit note')

        expect(
            screen.getByText(/the stamp keeps its old note/),
        ).toBeOnTheScreen()
    })

    it('offers no markup without the original', async () => {
        await renderDetail({ originalPath: null })

        expect(
            screen.queryByRole('button', { name: 'Mark up' }),
        ).not.toBeOnTheScreen()
    })

    it('rebuilds a missing file from the original', async () => {
        const { user, services } = await renderMissingFile()

        await pressButton(user, 'Stamp again')
        await advanceTime()

        expect(services.fileSystem.hasFile(STAMPED_PATH)).toBe(true)
    })
})

describe('navigation', () => {
    it('pages within the filter of the gallery', async () => {
        const { user } = await renderApp({
            route: '/gallery?project=Bridge',
            photos: [
                buildPhoto({ id: 'newest', projectName: 'Bridge' }),
                buildPhoto({
                    id: 'other',
                    capturedAt: '2027-01-07T09:00:00.000Z',
                }),
                buildPhoto({
                    id: 'oldest',
                    projectName: 'Bridge',
                    capturedAt: '2027-01-06T09:00:00.000Z',
                }),
            ],
        })

        await pressButton(user, /^newest/)
        await pressButton(user, 'Next photo')

        expect(
            screen.getByRole('heading', { name: 'oldest' }),
        ).toBeOnTheScreen()
    })

    it('opens the original in the viewer', async () => {
        const { user } = await renderDetail()

        await pressButton(user, /View original/)

        expect(screen.getByTestId('photo-image-original')).toBeOnTheScreen()
    })

    it('explains an unknown id', async () => {
        await renderApp({ route: '/photo/unknown' })

        expect(screen.getByText('Photo not found')).toBeOnTheScreen()
    })

    it('restores a photo that is in the recycle bin', async () => {
        const { user } = await renderDetail({ deletedAt: TEST_TIMESTAMP })

        await pressButton(user, 'Restore')

        expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled()
    })
})
