import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import {
    createFakeServices,
    NO_PROVIDERS,
} from '../../../test/fakes/createFakeServices'
import {
    advanceTime,
    renderApp,
    type RenderAppOptions,
} from '../../../test/harness/renderApp'
import type { Photo } from '../../domain/photo'

const PHOTOS = [
    buildPhoto({ id: 'pump', dynamicNote: 'Estação', projectName: 'Bridge' }),
    buildPhoto({
        id: 'pending',
        status: 'pending_sync',
        capturedAt: '2027-01-08T09:00:00.000Z',
    }),
    buildPhoto({
        id: 'failed',
        status: 'sync_failed',
        capturedAt: '2027-01-07T09:00:00.000Z',
    }),
    buildPhoto({
        id: 'import',
        source: 'imported',
        directoryName: 'Depot',
        capturedAt: '2026-03-03T09:00:00.000Z',
    }),
]

function renderGallery(options?: RenderAppOptions) {
    return renderApp({ route: '/gallery', photos: PHOTOS, ...options })
}

async function renderSelection(options?: RenderAppOptions) {
    const app = await renderGallery(options)
    await app.user.longPress(screen.getByRole('button', { name: /^pump/ }))
    return app
}

function getTileNames() {
    return screen
        .queryAllByTestId('photo-tile')
        .map(({ props }) => String(props.accessibilityLabel).split(' · ')[0])
}

describe('grid', () => {
    it.each([
        /^Today · Fri,? 8 Jan$/,
        /^Yesterday · Thu,? 7 Jan$/,
        /^Tue,? 3 Mar 2026$/,
    ])('has a section header %s', async (title) => {
        await renderGallery()

        expect(screen.getAllByText(title)[0]).toBeOnTheScreen()
    })

    it.each<[Partial<Photo>, string]>([
        [{ utcOffsetMinutes: 330 }, 'pump · 20:02'],
        [{ status: 'sync_failed' }, 'pump · 14:32 · Sync failed'],
        [{ source: 'imported', captureTimeKind: 'unknown' }, 'pump · Imported'],
    ])('labels a photo with %j as "%s"', async (fields, expectedLabel) => {
        await renderGallery({ photos: [buildPhoto({ id: 'pump', ...fields })] })

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(
            expectedLabel,
        )
    })

    it('loads the thumbnail of the rendered revision', async () => {
        await renderGallery({
            photos: [
                buildPhoto({ id: 'pump', revision: 2, renderedRevision: 2 }),
            ],
        })

        const { props } = screen.getByTestId('photo-thumbnail', {
            includeHiddenElements: true,
        })
        expect(JSON.stringify(props.source)).toContain('thumbnails/pump.2.jpg')
    })
})

describe('filters', () => {
    it.each([
        ['All', ['pump', 'pending', 'failed', 'import']],
        ['Pending sync · 2', ['pending', 'failed']],
        ['Imported', ['import']],
    ])('applies the chip "%s"', async (label, expectedNames) => {
        const { user } = await renderGallery()

        await pressButton(user, label)

        expect(getTileNames()).toEqual(expectedNames)
    })

    it('applies the project route parameter', async () => {
        await renderGallery({ route: '/gallery?project=Bridge' })

        expect(getTileNames()).toEqual(['pump'])
    })

    it('filters by directory', async () => {
        const { user } = await renderGallery()

        await pressButton(user, 'Filter by project or folder')
        await user.press(screen.getByRole('radio', { name: 'Folder' }))
        await user.press(screen.getByRole('radio', { name: /Depot/ }))

        expect(getTileNames()).toEqual(['import'])
    })

    it('searches regardless of case and accents', async () => {
        const { user } = await renderGallery()

        await pressButton(user, 'Search photos')
        await user.paste(
            screen.getByPlaceholderText('Search photos'),
            'ESTACAO',
        )
        await advanceTime(100)

        expect(getTileNames()).toEqual(['pump'])
    })

    it('clears the filter from its empty state', async () => {
        const { user } = await renderGallery({
            route: '/gallery?project=Tunnel',
        })

        await pressButton(user, 'Show all photos')

        expect(getTileNames()).toHaveLength(4)
    })

    it('omits the Pending sync chip without providers', async () => {
        await renderGallery({ photos: [], overrides: NO_PROVIDERS })

        expect(screen.queryByText(/Pending sync/)).not.toBeOnTheScreen()
    })
})

describe('scan offer', () => {
    it.each([
        [{}, '2 photos need a map and address'],
        [{ addressLookup: null }, '2 photos need a map'],
    ])('with overrides %j reads "%s"', async (overrides, expectedText) => {
        await renderGallery({ overrides })

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it('is absent while offline', async () => {
        const services = createFakeServices()
        services.networkMonitor.stateStore.setState({ isOnline: false })

        await renderGallery({ services })

        expect(
            screen.queryByRole('button', { name: 'Scan' }),
        ).not.toBeOnTheScreen()
    })
})

describe('selection', () => {
    it('selects a whole day from its header', async () => {
        const { user } = await renderGallery()

        await pressButton(user, 'Select photos')
        await user.press(screen.getByRole('checkbox', { name: /^Yesterday/ }))

        expect(screen.getByRole('checkbox', { name: /^failed/ })).toBeChecked()
    })

    it('deletes the selected photos', async () => {
        const { user } = await renderSelection()

        await user.press(screen.getByRole('checkbox', { name: /^failed/ }))
        await pressButton(user, 'Delete')

        expect(getTileNames()).toEqual(['pending', 'import'])
    })

    it('restores deleted photos on Undo', async () => {
        const { user } = await renderSelection()

        await pressButton(user, 'Delete')
        await pressButton(user, 'Undo')

        expect(getTileNames()).toContain('pump')
    })

    it('reports a failed deletion and keeps the selection', async () => {
        const { user, services } = await renderSelection()
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(
            new Error('ENOSPC'),
        )

        await pressButton(user, 'Delete')

        expect(screen.getByText(/That did not work/)).toBeOnTheScreen()
        expect(screen.getByRole('checkbox', { name: /^pump/ })).toBeChecked()
    })

    it('moves the selected photos to a new project', async () => {
        const { user, dependencies } = await renderSelection()

        await pressButton(user, 'Move')
        await pressButton(user, /New project/)
        await user.paste(screen.getByLabelText('Project name'), 'Tunnel')
        await pressButton(user, 'Save')

        expect(dependencies.photoStore.getPhoto('pump')?.projectName).toBe(
            'Tunnel',
        )
    })

    it('offers the export formats', async () => {
        const { user } = await renderSelection()

        await pressButton(user, 'Export')

        expect(screen.getByText(/GeoJSON/)).toBeOnTheScreen()
    })

    it('starts a report from the selected photos', async () => {
        const { user, dependencies, getPathname } = await renderSelection()

        await pressButton(user, 'Report')

        expect(getPathname()).toBe('/report-builder')
        expect(dependencies.reportDraftStore.getState().draft?.filter).toEqual({
            type: 'manual',
            photoIds: ['pump'],
        })
    })
})
