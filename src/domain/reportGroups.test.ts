import { buildPhoto } from '../../test/builders/photos'
import type { Photo } from './photo'
import { groupReportPhotos } from './reportGroups'

function groupPhotoIds(overrides: Partial<Photo>[]) {
    return groupReportPhotos(overrides.map((fields) => buildPhoto(fields))).map(
        ({ date, photos }) => [date, photos.map(({ id }) => id)],
    )
}

describe('groupReportPhotos', () => {
    it('lists days oldest first and unassigned imports last', () => {
        const groups = groupPhotoIds([
            {
                id: 'import',
                source: 'imported',
                capturedAt: '2020-01-01T10:00:00.000Z',
            },
            { id: 'afternoon', capturedAt: '2027-01-08T15:00:00.000Z' },
            { id: 'morning', capturedAt: '2027-01-08T09:00:00.000Z' },
            { id: 'earlier', capturedAt: '2027-01-02T09:00:00.000Z' },
        ])

        expect(groups).toEqual([
            ['2027-01-02', ['earlier']],
            ['2027-01-08', ['morning', 'afternoon']],
            [null, ['import']],
        ])
    })

    it.each(['camera', 'imported'] as const)(
        'groups a photo with source %s by its assigned date',
        (source) => {
            expect(
                groupPhotoIds([
                    { id: 'photo', source, assignedDate: '2026-03-03' },
                ]),
            ).toEqual([['2026-03-03', ['photo']]])
        },
    )

    it('groups a camera photo by its date in the time zone of capture', () => {
        expect(
            groupPhotoIds([
                {
                    id: 'photo',
                    capturedAt: '2027-03-02T19:00:00.000Z',
                    utcOffsetMinutes: 330,
                },
            ]),
        ).toEqual([['2027-03-03', ['photo']]])
    })
})
