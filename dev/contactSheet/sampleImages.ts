import type { MapStyle } from '../../src/domain/mapImage'
import { TEMPLATES } from '../../src/domain/templates'
import type { FileSystem } from '../../src/services/fileSystem'
import { downloadAsset } from '../assetFiles'
import { loadMapImage } from '../maps/mapImages'
import logo from './logo.png'
import { SAMPLE_LOGO_PATH } from './stampCases'

export function getSampleMapPath(mapStyle: MapStyle): string {
    return `contactSheet/${mapStyle}.png`
}

/** Stores the map and logo files that the sample snapshots refer to. */
export async function writeSampleImages(fileSystem: FileSystem): Promise<void> {
    const mapStyles = TEMPLATES.map(
        ({ mapImageOptions }) => mapImageOptions.mapStyle,
    )
    for (const mapStyle of new Set(mapStyles)) {
        await fileSystem.writeFile(
            getSampleMapPath(mapStyle),
            await loadMapImage(mapStyle),
        )
    }
    if (!fileSystem.hasFile(SAMPLE_LOGO_PATH)) {
        await fileSystem.copyExternalFile(
            await downloadAsset(logo),
            SAMPLE_LOGO_PATH,
        )
    }
}
