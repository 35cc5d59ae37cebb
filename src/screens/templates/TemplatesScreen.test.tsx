import { screen, within } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import { NO_PROVIDERS } from '../../../test/fakes/createFakeServices'
import {
    advanceTime,
    renderApp,
    type RenderAppOptions,
} from '../../../test/harness/renderApp'

const HIDDEN = { includeHiddenElements: true }

async function renderPicker(options: RenderAppOptions = {}) {
    const app = await renderApp({ route: '/templates', ...options })
    await advanceTime()
    return app
}

function queryPreviewText(text: RegExp) {
    return within(
        screen.getByRole('radio', { name: 'Default Pro' }),
    ).queryByText(text, HIDDEN)
}

describe('TemplatesScreen', () => {
    it('keeps the selected template after a restart', async () => {
        const { user, services, unmountApp } = await renderPicker()

        await user.press(screen.getByRole('radio', { name: 'Sci-Fi HUD' }))
        await unmountApp()
        await renderPicker({ services })

        expect(screen.getByRole('radio', { name: 'Sci-Fi HUD' })).toBeChecked()
        expect(
            screen.getByRole('radio', { name: 'Default Pro' }),
        ).not.toBeChecked()
    })

    it.each([
        ['Location', /51\.500700/],
        ['Map', /OpenStreetMap/],
        ['Date', /Jan 2027/],
        ['Time', /UTC/],
        ['Altitude', /MSL/],
        ['Weather', /Partly cloudy/],
    ])(
        'removes %s from the previews when it is switched off',
        async (label, text) => {
            const { user } = await renderPicker()
            expect(queryPreviewText(text)).toBeOnTheScreen()

            await pressButton(user, label)

            expect(queryPreviewText(text)).not.toBeOnTheScreen()
        },
    )

    it('switches the bearing off', async () => {
        const { user, dependencies } = await renderPicker()

        await pressButton(user, 'Bearing')

        expect(dependencies.settingsStore.getState().showBearing).toBe(false)
    })

    it('restores the altitude datum when altitude is switched on again', async () => {
        const { user } = await renderPicker({
            settings: { altitudeMode: 'hae' },
        })

        await pressButton(user, 'Altitude')
        await pressButton(user, 'Altitude')

        expect(queryPreviewText(/ALT 58 m HAE/)).toBeOnTheScreen()
    })

    it('disables map and weather while location is off', async () => {
        await renderPicker({ settings: { showLocation: false } })

        expect(screen.getByRole('button', { name: 'Map' })).toBeDisabled()
        expect(screen.getByRole('button', { name: 'Weather' })).toBeDisabled()
    })

    it('has no map or weather controls without providers', async () => {
        await renderPicker({ overrides: NO_PROVIDERS })

        expect(
            screen.getByRole('button', { name: 'Location' }),
        ).toBeOnTheScreen()
        expect(screen.queryByText(/Map|Weather/)).not.toBeOnTheScreen()
    })

    it('opens the company details when there is no logo', async () => {
        const { user, getPathname } = await renderPicker()

        await pressButton(user, 'Add logo')

        expect(getPathname()).toBe('/company')
    })

    it('adds a stored logo to the previews', async () => {
        const { user } = await renderPicker({
            seedData: ({ companyStore }) =>
                companyStore.updateState({ logoPath: 'logo.png' }),
        })

        await pressButton(user, 'Logo')

        expect(screen.getAllByTestId('stamp-logo', HIDDEN)[0]).toBeOnTheScreen()
    })

    describe('with a moved stamp', () => {
        const templateLayout = { x: 0.5, y: 0, scale: 1.2 }

        it('resets the position and size', async () => {
            const { user, dependencies } = await renderPicker({
                settings: { templateLayout },
            })

            await pressButton(user, 'Reset position and size')

            expect(
                dependencies.settingsStore.getState().templateLayout,
            ).toBeNull()
        })

        it('undoes the reset', async () => {
            const { user, dependencies } = await renderPicker({
                settings: { templateLayout },
            })

            await pressButton(user, 'Reset position and size')
            await pressButton(user, 'Undo')

            expect(
                dependencies.settingsStore.getState().templateLayout,
            ).toEqual(templateLayout)
        })
    })

    it.each([
        ['previews over a photo in the gallery', null, true],
        [
            'does not preview over a photo in the recycle bin',
            TEST_TIMESTAMP,
            false,
        ],
    ])('%s', async (_title, deletedAt, expected) => {
        await renderPicker({ photos: [buildPhoto({ deletedAt })] })

        expect(
            screen.queryAllByTestId('template-preview-photo', HIDDEN).length >
                0,
        ).toBe(expected)
    })
})
