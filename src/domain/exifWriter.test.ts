import { load as loadTags } from 'exifreader'
import fc from 'fast-check'
import {
    buildLocation,
    buildPhoto,
    buildStampSettings,
} from '../../test/builders/photos'
import { decodeFakeJpeg, encodeFakeJpeg } from '../../test/fakes/fakeJpeg'
import { createRangeArbitrary, PROPERTY_SEED } from '../../test/propertyTests'
import { insertExif } from './exifWriter'
import type { Photo } from './photo'

const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 300 }
const IMAGE = { width: 4032, height: 3024, content: 'scan data' }

function writeAndReadTags(
    overrides: Partial<Photo>,
    jpeg = encodeFakeJpeg(IMAGE),
) {
    return loadTags(insertExif(jpeg, buildPhoto(overrides)), { expanded: true })
}

describe('insertExif', () => {
    it('round-trips any position and altitude', () => {
        const locationArbitrary = fc.record({
            lat: createRangeArbitrary(-90, 90),
            lon: createRangeArbitrary(-180, 180),
            altitudeMsl: createRangeArbitrary(-500, 12_000),
        })

        fc.assert(
            fc.property(locationArbitrary, (location) => {
                const { gps } = writeAndReadTags({
                    location: buildLocation(location),
                })

                expect(gps?.Latitude).toBeCloseTo(location.lat, 7)
                expect(gps?.Longitude).toBeCloseTo(location.lon, 7)
                expect(gps?.Altitude).toBeCloseTo(location.altitudeMsl, 1)
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('round-trips any note as UTF-8', () => {
        const noteArbitrary = fc.string({
            unit: 'grapheme',
            minLength: 1,
            maxLength: 200,
            size: 'max',
        })

        fc.assert(
            fc.property(noteArbitrary, (dynamicNote) => {
                const { exif } = writeAndReadTags({
                    permanentNote: 'विहीर',
                    dynamicNote,
                })

                expect(exif?.ImageDescription?.description).toBe(
                    `विहीर\n${dynamicNote}`,
                )
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('writes the local time with its offset', () => {
        const { exif } = writeAndReadTags({
            capturedAt: '2027-03-02T19:00:00.000Z',
            utcOffsetMinutes: 330,
        })

        expect(exif).toMatchObject({
            DateTimeOriginal: { description: '2027:03:03 00:30:00' },
            OffsetTimeOriginal: { description: '+05:30' },
        })
    })

    it('carries rounded seconds into the degrees', () => {
        const { exif } = writeAndReadTags({
            location: buildLocation({ lat: 12.9999999999 }),
        })

        expect(exif?.GPSLatitude?.value).toEqual([
            [13, 1],
            [0, 1],
            [0, 100_000],
        ])
    })

    it('writes the accuracy', () => {
        const { exif } = writeAndReadTags({
            location: buildLocation({ accuracyM: 4.25 }),
        })

        expect(exif?.GPSHPositioningError?.value).toEqual([425, 100])
    })

    it.each([
        [90.5, 'true', 9050, 'T'],
        [359.999, 'magnetic', 0, 'M'],
    ] as const)(
        'writes the bearing %d %s',
        (degrees, reference, hundredths, expectedReference) => {
            const { exif } = writeAndReadTags({
                bearing: { degrees, reference },
            })

            expect(exif).toMatchObject({
                GPSImgDirection: { value: [hundredths, 100] },
                GPSImgDirectionRef: { value: [expectedReference] },
            })
        },
    )

    it.each([true, false])(
        'marks the fix as simulated if isMocked is true (%s)',
        (isMocked) => {
            const jpeg = insertExif(
                encodeFakeJpeg(IMAGE),
                buildPhoto({ location: buildLocation({ isMocked }) }),
            )

            expect(Buffer.from(jpeg).includes('SIMULATED')).toBe(isMocked)
        },
    )

    it('writes no altitude without a vertical fix', () => {
        const { exif } = writeAndReadTags({
            location: buildLocation({ altitudeMsl: null, altitudeHae: null }),
        })

        expect(exif).not.toHaveProperty('GPSAltitude')
    })

    it('leaves no GPS tag, not even an existing one, when the location is hidden', () => {
        const taggedJpeg = insertExif(encodeFakeJpeg(IMAGE), buildPhoto())

        const { exif = {} } = writeAndReadTags(
            {
                stampSettings: buildStampSettings({ showLocation: false }),
                bearing: { degrees: 90, reference: 'true' },
            },
            taggedJpeg,
        )

        expect(
            Object.keys(exif).filter((name) => name.startsWith('GPS')),
        ).toEqual([])
    })

    it('replaces an existing EXIF segment', () => {
        const photo = buildPhoto()
        const taggedJpeg = insertExif(encodeFakeJpeg(IMAGE), photo)

        expect(insertExif(taggedJpeg, photo)).toEqual(taggedJpeg)
    })

    it('keeps the image intact with a note that exceeds the segment size', () => {
        const photo = buildPhoto({ dynamicNote: `a${'\u20D0'.repeat(30_000)}` })

        expect(
            decodeFakeJpeg(insertExif(encodeFakeJpeg(IMAGE), photo)),
        ).toEqual(IMAGE)
    })

    it('rejects bytes that are not a JPEG', () => {
        expect(() => insertExif(new Uint8Array(8), buildPhoto())).toThrow(
            'jpeg must start with the SOI marker',
        )
    })
})
