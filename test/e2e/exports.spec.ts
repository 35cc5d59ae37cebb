import type { Page } from '@playwright/test'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import type { AppDriver } from '../browser/appDriver'
import {
    exportLibraryPdf,
    openExportSheet,
    shareWithButton,
    startPdfExport,
} from '../browser/exportActions'
import { listPdfImages, readPdfPages, runCommand } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { buildLocation, buildStampSettings } from '../builders/photos'

const SAMPLES = {
    photoCount: 3,
    overrides: [
        {
            directoryName: 'Bridge',
            fileName: 'Bridge_1',
            location: buildLocation(),
            dynamicNote: '<script>alert(1)</script>',
        },
        {
            directoryName: 'विहीर',
            fileName: 'جسر & 2',
            location: buildLocation({ lat: -33.8568, lon: 151.2153 }),
            dynamicNote: ']]> &',
        },
        {
            location: buildLocation({ lat: 12.3456 }),
            stampSettings: buildStampSettings({ showLocation: false }),
        },
    ],
}

async function exportSamplePdf(app: AppDriver, page: Page) {
    await app.open('/reports', { samples: SAMPLES })
    return exportLibraryPdf(app, page)
}

test('a report is shared as a valid PDF named after its title', async ({
    app,
    page,
}) => {
    const { name, path } = await exportSamplePdf(app, page)

    expect(name).toBe('Weekly inspection.pdf')
    expect(runCommand('qpdf', ['--check', path])).toContain(
        'No syntax or stream encoding errors',
    )
})

test('a PDF has the visible values as selectable text', async ({
    app,
    page,
}) => {
    const { path } = await exportSamplePdf(app, page)

    const text = readPdfPages(path).join('')
    expect(text).toContain('<script>alert(1)</script>')
    expect(text).toContain('51.500700, -0.124600')
    expect(text).not.toContain('12.3456')
})

test('a PDF embeds each photo as a 1200 px JPEG of under 175 KB', async ({
    app,
    page,
}) => {
    const { path } = await exportSamplePdf(app, page)

    expect(listPdfImages(path)).toEqual(
        Array(3).fill({ longSide: 1200, encoding: 'jpeg' }),
    )
    expect(statSync(path).size).toBeLessThan(3 * 175_000)
})

test('201 photos become two valid volumes, the first joined from chunks', async ({
    app,
    page,
}) => {
    await app.open('/reports', {
        samples: { photoCount: 201, stampedCount: 0 },
    })
    let printCount = 0
    page.context().on('page', () => {
        printCount += 1
    })

    await startPdfExport(app, page)
    await page
        .getByText('Making the PDF')
        .waitFor({ state: 'detached', timeout: 150_000 })
    const first = await shareWithButton(app, page, 'Share volume 1 of 2')
    const second = await shareWithButton(app, page, 'Share volume 2 of 2')

    const pages = readPdfPages(first.path)
    expect(printCount).toBeGreaterThan(2)
    expect(runCommand('qpdf', ['--check', first.path])).toContain(
        'No syntax or stream encoding errors',
    )
    expect(pages.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
        Array.from({ length: 101 }, (_, index) => `Page ${index + 1} of 101`),
    )
    expect(listPdfImages(first.path)).toHaveLength(200)
    expect(readPdfPages(second.path)[1]).toContain('201 linked-1.jpg')
})

test('a ZIP passes unzip and sha256sum', async ({ app, page }) => {
    await app.open('/gallery', { samples: SAMPLES })
    await openExportSheet(page, 3)

    const { path } = await shareWithButton(app, page, 'ZIP')
    runCommand('unzip', [path], dirname(path))

    const output = runCommand(
        'sha256sum',
        ['-c', '--strict', 'SHA256SUMS'],
        dirname(path),
    )
    expect(output.match(/: OK$/gm)).toHaveLength(4)
    expect(output).toContain('Photos/विहीर/جسر & 2.jpg: OK')
})

for (const format of ['KMZ', 'GeoJSON', 'CSV']) {
    test(`ogrinfo reads the visible positions from a ${format} file`, async ({
        app,
        page,
    }) => {
        await app.open('/gallery', { samples: { ...SAMPLES, stampedCount: 0 } })
        await openExportSheet(page, 3)

        const { path } = await shareWithButton(app, page, format)

        const openOptions =
            format === 'CSV'
                ? [
                      '-oo',
                      'X_POSSIBLE_NAMES=longitude',
                      '-oo',
                      'Y_POSSIBLE_NAMES=latitude',
                  ]
                : []
        const output = runCommand('ogrinfo', [
            '-ro',
            '-al',
            ...openOptions,
            path,
        ])
        expect(output).toContain('Feature Count: 3')
        expect(output.match(/POINT.*/g)).toEqual([
            'POINT (151.2153 -33.8568)',
            'POINT (-0.1246 51.5007)',
        ])
        expect(output).toContain('note (String) = <script>alert(1)</script>')
    })
}

test('a photo from a ZIP matches until one of its bytes changes', async ({
    app,
    page,
}) => {
    await app.open('/gallery', { samples: { ...SAMPLES, photoCount: 1 } })
    await openExportSheet(page, 1)
    const { path } = await shareWithButton(app, page, 'ZIP')
    runCommand('unzip', [path], dirname(path))
    const photoPath = join(dirname(path), 'Photos/Bridge/Bridge_1.jpg')
    const chooseFile = () =>
        app.pickFiles([photoPath], () =>
            page.getByRole('button', { name: /^Choose/ }).click(),
        )
    await app.pushRoute('/verify-photo')

    await chooseFile()
    await expect(page.getByText('Exact match')).toBeVisible()

    writeFileSync(photoPath, readFileSync(photoPath).fill(0, 0, 1))
    await chooseFile()
    await expect(page.getByText('No match', { exact: true })).toBeVisible()
})
