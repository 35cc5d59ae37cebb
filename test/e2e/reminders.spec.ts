import { expect, test } from '../browser/fixtures'

test('a reminder survives a reload and opens its photo', async ({
    app,
    page,
}) => {
    await app.open('/photo/sample-1', { samples: { photoCount: 1 } })
    await page.getByRole('button', { name: 'Set reminder' }).click()
    await page.getByRole('button', { name: 'Tomorrow morning' }).click()
    await page.getByRole('button', { name: 'Save reminder' }).click()
    await page.getByText('Reminder set: Tomorrow, 09:00').waitFor()

    await app.pushRoute('/reminders')
    await page.waitForURL('/reminders')
    await app.reload()
    await expect(page.getByText('Tomorrow, 09:00')).toBeVisible()
    await page.evaluate(() => {
        window.trigpoint.fireNextReminder()
    })

    await expect(page).toHaveURL('/photo/sample-1')
})
