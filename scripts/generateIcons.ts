/** Rasterizes the app icons in Chromium and writes them to assets/. */
import { chromium } from '@playwright/test'
import path from 'node:path'
import { CHROMIUM_LAUNCH_OPTIONS } from '../test/browser/chromium'

const TEAL = '#006A63'
const MINT = '#9DF2E8'
const WHITE = '#FFFFFF'

/** Both paths are centered on the origin. With its stroke, the viewfinder is 100 units wide. */
const VIEWFINDER_CORNER_PATH = 'M-46 -23V-33A13 13 0 0 1 -33 -46H-23'
const PIN_PATH = [
    'M0 -33A24 24 0 0 1 24 -9C24 6 9 24 2.3 32A3 3 0 0 1 -2.3 32C-9 24 -24 6 -24 -9A24 24 0 0 1 0 -33Z',
    'M0 -18A9 9 0 1 0 0 0A9 9 0 1 0 0 -18Z',
].join('')

interface IconOptions {
    readonly fileName: string
    readonly sizePx: number
    /** Width of the viewfinder as a fraction of the image. */
    readonly scale: number
    readonly viewfinderColor: string
    /** Corner radius of the teal background in percent. Omit it for a transparent background. */
    readonly backgroundRadius?: number
}

/** Keeps the viewfinder inside the 66 dp safe circle of Android's 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.44

const ICONS: readonly IconOptions[] = [
    {
        fileName: 'icon.png',
        sizePx: 1024,
        scale: 0.66,
        viewfinderColor: MINT,
        backgroundRadius: 0,
    },
    {
        fileName: 'splash-icon.png',
        sizePx: 1024,
        scale: 0.66,
        viewfinderColor: MINT,
        backgroundRadius: 25,
    },
    {
        fileName: 'adaptive-icon.png',
        sizePx: 1024,
        scale: ADAPTIVE_SCALE,
        viewfinderColor: MINT,
    },
    {
        fileName: 'monochrome-icon.png',
        sizePx: 1024,
        scale: ADAPTIVE_SCALE,
        viewfinderColor: WHITE,
    },
    {
        fileName: 'notification-icon.png',
        sizePx: 96,
        scale: 0.88,
        viewfinderColor: WHITE,
    },
]

function buildIconSvg({
    scale,
    viewfinderColor,
    backgroundRadius,
}: IconOptions): string {
    const background =
        backgroundRadius === undefined
            ? ''
            : `<rect x="-50" y="-50" width="100" height="100" rx="${backgroundRadius}" fill="${TEAL}"/>`
    const corners = [0, 90, 180, 270].map(
        (degrees) =>
            `<path d="${VIEWFINDER_CORNER_PATH}" transform="rotate(${degrees})"/>`,
    )
    return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
        ${background}
        <g transform="scale(${scale})">
            <g fill="none" stroke="${viewfinderColor}" stroke-width="8" stroke-linecap="round">${corners.join('')}</g>
            <path d="${PIN_PATH}" fill="${WHITE}" fill-rule="evenodd"/>
        </g>
    </svg>`
}

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS)
    const page = await browser.newPage()
    for (const icon of ICONS) {
        await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx })
        await page.setContent(buildIconSvg(icon))
        await page.screenshot({
            path: path.join(__dirname, '../assets', icon.fileName),
            omitBackground: true,
        })
    }
    await browser.close()
}

void generateIcons()
