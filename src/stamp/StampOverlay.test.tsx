import { render, screen } from '@testing-library/react-native'
import { buildCompletePhoto } from '../../test/builders/completePhoto'
import { buildLocation } from '../../test/builders/photos'
import { createTestDependencies } from '../../test/harness/createTestDependencies'
import { DependenciesContext } from '../context/DependenciesContext'
import { TEMPLATES } from '../domain/templates'
import { StampOverlay } from './StampOverlay'

async function renderOverlay(
    ...parameters: Parameters<typeof buildCompletePhoto>
) {
    const { dependencies } = await createTestDependencies()
    await render(
        <DependenciesContext value={dependencies}>
            <StampOverlay
                snapshot={buildCompletePhoto(...parameters)}
                t={dependencies.i18n.getFixedT('en')}
                width={300}
                height={400}
            />
        </DependenciesContext>,
    )
}

describe.each(TEMPLATES)('template $id', ({ id: templateId }) => {
    it('shows every slot once', async () => {
        await renderOverlay({ templateId })

        for (const text of [
            'Bridge Street',
            '51.500700, -0.124600',
            '±4 m',
            '12 m MSL',
            '090° E magnetic',
            '9°C Partly cloudy',
            '71%',
            '4 m/s',
            '8 Jan 2027',
            '14:32',
            'UTC+0',
            'Site A',
            'Pump 3',
            '© Mapbox © OpenStreetMap',
        ]) {
            expect(screen.getByText(text, { exact: false })).toBeOnTheScreen()
        }
        expect(screen.getByTestId('stamp-map')).toBeOnTheScreen()
        expect(screen.getByTestId('stamp-logo')).toBeOnTheScreen()
    })

    it.each(['top_left', 'top_right', 'bottom_strip'] as const)(
        'shows the weather only at position %s',
        async (weatherLayout) => {
            await renderOverlay({ templateId }, { weatherLayout })

            expect(
                screen.getByTestId(`stamp-weather-${weatherLayout}`),
            ).toContainElement(screen.getByText(/Partly cloudy/))
        },
    )

    it('marks a mocked fix', async () => {
        await renderOverlay({
            templateId,
            location: buildLocation({ isMocked: true }),
        })

        expect(screen.getByText('Simulated location')).toBeOnTheScreen()
    })

    it('shows "Location unavailable" without a fix', async () => {
        await renderOverlay({ templateId, location: null })

        expect(screen.getByText('Location unavailable')).toBeOnTheScreen()
    })

    it('shows no text or panel when everything is hidden', async () => {
        await renderOverlay(
            { templateId, permanentNote: '', dynamicNote: '', logoPath: null },
            {
                showLocation: false,
                showDate: false,
                showTime: false,
                showBearing: false,
                altitudeMode: 'off',
            },
        )

        expect(screen.queryByText(/./)).not.toBeOnTheScreen()
        expect(screen.queryByTestId('stamp-panel')).not.toBeOnTheScreen()
    })
})

describe('StampOverlay', () => {
    it('shows "ALT —" without a vertical fix', async () => {
        await renderOverlay({
            location: buildLocation({ altitudeMsl: null, altitudeHae: null }),
        })

        expect(screen.getByText('ALT —')).toBeOnTheScreen()
    })

    it('centers the compass tape on the bearing', async () => {
        await renderOverlay({
            templateId: 'survey_strip',
            bearing: { degrees: 355, reference: 'true' },
        })

        expect(screen.getByTestId('compass-tape')).toHaveTextContent('NWNNE')
    })

    it('has no compass tape without a bearing', async () => {
        await renderOverlay({ templateId: 'survey_strip', bearing: null })

        expect(screen.queryByTestId('compass-tape')).not.toBeOnTheScreen()
    })

    it('repeats the Mapbox logo that a round map crops', async () => {
        await renderOverlay({ templateId: 'elegant_circle' })

        expect(screen.getByTestId('mapbox-logo')).toBeOnTheScreen()
    })

    it('takes its direction from the language of the record', async () => {
        await renderOverlay({}, { language: 'ar' })

        expect(screen.getByTestId('stamp-overlay')).toHaveStyle({
            direction: 'rtl',
        })
    })
})
