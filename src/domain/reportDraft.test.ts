import { buildPhoto } from '../../test/builders/photos'
import { buildReport } from '../../test/builders/reports'
import type { Report } from './report'
import {
    applyManualSelection,
    applyProjectFilter,
    findDraftErrors,
    suggestAssignedDate,
} from './reportDraft'

describe('findDraftErrors', () => {
    it('accepts a draft at every limit', () => {
        const draft = buildReport({
            title: 'वि'.repeat(80),
            projectName: 'a'.repeat(80),
            summary: 'a'.repeat(2000),
            filter: { type: 'range', from: '2027-01-08', to: '2027-01-08' },
        })

        expect(findDraftErrors(draft, 2000)).toEqual([])
    })

    it.each<[string, Partial<Report>, number]>([
        ['missingTitle', { title: '  ' }, 1],
        ['titleTooLong', { title: 'a'.repeat(81) }, 1],
        ['projectNameTooLong', { projectName: 'a'.repeat(81) }, 1],
        ['summaryTooLong', { summary: 'a'.repeat(2001) }, 1],
        [
            'invalidRange',
            { filter: { type: 'range', from: '2027-01-09', to: '2027-01-08' } },
            0,
        ],
        ['noPhotos', {}, 0],
        ['tooManyPhotos', {}, 2001],
    ])('reports %s', (expectedError, overrides, photoCount) => {
        expect(findDraftErrors(buildReport(overrides), photoCount)).toEqual([
            expectedError,
        ])
    })
})

describe('applyProjectFilter', () => {
    it.each([
        ['Bridge', 'Dam'],
        ['Bridge, north pier', 'Bridge, north pier'],
    ])(
        'turns the project field "%s" into "%s"',
        (projectName, expectedName) => {
            const draft = buildReport({ projectName, projectFilter: 'Bridge' })

            expect(applyProjectFilter(draft, 'Dam').projectName).toBe(
                expectedName,
            )
        },
    )
})

describe('applyManualSelection', () => {
    it('drops a deselected import', () => {
        const draft = buildReport({
            importedPhotoIds: ['selected', 'deselected'],
        })

        expect(
            applyManualSelection(draft, new Set(['selected'])).importedPhotoIds,
        ).toEqual(['selected'])
    })
})

describe('suggestAssignedDate', () => {
    it('skips an import without an EXIF date', () => {
        const photos = [
            buildPhoto({ captureTimeKind: 'unknown' }),
            buildPhoto({ capturedAt: '2011-01-13T14:33:39.000Z' }),
        ]

        expect(suggestAssignedDate(photos)).toBe('2011-01-13')
    })
})
