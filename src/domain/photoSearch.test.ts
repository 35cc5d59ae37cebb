import { buildPhoto } from '../../test/builders/photos'
import type { Photo } from './photo'
import { indexNextDays, parseSearchTerms, searchPhotoDay } from './photoSearch'

function isMatch(fields: Partial<Photo>, query: string) {
    const day = { localDate: '2027-01-08', photos: [buildPhoto(fields)] }
    return searchPhotoDay(day, parseSearchTerms(query)).length === 1
}

describe('searchPhotoDay', () => {
    it.each([
        'permanentNote',
        'dynamicNote',
        'address',
        'projectName',
        'fileName',
    ])('searches %s', (field) => {
        expect(isMatch({ [field]: 'North Culvert' }, 'culv')).toBe(true)
    })

    it.each([
        ['Estação São João', 'ESTACAO sao'],
        ['Sao Paulo', 'são'],
        ['Cafe\u0301', 'café'],
        ['Hauptstraße', 'hauptstrasse'],
        ['Łódź', 'lodz'],
        ['İzmir', 'izmir'],
        ['Ёмкость', 'емкость'],
        ['مَضَخَّة', 'مضخة'],
        ['أنبوب', 'انبوب'],
        ["King's Road", 'king’s'],
        ['Ｐ３水泵', 'p3'],
        ['जुनी विहीर', 'विहीर'],
        ['Valve (a+b)', '(a+b)'],
    ])('finds %s by %s', (dynamicNote, query) => {
        expect(isMatch({ dynamicNote }, query)).toBe(true)
    })

    it.each([
        ['पुल', 'पल'],
        ['विहीर', 'विहार'],
        ['பாலம்', 'பலம்'],
        ['கொடி', 'கெ'],
        ['мой', 'мои'],
        ['Pump', 'p.mp'],
    ])('does not find %s by %s', (dynamicNote, query) => {
        expect(isMatch({ dynamicNote }, query)).toBe(false)
    })

    it('matches terms in any order across fields', () => {
        expect(
            isMatch(
                { dynamicNote: 'Pump 3', projectName: 'Bridge' },
                'bridge  pump',
            ),
        ).toBe(true)
    })

    it('requires all terms in the same photo', () => {
        const photos = [
            buildPhoto({ dynamicNote: 'Pump' }),
            buildPhoto({ dynamicNote: 'Valve' }),
        ]

        expect(
            searchPhotoDay({ localDate: '2027-01-08', photos }, [
                'pump',
                'valve',
            ]),
        ).toEqual([])
    })

    it('normalizes a record once for successive queries', () => {
        const getNote = jest.fn(() => 'Pump')
        const photo = Object.defineProperty(buildPhoto(), 'dynamicNote', {
            get: getNote,
        })
        const day = { localDate: '2027-01-08', photos: [photo] }

        searchPhotoDay(day, ['p'])
        searchPhotoDay(day, ['pu'])

        expect(getNote).toHaveBeenCalledTimes(1)
    })
})

describe('indexNextDays', () => {
    const days = Array.from({ length: 5 }, () => ({
        localDate: '2027-01-08',
        photos: Array.from({ length: 400 }, () => buildPhoto()),
    }))

    it.each([
        [0, 3],
        [3, 5],
    ])(
        'advances from day %i to day %i at 400 photos per day',
        (startIndex, expectedIndex) => {
            expect(indexNextDays(days, startIndex)).toBe(expectedIndex)
        },
    )
})
