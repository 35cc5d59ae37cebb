import type { SceneId } from '../scenes/scenes'

interface SampleSite {
    readonly projectName: string
    readonly address: string
    readonly lat: number
    readonly lon: number
    readonly altitudeMsl: number
}

interface SampleSubject {
    readonly sceneId: SceneId
    readonly site: SampleSite
    readonly notes: readonly string[]
}

const BRIDGE: SampleSite = {
    projectName: 'Bridge',
    address: 'Bridge Street, Westminster, London SW1A 2JR, United Kingdom',
    lat: 51.5007,
    lon: -0.1246,
    altitudeMsl: 12,
}

const GRID_SURVEY: SampleSite = {
    projectName: 'Grid survey',
    address: 'Clayhill Road, Flitwick, Bedford MK45 5AA, United Kingdom',
    lat: 51.9893,
    lon: -0.4822,
    altitudeMsl: 78,
}

const RIVERSIDE: SampleSite = {
    projectName: 'Riverside Block C',
    address: 'Nine Elms Lane, Battersea, London SW8 5BP, United Kingdom',
    lat: 51.4816,
    lon: -0.1371,
    altitudeMsl: 6,
}

export const SAMPLE_SITES = [BRIDGE, GRID_SURVEY, RIVERSIDE]

export const SAMPLE_SUBJECTS: readonly [SampleSubject, ...SampleSubject[]] = [
    {
        sceneId: 'valve',
        site: BRIDGE,
        notes: ['Pump 3, seal replaced', 'Flange bolts corroded', ''],
    },
    {
        sceneId: 'bridge',
        site: BRIDGE,
        notes: ['Pier 2, no scour visible', '', 'Crack wider than 2 mm'],
    },
    {
        sceneId: 'pylon',
        site: GRID_SURVEY,
        notes: ['Tower 41, insulators intact', 'Access track flooded', ''],
    },
    {
        sceneId: 'construction',
        site: RIVERSIDE,
        notes: ['Level 4 slab poured', 'Rebar checked', 'Scaffold tag expired'],
    },
    {
        sceneId: 'solar',
        site: GRID_SURVEY,
        notes: ['Row 12 cleaned', '', 'Grass due for cutting'],
    },
    {
        sceneId: 'roadworks',
        site: BRIDGE,
        notes: ['Lane closure in place', 'Before repair', 'After repair'],
    },
    {
        sceneId: 'mast',
        site: GRID_SURVEY,
        notes: ['Aviation light working', 'Cabinet locked', ''],
    },
]

/** @param sampleNumber Starts at 1. */
export function getSampleSubject(sampleNumber: number): SampleSubject {
    return (
        SAMPLE_SUBJECTS[(sampleNumber - 1) % SAMPLE_SUBJECTS.length] ??
        SAMPLE_SUBJECTS[0]
    )
}
