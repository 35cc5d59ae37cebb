import type { Page } from '@playwright/test'

/** Resolves with each interface word that is split across lines and each text that ends in an ellipsis. */
export function findTextFaults(page: Page): Promise<string[]> {
    return page.evaluate(() => {
        // Chinese may break between any two characters.
        const wordPattern = /(?:(?!\p{Script=Han})[\p{L}\p{M}])+/gu
        const faults: string[] = []
        const walker = document.createTreeWalker(
            document.body,
            NodeFilter.SHOW_TEXT,
        )

        while (walker.nextNode()) {
            const node = walker.currentNode
            const element = node.parentElement
            const text = node.textContent ?? ''
            if (
                !element ||
                element.closest('[aria-hidden=true], [data-testid^=stamp-]')
            ) {
                continue
            }
            if (
                getComputedStyle(element).textOverflow === 'ellipsis' &&
                element.scrollWidth > element.clientWidth
            ) {
                faults.push(`truncated "${text}"`)
            }
            for (const { 0: word, index } of text.matchAll(wordPattern)) {
                const range = new Range()
                range.setStart(node, index)
                range.setEnd(node, index + word.length)
                const lineTops = [...range.getClientRects()]
                    .filter(({ width }) => width > 0)
                    .map(({ top }) => top)
                if (new Set(lineTops).size > 1) {
                    faults.push(`split "${word}"`)
                }
            }
        }
        return faults
    })
}
