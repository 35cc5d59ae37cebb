/**
 * Describes each stamp text that is too small, outside the photo, clipped, split within a word, or overlaps
 * another text or an image. Playwright serializes this function, so it cannot refer to anything outside itself.
 */
export function findLayoutFaults(sheet: Element): string[] {
    const minFontFraction = 0.024
    const tolerancePx = 1
    /** A longer word may be wider than any panel. */
    const maxUnbrokenWordLength = 16

    function getRangeRects(
        node: Node,
        start = 0,
        end = node.textContent?.length ?? 0,
    ) {
        const range = document.createRange()
        range.setStart(node, start)
        range.setEnd(node, end)
        return [...range.getClientRects()].filter(({ width }) => width > 0)
    }

    /** One box per word and line, as tall as the font size, because the line boxes of adjacent lines can overlap. */
    function measureText(element: Element, node: Node) {
        const fontSize = parseFloat(getComputedStyle(element).fontSize)
        const words = [...element.textContent.matchAll(/\S+/g)].map(
            (match) => ({
                word: match[0],
                rects: getRangeRects(
                    node,
                    match.index,
                    match.index + match[0].length,
                ),
            }),
        )
        const rects = words
            .flatMap((word) => word.rects)
            .map(
                ({ x, y, width, height }) =>
                    new DOMRect(
                        x,
                        y + (height - fontSize) / 2,
                        width,
                        fontSize,
                    ),
            )
        const hasSplitWord = words.some(
            ({ word, rects: [first, ...others] }) =>
                word.length <= maxUnbrokenWordLength &&
                !/[\p{Script=Han}/]/u.test(word) &&
                others.some(
                    ({ top }) => top - (first?.top ?? top) > fontSize / 2,
                ),
        )
        return {
            element,
            name: element.textContent.slice(0, 24),
            fontSize,
            rects,
            hasSplitWord,
        }
    }

    function isInside(inner: DOMRect, outer: DOMRect) {
        const overhangs = [
            outer.left - inner.left,
            outer.top - inner.top,
            inner.right - outer.right,
            inner.bottom - outer.bottom,
        ]
        return Math.max(...overhangs) <= tolerancePx
    }

    function isOverlapping(a: DOMRect, b: DOMRect) {
        const width = Math.min(a.right, b.right) - Math.max(a.left, b.left)
        const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)
        return Math.min(width, height) > tolerancePx
    }

    /** The overlay clips too, so this also finds what is outside the photo. */
    function isClipped(element: Element, rects: DOMRect[]): boolean {
        const parent = element.parentElement
        if (!parent || parent === sheet) {
            return false
        }
        const isClipping = getComputedStyle(parent).overflow === 'hidden'
        const bounds = parent.getBoundingClientRect()
        return (
            (isClipping && rects.some((rect) => !isInside(rect, bounds))) ||
            isClipped(parent, rects)
        )
    }

    function findOverlayFaults(overlay: Element) {
        const minFontSize =
            minFontFraction *
            Math.min(overlay.clientWidth, overlay.clientHeight)
        const texts = [
            ...overlay.querySelectorAll('[dir]:not([aria-hidden] *)'),
        ].flatMap((element) =>
            element.firstChild instanceof Text
                ? [measureText(element, element.firstChild)]
                : [],
        )
        const images = [
            ...overlay.querySelectorAll(
                '[data-testid=mapbox-logo], [data-testid=stamp-image]:not([data-testid=mapbox-logo] *)',
            ),
        ].map((element) => ({
            element,
            name: 'image',
            rects: [element.getBoundingClientRect()],
        }))
        const items = [...texts, ...images]

        return [
            ...texts
                .filter(
                    ({ element, fontSize }) =>
                        fontSize < minFontSize - 0.01 &&
                        !element.matches('[data-testid=map-attribution]'),
                )
                .map(({ name }) => `"${name}" is below the minimum size`),
            ...texts
                .filter(({ hasSplitWord }) => hasSplitWord)
                .map(({ name }) => `"${name}" has a split word`),
            ...items
                .filter(({ element, rects }) => isClipped(element, rects))
                .map(({ name }) => `"${name}" is clipped`),
            ...items.flatMap((item, index) =>
                items
                    .slice(index + 1)
                    .filter((other) =>
                        item.rects.some(createOverlapTest(other.rects)),
                    )
                    .map((other) => `"${item.name}" overlaps "${other.name}"`),
            ),
        ]
    }

    function createOverlapTest(rects: DOMRect[]) {
        return (rect: DOMRect) =>
            rects.some((other) => isOverlapping(rect, other))
    }

    return [...sheet.querySelectorAll('[data-testid=stamp-overlay]')].flatMap(
        (overlay) => {
            const templateId = overlay.parentElement?.dataset.templateId ?? ''
            return findOverlayFaults(overlay).map(
                (fault) => `${templateId}: ${fault}`,
            )
        },
    )
}
