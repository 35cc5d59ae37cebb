import type { CDPSession, Locator, Page } from '@playwright/test'
import * as v from 'valibot'
import { LANGUAGES, type Language } from '../../src/domain/languages'
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones'

const ListSchema = v.pipe(
    v.optional(v.string(), ''),
    v.transform((text) => text.split(',').filter(Boolean)),
)

const environment = v.parse(
    v.object({
        SCREENSHOT_VARIANTS: ListSchema,
        SCREENSHOT_LANGUAGES: v.pipe(
            ListSchema,
            v.array(v.picklist(LANGUAGES)),
        ),
        SCREENSHOT_TEXT_PERCENT: v.optional(v.pipe(v.string(), v.digits())),
    }),
    process.env,
)

const VARIANTS = [LARGE_PHONE, SMALL_PHONE]
    .flatMap((phone) =>
        (['light', 'dark'] as const).map((colorScheme) => ({
            name: `${colorScheme}-${phone.viewport.width}`,
            colorScheme,
            phone,
        })),
    )
    .filter(
        ({ name }) =>
            environment.SCREENSHOT_VARIANTS.length === 0 ||
            environment.SCREENSHOT_VARIANTS.some((part) => name.includes(part)),
    )

const STATUS_ICONS_SVG =
    "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 48 12' fill='white'><path d='M0 8h3v4H0zM4.500 6h3v6h-3zM9 3h3v9H9zM13.500 0h3v12h-3zM46.500 4h1.500v4h-1.500z'/><rect x='24' width='21.500' height='12' rx='3.500'/></svg>"

/** Draws a status bar and a home indicator in the safe-area insets, and hides Expo's error toast. */
function createSystemBarsCss(time: string): string {
    return `
        #error-overlay, #error-toast { display: none }
        html::before, html::after { position: fixed; z-index: 1; mix-blend-mode: difference; pointer-events: none }
        html::before {
            content: '${time}'; inset: 0 28px auto; color: white; filter: brightness(0.8);
            font: 15px/env(safe-area-inset-top) Inter_600SemiBold;
            background: url("data:image/svg+xml,${STATUS_ICONS_SVG}") right center / 46px no-repeat;
        }
        html::after { content: ''; inset: auto 33% 8px; height: 4px; border-radius: 2px; background: #ccc }`
}

/** Scales text as the system setting does. Icons and stamps have `allowFontScaling={false}`. */
function createTextScaleCss(percent = '100'): string {
    return `
        html body { text-size-adjust: ${percent}% }
        [style*='--max-font-scale'] { text-size-adjust: min(${percent}%, var(--max-font-scale) * 100%) }
        [style*='MaterialDesignIcons'], [data-testid^='stamp-'], svg { text-size-adjust: 100% }`
}

/** Resolves once fonts and images have loaded and the DOM has been unchanged for 200 ms, or after 2 s. */
export async function waitForStableLayout(page: Page): Promise<void> {
    await page.evaluate(async () => {
        const deadlineMs = performance.now() + 2000
        let lastMutationMs = performance.now()
        const observer = new MutationObserver(() => {
            lastMutationMs = performance.now()
        })
        observer.observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
        })
        // A resize needs several frames to pass through onLayout, however long they take.
        let frameCount = 0
        while (
            frameCount < 4 ||
            performance.now() < Math.min(deadlineMs, lastMutationMs + 200)
        ) {
            await new Promise(requestAnimationFrame)
            frameCount += 1
        }
        observer.disconnect()
        const eagerImages = [...document.images].filter(
            ({ loading }) => loading !== 'lazy',
        )
        await Promise.allSettled([
            document.fonts.ready,
            ...eagerImages.map((image) => image.decode()),
        ])
    })
}

export async function changeLanguage(
    page: Page,
    language: Language | null,
): Promise<void> {
    await page.evaluate(
        (code) => window.trigpoint.changeLanguage(code),
        language,
    )
}

async function captureVariants(
    page: Page,
    cdpSession: CDPSession,
    stateName: string,
    scrollTarget: Locator | undefined,
    language?: Language,
) {
    const textPercent = environment.SCREENSHOT_TEXT_PERCENT
    const time = await page.evaluate(() =>
        new Date().toTimeString().slice(0, 5),
    )
    const styleTag = await page.addStyleTag({
        content: createSystemBarsCss(time) + createTextScaleCss(textPercent),
    })

    for (const { name, colorScheme, phone } of VARIANTS) {
        await page.emulateMedia({ colorScheme })
        await emulatePhone(page, cdpSession, phone)
        await waitForStableLayout(page)
        await scrollTarget?.scrollIntoViewIfNeeded()
        const fileName = [name, language, textPercent].filter(Boolean).join('-')
        await page.screenshot({
            path: `screenshots/${stateName}/${fileName}.png`,
        })
    }
    await styleTag.evaluate((element) =>
        element.parentNode?.removeChild(element),
    )
}

/** Writes each variant of the current screen to `screenshots/<stateName>/`, then restores the page. */
export async function captureState(
    page: Page,
    cdpSession: CDPSession,
    stateName: string,
    scrollTarget?: Locator,
): Promise<void> {
    // A phone has no hover state.
    await page.mouse.move(0, 0)
    if (environment.SCREENSHOT_LANGUAGES.length === 0) {
        await captureVariants(page, cdpSession, stateName, scrollTarget)
    } else {
        const initialLanguage = await page.evaluate(
            () =>
                window.trigpoint.dependencies.settingsStore.getState().language,
        )
        for (const language of environment.SCREENSHOT_LANGUAGES) {
            await changeLanguage(page, language)
            await captureVariants(
                page,
                cdpSession,
                stateName,
                scrollTarget,
                language,
            )
        }
        await changeLanguage(page, initialLanguage)
    }
    await page.emulateMedia({ colorScheme: 'light' })
    await emulatePhone(page, cdpSession, LARGE_PHONE)
    await waitForStableLayout(page)
}
