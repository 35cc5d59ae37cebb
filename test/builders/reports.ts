import { readFileSync } from 'node:fs'
import type { Report } from '../../src/domain/report'
import type { PickedPhoto } from '../../src/services/photoPicker'
import type { FakeServices } from '../fakes/createFakeServices'

/** An unexported report of today's photos. It is also a valid draft. */
export function buildReport(overrides: Partial<Report> = {}): Report {
    return {
        id: 'report-1',
        title: 'Site inspection',
        projectName: '',
        summary: '',
        blocksPerPage: 2,
        paperSize: 'a4',
        showSignatureLine: false,
        filter: { type: 'today' },
        projectFilter: null,
        importedPhotoIds: [],
        pinnedPhotoIds: [],
        excludedPhotoIds: [],
        createdAt: '2027-01-04T12:00:00.000Z',
        photoIds: [],
        pdfPaths: [],
        ...overrides,
    }
}

/** A file of test/fixtures/imports, as returned by a picker that reports no sizes. */
export function buildPickedPhoto(
    { fileSystem }: FakeServices,
    name: string,
): PickedPhoto {
    const uri = fileSystem.addExternalFile(
        readFileSync(`test/fixtures/imports/${name}`),
    )
    return { uri, name, width: 0, height: 0, byteCount: 0 }
}
