import { expect, test } from '../browser/fixtures'

test('projects without any', async ({ app, page }) => {
    await app.open('/projects')
    await expect(page.getByText('No projects yet')).toBeVisible()
    await app.captureState('projects/empty')
})

test('projects', async ({ app, page }) => {
    await app.open('/projects', {
        settings: { projectName: 'Bridge' },
        samples: { photoCount: 48, stampedCount: 0 },
    })

    await page.getByRole('button', { name: 'New project' }).click()
    await page.getByLabel('Project name').fill('bridge')
    await page.getByRole('button', { name: 'Save' }).click()
    await app.captureState('projects/name-conflict')

    await page
        .getByLabel('Project name')
        .fill('A12 northbound carriageway resurfacing, phase 2')
    await page.getByRole('button', { name: 'Save' }).click()
    await page.getByRole('button', { name: 'Options for Riverside' }).click()
    await app.captureState('projects/menu')

    await page.getByRole('button', { name: 'Archive' }).click()
    await expect(page.getByText('Archived')).toBeVisible()
    await app.captureState('projects/list')

    await page.getByRole('button', { name: 'Options for Bridge' }).click()
    await page.getByRole('button', { name: 'Rename' }).click()
    await app.captureState('projects/rename')
})
