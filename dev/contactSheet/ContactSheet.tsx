import { useEffect, useState, type ReactNode } from 'react'
import { useDependencies } from '../../src/context/DependenciesContext'
import { isLanguage, LANGUAGES } from '../../src/domain/languages'
import { useDisplayFonts } from '../../src/stamp/stampFonts'
import { writeSampleImages } from './sampleImages'
import { STAMP_CASES } from './stampCases'
import { TemplateGrid } from './TemplateGrid'

interface SelectProps {
    readonly label: string
    /** The first one is selected initially. */
    readonly values: readonly string[]
    readonly onSelect: (value: string) => void
}

function Select({ label, values, onSelect }: SelectProps): ReactNode {
    return (
        <select
            aria-label={label}
            onChange={(event) => {
                onSelect(event.target.value)
            }}
        >
            {values.map((value) => (
                <option key={value}>{value}</option>
            ))}
        </select>
    )
}

/** Shows every template with the same values, for review and for the layout test. */
export function ContactSheet(): ReactNode {
    const { fileSystem } = useDependencies()
    const [hasDisplayFonts] = useDisplayFonts()
    const [hasImages, setHasImages] = useState(false)
    const [caseName, setCaseName] = useState('full')
    const [orientation, setOrientation] = useState('portrait')
    const [language, setLanguage] = useState('en')
    const [photoUri, setPhotoUri] = useState<string | null>(null)

    useEffect(() => {
        void writeSampleImages(fileSystem).then(() => {
            setHasImages(true)
        })
    }, [fileSystem])

    return (
        <main style={{ overflow: 'auto' }}>
            <form style={{ display: 'flex', gap: 12, padding: 12 }}>
                <Select
                    label="Case"
                    values={Object.keys(STAMP_CASES)}
                    onSelect={setCaseName}
                />
                <Select
                    label="Orientation"
                    values={['portrait', 'landscape']}
                    onSelect={setOrientation}
                />
                <Select
                    label="Language"
                    values={LANGUAGES}
                    onSelect={setLanguage}
                />
                <input
                    type="file"
                    accept="image/*"
                    aria-label="Photo"
                    onChange={(event) => {
                        const file = event.target.files?.[0]
                        setPhotoUri(file ? URL.createObjectURL(file) : null)
                    }}
                />
            </form>
            {hasDisplayFonts && hasImages && isLanguage(language) && (
                <TemplateGrid
                    caseName={caseName}
                    isLandscape={orientation === 'landscape'}
                    language={language}
                    photoUri={photoUri}
                />
            )}
        </main>
    )
}
