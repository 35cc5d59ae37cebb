import type { CDPSession, Page, ViewportSize } from '@playwright/test'

export interface Phone {
    readonly viewport: ViewportSize
    readonly insets: { readonly top: number; readonly bottom: number }
}

/** An iPhone with a notch and a home indicator. */
export const LARGE_PHONE: Phone = {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
}

/** A small Android phone, edge to edge with gesture navigation. */
export const SMALL_PHONE: Phone = {
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 24 },
}

export async function emulatePhone(
    page: Page,
    cdpSession: CDPSession,
    { viewport, insets }: Phone,
): Promise<void> {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets })
    await page.setViewportSize(viewport)
}
