import type { Page } from '@playwright/test'
import type { Point } from '../../src/domain/markup'

/** The color at each of `points` of a stored image, with every channel rounded to 0 or f, such as `#ff0`. */
export function readPixelColors(
    page: Page,
    path: string,
    points: Point[],
): Promise<string[]> {
    return page.evaluate(
        async (request) => {
            const bytes =
                await window.trigpoint.dependencies.fileSystem.readBytes(
                    request.path,
                )
            const image = await createImageBitmap(
                new Blob([new Uint8Array(bytes)]),
            )
            const context = new OffscreenCanvas(
                image.width,
                image.height,
            ).getContext('2d')
            context?.drawImage(image, 0, 0)
            return request.points.map(({ x, y }) => {
                const pixel =
                    context?.getImageData(
                        x * image.width,
                        y * image.height,
                        1,
                        1,
                    ).data ?? []
                const digits = [...pixel]
                    .slice(0, 3)
                    .map((channel) => (channel < 128 ? '0' : 'f'))
                return `#${digits.join('')}`
            })
        },
        { path, points },
    )
}
