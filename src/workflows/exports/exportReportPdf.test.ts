import { basename } from 'node:path/posix'
import { PDFDocument } from 'pdf-lib'
import { REPORT_OPTIONS } from '../../../test/builders/exports'
import { buildPhoto } from '../../../test/builders/photos'
import { createTaskControls } from '../../../test/harness/createTaskControls'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import type { Photo } from '../../domain/photo'
import type { ReportOptions } from '../../domain/report'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'
import { capturePhoto } from '../capture/capturePhoto'
import { exportReportPdf } from './exportReportPdf'

function buildPhotos(photoCount: number) {
    return Array.from({ length: photoCount }, () => buildPhoto())
}

async function setUpReport(photos: Photo[]) {
    const { dependencies, services } = await createTestDependencies({ photos })
    const controls = createTaskControls()
    return {
        ...services,
        dependencies,
        controls,
        getPrintedHtml: () =>
            services.pdfPrinter.requests.map(({ html }) => html).join(''),
        listPdfPaths: () =>
            services.fileSystem
                .listAllPaths()
                .filter((path) => path.includes('.pdf')),
        exportPdf: (options?: Partial<ReportOptions>, reportPhotos = photos) =>
            exportReportPdf(
                dependencies,
                {
                    reportId: 'report-1',
                    options: { ...REPORT_OPTIONS, ...options },
                    photos: reportPhotos,
                },
                controls,
            ),
    }
}

describe('exportReportPdf', () => {
    it("names the file after the title, in the report's directory", async () => {
        const { exportPdf } = await setUpReport(buildPhotos(1))

        const paths = await exportPdf({ title: 'Site A/B: week 2' })

        expect(paths.join()).toMatch(
            /^Reports\/report-1\/[\w-]+\/Site AB week 2\.pdf$/,
        )
    })

    it.each([
        ['a4', 595, 842],
        ['letter', 612, 792],
    ] as const)(
        'prints %s as %d x %d points',
        async (paperSize, width, height) => {
            const { exportPdf, pdfPrinter } = await setUpReport(buildPhotos(1))

            await exportPdf({ paperSize })

            expect(pdfPrinter.requests).toMatchObject([{ width, height }])
        },
    )

    it('embeds the stored thumbnail unchanged', async () => {
        const photo = buildPhoto()
        const { exportPdf, fileSystem, getPrintedHtml } = await setUpReport([
            photo,
        ])
        await fileSystem.writeFile(getThumbnailPath(photo), 'thumbnail')

        await exportPdf()

        expect(getPrintedHtml()).toContain(
            '"data:image/jpeg;base64,dGh1bWJuYWls"',
        )
    })

    it('embeds the company logo', async () => {
        const { dependencies, exportPdf, fileSystem, getPrintedHtml } =
            await setUpReport(buildPhotos(1))
        await fileSystem.writeFile('.internal/logos/1.png', 'logo')
        await dependencies.companyStore.updateState({
            logoPath: '.internal/logos/1.png',
        })

        await exportPdf()

        expect(getPrintedHtml()).toContain('"data:image/png;base64,bG9nbw=="')
    })

    it('prints chunks of at most 12 MB and joins them', async () => {
        const photos = buildPhotos(120)
        const { exportPdf, fileSystem, pdfPrinter, listPdfPaths } =
            await setUpReport(photos)
        for (const photo of photos) {
            await fileSystem.writeFile(
                getThumbnailPath(photo),
                new Uint8Array(175_000),
            )
        }

        const [path = ''] = await exportPdf()

        const byteCounts = pdfPrinter.requests.map(({ html }) =>
            Buffer.byteLength(html),
        )
        expect(Math.max(...byteCounts)).toBeLessThanOrEqual(12_000_000)
        // The fake printer returns one page per request.
        const document = await PDFDocument.load(
            await fileSystem.readBase64(path),
        )
        expect(document.getPageCount()).toBe(3)
        expect(listPdfPaths()).toEqual([path])
    })

    it('splits 401 photos into volumes with continuous numbers', async () => {
        const { exportPdf, getPrintedHtml } = await setUpReport(
            buildPhotos(401),
        )

        const paths = await exportPdf({ title: 'Bridge' })

        expect(paths.map((path) => basename(path))).toEqual([
            'Bridge (1).pdf',
            'Bridge (2).pdf',
            'Bridge (3).pdf',
        ])
        expect(getPrintedHtml().match(/Volume \d of[^<]+/g)).toEqual([
            'Volume 1 of 3 · Photos 1–200',
            'Volume 2 of 3 · Photos 201–400',
            'Volume 3 of 3 · Photos 401',
        ])
    })

    it.each([0, 2001])('rejects %d photos', async (photoCount) => {
        const { exportPdf } = await setUpReport([])

        await expect(exportPdf({}, buildPhotos(photoCount))).rejects.toThrow(
            `photos.length must be in [1, 2000], received ${photoCount}`,
        )
    })

    it('reports progress in photos', async () => {
        const { controls, exportPdf } = await setUpReport(buildPhotos(6))

        await exportPdf()

        expect(
            controls.progressReports.map(
                ({ completedCount }) => completedCount,
            ),
        ).toEqual([0, 1, 3, 4, 6])
    })

    it('keeps only the earlier export when the second volume fails', async () => {
        const { exportPdf, listPdfPaths, pdfPrinter } = await setUpReport(
            buildPhotos(201),
        )
        const earlierPaths = await exportPdf()
        const { printToFile } = pdfPrinter
        jest.spyOn(pdfPrinter, 'printToFile')
            .mockImplementationOnce(printToFile)
            .mockRejectedValueOnce(new Error('Print timeout'))

        await expect(exportPdf()).rejects.toThrow('Print timeout')

        expect(listPdfPaths()).toEqual(earlierPaths)
    })

    it('rejects on abort without waiting for the printer', async () => {
        const { controls, exportPdf, pdfPrinter } = await setUpReport(
            buildPhotos(1),
        )
        jest.spyOn(pdfPrinter, 'printToFile').mockImplementation(() => {
            controls.controller.abort(new Error('Canceled'))
            return new Promise(() => undefined)
        })

        await expect(exportPdf()).rejects.toThrow('Canceled')
    })

    it('waits for the render of a photo that was just taken', async () => {
        const { camera, dependencies, exportPdf, getPrintedHtml } =
            await setUpReport([])
        const { photo, completeCapture } = await capturePhoto(
            dependencies,
            camera.takePicture,
        )

        await Promise.all([exportPdf({}, [photo]), completeCapture('Pump 3')])

        expect(getPrintedHtml()).toMatch(/data:image\/jpeg.*Pump 3/)
    })

    it.each([
        ['Not stamped yet', { renderedRevision: 0 }],
        ['Picture shows an earlier version', { revision: 2 }],
    ])(
        'marks a photo whose render failed with "%s"',
        async (label, overrides) => {
            const { exportPdf, getPrintedHtml } = await setUpReport([
                buildPhoto(overrides),
            ])

            await exportPdf()

            expect(getPrintedHtml()).toContain(label)
        },
    )

    it('keeps and marks the block of a photo whose files are missing', async () => {
        const photo = buildPhoto({ fileName: 'Bridge_1' })
        const { exportPdf, fileSystem, getPrintedHtml } = await setUpReport([
            photo,
        ])
        fileSystem.deleteFile(getStampedPath(photo))
        fileSystem.deleteFile(getThumbnailPath(photo))

        await exportPdf()

        expect(getPrintedHtml()).toMatch(
            /No picture available.*Bridge_1\.jpg.*Photo file missing/,
        )
    })
})
