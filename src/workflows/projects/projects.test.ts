import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { startReportDraft } from '../reports/startReportDraft'
import { renameProject } from './renameProject'
import { archiveProject, createProject } from './saveProject'

async function createBridgeProject() {
    const fields = {
        projectName: 'Bridge',
        stampedProjectName: 'Bridge',
        directoryName: 'Bridge',
    }
    const { dependencies, services } = await createTestDependencies({
        settings: { projectName: 'Bridge' },
        photos: [
            buildPhoto({ ...fields, id: 'bridge' }),
            buildPhoto({ ...fields, id: 'deleted', deletedAt: TEST_TIMESTAMP }),
            buildPhoto({ id: 'depot', projectName: 'Depot' }),
        ],
    })
    await createProject(dependencies, 'Bridge')
    return { dependencies, services }
}

describe('createProject', () => {
    it('collapses whitespace in the name', async () => {
        const { dependencies } = await createTestDependencies()

        await expect(
            createProject(dependencies, ' North \n pier '),
        ).resolves.toBe('North pier')
    })

    it('unarchives a project whose name differs only in case', async () => {
        const { dependencies } = await createBridgeProject()
        await archiveProject(dependencies, 'Bridge')

        await createProject(dependencies, 'BRIDGE')

        expect(dependencies.projectStore.getState().projects).toEqual([
            { name: 'Bridge', isArchived: false },
        ])
    })

    it.each([0, 81])('rejects a name of %i graphemes', async (length) => {
        const { dependencies } = await createTestDependencies()

        await expect(
            createProject(dependencies, 'a'.repeat(length)),
        ).rejects.toThrow(`received ${length}`)
    })
})

describe('archiveProject', () => {
    it('clears the active project', async () => {
        const { dependencies } = await createBridgeProject()

        await archiveProject(dependencies, 'Bridge')

        expect(dependencies.settingsStore.getState().projectName).toBeNull()
    })
})

describe('renameProject', () => {
    it.each([
        ['bridge', 'Viaduct'],
        ['deleted', 'Viaduct'],
        ['depot', 'Depot'],
    ])('leaves photo %s in project %s', async (id, expectedName) => {
        const { dependencies } = await createBridgeProject()

        await renameProject(dependencies, 'Bridge', 'Viaduct')

        expect(dependencies.photoStore.getPhoto(id)?.projectName).toBe(
            expectedName,
        )
    })

    it('leaves the stamp unchanged', async () => {
        const { dependencies } = await createBridgeProject()

        await renameProject(dependencies, 'Bridge', 'Viaduct')

        expect(dependencies.photoStore.getPhoto('bridge')).toMatchObject({
            stampedProjectName: 'Bridge',
            revision: 1,
        })
    })

    it('moves the files of the project directory', async () => {
        const { dependencies, services } = await createBridgeProject()

        await renameProject(dependencies, 'Bridge', 'Viaduct')

        expect(services.fileSystem.hasFile('Photos/Viaduct/bridge.jpg')).toBe(
            true,
        )
    })

    it('renames the active project', async () => {
        const { dependencies } = await createBridgeProject()

        await renameProject(dependencies, 'Bridge', 'Viaduct')

        expect(dependencies.settingsStore.getState().projectName).toBe(
            'Viaduct',
        )
    })

    it('renames the project of the active draft and of listed drafts', async () => {
        const { dependencies } = await createBridgeProject()
        await startReportDraft(dependencies, ['bridge'])
        await startReportDraft(dependencies, ['bridge'])

        await renameProject(dependencies, 'Bridge', 'Viaduct')

        const expected = { projectName: 'Viaduct', projectFilter: 'Viaduct' }
        expect(dependencies.reportDraftStore.getState().draft).toMatchObject(
            expected,
        )
        expect(dependencies.reportStore.getState().reports).toMatchObject([
            expected,
        ])
    })

    it('accepts a change of case', async () => {
        const { dependencies } = await createBridgeProject()

        await renameProject(dependencies, 'Bridge', 'BRIDGE')

        expect(dependencies.projectStore.getState().projects).toEqual([
            { name: 'BRIDGE', isArchived: false },
        ])
    })

    it('rejects the name of another project', async () => {
        const { dependencies } = await createBridgeProject()
        await createProject(dependencies, 'Depot')

        await expect(
            renameProject(dependencies, 'Bridge', 'depot'),
        ).rejects.toThrow('A project named "depot" already exists')
    })

    it('completes when repeated after a failed write', async () => {
        const { dependencies, services } = await createBridgeProject()
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(
            new Error('ENOSPC'),
        )
        await expect(
            renameProject(dependencies, 'Bridge', 'Viaduct'),
        ).rejects.toThrow('ENOSPC')

        await renameProject(dependencies, 'Bridge', 'Viaduct')

        expect(dependencies.photoStore.getPhoto('bridge')?.projectName).toBe(
            'Viaduct',
        )
    })
})
