import { readFileSync } from 'node:fs'
import piexif from 'piexifjs'
import { buildLocation, buildPhoto } from '../../test/builders/photos'
import { encodeFakeJpeg } from '../../test/fakes/fakeJpeg'
import { readPhotoMetadata } from './exif'
import { insertExif } from './exifWriter'

const { ExifIFD, GPSIFD } = piexif
const UNTAGGED_JPEG = encodeFakeJpeg({ width: 4, height: 3, content: 'pixels' })

function buildTaggedJpeg(tags: Parameters<typeof piexif.dump>[0]) {
    const binaryText = Buffer.from(UNTAGGED_JPEG).toString('latin1')
    return Buffer.from(piexif.insert(piexif.dump(tags), binaryText), 'latin1')
}

describe('readPhotoMetadata', () => {
    it.each([1, 2, 3, 4, 5, 6, 7, 8])(
        'reads the tags that ExifTool wrote to the fixture with orientation %i',
        (orientation) => {
            const bytes = readFileSync(
                `test/fixtures/imports/orientation_${orientation}.jpg`,
            )

            const { location, ...metadata } = readPhotoMetadata(bytes)

            expect(metadata).toEqual({
                localDateTime: '2024-02-20T23:30:15',
                utcOffsetMinutes: -180,
                altitudeM: -12.5,
                isMocked: false,
            })
            expect(location?.lat).toBeCloseTo(-23.7455, 7)
            expect(location?.lon).toBeCloseTo(-65.4992, 7)
        },
    )

    it('reads the date of a HEIC file', () => {
        const metadata = readPhotoMetadata(
            readFileSync('test/fixtures/imports/tagged.heic'),
        )

        expect(metadata.localDateTime).toBe('2024-02-20T23:30:15')
    })

    it.each([
        ['a JPEG without EXIF', UNTAGGED_JPEG],
        ['an empty file', new Uint8Array()],
        ['a text file', Buffer.from('not an image')],
    ])('returns no date and no location for %s', (_description, bytes) => {
        expect(readPhotoMetadata(bytes)).toMatchObject({
            localDateTime: null,
            location: null,
        })
    })

    it.each([
        ['2024:02:29 00:00:00', '2024-02-29T00:00:00'],
        ['    :  :     :  :  ', null],
        ['0000:00:00 00:00:00', null],
        ['2023:02:30 10:00:00', null],
        ['2023:02:20 25:00:00', null],
    ])('parses DateTimeOriginal "%s" as %s', (text, expected) => {
        const bytes = buildTaggedJpeg({
            Exif: { [ExifIFD.DateTimeOriginal]: text },
        })

        expect(readPhotoMetadata(bytes).localDateTime).toBe(expected)
    })

    it.each([
        [[12, 1], { lat: 12, lon: -12 }],
        [[0, 1], null],
        [[0, 0], null],
        [[91, 1], null],
    ])('parses the rational degrees %j as %j', (degrees, expected) => {
        const angle = [degrees, [0, 1], [0, 1]]
        const bytes = buildTaggedJpeg({
            GPS: {
                [GPSIFD.GPSLatitudeRef]: 'N',
                [GPSIFD.GPSLatitude]: angle,
                [GPSIFD.GPSLongitudeRef]: 'W',
                [GPSIFD.GPSLongitude]: angle,
            },
        })

        expect(readPhotoMetadata(bytes).location).toEqual(expected)
    })

    it('recognizes a position that insertExif marked as simulated', () => {
        const photo = buildPhoto({
            location: buildLocation({ isMocked: true }),
        })

        expect(
            readPhotoMetadata(insertExif(UNTAGGED_JPEG, photo)).isMocked,
        ).toBe(true)
    })
})
