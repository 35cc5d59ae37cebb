import { fetchBlob, readDataUri } from './blobs'
import { drawJpeg, loadImage } from './canvas'

const EXTERNAL_URL_PATTERN = /url\("(?!data:)([^"]+)"\)/
/** Control characters other than tab and line feed, and the noncharacters that XML forbids. */
const INVALID_XML_PATTERN = /[^\P{Cc}\t\n]|[\uFFFE\uFFFF]/gu

/** An SVG image cannot load external resources, so each one becomes a data URI. */
async function inlineCssUrl(cssText: string): Promise<string> {
    const uri = EXTERNAL_URL_PATTERN.exec(cssText)?.[1]
    return uri
        ? cssText.replace(uri, await readDataUri(await fetchBlob(uri)))
        : cssText
}

/** The document's CSS, without the fonts that `element` does not use. */
async function collectCss(element: Element): Promise<string> {
    const usedFamilies = [...element.querySelectorAll('*')]
        .map((descendant) => getComputedStyle(descendant).fontFamily)
        .join()
    const rules = [...element.ownerDocument.styleSheets]
        .flatMap((sheet) => [...sheet.cssRules])
        .filter(
            (rule) =>
                !(rule instanceof CSSFontFaceRule) ||
                usedFamilies.includes(
                    rule.style.getPropertyValue('font-family'),
                ),
        )
    const ruleTexts = await Promise.all(
        rules.map((rule) => inlineCssUrl(rule.cssText)),
    )
    return ruleTexts.join('\n')
}

async function cloneWithImages(element: HTMLElement): Promise<HTMLElement> {
    const clone = document.importNode(element, true)
    // react-native-web draws an Image as a CSS background.
    const imageViews = clone.querySelectorAll<HTMLElement>(
        '[style*="background-image"]',
    )
    await Promise.all(
        [...imageViews].map(async ({ style }) => {
            style.backgroundImage = await inlineCssUrl(style.backgroundImage)
        }),
    )
    return clone
}

/**
 * Encodes `element` as a JPEG with `scale` pixels per CSS pixel. The browser itself draws the copy,
 * inside an SVG `foreignObject`, so text and clipping match the screen.
 */
export async function rasterizeElement(
    element: HTMLElement,
    scale: number,
): Promise<Blob> {
    const bounds = element.getBoundingClientRect()
    const width = Math.round(bounds.width * scale)
    const height = Math.round(bounds.height * scale)

    const body = document.createElement('body')
    body.dir = getComputedStyle(element).direction
    body.style.cssText = `margin: 0; zoom: ${scale}`
    const style = document.createElement('style')
    const [css, clone] = await Promise.all([
        collectCss(element),
        cloneWithImages(element),
    ])
    style.textContent = css
    Object.assign(clone.style, { position: 'relative', inset: '0' })
    body.append(style, clone)

    const content = new XMLSerializer()
        .serializeToString(body)
        .replace(INVALID_XML_PATTERN, '')
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${content}</foreignObject></svg>`
    // A blob URL would taint the canvas.
    const image = await loadImage(
        await readDataUri(new Blob([svg], { type: 'image/svg+xml' })),
    )
    return drawJpeg({ width, height }, (context) => {
        context.drawImage(image, 0, 0)
    })
}
