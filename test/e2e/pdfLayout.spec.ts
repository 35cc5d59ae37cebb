import { BLOCKS_PER_PAGE_OPTIONS, PAPER_SIZES } from '../../src/domain/report'
import { exportLibraryPdf } from '../browser/exportActions'
import { readPdfPages } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { repeatToLength, SAMPLE_SENTENCES } from '../builders/exports'
import { buildLocation } from '../builders/photos'

/** Ends each long text, so that counting it in the PDF detects a lost end in any script. */
const END_MARKER = ' END'

/** Sentences, the widest letters of three scripts, emoji and line breaks. */
const TEXT_UNITS = [
    ...Object.values(SAMPLE_SENTENCES),
    'W',
    'ணௌ',
    'ഐ',
    '🚧',
    'a\n',
]

function buildLongText(unit: string, graphemeCount: number) {
    return repeatToLength(unit, graphemeCount - END_MARKER.length) + END_MARKER
}

function countMatches(text: string, pattern: RegExp) {
    return [...text.matchAll(pattern)].length
}

/** Content that overflows adds a sheet, which has no footer or shifts the later page numbers. */
function expectNoOverflow(pages: string[]) {
    expect(pages.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
        pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    )
}

for (const paperSize of PAPER_SIZES) {
    test(`the longest notes fit each density on ${paperSize} paper`, async ({
        app,
        page,
    }) => {
        const overrides = TEXT_UNITS.map((unit) => ({
            dynamicNote: buildLongText(unit, 200),
            permanentNote: buildLongText(unit, 200),
            projectName: buildLongText(unit, 80),
            location: buildLocation({ isMocked: true }),
            hasMarkup: true,
        }))
        await app.open('/reports', {
            samples: {
                photoCount: overrides.length,
                stampedCount: 0,
                overrides,
            },
        })

        for (const blocksPerPage of BLOCKS_PER_PAGE_OPTIONS) {
            const { path } = await exportLibraryPdf(app, page, {
                paperSize,
                blocksPerPage,
                title: `Density ${blocksPerPage}`,
            })
            const pages = readPdfPages(path)

            expectNoOverflow(pages)
            expect(countMatches(pages.join(''), /END/g)).toBe(
                3 * TEXT_UNITS.length,
            )
        }
    })
}

test('the longest title, names and summary fit the cover pages', async ({
    app,
    page,
}) => {
    await app.open('/reports', { samples: { photoCount: 1, stampedCount: 0 } })

    for (const unit of TEXT_UNITS) {
        const name = repeatToLength(unit, 80).replaceAll('\n', ' ')
        await page.evaluate(
            (text) =>
                window.trigpoint.dependencies.companyStore.updateState({
                    companyName: text,
                    authorName: text,
                }),
            name,
        )
        const { path } = await exportLibraryPdf(app, page, {
            title: name,
            projectName: name,
            summary: buildLongText(unit, 2000),
            paperSize: 'letter',
            showSignatureLine: true,
        })
        const pages = readPdfPages(path)

        expectNoOverflow(pages)
        expect(countMatches(pages.join(''), /END/g)).toBe(1)
    }
})
