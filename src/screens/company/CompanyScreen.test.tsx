import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { pressButton, pressShutter } from '../../../test/actions/userActions'
import { buildPickedPhoto } from '../../../test/builders/reports'
import { addFakeImage } from '../../../test/fakes/fakeImageResizer'
import { decodeFakeJpeg } from '../../../test/fakes/fakeJpeg'
import {
    advanceTime,
    renderApp,
    type RenderedApp,
} from '../../../test/harness/renderApp'
import { getAllPhotos } from '../../domain/photoLibrary'
import { LOGOS_DIRECTORY } from '../../domain/storagePaths'
import { editPhotoNote } from '../../workflows/library/editPhotoNote'

async function pickLogo({ user, services }: RenderedApp, content: string) {
    const image = addFakeImage(services.fileSystem, {
        width: 2400,
        height: 1200,
        content,
    })
    services.photoPicker.selection.photos = [
        { ...image, name: 'logo.png', byteCount: 0 },
    ]
    await pressButton(user, /^(Add|Change) logo$/)
    await advanceTime()
}

async function renderWithLogo() {
    const app = await renderApp({
        route: '/company',
        settings: { dynamicNoteOn: false },
    })
    await pickLogo(app, 'first logo')
    await app.user.press(
        screen.getByRole('switch', { name: 'Logo on the stamp' }),
    )
    return app
}

/** Takes a photo, then returns to the company screen. */
async function takeCameraPhoto({ user }: RenderedApp) {
    await act(() => {
        router.replace('/')
    })
    await advanceTime()
    await pressShutter(user)
    await act(() => {
        router.push('/company')
    })
    await advanceTime()
}

function readLastStampLogos({ capturedStamps, services }: RenderedApp) {
    return capturedStamps
        .at(-1)
        ?.imageUris.filter((uri) => uri.includes(LOGOS_DIRECTORY))
        .map((uri) => decodeFakeJpeg(services.fileSystem.readUri(uri)).content)
}

describe('CompanyScreen', () => {
    it('saves the company name', async () => {
        const { user, dependencies } = await renderApp({ route: '/company' })

        await pressButton(user, /^Company name/)
        await user.paste(
            screen.getByLabelText('Company name'),
            ' Northgate Ltd ',
        )
        await pressButton(user, 'Save')

        expect(dependencies.companyStore.getState().companyName).toBe(
            'Northgate Ltd',
        )
    })

    it('stamps a new photo with the latest logo', async () => {
        const app = await renderWithLogo()
        await pickLogo(app, 'second logo')

        await takeCameraPhoto(app)

        expect(readLastStampLogos(app)).toEqual(['second logo'])
    })

    it('stamps no logo while the switch is off', async () => {
        const app = await renderWithLogo()
        await app.user.press(
            screen.getByRole('switch', { name: 'Logo on the stamp' }),
        )

        await takeCameraPhoto(app)

        expect(readLastStampLogos(app)).toEqual([])
    })

    it.each([
        ['changed', (app: RenderedApp) => pickLogo(app, 'second logo')],
        ['removed', (app: RenderedApp) => pressButton(app.user, 'Remove logo')],
    ])(
        're-stamps an earlier photo with its own logo after the logo is %s',
        async (_description, changeLogo) => {
            const app = await renderWithLogo()
            await takeCameraPhoto(app)
            const [photo] = getAllPhotos(app.dependencies.photoStore.getState())
            await changeLogo(app)

            await Promise.all([
                editPhotoNote(app.dependencies, photo?.id ?? '', 'Edited note'),
                advanceTime(),
            ])

            expect(app.capturedStamps.at(-1)?.text).toContain('Edited note')
            expect(readLastStampLogos(app)).toEqual(['first logo'])
        },
    )

    it('names an unreadable file and keeps the current logo', async () => {
        const { user, services, dependencies } = await renderWithLogo()
        const { logoPath } = dependencies.companyStore.getState()
        services.photoPicker.selection.photos = [
            buildPickedPhoto(services, 'unreadable.jpg'),
        ]

        await pressButton(user, 'Change logo')

        expect(await screen.findByText('unreadable.jpg')).toBeOnTheScreen()
        expect(dependencies.companyStore.getState().logoPath).toBe(logoPath)
    })
})
