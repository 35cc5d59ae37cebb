import { takePhoto } from '../actions/userActions'
import { createFakeServices } from '../fakes/createFakeServices'
import { getAllPhotos } from '../../src/domain/photoLibrary'
import { getStampedPath } from '../../src/domain/storagePaths'
import { renderApp } from '../harness/renderApp'

describe('location denied', () => {
    it('saves the photo and stamps "Location unavailable"', async () => {
        const services = createFakeServices()
        services.permissionManager.stateStore.setState({ location: 'denied' })
        const { user, dependencies, capturedStamps } = await renderApp({
            services,
        })

        await takePhoto(user)

        const photos = getAllPhotos(dependencies.photoStore.getState())
        expect(photos).toMatchObject([{ location: null, status: 'stamped' }])
        expect(
            photos.map(getStampedPath).map(services.fileSystem.hasFile),
        ).toEqual([true])
        expect(capturedStamps[0]?.text).toContain('Location unavailable')
    })
})
