import {
    buildExportPhoto,
    repeatToLength,
    REPORT_OPTIONS,
} from '../../../test/builders/exports'
import {
    buildLocation,
    buildStampSettings,
    TEST_TIMESTAMP,
} from '../../../test/builders/photos'
import type { Language } from '../../domain/languages'
import type { Photo } from '../../domain/photo'
import type { ReportOptions } from '../../domain/report'
import { createI18n } from '../../i18n/i18n'
import type { ExportPhoto } from '../exportPhoto'
import { getPageLayout } from './pageLayout'
import { buildReportHtml, paginateVolume } from './reportHtml'

function renderReport(
    exportPhotos: ExportPhoto[],
    options?: Partial<ReportOptions>,
    language: Language = 'en',
) {
    const photos = exportPhotos.map((photo, index) => ({
        ...photo,
        number: index + 1,
    }))
    const context = {
        ...buildStampSettings({ language }),
        t: createI18n().getFixedT('en'),
        options: { ...REPORT_OPTIONS, ...options },
        layout: getPageLayout('a4'),
    }
    const pages = paginateVolume(context, {
        volumeNumber: 1,
        volumeCount: 1,
        photos,
        reportPhotos: photos,
        company: {
            companyName: 'Northgate',
            authorName: 'Priya',
            logoPath: null,
        },
        createdDate: '2027-01-09',
    }).map((page) =>
        page.buildHtml(
            new Map(page.imagePaths.map((path) => [path, 'data:,'])),
        ),
    )
    const pageTexts = pages.map((page) =>
        page
            .split(/<[^<>]+>/)
            .filter(Boolean)
            .join('|'),
    )
    return { html: buildReportHtml(context, pages), pageTexts }
}

describe('the cover', () => {
    it('states the company, author, project, title, dates and counts', () => {
        const { pageTexts } = renderReport([
            { ...buildExportPhoto(), date: '2027-01-02' },
            buildExportPhoto(),
            { ...buildExportPhoto(), date: null },
        ])

        expect(pageTexts[0]).toContain(
            'Northgate|Prepared by: Priya|Bridge|Weekly inspection|2 January 2027 – 8 January 2027|Photos|3|Days|2|Created|9 Jan 2027',
        )
    })

    it.each([true, false])(
        'follows showSignatureLine = %s',
        (showSignatureLine) => {
            const { pageTexts } = renderReport([buildExportPhoto()], {
                showSignatureLine,
            })

            expect(pageTexts[0]?.includes('Signature')).toBe(showSignatureLine)
        },
    )

    it('counts the photos that the plot omits', () => {
        const { pageTexts } = renderReport([
            buildExportPhoto(),
            buildExportPhoto({ location: null }),
        ])

        expect(pageTexts[0]).toContain('1 photo has no position to show.')
    })

    it('continues a long summary on further pages without losing a line', () => {
        const lines = Array.from({ length: 400 }, (_, index) => `#${index}`)

        const { pageTexts } = renderReport([buildExportPhoto()], {
            summary: lines.join('\n'),
        })

        expect(pageTexts[0]).not.toContain('#399')
        expect(pageTexts.join().match(/#\d+/g)).toEqual(lines)
    })

    it('adds no page for consecutive line breaks', () => {
        const summary = `a${'\n'.repeat(1998)}b`

        expect(
            renderReport([buildExportPhoto()], { summary }).pageTexts,
        ).toHaveLength(2)
    })
})

describe('the photo pages', () => {
    it.each([
        [1, 'Page 9 of 9'],
        [2, 'Page 5 of 5'],
        [4, 'Page 3 of 3'],
    ] as const)(
        'hold %d blocks each, so that 8 photos end on %s',
        (blocksPerPage, expected) => {
            const photos = Array.from({ length: 8 }, () => buildExportPhoto())

            expect(
                renderReport(photos, { blocksPerPage }).pageTexts.at(-1),
            ).toContain(expected)
        },
    )

    it('repeat a date heading on the next page and start a new date below it', () => {
        const datedPhotos = Array.from({ length: 3 }, () => buildExportPhoto())

        const { pageTexts } = renderReport([
            ...datedPhotos,
            { ...buildExportPhoto(), date: null },
        ])

        expect(pageTexts[1]).toMatch(/^Friday,? 8 January 2027\|3 photos\|1\|/)
        expect(pageTexts[2]).toMatch(
            /^Friday,? 8 January 2027 \(continued\).*\|Undated\|1 photo\|4\|/,
        )
    })

    it('give a block more space when its text exceeds the chosen density', () => {
        const note = repeatToLength('ஔ', 200)
        const photos = Array.from({ length: 4 }, () =>
            buildExportPhoto({ dynamicNote: note, permanentNote: note }),
        )

        expect(
            renderReport(photos, { blocksPerPage: 4 }).pageTexts,
        ).toHaveLength(5)
    })
})

describe('a photo block', () => {
    it('lists the notes, the metadata and the short hash', () => {
        const photo = buildExportPhoto({
            fileName: 'Bridge_1',
            dynamicNote: 'Pump 3',
            permanentNote: 'Site A',
            versions: [{ revision: 1, sha256: '9f2c41a7b0d3ffff' }],
        })

        const { pageTexts } = renderReport([photo])

        expect(pageTexts[1]).toContain('|1|Bridge_1.jpg|Pump 3|Site A|Taken|')
        expect(pageTexts[1]).toContain(
            '8 Jan 2027 · 14:32:07 UTC+0|Position|51.500700, -0.124600|Accuracy|±4 m|Altitude|12 m MSL|SHA-256|9F2C 41A7 B0D3|',
        )
    })

    it.each<[string, Partial<Photo>]>([
        ['Simulated location', { location: buildLocation({ isMocked: true }) }],
        ['Imported', { source: 'imported' }],
        ['Date assigned', { assignedDate: '2027-03-03' }],
        [
            'Note edited',
            {
                edits: [
                    { type: 'note', editedAt: TEST_TIMESTAMP, revision: 1 },
                ],
            },
        ],
        ['Markup added', { hasMarkup: true }],
        ['Location unavailable', { location: null }],
    ])('reads "%s" only when it applies', (label, overrides) => {
        expect(
            renderReport([buildExportPhoto(overrides)]).pageTexts[1],
        ).toContain(label)
        expect(renderReport([buildExportPhoto()]).pageTexts[1]).not.toContain(
            label,
        )
    })

    it('does not present the import time as the capture time', () => {
        const photo = buildExportPhoto({
            source: 'imported',
            captureTimeKind: 'unknown',
        })

        expect(renderReport([photo]).pageTexts[1]).not.toContain('14:32')
    })
})

describe('the document', () => {
    it('omits a hidden location from the block and the plot', () => {
        const photo = buildExportPhoto({
            address: 'Westminster',
            stampSettings: buildStampSettings({ showLocation: false }),
        })

        expect(renderReport([photo]).pageTexts.join()).not.toMatch(
            /position|51\.5|Westminster|MSL/i,
        )
    })

    it('escapes markup in every user text', () => {
        const text = '</title><script>'
        const photo = buildExportPhoto({
            dynamicNote: text,
            permanentNote: text,
            address: text,
            fileName: text,
        })

        const { html } = renderReport([photo], {
            title: text,
            projectName: text,
            summary: text,
        })

        expect(html).toContain('&lt;/title&gt;&lt;script&gt;')
        expect(html).not.toContain('<script>')
    })

    it('is right to left in Arabic', () => {
        expect(renderReport([buildExportPhoto()], {}, 'ar').html).toContain(
            '<html lang="ar" dir="rtl">',
        )
    })
})
