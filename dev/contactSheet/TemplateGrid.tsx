import { type CSSProperties, type ReactNode } from 'react'
import { useDependencies } from '../../src/context/DependenciesContext'
import type { Language } from '../../src/domain/languages'
import { TEMPLATES } from '../../src/domain/templates'
import { StampOverlay } from '../../src/stamp/StampOverlay'
import { getSceneUri } from '../scenes/scenes'
import { buildCaseSnapshot } from './buildCaseSnapshot'
import { STAMP_CASES } from './stampCases'

const PORTRAIT = {
    width: 360,
    height: 480,
    sceneIds: ['valve', 'pylon', 'roadworks'],
} as const
const LANDSCAPE = {
    width: 480,
    height: 360,
    sceneIds: ['bridge', 'construction', 'mast'],
} as const

interface TemplateGridProps {
    readonly caseName: string
    readonly isLandscape: boolean
    readonly language: Language
    /** `null` alternates between the bundled scenes. */
    readonly photoUri: string | null
}

export function TemplateGrid({
    caseName,
    isLandscape,
    language,
    photoUri,
}: TemplateGridProps): ReactNode {
    const t = useDependencies().i18n.getFixedT(language)
    const { width, height, sceneIds } = isLandscape ? LANDSCAPE : PORTRAIT
    const photoUris = photoUri ? [photoUri] : sceneIds.map(getSceneUri)

    return (
        <div data-testid="contact-sheet" style={styles.grid}>
            {TEMPLATES.map((template, index) => (
                <figure
                    key={template.id}
                    data-template-id={template.id}
                    style={styles.figure}
                >
                    <img
                        alt=""
                        src={photoUris[index % photoUris.length]}
                        width={width}
                        height={height}
                        style={styles.photo}
                    />
                    <StampOverlay
                        snapshot={buildCaseSnapshot(
                            template,
                            STAMP_CASES[caseName] ?? {},
                            language,
                        )}
                        t={t}
                        width={width}
                        height={height}
                    />
                    <figcaption style={styles.caption}>
                        {t(`templateNames.${template.id}`)}
                    </figcaption>
                </figure>
            ))}
        </div>
    )
}

const styles = {
    grid: {
        display: 'grid',
        gridTemplateColumns: 'repeat(6, auto)',
        gap: 12,
        width: 'max-content',
        padding: 12,
        background: '#D0D5D3',
    },
    figure: { position: 'relative', margin: 0 },
    photo: { display: 'block', objectFit: 'cover' },
    caption: {
        font: '14px/24px Inter_600SemiBold, Helvetica, sans-serif',
        textAlign: 'center',
        color: '#000000',
    },
} satisfies Record<string, CSSProperties>
