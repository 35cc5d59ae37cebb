import type { Page } from '@playwright/test'
import { addMinutes } from 'date-fns/addMinutes'
import { expect, test } from '../browser/fixtures'
import { buildReminder } from '../builders/reminders'

/** Gives each of the newest photos one reminder, due at an offset from the current time. */
async function setReminders(
    page: Page,
    photoIds: string[],
    offsetsMinutes: number[],
) {
    const state = {
        reminders: offsetsMinutes.map((offset, index) =>
            buildReminder(offset, {
                photoId: photoIds[index],
                fireAt: addMinutes(new Date(), offset).toISOString(),
                state: offset < 0 ? 'fired' : 'scheduled',
            }),
        ),
    }
    await page.evaluate(
        (changes) =>
            window.trigpoint.dependencies.reminderStore.updateState(changes),
        state,
    )
}

test('reminder list', async ({ app, page }) => {
    await app.open('/reminders', {
        samples: { photoCount: 6, stampedCount: 0 },
    })
    const photoIds = (await app.getPhotos()).map(({ id }) => id)
    await expect(page.getByText('No reminders')).toBeVisible()
    await app.captureState('reminders/empty')

    await setReminders(page, photoIds, [25, 140, 900, 4400])
    await app.captureState('reminders/scheduled')

    await setReminders(page, photoIds, [-1500, -35, 25, 900, 4400])
    await app.captureState('reminders/overdue')
})

test('reminder sheet', async ({ app, page }) => {
    await app.open('/photo/sample-1', { samples: { photoCount: 1 } })
    await page.getByRole('button', { name: 'Set reminder' }).click()
    await app.captureState('reminders/sheet')

    await page.getByRole('button', { name: /^Sound/ }).click()
    await page.getByRole('radio', { name: 'Marimba' }).click()
    await app.captureState('reminders/sounds')
    await page.getByRole('button', { name: 'Done' }).click()

    await setReminders(page, ['sample-1'], [900])
    await page.getByRole('button', { name: /^Time/ }).click()
    await app.pickDateTime('00:00')
    await page.getByRole('button', { name: 'Save reminder' }).click()
    await expect(page.getByText('That time has passed')).toBeVisible()
    await app.captureState('reminders/past-time')
})

test('reminders with notifications denied', async ({ app, page }) => {
    await app.open('/reminders', {
        samples: { photoCount: 1 },
        simulator: { permissions: { notifications: 'blocked' } },
    })
    await expect(page.getByText('Notifications are off')).toBeVisible()
    await app.captureState('reminders/denied')

    await app.pushRoute('/photo/sample-1')
    await page.getByRole('button', { name: 'Set reminder' }).click()
    await app.captureState('reminders/sheet-denied')
})

test('reminder settings', async ({ app, page }) => {
    await app.open('/settings', {
        settings: { autoReminderOn: true },
        simulator: { reminders: { canScheduleExactAlarms: false } },
    })
    const delayRow = page.getByRole('button', { name: /When to remind me/ })
    await delayRow.evaluate((element) => {
        element.scrollIntoView({ block: 'center' })
    })
    await app.captureState('reminders/settings-inexact-alarms')

    await delayRow.click()
    await page.getByLabel('Minutes later').fill('2000')
    await page.getByRole('button', { name: 'Save', exact: true }).click()
    await expect(page.getByText('Choose between 1 minute')).toBeVisible()
    await app.captureState('reminders/invalid-delay')
})
